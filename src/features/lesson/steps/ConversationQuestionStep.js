import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import ChatBubble from '../../../components/ChatBubble.js';
import IconButton from '../../../components/IconButton.js';
import SpeechNotice from '../../../components/SpeechNotice.js';
import SpokenLine from '../../../components/SpokenLine.js';
import TextField from '../../../components/TextField.js';
import {useSpeechInput} from '../../../components/useSpeechInput.js';
import {MAX_SENTENCE_LENGTH} from '../../../config/inputLimits.js';
import {checkAnswer} from '../../../domain/answerCheck.js';
import {spacing, useIsTextLarge} from '../../../theme/index.js';
import AttemptFeedback from './AttemptFeedback.js';
import CheckFooter from './CheckFooter.js';
import GrammarNote from './GrammarNote.js';
import ListeningFooter from './ListeningFooter.js';
import ScrollFooter from './ScrollFooter.js';
import StepLayout from './StepLayout.js';
import {useAutoPlay} from './useAutoPlay.js';
import {useAutoScroll} from './useAutoScroll.js';
import {useStepAttempts} from './useStepAttempts.js';
import {useStepScroll} from './useStepScroll.js';

const EMPTY_RESPONSE = {text: ''};

function getFeedbackMessage(question, answerText) {
  const messagesByReason = {
    tooShort: 'Answer with a full sentence of three words or more.',
    promptRepeated: 'That is the question. Give your own answer.',
    keywordList: 'Put the words into a full sentence.',
    missingKeyword: question.instruction,
  };
  const {reason} = checkAnswer(question, answerText);
  return (
    messagesByReason[reason] ??
    'You used the right words. Now compare with our answer.'
  );
}

const ConversationQuestionStep = ({step, onContinue}) => {
  const question = step.payload;
  const {
    response,
    attempt,
    isAnswered,
    updateResponse,
    checkResponse,
    clearAttempt,
  } = useStepAttempts(step, EMPTY_RESPONSE);
  // Speech fills the field, so the learner can fix what the recogniser misheard.
  const speechInput = useSpeechInput({onHeard: text => updateResponse({text})});
  const {isListening, liveTranscript, failureStatus} = speechInput;
  const showsModelAnswer = attempt !== null && isAnswered;
  const isTextLarge = useIsTextLarge();
  const {isMainContentVisible, scrollToMainContent, scrollToEnd, scrollProps} =
    useStepScroll();
  useAutoScroll(attempt ?? failureStatus, scrollToEnd);
  const canCheck = !attempt && response.text.trim() !== '';
  useAutoPlay(question.promptClip, isAnswered);

  const renderFooter = () => {
    if (isListening) {
      return <ListeningFooter speechInput={speechInput} />;
    }
    if (!isMainContentVisible && response.text === '' && !isAnswered) {
      return (
        <ScrollFooter
          label="Go to the question"
          onPress={scrollToMainContent}
        />
      );
    }
    return attempt ? (
      <AttemptFeedback
        isCorrect={attempt.correct}
        title={attempt.correct ? 'Good answer!' : 'Not quite'}
        message={getFeedbackMessage(question, response.text)}
        onRetry={!attempt.correct && clearAttempt}
        onContinue={isAnswered && onContinue}
      />
    ) : (
      <CheckFooter
        isDisabled={!canCheck}
        onCheck={checkResponse}
        onContinue={isAnswered && onContinue}
      />
    );
  };

  const microphoneButton = !attempt && (
    <IconButton
      icon="mic"
      label="Say your answer"
      background="primary"
      color="onPrimary"
      isDisabled={isListening}
      onPress={speechInput.startListening}
    />
  );

  return (
    <StepLayout
      caption="Conversation"
      title="Answer the question"
      footer={renderFooter()}
      topContent={
        question.grammarNote && <GrammarNote note={question.grammarNote} />
      }
      {...scrollProps}>
      <ChatBubble style={styles.prompt}>
        <SpokenLine clip={question.promptClip} />
      </ChatBubble>
      <Card>
        <AppText variant="bodyBold">{question.instruction}</AppText>
        <TextField
          label="Your answer"
          isLabelHidden
          placeholder={question.sentenceStarter}
          multiline
          autoCapitalize="sentences"
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          value={isListening ? liveTranscript : response.text}
          maxLength={MAX_SENTENCE_LENGTH}
          readOnly={isListening || attempt?.correct}
          status={attempt && (attempt.correct ? 'right' : 'wrong')}
          trailing={!isTextLarge && microphoneButton}
          inputStyle={isTextLarge && !attempt ? styles.tallInput : styles.input}
          onChangeText={text => updateResponse({text})}
          onSubmitEditing={() => canCheck && checkResponse()}
        />
        {isTextLarge && microphoneButton}
      </Card>
      {failureStatus && !attempt && <SpeechNotice status={failureStatus} />}
      {showsModelAnswer && (
        <Card style={styles.modelAnswer}>
          <SpokenLine caption="You could say" clip={question.modelAnswerClip} />
        </Card>
      )}
    </StepLayout>
  );
};

const styles = StyleSheet.create({
  prompt: {maxWidth: '100%'},
  input: {minHeight: 100},
  tallInput: {minHeight: 228},
  modelAnswer: {paddingVertical: spacing.lg},
});

export default ConversationQuestionStep;
