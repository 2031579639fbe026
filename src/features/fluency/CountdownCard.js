import {StyleSheet, useWindowDimensions} from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import {createStylesHook, spacing, useIsTextLarge} from '../../theme/index.js';
import Countdown from './Countdown.js';

// Below this window height the ring shrinks, and a prompt in regular text stands beside it.
const MIN_FULL_SIZE_HEIGHT = 720;

const CountdownCard = ({prompt, startTime, onEnd}) => {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
  const isTextLarge = useIsTextLarge();
  const isSideBySide = isCompact && !isTextLarge;
  return (
    <Card
      style={[
        styles.card,
        isCompact && styles.compactCard,
        isSideBySide && styles.sideBySide,
      ]}>
      <Countdown
        startTime={startTime}
        size={isCompact ? 100 : 136}
        onEnd={onEnd}
      />
      <AppText
        variant={isCompact ? 'bodyBold' : 'heading'}
        color="onInverse"
        isCentered={!isSideBySide}>
        {prompt}
      </AppText>
    </Card>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      alignItems: 'center',
      gap: spacing.lg,
      backgroundColor: colors.surfaceInverse,
    },
    compactCard: {gap: spacing.md, padding: spacing.lg},
    sideBySide: {flexDirection: 'row'},
  }),
);

export default CountdownCard;
