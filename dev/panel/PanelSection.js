import {StyleSheet, View} from 'react-native';
import AppText from '../../src/components/AppText.js';
import Row from '../../src/components/Row.js';
import {spacing} from '../../src/theme/index.js';

/** A titled group of chips. */
const PanelSection = ({title, children}) => (
  <View style={styles.section}>
    <AppText variant="label">{title}</AppText>
    <Row gap="sm" isWrapped>
      {children}
    </Row>
  </View>
);

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
});

export default PanelSection;
