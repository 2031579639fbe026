import {useRef, useState} from 'react';
import Card from '../../../components/Card.js';
import TextField from '../../../components/TextField.js';
import {MAX_WORD_LENGTH} from '../../../config/inputLimits.js';
import {getLesson} from '../../../course/index.js';
import {checkSynonym, checkWord} from '../../../domain/wordCheck.js';
import AttemptFeedback from './AttemptFeedback.js';
import CheckFooter from './CheckFooter.js';
import StepLayout from './StepLayout.js';
import {useAutoPlay} from './useAutoPlay.js';
import {useScrollToEnd} from './useScrollToEnd.js';
import {useStepAttempts} from './useStepAttempts.js';
import WordCard from './WordCard.js';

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
  const [isCovered, setIsCovered] = useState(false);
  const synonymInputRef = useRef(null);
  const scrollRef = useScrollToEnd(attempt);
  useAutoPlay(word.clip, isAnswered);

  const isWordRight = checkWord(word.text, response.text);
  const isSynonymRight = checkSynonym(word.acceptedSynonyms, response.synonym);
  const canCheck =
    !attempt && response.text.trim() !== '' && response.synonym.trim() !== '';

  const getFieldProps = (key, isRight) => ({
    value: response[key],
    maxLength: MAX_WORD_LENGTH,
    readOnly: attempt?.correct,
    status: attempt && (isRight ? 'right' : 'wrong'),
    onChangeText: text => {
      setIsCovered(true);
      updateResponse({[key]: text});
    },
  });

  const footer = attempt ? (
    <AttemptFeedback
      isCorrect={attempt.correct}
      title={attempt.correct ? 'Correct!' : 'Not quite'}
      message={getFeedbackMessage(word, isWordRight, isSynonymRight)}
      onRetry={!attempt.correct && clearAttempt}
      onContinue={isAnswered && onContinue}
    />
  ) : (
    <CheckFooter isDisabled={!canCheck} onCheck={checkResponse} />
  );

  return (
    <StepLayout
      caption={`New word ${wordNumber} of ${getLesson(step.lessonId).wordIds.length}`}
      title="Listen, then write it"
      footer={footer}
      scrollRef={scrollRef}>
      <WordCard
        word={word}
        isCovered={isCovered && !attempt}
        onUncover={() => setIsCovered(false)}
      />
      <Card>
        <TextField
          label="Write the word"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => synonymInputRef.current.focus()}
          {...getFieldProps('text', isWordRight)}
        />
        <TextField
          ref={synonymInputRef}
          label="Write a synonym"
          enterKeyHint="done"
          onSubmitEditing={() => canCheck && checkResponse()}
          {...getFieldProps('synonym', isSynonymRight)}
        />
      </Card>
    </StepLayout>
  );
};

export default WordIntroStep;
