import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../components/AppText.js';
import Icon from '../components/Icon.js';
import Touchable from '../components/Touchable.js';
import {createStylesHook, getTileShape} from '../theme/index.js';

const TabButton = ({route, title, icon, isSelected, navigation}) => {
  const styles = useStyles();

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
      role="tab"
      label={title}
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}>
      <View style={[styles.tile, isSelected && styles.selectedTile]}>
        <Icon icon={icon} color={isSelected ? 'onPrimary' : 'textSecondary'} />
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

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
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

export default memo(TabButton);
