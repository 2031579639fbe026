import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import KeyPhraseList from '../../../components/KeyPhraseList.js';
import SpokenLine from '../../../components/SpokenLine.js';
import TextField from '../../../components/TextField.js';
import {MAX_EMAIL_LENGTH} from '../../../config/inputLimits.js';
import {checkEmail} from '../../../domain/emailCheck.js';
import AttemptFeedback from './AttemptFeedback.js';
import CheckFooter from './CheckFooter.js';
import EmailChecklist from './EmailChecklist.js';
import PassageCard from './PassageCard.js';
import StepLayout from './StepLayout.js';
import {useAutoScroll} from './useAutoScroll.js';
import {useStepAttempts} from './useStepAttempts.js';
import {useStepScroll} from './useStepScroll.js';

const EMPTY_RESPONSE = {text: ''};

function getFeedbackTexts({items}) {
  const unmetItems = items.filter(item => !item.met);
  if (unmetItems.length === 0) {
    return {
      title: 'Ready to send!',
      message: 'Your email has everything on the list.',
    };
  }
  return {
    title: `${items.length - unmetItems.length} of ${items.length} done`,
    message: `Next: ${unmetItems[0].label}.`,
  };
}

const ModelEmail = ({modelAnswer, modelAnswerClips}) => (
  <PassageCard
    title="You could write"
    subtitle="Compare it with yours"
    clips={modelAnswerClips}>
    <AppText color="textPrimary">{modelAnswer[0]}</AppText>
    {modelAnswerClips.map(clip => (
      <SpokenLine key={clip.id} clip={clip} />
    ))}
    <AppText color="textPrimary">{modelAnswer.slice(-2).join('\n')}</AppText>
  </PassageCard>
);

const WriteEmailStep = ({step, onContinue}) => {
  const emailTask = step.payload;
  const {
    response,
    attempt,
    isAnswered,
    updateResponse,
    checkResponse,
    clearAttempt,
  } = useStepAttempts(step, EMPTY_RESPONSE);
  const emailResult = checkEmail(emailTask, response.text);
  const showsModelAnswer = attempt !== null && isAnswered;
  const {scrollToMainContent, scrollProps} = useStepScroll();
  useAutoScroll(showsModelAnswer, scrollToMainContent);

  const footer = attempt ? (
    <AttemptFeedback
      isCorrect={attempt.correct}
      {...getFeedbackTexts(emailResult)}
      retryLabel="Edit email"
      onRetry={!attempt.correct && clearAttempt}
      onContinue={isAnswered && onContinue}
    />
  ) : (
    <CheckFooter
      isDisabled={response.text.trim() === ''}
      onCheck={checkResponse}
      onContinue={isAnswered && onContinue}
    />
  );

  const editor = (
    <>
      <Card>
        <AppText color="textPrimary">{emailTask.task}</AppText>
        <TextField
          label={`To: ${emailTask.recipient}`}
          placeholder="Write your email here"
          multiline
          autoCapitalize="sentences"
          value={response.text}
          maxLength={MAX_EMAIL_LENGTH}
          readOnly={attempt?.correct}
          inputStyle={styles.input}
          onChangeText={text => updateResponse({text})}
        />
      </Card>
      <EmailChecklist emailTask={emailTask} emailResult={emailResult} />
    </>
  );

  return (
    <StepLayout
      caption="Writing"
      title="Write an email"
      footer={footer}
      topContent={editor}
      {...scrollProps}>
      {showsModelAnswer ? (
        <ModelEmail {...emailTask} />
      ) : (
        <Card>
          <AppText variant="bodyBold" role="heading">
            Useful phrases
          </AppText>
          <KeyPhraseList keyPhrases={emailTask.keyPhrases} />
        </Card>
      )}
    </StepLayout>
  );
};

const styles = StyleSheet.create({
  input: {minHeight: 168, fontSize: 16},
});

export default WriteEmailStep;
