import {StyleSheet, View} from 'react-native';
import {radii, spacing, useColors, useIsTextLarge} from '../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A row with a title. With onPress it is a button and ends in a chevron by default. */
const ListItem = ({
  title,
  titleMaxFontScale,
  subtitle,
  subtitleLineCount,
  leading,
  onPress,
  trailing = onPress && <Icon icon="chevron-right" color="textBody" />,
  background = 'surface',
  label = [title, subtitle].filter(Boolean).join(', '),
  style,
  ...touchableProps
}) => {
  const colors = useColors();
  const isStacked = useIsTextLarge() && Boolean(leading);
  const itemStyle = [
    styles.item,
    isStacked && styles.stackedItem,
    {backgroundColor: colors[background]},
    !leading && styles.withoutLeading,
    style,
  ];
  const content = (
    <>
      {leading}
      <View style={!isStacked && styles.texts}>
        <AppText variant="bodyBold" maxFontSizeMultiplier={titleMaxFontScale}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {isStacked ? <View style={styles.corner}>{trailing}</View> : trailing}
    </>
  );
  return onPress ? (
    <Touchable
      label={label}
      onPress={onPress}
      style={itemStyle}
      {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={itemStyle}>{content}</View>
  );
};

const styles = StyleSheet.create({
  item: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.listItem,
  },
  stackedItem: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: spacing.xs,
  },
  corner: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    minHeight: 40,
    justifyContent: 'center',
  },
  withoutLeading: {paddingHorizontal: spacing.lg},
  texts: {flex: 1},
});

export default ListItem;
