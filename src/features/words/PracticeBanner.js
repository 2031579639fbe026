import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import IconTile from '../../components/IconTile.js';
import ListItem from '../../components/ListItem.js';
import Touchable from '../../components/Touchable.js';
import {ROUTES} from '../../config/routeNames.js';
import {getDueWords, getNextDueDate} from '../../domain/practice/dueWords.js';
import {formatCount} from '../../domain/text/formatText.js';
import {useTodayDate} from '../../store/useTodayDate.js';
import {
  createStylesHook,
  radii,
  spacing,
  useIsTextLarge,
} from '../../theme/index.js';
import {formatDueDate} from './formatDueDate.js';

const WORDS_PER_MINUTE = 4;

const PracticeBanner = ({records}) => {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const navigation = useNavigation();
  const todayDate = useTodayDate();
  const dueCount = getDueWords(records, todayDate).length;

  if (dueCount === 0) {
    return (
      <ListItem
        title="Practice is done for today"
        subtitle={`Your next words are ready ${formatDueDate(getNextDueDate(records), todayDate)}.`}
        leading={<IconTile icon="check" color="mint" size={44} />}
      />
    );
  }

  const title = `${formatCount(dueCount, 'word')} to practice`;
  const subtitle = `About ${formatCount(Math.ceil(dueCount / WORDS_PER_MINUTE), 'minute')}`;
  return (
    <Touchable
      label={`${title}, ${subtitle}`}
      onPress={() => navigation.navigate(ROUTES.practice)}
      style={styles.banner}>
      {!isTextLarge && <Icon icon="layers" color="onPrimary" size={26} />}
      <View style={styles.texts}>
        <AppText variant="bodyBold" color="onPrimary">
          {title}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {subtitle}
        </AppText>
      </View>
      <Icon icon="chevron-right" color="onPrimary" />
    </Touchable>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radii.listItem,
      backgroundColor: colors.accent,
    },
    texts: {flex: 1},
  }),
);

export default memo(PracticeBanner);
