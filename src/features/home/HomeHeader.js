import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import IconButton from '../../components/IconButton.js';
import IconTile from '../../components/IconTile.js';
import Row from '../../components/Row.js';
import Touchable from '../../components/Touchable.js';
import {ROUTES} from '../../config/routeNames.js';
import {getFields} from '../../course/index.js';
import {useStreak} from '../../store/useStreak.js';
import {
  FIELD_APPEARANCES,
  MIN_TARGET_SIZE,
  createStylesHook,
  radii,
  spacing,
} from '../../theme/index.js';

const MAX_LARGE_NAME_LENGTH = 10;
// Unscaled widths below which the name needs the room of the field's tile.
const MIN_TILE_WIDTHS = {shortName: 270, longName: 360};
// The field, the search button and the streak share one row.
const MAX_FONT_SCALE = 1.3;

const HomeHeader = ({fieldId, onFieldPress}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const {width, fontScale} = useWindowDimensions();
  const streak = useStreak();
  const {name} = getFields().find(field => field.id === fieldId);
  const isNameLong = name.length > MAX_LARGE_NAME_LENGTH;
  const hasTile =
    width / fontScale >= MIN_TILE_WIDTHS[isNameLong ? 'longName' : 'shortName'];
  return (
    <Row gap="sm" isSpread>
      <Touchable
        label={`${name}, change field`}
        onPress={onFieldPress}
        style={[styles.pill, hasTile && styles.pillWithTile, styles.fieldPill]}>
        {hasTile && <IconTile {...FIELD_APPEARANCES[fieldId]} size={32} />}
        <AppText
          variant={isNameLong ? 'label' : 'subheading'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          numberOfLines={name.split(' ').length}>
          {name}
        </AppText>
        <Icon icon="chevron-down" size={20} />
      </Touchable>
      <Row gap="sm">
        <IconButton
          icon="search"
          label="Search lessons"
          onPress={() => navigation.navigate(ROUTES.lessonSearch)}
        />
        <Touchable
          label={`${streak} day streak`}
          onPress={() => navigation.navigate(ROUTES.progress)}
          style={styles.pill}>
          <View>
            {streak > 0 && <View style={styles.flameFill} />}
            <Icon icon="flame" size={20} />
          </View>
          <AppText variant="subheading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {streak}
          </AppText>
        </Touchable>
      </Row>
    </Row>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    pill: {
      minHeight: MIN_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      borderRadius: radii.round,
      backgroundColor: colors.surface,
    },
    flameFill: {
      position: 'absolute',
      left: 4,
      bottom: 2,
      width: 12,
      height: 12,
      borderRadius: radii.round,
      backgroundColor: colors.accent,
    },
    fieldPill: {flexShrink: 1, gap: 6, paddingRight: spacing.sm},
    pillWithTile: {paddingLeft: spacing.sm},
  }),
);

export default memo(HomeHeader);
