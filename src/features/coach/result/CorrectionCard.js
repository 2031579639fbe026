import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Icon from '../../../components/Icon.js';
import MarkedText from '../../../components/MarkedText.js';
import Row from '../../../components/Row.js';
import {markCorrection} from '../../../domain/coachCorrection.js';
import {radii, spacing} from '../../../theme/index.js';

const CorrectionCard = ({correction}) => {
  const {originalSegments, correctedSegments} = markCorrection(correction);
  return (
    <Card style={styles.card}>
      <MarkedText segments={originalSegments} />
      <Row gap="sm" style={styles.corrected}>
        <Icon icon="corner-down-right" size={20} />
        <MarkedText segments={correctedSegments} color="textPrimary" />
      </Row>
      <AppText variant="caption">{correction.note}</AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm, padding: spacing.lg, borderRadius: radii.listItem},
  corrected: {alignItems: 'flex-start'},
});

export default CorrectionCard;
