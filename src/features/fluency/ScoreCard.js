import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Confetti from '../../components/Confetti.js';
import ProgressRing from '../../components/ProgressRing.js';
import Row from '../../components/Row.js';
import {spacing} from '../../theme/index.js';
import {formatVerbScore} from './sessionDisplay.js';

const ScoreCard = ({session}) => {
  const {verbsCorrect, verbsTotal, prompt} = session;
  return (
    <Card>
      <Row gap="lg">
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
          <AppText variant="heading" role="heading">
            {formatVerbScore(session)}
          </AppText>
          <AppText variant="caption">{prompt}</AppText>
        </View>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  texts: {flex: 1, gap: spacing.xs},
});

export default ScoreCard;
