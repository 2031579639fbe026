import codePoints from 'lucide-static/font/codepoints.json';
import {StyleSheet, Text} from 'react-native';
import {useColors} from '../theme/index.js';

/**
 * Draws the decorative Lucide icon that icon names, in a colour token. A glyph
 * is one native view, where an SVG icon is one for each of its shapes.
 */
const Icon = ({icon, color = 'textPrimary', size = 22}) => {
  const colors = useColors();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.glyph,
        {fontSize: size, lineHeight: size, color: colors[color]},
      ]}>
      {String.fromCodePoint(codePoints[icon])}
    </Text>
  );
};

const styles = StyleSheet.create({
  glyph: {fontFamily: 'lucide', includeFontPadding: false},
});

export default Icon;
