import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Footer from '../../../components/Footer.js';
import Row from '../../../components/Row.js';
import {useAnnouncement} from '../../../components/useAnnouncement.js';
import {useIsOnline} from '../../../services/useIsOnline.js';
import {spacing} from '../../../theme/index.js';
import CallControls from './CallControls.js';

function getHintText({hint, turnMode}) {
  if (hint === 'utteranceTooLong') {
    return 'One turn can be up to a minute long.';
  }
  if (hint === 'noSpeech') {
    return turnMode === 'autoTurn'
      ? 'We didn’t hear you. Please say it again.'
      : 'Hold the button while you speak.';
  }
  return null;
}

const CallFooter = ({call, controller}) => {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hintText = getHintText(call);
  useAnnouncement(call.phase === 'recording' ? null : hintText);

  if (call.phase === 'failed') {
    return (
      <Footer background="surfaceInverse">
        <Row>
          <Button
            label="Close"
            variant="surface"
            onPress={() => navigation.goBack()}
            style={styles.button}
          />
          <Button
            label="Retry"
            icon="phone"
            isDisabled={!isOnline}
            onPress={controller.retryCall}
            style={styles.button}
          />
        </Row>
      </Footer>
    );
  }

  return (
    <Footer background="surfaceInverse" style={styles.live}>
      {hintText && (
        <AppText variant="label" color="accent" isCentered>
          {hintText}
        </AppText>
      )}
      <CallControls call={call} controller={controller} />
    </Footer>
  );
};

const styles = StyleSheet.create({
  // The narrow margin keeps each control's label on one line at large font scales.
  live: {paddingHorizontal: spacing.sm},
  button: {flex: 1},
});

export default CallFooter;
