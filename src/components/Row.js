import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/index.js';

/** Lays its children out side by side; gap names a spacing token. */
const Row = ({gap = 'md', isSpread, isWrapped, style, ...viewProps}) => (
  <View
    style={[
      styles.row,
      {gap: spacing[gap]},
      isSpread && styles.spread,
      isWrapped && styles.wrapped,
      style,
    ]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  spread: {justifyContent: 'space-between'},
  wrapped: {flexWrap: 'wrap'},
});

export default Row;
