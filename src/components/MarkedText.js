import {StyleSheet, View, useWindowDimensions} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {createStylesHook, spacing, useColors} from '../theme/index.js';
import AppText from './AppText.js';

const WAVE_PATH = `M0 3q2.5 -4 5 0${'t5 0'.repeat(120)}`;
const SPACE_WIDTH = 5;
const MARK_COLORS = {right: 'success', wrong: 'error'};
const BOLD_VARIANTS = {body: 'bodyBold', bodyLarge: 'subheading'};

/** Groups segments into units that wrap whole, so punctuation stays with its word. */
function groupIntoWords(segments) {
  const words = [[]];
  for (const {text, mark} of segments) {
    for (const pieceText of mark ? [text] : text.split(/(\s+)/)) {
      if (pieceText.trim() !== '') {
        words.at(-1).push({text: pieceText, mark});
      } else if (pieceText !== '') {
        words.push([]);
      }
    }
  }
  return words.filter(pieces => pieces.length > 0);
}

function getSpokenLabel(segments) {
  return segments
    .map(({text, mark}) => (mark ? `${text} (${mark})` : text))
    .join('');
}

/**
 * Text whose segments ({text, mark}) are marked "right" or "wrong". Each word is
 * a view, because nested native text can have no rounded corners or wavy line.
 */
const MarkedText = ({segments, variant = 'body', color, style}) => {
  const styles = useStyles();
  const colors = useColors();
  const {fontScale} = useWindowDimensions();
  const columnGap =
    (variant === 'title' ? spacing.sm : SPACE_WIDTH) * fontScale;

  const renderPiece = ({text, mark}, pieceIndex) =>
    mark ? (
      <View key={pieceIndex} style={[styles.mark, styles[mark]]}>
        <AppText
          variant={BOLD_VARIANTS[variant] ?? variant}
          color={MARK_COLORS[mark]}>
          {text}
        </AppText>
        {mark === 'wrong' && (
          <View style={styles.wave}>
            <Svg width="100%" height={6}>
              <Path
                d={WAVE_PATH}
                stroke={colors.error}
                strokeWidth={1.8}
                fill="none"
              />
            </Svg>
          </View>
        )}
      </View>
    ) : (
      <AppText key={pieceIndex} variant={variant} color={color}>
        {text}
      </AppText>
    );

  return (
    <View
      accessible
      role="img"
      aria-label={getSpokenLabel(segments)}
      style={[styles.text, {columnGap}, style]}>
      {groupIntoWords(segments).map((pieces, wordIndex) => (
        <View key={wordIndex} style={styles.word}>
          {pieces.map(renderPiece)}
        </View>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    text: {
      flexShrink: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      rowGap: spacing.xs,
    },
    word: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center'},
    mark: {
      flexShrink: 1,
      paddingHorizontal: spacing.xs,
      borderRadius: spacing.sm,
    },
    right: {backgroundColor: colors.successContainer},
    wrong: {backgroundColor: colors.errorContainer},
    wave: {
      position: 'absolute',
      left: spacing.xs,
      right: spacing.xs,
      bottom: -3,
      height: 6,
    },
  }),
);

export default MarkedText;
