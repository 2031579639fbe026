import {useState} from 'react';
import {StyleSheet} from 'react-native';
import BackHeader from '../../components/BackHeader.js';
import LearningTimer from '../../components/LearningTimer.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import SegmentedBar from '../../components/SegmentedBar.js';
import {getRoundResults} from '../../domain/practice/practiceRound.js';
import {useServices} from '../../services/ServicesContext.js';
import PracticeQuestion from './PracticeQuestion.js';
import PracticeSummary from './PracticeSummary.js';
import {usePracticeRound} from './usePracticeRound.js';

function getCaption({questions, questionIndex}) {
  const wordCount = questions.filter(question => !question.isRetry).length;
  return questionIndex < wordCount
    ? `Word ${questionIndex + 1} of ${wordCount}`
    : 'One more try';
}

const PracticeScreen = () => {
  const {audioPlayer} = useServices();
  const {round, submitAnswer, showNextQuestion, startNextRound} =
    usePracticeRound();
  const [isAudioDisabled, setIsAudioDisabled] = useState(false);
  const {questions, questionIndex, answers} = round;
  const question = questions[questionIndex];

  if (!question) {
    return (
      <ScreenFrame>
        <PracticeSummary
          results={getRoundResults(round)}
          onPracticeMore={startNextRound}
        />
      </ScreenFrame>
    );
  }

  const disableAudio = () => {
    audioPlayer.stop();
    setIsAudioDisabled(true);
  };

  const header = (
    <BackHeader isClose>
      <SegmentedBar
        segmentCount={questions.length}
        filledCount={answers.length}
        label={`${answers.length} of ${questions.length} answered`}
        style={styles.bar}
      />
    </BackHeader>
  );

  return (
    <LearningTimer>
      <ScreenFrame header={header}>
        <PracticeQuestion
          key={questionIndex}
          question={
            isAudioDisabled && question.mode === 'audio'
              ? {...question, mode: 'definition'}
              : question
          }
          caption={getCaption(round)}
          answer={answers[questionIndex]}
          onAnswer={submitAnswer}
          onContinue={showNextQuestion}
          onDisableAudio={disableAudio}
        />
      </ScreenFrame>
    </LearningTimer>
  );
};

const styles = StyleSheet.create({
  bar: {flex: 1},
});

export default PracticeScreen;
