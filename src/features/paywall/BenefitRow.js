import {StyleSheet, useWindowDimensions, View} from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import {typography} from '../../theme/index.js';

/** One line of a plan's contents, with its icon centred on the first line of text. */
const BenefitRow = ({text, isExcluded}) => {
  const {fontScale} = useWindowDimensions();
  const lineHeight = typography.body.lineHeight * fontScale;
  return (
    <Row gap="sm" style={styles.row}>
      <View style={[styles.icon, {minHeight: lineHeight}]}>
        <Icon
          icon={isExcluded ? 'x' : 'check'}
          color={isExcluded ? 'textSecondary' : 'success'}
          size={20}
        />
      </View>
      <AppText color={isExcluded ? 'textSecondary' : 'textBody'}>
        {text}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  icon: {justifyContent: 'center'},
});

export default BenefitRow;
