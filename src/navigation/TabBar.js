import {StyleSheet, View} from 'react-native';
import AppText from '../components/AppText.js';
import Icon from '../components/Icon.js';
import Touchable from '../components/Touchable.js';
import {
  contentColumn,
  createStylesHook,
  getTileShape,
  radii,
  spacing,
} from '../theme/index.js';

const TabBar = ({state, descriptors, navigation, insets}) => {
  const styles = useStyles();

  const renderTab = (route, index) => {
    const {title, icon} = descriptors[route.key].options;
    const isSelected = index === state.index;
    const selectTab = () => {
      // Lists listen to this event and scroll to their top.
      navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      navigation.navigate(route.name);
    };
    return (
      <Touchable
        key={route.key}
        role="tab"
        label={title}
        aria-selected={isSelected}
        onPress={selectTab}
        style={styles.tab}>
        <View style={[styles.tile, isSelected && styles.selectedTile]}>
          <Icon
            icon={icon}
            color={isSelected ? 'onPrimary' : 'textSecondary'}
          />
        </View>
        {/* Five labels share one row, so they cannot grow with the font scale. */}
        <AppText
          variant="small"
          color={isSelected ? 'textPrimary' : 'textSecondary'}
          style={styles.label}
          allowFontScaling={false}
          numberOfLines={1}>
          {title}
        </AppText>
      </Touchable>
    );
  };

  return (
    <View
      style={[
        styles.bar,
        {paddingBottom: Math.max(insets.bottom, spacing.sm)},
      ]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(renderTab)}
      </View>
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    bar: {
      paddingTop: spacing.sm,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
      backgroundColor: colors.surface,
      boxShadow: `0 -4px 18px ${colors.shadow}`,
    },
    tabs: {
      ...contentColumn,
      flexDirection: 'row',
      paddingHorizontal: spacing.sm,
    },
    tab: {flexGrow: 1, alignItems: 'center', gap: 2},
    tile: {
      ...getTileShape(14),
      width: 52,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
    },
    label: {fontSize: 11},
    selectedTile: {backgroundColor: colors.primary},
  }),
);

export default TabBar;
