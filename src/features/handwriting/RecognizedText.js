import {StyleSheet, useWindowDimensions} from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import {useAnnouncement} from '../../components/useAnnouncement.js';
import {typography} from '../../theme/index.js';

function getCaption(text, {strokes, isPending}) {
  if (isPending) {
    return 'Reading…';
  }
  if (strokes.length === 0) {
    // A restored draft or a typed answer has text but no strokes.
    return text ? 'Your answer:' : 'Write on the line. Your text shows here.';
  }
  return text
    ? 'We read:'
    : 'We can’t read that yet. Write more, or start again.';
}

const RecognizedText = ({text, ink, status}) => {
  const {fontScale} = useWindowDimensions();
  // A result must not move the canvas below it while the learner writes there.
  const minHeight = typography.subheading.lineHeight * fontScale;
  const caption = getCaption(text, ink);
  const isRecognized = ink.strokes.length > 0 && !ink.isPending;
  useAnnouncement(isRecognized && `${caption} ${text}`);
  return (
    <Row gap="sm" style={{minHeight}}>
      <AppText variant="caption" style={text && styles.prefix}>
        {caption}
      </AppText>
      <AppText
        variant="subheading"
        color={ink.isPending ? 'textSecondary' : 'textPrimary'}>
        {text}
      </AppText>
      {status === 'right' && <Icon icon="check" color="success" />}
      {status === 'wrong' && <Icon icon="x" color="error" />}
    </Row>
  );
};

const styles = StyleSheet.create({
  prefix: {flexShrink: 0},
});

export default RecognizedText;
