import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/index.js';
import BenefitRow from './BenefitRow.js';
import {getBenefits} from './planText.js';

const BenefitList = ({plan}) => (
  <View style={styles.list}>
    {getBenefits(plan).map(benefit => (
      <BenefitRow key={benefit} text={benefit} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
});

export default BenefitList;
