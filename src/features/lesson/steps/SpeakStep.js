import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText.js';
import AudioButtons from '../../../components/AudioButtons.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import ChatBubble from '../../../components/ChatBubble.js';
import Footer from '../../../components/Footer.js';
import MarkedText from '../../../components/MarkedText.js';
import SpeechNotice from '../../../components/SpeechNotice.js';
import {useSpeechInput} from '../../../components/useSpeechInput.js';
import {checkSpeech} from '../../../domain/speechCheck.js';
import {findMissedKeyWord} from '../../../domain/speechFeedback.js';
import {formatPercent} from '../../../domain/text/formatText.js';
import {useServices} from '../../../services/ServicesContext.js';
import {spacing} from '../../../theme/index.js';
import AttemptFeedback from './AttemptFeedback.js';
import ListeningFooter from './ListeningFooter.js';
import {getSentenceVariant, getWordSegments} from './sentenceDisplay.js';
import StepLayout from './StepLayout.js';
import {useAutoPlay} from './useAutoPlay.js';
import {useAutoScroll} from './useAutoScroll.js';
import {useStepAttempts} from './useStepAttempts.js';
import {useStepScroll} from './useStepScroll.js';

const EMPTY_RESPONSE = {transcript: ''};
const BLOCKING_STATUSES = ['denied', 'offline', 'unavailable', 'failed'];

function getFeedbackTexts({passed, accuracy, words}, lessonWordText) {
  const percent = formatPercent(accuracy);
  if (!passed) {
    const hasMissedWords = words.some(word => !word.matched);
    const message = hasMissedWords
      ? 'Listen to the marked words, then say it again.'
      : 'Say only this sentence.';
    return {title: `Not quite · ${percent}`, message};
  }
  const missedKeyWord = findMissedKeyWord(words, lessonWordText);
  if (missedKeyWord) {
    const [{text}] = getWordSegments([missedKeyWord]);
    return {
      title: `Almost · ${percent}`,
      message: `Listen to “${text}” once more.`,
    };
  }
  return {
    title: `Well said · ${percent}`,
    message:
      accuracy === 1 ? 'We heard every word.' : 'That was easy to understand.',
  };
}

const SpeakStep = ({step, onContinue, onSkipSpeaking}) => {
  const {word, clip} = step.payload;
  const {audioPlayer} = useServices();
  const {attempt, isAnswered, checkResponse, clearAttempt} = useStepAttempts(
    step,
    EMPTY_RESPONSE,
  );
  const speechInput = useSpeechInput({
    keepsRecording: true,
    onHeard: transcript => checkResponse({transcript}),
  });
  const {isListening, liveTranscript, failureStatus, recordingUri} =
    speechInput;
  const {scrollToMainContent, scrollProps} = useStepScroll();
  useAutoScroll(attempt ?? failureStatus, scrollToMainContent);
  useAutoPlay(clip, isAnswered);

  const speechResult =
    attempt && checkSpeech(clip.text, attempt.response.transcript);
  const heardText = isListening
    ? liveTranscript || '…'
    : attempt?.response.transcript;

  const startAttempt = () => {
    clearAttempt();
    speechInput.startListening();
  };

  const renderExitButton = variant => {
    if (isAnswered) {
      return <Button variant={variant} label="Continue" onPress={onContinue} />;
    }
    return BLOCKING_STATUSES.includes(failureStatus) ? (
      <Button variant={variant} label="Skip for now" onPress={onContinue} />
    ) : (
      <Button
        variant={variant}
        label="I can’t speak now"
        onPress={onSkipSpeaking}
      />
    );
  };

  const renderFooter = () => {
    if (isListening) {
      return <ListeningFooter speechInput={speechInput} />;
    }
    if (speechResult) {
      return (
        <AttemptFeedback
          isCorrect={attempt.correct}
          {...getFeedbackTexts(speechResult, word.text)}
          retryLabel="Again"
          retryIcon="mic"
          onRetry={startAttempt}
          onContinue={isAnswered && onContinue}>
          {!isAnswered && renderExitButton('link')}
        </AttemptFeedback>
      );
    }
    const isDenied = failureStatus === 'denied';
    return (
      <Footer>
        <Button
          variant={isDenied ? 'link' : 'primary'}
          label={failureStatus ? 'Try again' : 'Tap to speak'}
          icon="mic"
          onPress={startAttempt}
        />
        {renderExitButton(isDenied ? 'primary' : 'link')}
      </Footer>
    );
  };

  return (
    <StepLayout
      caption="Speaking"
      title="Say this sentence"
      footer={renderFooter()}
      {...scrollProps}>
      {failureStatus && <SpeechNotice status={failureStatus} />}
      <Card>
        {speechResult ? (
          <MarkedText
            variant={getSentenceVariant(clip.text)}
            segments={getWordSegments(speechResult.words)}
          />
        ) : (
          <AppText variant={getSentenceVariant(clip.text)}>{clip.text}</AppText>
        )}
        <AppText variant="ipa">/{clip.ipa}/</AppText>
        <AudioButtons
          clips={[clip]}
          subject="the sentence"
          isDisabled={isListening}
        />
      </Card>
      {heardText ? (
        <View style={styles.heard}>
          <AppText variant="caption">
            {isListening ? 'Listening…' : 'We heard'}
          </AppText>
          <ChatBubble isOwn text={heardText} />
          {recordingUri && (
            <Button
              variant="link"
              label="Hear yourself"
              icon="play"
              onPress={() =>
                audioPlayer.play([
                  {id: recordingUri, getSource: () => ({uri: recordingUri})},
                ])
              }
            />
          )}
        </View>
      ) : null}
    </StepLayout>
  );
};

const styles = StyleSheet.create({
  heard: {alignItems: 'flex-end', gap: spacing.xs},
});

export default SpeakStep;
