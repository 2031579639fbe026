import {StyleSheet, View} from 'react-native';
import {radii, useColors} from '../../theme/index.js';

/** Decorative: the text or label beside it states the same progress. */
const AchievementBar = ({achievement: {value, target, color}, style}) => {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.track, {backgroundColor: colors.track}, style]}>
      <View
        style={[
          styles.fill,
          {width: `${(100 * value) / target}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {height: 6, borderRadius: radii.round, overflow: 'hidden'},
  fill: {height: '100%', borderRadius: radii.round},
});

export default AchievementBar;
