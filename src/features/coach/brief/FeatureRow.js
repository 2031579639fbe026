import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText.js';
import IconTile from '../../../components/IconTile.js';
import Row from '../../../components/Row.js';
import {useIsTextLarge} from '../../../theme/index.js';

const FeatureRow = ({icon, color, textColor = 'textPrimary', text}) => {
  const isTextLarge = useIsTextLarge();
  return (
    <Row style={isTextLarge && styles.topAligned}>
      <IconTile icon={icon} color={color} size={36} />
      <AppText color={textColor}>{text}</AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  topAligned: {alignItems: 'flex-start'},
});

export default FeatureRow;
