import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Confetti from '../../components/Confetti.js';
import ProgressRing from '../../components/ProgressRing.js';
import {spacing, useIsTextLarge} from '../../theme/index.js';
import {formatVerbScore} from './sessionDisplay.js';

const ScoreCard = ({session}) => {
  const {verbsCorrect, verbsTotal, prompt} = session;
  const isStacked = useIsTextLarge();
  return (
    <Card style={[styles.card, !isStacked && styles.sideBySide]}>
      <View>
        <ProgressRing
          progress={verbsCorrect / verbsTotal}
          label={`${verbsCorrect} of ${verbsTotal}`}
          size={88}
          trackColor="surfaceMuted">
          <AppText variant="heading" allowFontScaling={false}>
            {verbsCorrect}/{verbsTotal}
          </AppText>
        </ProgressRing>
        {verbsCorrect === verbsTotal && <Confetti />}
      </View>
      <View style={styles.texts}>
        <AppText variant="heading" role="heading" isCentered={isStacked}>
          {formatVerbScore(session)}
        </AppText>
        <AppText variant="caption" isCentered={isStacked}>
          {prompt}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: spacing.lg},
  sideBySide: {flexDirection: 'row'},
  texts: {flexShrink: 1, gap: spacing.xs},
});

export default ScoreCard;
