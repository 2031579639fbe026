import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Appear from '../../components/Appear.js';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Confetti from '../../components/Confetti.js';
import Footer from '../../components/Footer.js';
import IconTile from '../../components/IconTile.js';
import Illustration from '../../components/Illustration.js';
import ListItem from '../../components/ListItem.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import StatTile from '../../components/StatTile.js';
import Tag from '../../components/Tag.js';
import {ROUTES} from '../../config/routeNames.js';
import {getLesson, getSteps, getWords} from '../../course/index.js';
import {
  getLessonAccuracy,
  getUnansweredStepIndexes,
} from '../../domain/lessonProgress.js';
import {formatCount, formatPercent} from '../../domain/text/formatText.js';
import {playResultHaptic} from '../../services/haptics.js';
import {useAppStore} from '../../store/StoreContext.js';
import {spacing} from '../../theme/index.js';
import BonusCard from './BonusCard.js';
import {STEP_TYPES} from './stepTypes.js';

const SummaryScreen = ({navigation, route}) => {
  const {lessonId} = route.params;
  const lesson = getLesson(lessonId);
  const record = useAppStore(state => state.lessonsById[lessonId]);
  const unlockedWordsById = useAppStore(
    state => state.wordsByLessonId[lessonId],
  );
  const unlockedWords = getWords(lessonId).filter(
    word => unlockedWordsById?.[word.id],
  );
  const skippedSteps = getUnansweredStepIndexes(lesson, record).map(
    stepIndex => getSteps(lessonId)[stepIndex],
  );
  const isFinished = skippedSteps.length === 0;
  const minutes = Math.max(1, Math.round(record.minutes));

  useEffect(() => {
    if (isFinished) {
      playResultHaptic(true);
    }
  }, [isFinished]);

  const renderSkippedStep = ({id, type, order, payload}) => (
    <ListItem
      key={id}
      title={`Step ${order + 1} · ${STEP_TYPES[type].name}`}
      subtitle={payload.clip?.text}
      leading={<IconTile icon={STEP_TYPES[type].icon} size={44} />}
      onPress={() =>
        navigation.replace(ROUTES.lesson, {lessonId, stepIndex: order})
      }
    />
  );

  return (
    <Screen
      isCentered
      footer={
        <Footer>
          <Button
            label={isFinished ? 'Done' : 'Finish later'}
            onPress={() => navigation.popTo(ROUTES.tabs)}
          />
        </Footer>
      }>
      <Appear from="center">
        <Illustration
          icon={isFinished ? 'trophy' : 'flag'}
          color={isFinished ? 'accent' : 'cyan'}
        />
        {isFinished && <Confetti />}
      </Appear>
      <View style={styles.group}>
        <AppText variant="title" role="heading" isCentered>
          {isFinished ? 'Lesson finished!' : 'Almost there'}
        </AppText>
        <AppText isCentered>
          {isFinished
            ? lesson.title
            : `Do ${formatCount(skippedSteps.length, 'more step')} to finish this lesson.`}
        </AppText>
      </View>
      {!isFinished && (
        <View style={styles.group}>{skippedSteps.map(renderSkippedStep)}</View>
      )}
      <Row gap="sm" isWrapped>
        <StatTile
          icon="target"
          color="mint"
          value={formatPercent(getLessonAccuracy(lesson, record))}
          label="accuracy"
        />
        <StatTile
          icon="book-open"
          color="cyan"
          value={unlockedWords.length}
          label="new words"
        />
        <StatTile
          icon="clock"
          color="accent"
          value={minutes}
          label={minutes === 1 ? 'minute' : 'minutes'}
        />
      </Row>
      <Card>
        <AppText variant="label" color="textSecondary">
          Now in My Words
        </AppText>
        <Row gap="sm" isWrapped>
          {unlockedWords.map(word => (
            <Tag key={word.id} label={word.text} background="background" />
          ))}
        </Row>
      </Card>
      {isFinished && (
        <BonusCard
          lesson={lesson}
          isDone={record.progress.bonusState === 'done'}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  group: {gap: spacing.sm},
});

export default SummaryScreen;
