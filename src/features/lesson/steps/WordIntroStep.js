import {useRef, useState} from 'react';
import {MAX_WORD_LENGTH} from '../../../config/inputLimits.js';
import {getLesson} from '../../../course/index.js';
import {getWordLegibility} from '../../../domain/legibility.js';
import {checkSynonym, checkWord} from '../../../domain/wordCheck.js';
import {useAppStore} from '../../../store/StoreContext.js';
import {
  WritingCard,
  WritingField,
  useWritingForm,
} from '../../handwriting/index.js';
import AttemptFeedback from './AttemptFeedback.js';
import CheckFooter from './CheckFooter.js';
import ScrollFooter from './ScrollFooter.js';
import StepLayout from './StepLayout.js';
import {useAutoPlay} from './useAutoPlay.js';
import {useAutoScroll} from './useAutoScroll.js';
import {useStepAttempts} from './useStepAttempts.js';
import {useStepScroll} from './useStepScroll.js';
import WordCard from './WordCard.js';

// Once the word is written, method says how: "pencil" or "typed".
const EMPTY_RESPONSE = {text: '', synonym: ''};

function getFeedbackMessage(word, isWordRight, isSynonymRight) {
  if (isWordRight && isSynonymRight) {
    return `Tip: ${word.usageNote}`;
  }
  return [
    !isWordRight && `The spelling is “${word.text}”.`,
    !isSynonymRight && `A good synonym is “${word.synonym}”.`,
  ]
    .filter(Boolean)
    .join(' ');
}

const WordIntroStep = ({step, onContinue}) => {
  const {word, wordNumber} = step.payload;
  const {
    response,
    attempt,
    isAnswered,
    updateResponse,
    checkResponse,
    clearAttempt,
  } = useStepAttempts(step, EMPTY_RESPONSE);
  const addHandwritingSample = useAppStore(state => state.addHandwritingSample);
  const [isCovered, setIsCovered] = useState(false);
  const synonymInputRef = useRef(null);
  const {isMainContentVisible, scrollToMainContent, scrollToEnd, scrollProps} =
    useStepScroll();
  useAutoScroll(attempt, scrollToEnd);
  useAutoPlay(word.clip, isAnswered);

  const isWordRight = checkWord(word.text, response.text);
  const isSynonymRight = checkSynonym(word.acceptedSynonyms, response.synonym);

  const form = useWritingForm({
    textsByName: {text: response.text, synonym: response.synonym},
    onInkChange: clearAttempt,
    onChange(changes, method) {
      setIsCovered(true);
      updateResponse('text' in changes ? {...changes, method} : changes);
    },
    onCheck() {
      addHandwritingSample({
        wordId: word.id,
        legibility: getWordLegibility(word.text, response.text),
        method: response.method,
      });
      checkResponse();
    },
  });
  const canCheck = !attempt && form.canCheck;

  const getFieldProps = (name, isRight) => ({
    form,
    name,
    value: response[name],
    expectedText: word[name],
    maxLength: MAX_WORD_LENGTH,
    readOnly: attempt?.correct,
    status: attempt && (isRight ? 'right' : 'wrong'),
    onStrokeStart: () => setIsCovered(true),
  });

  const hasStartedWriting = isCovered || response.text !== '';
  const answerFooter =
    isMainContentVisible || hasStartedWriting || isAnswered ? (
      <CheckFooter
        isDisabled={!canCheck}
        onCheck={form.requestCheck}
        onContinue={isAnswered && onContinue}
      />
    ) : (
      <ScrollFooter label="Start writing" onPress={scrollToMainContent} />
    );

  const footer = attempt ? (
    <AttemptFeedback
      isCorrect={attempt.correct}
      title={attempt.correct ? 'Correct!' : 'Not quite'}
      message={getFeedbackMessage(word, isWordRight, isSynonymRight)}
      onRetry={!attempt.correct && clearAttempt}
      onContinue={isAnswered && onContinue}
    />
  ) : (
    answerFooter
  );

  return (
    <StepLayout
      caption={`New word ${wordNumber} of ${getLesson(step.lessonId).wordIds.length}`}
      title="Listen, then write it"
      footer={footer}
      topContent={
        <WordCard
          word={word}
          isCovered={isCovered && !attempt}
          onUncover={() => setIsCovered(false)}
        />
      }
      {...scrollProps}>
      <WritingCard form={form} isReadOnly={attempt?.correct}>
        <WritingField
          label="Write the word"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => synonymInputRef.current.focus()}
          {...getFieldProps('text', isWordRight)}
        />
        <WritingField
          ref={synonymInputRef}
          label="Write a synonym"
          enterKeyHint="done"
          onSubmitEditing={() => canCheck && form.requestCheck()}
          {...getFieldProps('synonym', isSynonymRight)}
        />
      </WritingCard>
    </StepLayout>
  );
};

export default WordIntroStep;
