import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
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

const HomeHeader = ({fieldId, onFieldPress}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const streak = useStreak();
  const {name} = getFields().find(field => field.id === fieldId);
  return (
    <Row gap="sm" isSpread>
      <Touchable
        label={`${name}, change field`}
        onPress={onFieldPress}
        style={[styles.pill, styles.fieldPill]}>
        <IconTile {...FIELD_APPEARANCES[fieldId]} size={32} />
        <AppText
          variant={name.length > MAX_LARGE_NAME_LENGTH ? 'label' : 'subheading'}
          numberOfLines={2}>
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
          <AppText variant="subheading">{streak}</AppText>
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
    fieldPill: {
      flexShrink: 1,
      gap: 6,
      paddingLeft: spacing.sm,
      paddingRight: spacing.sm,
    },
  }),
);

export default memo(HomeHeader);
