import {StyleSheet, useWindowDimensions} from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import {createStylesHook, spacing} from '../../theme/index.js';
import Countdown from './Countdown.js';

// Below this window height the prompt stands beside the ring.
const MIN_STACKED_HEIGHT = 720;

const CountdownCard = ({prompt, startTime, onEnd}) => {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < MIN_STACKED_HEIGHT;
  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <Countdown
        startTime={startTime}
        size={isCompact ? 100 : 136}
        onEnd={onEnd}
      />
      <AppText
        variant={isCompact ? 'bodyBold' : 'heading'}
        color="onInverse"
        isCentered={!isCompact}>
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
    compactCard: {flexDirection: 'row', gap: spacing.md, padding: spacing.lg},
  }),
);

export default CountdownCard;
