import {StyleSheet} from 'react-native';
import Button from '../../../components/Button.js';
import FeedbackSheet from '../../../components/FeedbackSheet.js';
import Row from '../../../components/Row.js';

/** The verdict on an attempt. Each button shows only if its handler is given. */
const AttemptFeedback = ({
  retryLabel = 'Try again',
  retryIcon,
  continueLabel = 'Continue',
  onRetry,
  onContinue,
  children,
  ...sheetProps
}) => (
  <FeedbackSheet {...sheetProps}>
    <Row isWrapped>
      {onRetry && (
        <Button
          label={retryLabel}
          icon={retryIcon}
          variant={onContinue ? 'secondary' : 'primary'}
          onPress={onRetry}
          style={styles.button}
        />
      )}
      {onContinue && (
        <Button
          label={continueLabel}
          onPress={onContinue}
          style={styles.button}
        />
      )}
    </Row>
    {children}
  </FeedbackSheet>
);

const styles = StyleSheet.create({
  button: {flexGrow: 1, flexShrink: 1},
});

export default AttemptFeedback;
