import Button from '../../../components/Button.js';
import Footer from '../../../components/Footer.js';
import LevelMeter from '../../../components/LevelMeter.js';

const ListeningFooter = ({speechInput}) => (
  <Footer>
    <LevelMeter level={speechInput.level} />
    <Button label="I’m done" icon="check" onPress={speechInput.stopListening} />
  </Footer>
);

export default ListeningFooter;
