import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText.js';
import Icon from '../../../components/Icon.js';
import Touchable from '../../../components/Touchable.js';
import {createStylesHook, radii, spacing} from '../../../theme/index.js';

/** status is "right" or "wrong" once the option was checked. */
const QuizOption = ({text, status, isSelected, ...touchableProps}) => {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={status ? `${text}, ${status}` : text}
      aria-checked={isSelected || status === 'right'}
      style={[styles.option, isSelected && styles.selected, styles[status]]}
      {...touchableProps}>
      <AppText color="textPrimary" style={styles.text}>
        {text}
      </AppText>
      {status === 'right' && <Icon icon="check" color="success" />}
      {status === 'wrong' && <Icon icon="x" color="error" />}
    </Touchable>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    option: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.listItem,
      borderWidth: 3,
      borderColor: colors.surface,
      backgroundColor: colors.surface,
    },
    text: {flex: 1},
    selected: {borderColor: colors.primary},
    right: {borderColor: colors.mint, backgroundColor: colors.successContainer},
    wrong: {
      borderColor: colors.errorContainer,
      backgroundColor: colors.errorContainer,
    },
  }),
);

export default QuizOption;
