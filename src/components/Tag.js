import {StyleSheet, View} from 'react-native';
import {getTileShape, spacing, useColors} from '../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const Tag = ({
  label,
  icon,
  background = 'surfaceVariant',
  color = 'textPrimary',
  maxFontScale,
  style,
  ...viewProps
}) => {
  const colors = useColors();
  return (
    <View
      style={[styles.tag, {backgroundColor: colors[background]}, style]}
      {...viewProps}>
      {icon && <Icon icon={icon} color={color} size={15} />}
      <AppText
        maxFontSizeMultiplier={maxFontScale}
        variant="label"
        color={color}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {
    ...getTileShape(14),
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
});

export default Tag;
