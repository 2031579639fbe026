import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText.js';
import AudioButtons from '../../../components/AudioButtons.js';
import Card from '../../../components/Card.js';
import Icon from '../../../components/Icon.js';
import MarkedText from '../../../components/MarkedText.js';
import Row from '../../../components/Row.js';
import SegmentedBar from '../../../components/SegmentedBar.js';
import {MAX_SENTENCE_LENGTH} from '../../../config/inputLimits.js';
import {GUIDE_OPACITIES} from '../../../domain/copyCheck.js';
import {spacing} from '../../../theme/index.js';
import {
  WritingCard,
  WritingField,
  useWritingForm,
} from '../../handwriting/index.js';
import AttemptFeedback from './AttemptFeedback.js';
import CheckFooter from './CheckFooter.js';
import {getSentenceVariant, getWordSegments} from './sentenceDisplay.js';
import StepLayout from './StepLayout.js';
import {useAutoPlay} from './useAutoPlay.js';
import {useAutoScroll} from './useAutoScroll.js';
import {useCopyTries} from './useCopyTries.js';
import {useStepScroll} from './useStepScroll.js';

const TRY_COUNT = GUIDE_OPACITIES.length;
const SUCCESS_MESSAGES = [
  'Next, the guide gets lighter.',
  'Next, the guide almost disappears.',
  'Next, write it from memory.',
  'You wrote it from memory.',
];

function getFeedbackMessage({passed, words, tryIndex}) {
  if (passed) {
    return SUCCESS_MESSAGES[tryIndex];
  }
  return words.every(word => word.matched)
    ? 'Your sentence has extra words.'
    : 'Look at the marked words.';
}

const Guide = ({clip, opacity}) => (
  <View>
    <View
      testID="copy-guide"
      aria-hidden={opacity < 1}
      style={[styles.guide, {opacity}]}>
      <AppText variant={getSentenceVariant(clip.text)}>{clip.text}</AppText>
      <AppText variant="ipa">/{clip.ipa}/</AppText>
    </View>
    {opacity === 0 && (
      <View style={[StyleSheet.absoluteFill, styles.hiddenGuide]}>
        <Icon icon="eye-off" color="textSecondary" size={28} />
        <AppText variant="caption" isCentered>
          No guide now. You can still listen.
        </AppText>
      </View>
    )}
  </View>
);

const FadingCopyStep = ({step, onContinue}) => {
  const {clip} = step.payload;
  const {
    text,
    tryIndex,
    concludedTryCount,
    tryResult,
    isAnswered,
    setText,
    checkTry,
    dismissResult,
  } = useCopyTries(step);
  const form = useWritingForm({
    textsByName: {text},
    onInkChange: dismissResult,
    onChange: (changes, method) => setText(changes.text, method),
    onCheck: checkTry,
  });
  const {scrollToMainContent, scrollProps} = useStepScroll();
  useAutoScroll(tryResult !== null, scrollToMainContent);
  useAutoPlay(clip, isAnswered);

  const opacity = GUIDE_OPACITIES[tryIndex];
  const canCheck = !tryResult && form.canCheck;
  const isTryConcluded = concludedTryCount > tryIndex;

  const startNextTry = () => {
    form.discardInk('text');
    dismissResult();
  };

  const footer = tryResult ? (
    <AttemptFeedback
      isCorrect={tryResult.passed}
      title={tryResult.passed ? 'Correct!' : 'Not quite'}
      message={getFeedbackMessage(tryResult)}
      onRetry={!isTryConcluded && dismissResult}
      continueLabel={isAnswered ? 'Continue' : 'Next try'}
      onContinue={isTryConcluded && (isAnswered ? onContinue : startNextTry)}
    />
  ) : (
    <CheckFooter isDisabled={!canCheck} onCheck={form.requestCheck} />
  );

  return (
    <StepLayout
      caption={`Copying · Try ${tryIndex + 1} of ${TRY_COUNT}`}
      title={opacity === 0 ? 'Write it from memory' : 'Copy this sentence'}
      footer={footer}
      {...scrollProps}>
      <Card>
        {tryResult ? (
          <>
            <MarkedText
              variant={getSentenceVariant(clip.text)}
              segments={getWordSegments(tryResult.words)}
            />
            <AppText variant="ipa">/{clip.ipa}/</AppText>
          </>
        ) : (
          <Guide clip={clip} opacity={opacity} />
        )}
        <Row isSpread>
          <AudioButtons clips={[clip]} subject="the sentence" />
          <SegmentedBar
            segmentCount={TRY_COUNT}
            filledCount={concludedTryCount}
            label={`${concludedTryCount} of ${TRY_COUNT} tries done`}
            style={styles.tries}
          />
        </Row>
      </Card>
      <WritingCard form={form} isReadOnly={isTryConcluded}>
        <WritingField
          form={form}
          name="text"
          label="Write the sentence"
          multiline
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          value={text}
          expectedText={clip.text}
          maxLength={MAX_SENTENCE_LENGTH}
          readOnly={isTryConcluded}
          status={tryResult && (tryResult.passed ? 'right' : 'wrong')}
          onSubmitEditing={() => canCheck && form.requestCheck()}
        />
      </WritingCard>
    </StepLayout>
  );
};

const styles = StyleSheet.create({
  guide: {gap: spacing.md},
  hiddenGuide: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  tries: {width: 96},
});

export default FadingCopyStep;
