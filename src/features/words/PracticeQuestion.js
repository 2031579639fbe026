import {useEffect, useState} from 'react';
import {Keyboard, StyleSheet, View, useWindowDimensions} from 'react-native';
import Appear from '../../components/Appear.js';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import FeedbackSheet from '../../components/FeedbackSheet.js';
import Footer from '../../components/Footer.js';
import Row from '../../components/Row.js';
import FormBody from '../../components/FormBody.js';
import Tag from '../../components/Tag.js';
import TextField from '../../components/TextField.js';
import {useAnnouncement} from '../../components/useAnnouncement.js';
import {useStopOnLeave} from '../../components/useStopOnLeave.js';
import {MAX_WORD_LENGTH} from '../../config/inputLimits.js';
import {gradeRecall} from '../../domain/practice/questions.js';
import {useServices} from '../../services/ServicesContext.js';
import {spacing, useIsTextLarge} from '../../theme/index.js';
import PracticePrompt from './PracticePrompt.js';

// In a shorter window, the keyboard would push the unread prompt out of view.
const MIN_AUTO_FOCUS_HEIGHT = 780;

const TITLES_BY_MODE = {
  audio: 'Listen, then write it',
  definition: 'Which word is this?',
  gap: 'Write the missing word',
};

/** hintReason is "requested", or "synonym" after the learner wrote one. */
function getHintText({text}, hintReason) {
  const letterCount = text.replace(/[^a-z]/gi, '').length;
  const hintText = `It starts with “${text[0]}” and has ${letterCount} letters.`;
  return hintReason === 'synonym'
    ? `Right idea, but we need another word. ${hintText}`
    : hintText;
}

/** answer is undefined until the learner has answered. */
const PracticeQuestion = ({
  question,
  caption,
  answer,
  onAnswer,
  onContinue,
  onDisableAudio,
}) => {
  const {word, mode} = question;
  const {audioPlayer} = useServices();
  const {height} = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const [inputText, setInputText] = useState('');
  const [hintReason, setHintReason] = useState(null);
  const canCheck = !answer && inputText.trim() !== '';
  const hintText = hintReason && getHintText(word, hintReason);
  useAnnouncement(hintText);
  useStopOnLeave(audioPlayer.stop);

  useEffect(() => {
    if (mode === 'audio') {
      audioPlayer.play([word.clip]);
    }
  }, [audioPlayer, mode, word]);

  const submitAnswer = isCorrect => {
    Keyboard.dismiss();
    onAnswer({isCorrect, isAssisted: hintReason !== null});
  };

  const checkInput = () => {
    const grade = gradeRecall(question, inputText);
    if (grade === 'synonym') {
      setHintReason('synonym');
    } else {
      submitAnswer(grade === 'correct');
    }
  };

  // In the footer the hint stays above the keyboard, but in large text it would cover the field.
  const hint = hintText && (
    <Tag
      icon="lightbulb"
      label={hintText}
      background="accentContainer"
      style={styles.hint}
    />
  );

  const footer = answer ? (
    <FeedbackSheet
      isCorrect={answer.isCorrect}
      title={answer.isCorrect ? 'Correct!' : `The word is “${word.text}”`}
      message={mode === 'definition' ? word.exampleSentence : word.definition}>
      <Button label="Continue" onPress={onContinue} />
    </FeedbackSheet>
  ) : (
    <Footer>
      {!isTextLarge && hint}
      <Button label="Check" isDisabled={!canCheck} onPress={checkInput} />
    </Footer>
  );

  return (
    <FormBody footer={footer}>
      <Appear from="right" style={styles.content}>
        <View>
          <AppText variant="caption">{caption}</AppText>
          <AppText variant="heading" role="heading">
            {TITLES_BY_MODE[mode]}
          </AppText>
        </View>
        <PracticePrompt word={word} mode={mode} isRevealed={Boolean(answer)} />
        <Card>
          {isTextLarge && !answer && hint}
          <TextField
            label="Write the word"
            autoFocus={height >= MIN_AUTO_FOCUS_HEIGHT}
            enterKeyHint="done"
            maxLength={MAX_WORD_LENGTH}
            value={inputText}
            readOnly={Boolean(answer)}
            status={answer && (answer.isCorrect ? 'right' : 'wrong')}
            onChangeText={setInputText}
            onSubmitEditing={() => canCheck && checkInput()}
          />
          {!answer && (
            <Row isSpread isWrapped gap="xs" style={styles.links}>
              <Button
                variant="link"
                label="Hint"
                icon="lightbulb"
                isDisabled={hintReason !== null}
                onPress={() => setHintReason('requested')}
              />
              <Button
                variant="link"
                label="I don’t know"
                onPress={() => submitAnswer(false)}
              />
            </Row>
          )}
        </Card>
        {!answer && mode === 'audio' && (
          <Button
            variant="link"
            label="I can’t listen now"
            onPress={onDisableAudio}
          />
        )}
      </Appear>
    </FormBody>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.lg},
  hint: {justifyContent: 'center', gap: spacing.sm},
  links: {marginHorizontal: -spacing.sm, marginBottom: -spacing.sm},
});

export default PracticeQuestion;
