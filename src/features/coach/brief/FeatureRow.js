import AppText from '../../../components/AppText.js';
import IconTile from '../../../components/IconTile.js';
import Row from '../../../components/Row.js';

const FeatureRow = ({icon, color, textColor = 'textPrimary', text}) => (
  <Row>
    <IconTile icon={icon} color={color} size={36} />
    <AppText color={textColor}>{text}</AppText>
  </Row>
);

export default FeatureRow;
