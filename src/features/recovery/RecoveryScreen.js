import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import Footer from '../../components/Footer.js';
import Screen from '../../components/Screen.js';

const TEXTS_BY_CAUSE = {
  renderError: {
    title: 'Something went wrong',
    message: 'Your progress is safe. Let’s try that again.',
  },
  failed: {
    title: 'We can’t open your progress',
    message: 'Check that your device has some free space, then try again.',
  },
  newerSchema: {
    title: 'Please update Deskspeak',
    message: 'Your progress is safe, but it needs a newer version of the app.',
  },
};

const RecoveryScreen = ({cause, onRetry}) => (
  <Screen
    isCentered
    footer={
      <Footer>
        <Button label="Try again" onPress={onRetry} />
      </Footer>
    }>
    <EmptyState icon="life-buoy" color="coral" {...TEXTS_BY_CAUSE[cause]} />
  </Screen>
);

export default RecoveryScreen;
