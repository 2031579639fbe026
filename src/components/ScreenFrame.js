import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {contentColumn, spacing, useColors} from '../theme/index.js';

/** A screen's background, top and side safe areas, and fixed header. */
const ScreenFrame = ({header, background = 'background', children}) => {
  const colors = useColors();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.frame,
        {
          backgroundColor: colors[background],
          paddingTop: top + spacing.md,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}>
      {header && <View style={styles.header}>{header}</View>}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1},
  header: {...contentColumn, gap: spacing.md, paddingBottom: spacing.md},
});

export default ScreenFrame;
