import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Appear from '../../components/Appear.js';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Confetti from '../../components/Confetti.js';
import Footer from '../../components/Footer.js';
import IconTile from '../../components/IconTile.js';
import Illustration from '../../components/Illustration.js';
import ListItem from '../../components/ListItem.js';
import ScreenBody from '../../components/ScreenBody.js';
import {useAnnouncement} from '../../components/useAnnouncement.js';
import {getDueWords} from '../../domain/practice/dueWords.js';
import {formatCount} from '../../domain/text/formatText.js';
import {playResultHaptic} from '../../services/haptics.js';
import {selectUnlockedWord} from '../../store/slices/wordsSlice.js';
import {useAppStore} from '../../store/StoreContext.js';
import {useTodayDate} from '../../store/useTodayDate.js';
import {spacing, useIsTextLarge} from '../../theme/index.js';
import {formatDueDate} from './formatDueDate.js';
import {getUnlockedWords} from './unlockedWords.js';

const PracticeSummary = ({results, onPracticeMore}) => {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const wordsByLessonId = useAppStore(state => state.wordsByLessonId);
  const todayDate = useTodayDate();
  const {records} = getUnlockedWords({wordsByLessonId});
  const dueCount = getDueWords(records, todayDate).length;
  const correctCount = results.filter(result => result.isCorrect).length;
  const scoreText = `You remembered ${correctCount} of ${formatCount(results.length, 'word')}.`;
  useAnnouncement(`Practice finished! ${scoreText}`);

  useEffect(() => {
    playResultHaptic(true);
  }, []);

  const renderResult = ({word, isCorrect}) => {
    const {card} = selectUnlockedWord({wordsByLessonId}, word);
    return (
      <ListItem
        key={word.id}
        title={word.text}
        subtitle={`${isCorrect ? 'Remembered' : 'Still learning'} · again ${formatDueDate(card.dueDate, todayDate)}`}
        leading={
          <IconTile
            icon={isCorrect ? 'check' : 'rotate-ccw'}
            color={isCorrect ? 'mint' : 'accent'}
            size={36}
          />
        }
      />
    );
  };

  const footer = (
    <Footer>
      {dueCount > 0 && (
        <Button
          variant="link"
          label={`Practice ${formatCount(dueCount, 'more word')}`}
          onPress={onPracticeMore}
        />
      )}
      <Button label="Done" onPress={() => navigation.goBack()} />
    </Footer>
  );

  return (
    <ScreenBody footer={footer}>
      {!isTextLarge && (
        <Appear from="center">
          <Illustration icon="layers" />
          <Confetti />
        </Appear>
      )}
      <View style={styles.group}>
        <AppText variant="title" role="heading" isCentered>
          Practice finished!
        </AppText>
        <AppText isCentered>{scoreText}</AppText>
      </View>
      <View style={styles.group}>{results.map(renderResult)}</View>
    </ScreenBody>
  );
};

const styles = StyleSheet.create({
  group: {gap: spacing.sm},
});

export default PracticeSummary;
