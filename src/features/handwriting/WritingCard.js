import {StyleSheet} from 'react-native';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Notice from '../../components/Notice.js';
import {spacing} from '../../theme/index.js';

/** Holds the fields of form and, on a tablet, the switch between pen and keyboard. */
const WritingCard = ({form, isReadOnly, children}) => {
  const isTyping = form.inputType === 'keyboard';
  return (
    <Card>
      {form.hasRecognitionFailed && (
        <Notice
          title="We can’t read handwriting right now"
          message="Please type your answer."
        />
      )}
      {children}
      {form.isHandwritingAvailable && !isReadOnly && (
        <Button
          variant="link"
          icon={isTyping ? 'pencil-line' : 'keyboard'}
          label={isTyping ? 'Write by hand' : 'Type instead'}
          onPress={form.toggleTyping}
          style={styles.switch}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  switch: {alignSelf: 'center', marginBottom: -spacing.sm},
});

export default WritingCard;
