import {StyleSheet, Text} from 'react-native';
import {typography, useColors} from '../theme/index.js';

const MAX_FONT_SCALE = 2;
// As in both systems' own type, the largest styles grow less, so that words stay whole.
const LARGE_STYLE_FONT_SCALES = {
  display: 1.3,
  title: 1.4,
  cardTitle: 1.5,
  heading: 1.7,
};

const DEFAULT_COLORS = {
  body: 'textBody',
  bodyLarge: 'textBody',
  caption: 'textSecondary',
  ipa: 'textSecondary',
  ipaLarge: 'textSecondary',
};

/** variant names a typography token and color a colour token. */
const AppText = ({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'textPrimary',
  isCentered,
  maxFontSizeMultiplier = LARGE_STYLE_FONT_SCALES[variant] ?? MAX_FONT_SCALE,
  style,
  ...textProps
}) => {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        styles.text,
        typography[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  text: {flexShrink: 1, minWidth: 0},
  centered: {textAlign: 'center'},
});

export default AppText;
