import Button from '../../../components/Button.js';
import Footer from '../../../components/Footer.js';

/** Replaces a disabled Check button while the answer controls are below the visible area. */
const ScrollFooter = ({label, onPress}) => (
  <Footer>
    <Button label={label} icon="arrow-down" onPress={onPress} />
  </Footer>
);

export default ScrollFooter;
