import {useScrollToTop} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useRef} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import IconTile from '../../components/IconTile.js';
import LearningTimer from '../../components/LearningTimer.js';
import ListItem from '../../components/ListItem.js';
import Row from '../../components/Row.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import {ROUTES} from '../../config/routeNames.js';
import {formatCount} from '../../domain/text/formatText.js';
import {getFluencySessions} from '../../store/slices/fluencySlice.js';
import {useAppStore} from '../../store/StoreContext.js';
import {useTodayDate} from '../../store/useTodayDate.js';
import {contentColumn, spacing} from '../../theme/index.js';
import PromptCard from './PromptCard.js';
import SessionRow from './SessionRow.js';
import TenseChips from './TenseChips.js';
import TenseReminder from './TenseReminder.js';

// The prompt fills most of the first frame.
const INITIAL_ROW_COUNT = 3;

const NoSessions = () => (
  <ListItem
    title="Your first minute starts here"
    subtitle="Speak freely. We’ll mark your verbs and keep the result for you."
    leading={
      <IconTile
        icon="audio-lines"
        color="surfaceVariant"
        iconColor="link"
        size={44}
      />
    }
  />
);

const FluencyLabScreen = ({navigation, route}) => {
  const fluencyByMonth = useAppStore(state => state.fluencyByMonth);
  const sessions = useMemo(
    () => getFluencySessions(fluencyByMonth),
    [fluencyByMonth],
  );
  const todayDate = useTodayDate();
  const tense = route.params?.tense ?? sessions[0]?.tense ?? 'presentSimple';
  const lastSession = sessions.find(session => session.tense === tense);

  const listRef = useRef(null);
  useScrollToTop(listRef);
  // "Try another prompt" sets the params, and the prompt may be scrolled away.
  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [route.params]);

  const openResult = useCallback(
    sessionId => navigation.navigate(ROUTES.fluencyResult, {sessionId}),
    [navigation],
  );

  const listHeader = (
    <View style={styles.header}>
      <TenseChips
        selectedTense={tense}
        onSelect={nextTense => navigation.setParams({tense: nextTense})}
      />
      <TenseReminder tense={tense} />
      <PromptCard
        key={`${tense}:${lastSession?.id}`}
        tense={tense}
        lastPrompt={lastSession?.prompt}
        onStart={prompt =>
          navigation.navigate(ROUTES.fluencySession, {tense, prompt})
        }
      />
      <Row gap="xs" isSpread isWrapped style={styles.sectionTitle}>
        <AppText variant="heading" role="heading">
          Past sessions
        </AppText>
        {sessions.length > 0 && (
          <AppText variant="caption">
            {formatCount(sessions.length, 'session')}
          </AppText>
        )}
      </Row>
    </View>
  );

  return (
    <LearningTimer>
      <ScreenFrame
        header={
          <AppText variant="title" role="heading">
            Fluency Lab
          </AppText>
        }>
        <FlatList
          ref={listRef}
          data={sessions}
          renderItem={({item}) => (
            <SessionRow
              session={item}
              todayDate={todayDate}
              onPress={openResult}
            />
          )}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={NoSessions}
          initialNumToRender={INITIAL_ROW_COUNT}
          contentContainerStyle={styles.content}
        />
      </ScreenFrame>
    </LearningTimer>
  );
};

const styles = StyleSheet.create({
  content: {...contentColumn, gap: spacing.sm, paddingBottom: spacing.xl},
  header: {gap: spacing.md},
  sectionTitle: {marginTop: spacing.sm},
});

export default FluencyLabScreen;
