import Button from '../../../components/Button.js';
import Footer from '../../../components/Footer.js';

const CheckFooter = ({isDisabled, onCheck}) => (
  <Footer>
    <Button label="Check" isDisabled={isDisabled} onPress={() => onCheck()} />
  </Footer>
);

export default CheckFooter;
