import {StyleSheet, View} from 'react-native';
import {radii, spacing, useColors} from '../theme/index.js';
import Chip from './Chip.js';

/** A pill of radio buttons; options are [{value, text, label}]. */
const SegmentedControl = ({
  label,
  options,
  value,
  onChange,
  background = 'surface',
  isDisabled,
}) => {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, {backgroundColor: colors[background]}]}>
      {options.map(option => (
        <Chip
          key={option.value}
          text={option.text}
          label={option.label}
          isSelected={option.value === value}
          isDisabled={isDisabled}
          onPress={() => onChange(option.value)}
          style={[
            styles.segment,
            option.value !== value && {backgroundColor: colors.transparent},
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  // The segments wrap at large font scales.
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.card,
  },
  segment: {flexGrow: 1, paddingHorizontal: spacing.sm},
});

export default SegmentedControl;
