import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import {spacing} from '../../theme/index.js';
import {getBenefits} from './planText.js';

const BenefitList = ({plan}) => (
  <View style={styles.list}>
    {getBenefits(plan).map(benefit => (
      <Row key={benefit} gap="sm">
        <Icon icon="check" color="success" size={20} />
        <AppText>{benefit}</AppText>
      </Row>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
});

export default BenefitList;
