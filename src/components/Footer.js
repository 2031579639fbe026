import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {contentColumn, spacing, useColors} from '../theme/index.js';

/** Holds a screen's primary action above the home indicator. */
const Footer = ({background = 'background', style, children}) => {
  const colors = useColors();
  const {bottom} = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        {
          backgroundColor: colors[background],
          paddingBottom: bottom + spacing.lg,
        },
        style,
      ]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {...contentColumn, gap: spacing.sm, paddingTop: spacing.sm},
});

export default Footer;
