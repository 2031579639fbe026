import {useNavigation} from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Flame from 'lucide-react-native/icons/flame';
import Search from 'lucide-react-native/icons/search';
import {StyleSheet} from 'react-native';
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
        <Icon icon={ChevronDown} size={20} />
      </Touchable>
      <Row gap="sm">
        <IconButton
          icon={Search}
          label="Search lessons"
          onPress={() => navigation.navigate(ROUTES.lessonSearch)}
        />
        <Touchable
          label={`${streak} day streak`}
          onPress={() => navigation.navigate(ROUTES.progress)}
          style={styles.pill}>
          <Icon
            icon={Flame}
            fill={streak > 0 ? 'accent' : 'transparent'}
            size={20}
          />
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
    fieldPill: {
      flexShrink: 1,
      gap: 6,
      paddingLeft: spacing.sm,
      paddingRight: spacing.sm,
    },
  }),
);

export default HomeHeader;
