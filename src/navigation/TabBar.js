import {StyleSheet, View} from 'react-native';
import {
  contentColumn,
  createStylesHook,
  radii,
  spacing,
} from '../theme/index.js';
import TabButton from './TabButton.js';

const TabBar = ({state, descriptors, navigation, insets}) => {
  const styles = useStyles();

  const renderTab = (route, index) => {
    const {title, icon} = descriptors[route.key].options;
    return (
      <TabButton
        key={route.key}
        route={route}
        title={title}
        icon={icon}
        isSelected={index === state.index}
        navigation={navigation}
      />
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
  }),
);

export default TabBar;
