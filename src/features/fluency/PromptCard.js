import {useState} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import IconButton from '../../components/IconButton.js';
import Row from '../../components/Row.js';
import {createStylesHook, spacing} from '../../theme/index.js';
import {SESSION_SECONDS} from './Countdown.js';
import {getNextPrompt} from './prompts.js';

/** Starts on the prompt after lastPrompt, so that the prompts of a tense rotate. */
const PromptCard = ({tense, lastPrompt, onStart}) => {
  const styles = useStyles();
  const [prompt, setPrompt] = useState(() => getNextPrompt(tense, lastPrompt));

  const showNextPrompt = () => {
    const nextPrompt = getNextPrompt(tense, prompt);
    setPrompt(nextPrompt);
    AccessibilityInfo.announceForAccessibility(nextPrompt);
  };

  return (
    <Card style={styles.card}>
      <Row isSpread>
        <AppText variant="caption" color="onInverseSecondary">
          Speak for {SESSION_SECONDS} seconds
        </AppText>
        <IconButton
          icon="refresh-cw"
          label="Change prompt"
          background="inverseOverlay"
          color="onInverse"
          onPress={showNextPrompt}
        />
      </Row>
      <AppText variant="cardTitle" color="onInverse">
        {prompt}
      </AppText>
      <Button
        label="Start speaking"
        icon="mic"
        onPress={() => onStart(prompt)}
        style={styles.button}
      />
    </Card>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      gap: spacing.xs,
      paddingTop: spacing.lg,
      backgroundColor: colors.surfaceInverse,
    },
    button: {marginTop: spacing.md, boxShadow: 'none'},
  }),
);

export default PromptCard;
