import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import Button from '../../../components/Button.js';
import Footer from '../../../components/Footer.js';
import Icon from '../../../components/Icon.js';
import LearningTimer from '../../../components/LearningTimer.js';
import ListItem from '../../../components/ListItem.js';
import Row from '../../../components/Row.js';
import ScreenFrame from '../../../components/ScreenFrame.js';
import {formatCount} from '../../../domain/text/formatText.js';
import {contentColumn, spacing} from '../../../theme/index.js';
import CharacterPortrait from '../CharacterPortrait.js';
import ReportSheet from '../ReportSheet.js';
import TurnBubble from '../TurnBubble.js';
import PendingScore from './PendingScore.js';
import ScoreReport from './ScoreReport.js';

const VISIBLE_HEADER_HEIGHT = 160;

/** The Result of a session that has ended, with or without its score. */
const SessionResult = ({coachCase, session, isNew}) => {
  const navigation = useNavigation();
  const listRef = useRef(null);
  const headerHeightRef = useRef(0);
  const isScrollPendingRef = useRef(false);
  const [isTranscriptOpen, setIsTranscriptOpen] = useState(false);
  const [reportedText, setReportedText] = useState(null);
  const isFinished = session.state === 'finished';

  const toggleTranscript = () => {
    isScrollPendingRef.current = !isTranscriptOpen;
    setIsTranscriptOpen(!isTranscriptOpen);
  };

  // The transcript opens below the visible area, so the list scrolls to its start.
  const handleContentSizeChange = () => {
    if (isScrollPendingRef.current) {
      isScrollPendingRef.current = false;
      listRef.current.scrollToOffset({
        offset: headerHeightRef.current - VISIBLE_HEADER_HEIGHT,
      });
    }
  };

  const header = (
    <View
      style={styles.header}
      onLayout={event => {
        headerHeightRef.current = event.nativeEvent.layout.height;
      }}>
      {isFinished ? (
        <ScoreReport coachCase={coachCase} session={session} isNew={isNew} />
      ) : (
        <PendingScore coachCase={coachCase} />
      )}
      <ListItem
        title={`Your ${coachCase.mode} with ${coachCase.characterName}`}
        subtitle={formatCount(session.turns.length, 'message')}
        leading={
          <Row>
            <CharacterPortrait coachCase={coachCase} size={44} />
          </Row>
        }
        trailing={
          <Icon
            icon={isTranscriptOpen ? 'chevron-up' : 'chevron-down'}
            color="textBody"
          />
        }
        aria-expanded={isTranscriptOpen}
        onPress={toggleTranscript}
      />
    </View>
  );

  return (
    <LearningTimer>
      <ScreenFrame>
        <FlatList
          ref={listRef}
          tabIndex={0}
          data={isTranscriptOpen ? session.turns : []}
          keyExtractor={(_, index) => String(index)}
          renderItem={({item}) => (
            <TurnBubble
              turn={item}
              characterName={coachCase.characterName}
              onReport={setReportedText}
            />
          )}
          onContentSizeChange={handleContentSizeChange}
          ListHeaderComponent={header}
          contentContainerStyle={[
            styles.content,
            !isFinished && styles.centered,
          ]}
        />
        <Footer>
          <Button
            label={isFinished ? 'Done' : 'Come back later'}
            variant={isFinished ? 'primary' : 'surface'}
            onPress={() => navigation.goBack()}
          />
        </Footer>
        {reportedText && (
          <ReportSheet
            session={session}
            text={reportedText}
            onClose={() => setReportedText(null)}
          />
        )}
      </ScreenFrame>
    </LearningTimer>
  );
};

const styles = StyleSheet.create({
  content: {...contentColumn, gap: spacing.md, paddingBottom: spacing.lg},
  centered: {flexGrow: 1, justifyContent: 'center'},
  header: {gap: spacing.md},
});

export default SessionResult;
