import Button from '../../../components/Button.js';
import Footer from '../../../components/Footer.js';

/** onContinue is given while the learner edits a step that is already answered. */
const CheckFooter = ({isDisabled, onCheck, onContinue}) => (
  <Footer>
    <Button label="Check" isDisabled={isDisabled} onPress={() => onCheck()} />
    {onContinue && (
      <Button variant="link" label="Continue" onPress={onContinue} />
    )}
  </Footer>
);

export default CheckFooter;
