import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText.js';
import {getQuizQuestions} from '../../../domain/quiz.js';
import {playResultHaptic} from '../../../services/haptics.js';
import {spacing} from '../../../theme/index.js';
import AttemptFeedback from './AttemptFeedback.js';
import CheckFooter from './CheckFooter.js';
import QuizOption from './QuizOption.js';
import ScrollFooter from './ScrollFooter.js';
import StepLayout from './StepLayout.js';
import {useAutoScroll} from './useAutoScroll.js';
import {useStepAttempts} from './useStepAttempts.js';
import {useStepScroll} from './useStepScroll.js';

// choices[n] lists the checked option indexes of question n, in order.
const EMPTY_RESPONSE = {choices: []};

function getFeedback(question, checkedIndexes) {
  const optionIndex = checkedIndexes.at(-1);
  const isCorrect = optionIndex === question.answerIndex;
  const explanation = isCorrect
    ? question.explanation
    : 'Read the text again and choose another answer.';
  return {
    isCorrect,
    title: isCorrect ? 'Correct!' : 'Not quite',
    message: question.options[optionIndex].reaction ?? explanation,
  };
}

/** Asks a step's questions one at a time, below the text in children. */
const QuizStep = ({step, caption, title, onContinue, children}) => {
  const questions = getQuizQuestions(step.payload);
  const {response, isAnswered, updateResponse, submitResponse} =
    useStepAttempts(step, EMPTY_RESPONSE);
  const getCheckedIndexes = index => response.choices[index] ?? [];
  const isSolved = index =>
    getCheckedIndexes(index).includes(questions[index].answerIndex);
  const lastQuestionIndex = questions.length - 1;

  const [questionIndex, setQuestionIndex] = useState(() =>
    isAnswered
      ? lastQuestionIndex
      : questions.findIndex((_, index) => !isSolved(index)),
  );
  const [selectedIndex, setSelectedIndex] = useState(null);
  const [showsFeedback, setShowsFeedback] = useState(isAnswered);
  const {isMainContentVisible, scrollToMainContent, scrollToEnd, scrollProps} =
    useStepScroll();
  useAutoScroll(showsFeedback, scrollToEnd);
  useAutoScroll(!isAnswered && questionIndex, scrollToMainContent);

  const checkSelection = () => {
    const choices = [...response.choices];
    choices[questionIndex] = [
      ...getCheckedIndexes(questionIndex),
      selectedIndex,
    ];
    const isCorrect = selectedIndex === questions[questionIndex].answerIndex;
    if (isCorrect && questionIndex === lastQuestionIndex) {
      submitResponse({choices});
    } else {
      updateResponse({choices});
    }
    playResultHaptic(isCorrect);
    setSelectedIndex(null);
    setShowsFeedback(true);
  };

  const showNextQuestion = () => {
    setQuestionIndex(questionIndex + 1);
    setShowsFeedback(false);
  };

  const renderQuestion = (question, index) => (
    <View
      key={question.prompt}
      role="radiogroup"
      aria-label={question.prompt}
      style={styles.question}>
      {questions.length > 1 && (
        <AppText variant="caption">
          Question {index + 1} of {questions.length}
        </AppText>
      )}
      <AppText variant="subheading">{question.prompt}</AppText>
      {question.options.map(({text}, optionIndex) => {
        const isChecked = getCheckedIndexes(index).includes(optionIndex);
        const status = optionIndex === question.answerIndex ? 'right' : 'wrong';
        return (
          <QuizOption
            key={text}
            text={text}
            status={isChecked ? status : undefined}
            isSelected={optionIndex === selectedIndex}
            isDisabled={isChecked || isSolved(index) || isAnswered}
            onPress={() => {
              setSelectedIndex(optionIndex);
              setShowsFeedback(false);
            }}
          />
        );
      })}
    </View>
  );

  const answerFooter =
    isMainContentVisible || selectedIndex !== null ? (
      <CheckFooter
        isDisabled={selectedIndex === null}
        onCheck={checkSelection}
      />
    ) : (
      <ScrollFooter label="Go to the question" onPress={scrollToMainContent} />
    );

  const canContinue = isAnswered || isSolved(questionIndex);
  const footer = showsFeedback ? (
    <AttemptFeedback
      {...getFeedback(
        questions[questionIndex],
        getCheckedIndexes(questionIndex),
      )}
      onRetry={!canContinue && (() => setShowsFeedback(false))}
      continueLabel={isAnswered ? 'Continue' : 'Next question'}
      onContinue={canContinue && (isAnswered ? onContinue : showNextQuestion)}
    />
  ) : (
    answerFooter
  );

  return (
    <StepLayout
      caption={caption}
      title={title}
      footer={footer}
      topContent={children}
      {...scrollProps}>
      {isAnswered
        ? questions.map(renderQuestion)
        : renderQuestion(questions[questionIndex], questionIndex)}
    </StepLayout>
  );
};

const styles = StyleSheet.create({
  question: {gap: spacing.sm},
});

export default QuizStep;
