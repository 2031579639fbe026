import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText.js';
import IconButton from '../../../components/IconButton.js';
import Row from '../../../components/Row.js';
import {isAwaitingServer, isCallLive} from '../../../domain/coachCall.js';
import {spacing} from '../../../theme/index.js';

const ACTIVATE_ACTIONS = [{name: 'activate'}];
// A thumb drifts during a long turn, and leaving the button would end it.
const PRESS_RETENTION_OFFSET = 200;

function getTalkButton({phase, turnMode}) {
  const isAutoTurn = turnMode === 'autoTurn';
  if (phase === 'speaking') {
    return {icon: 'hand', label: 'Interrupt', background: 'primary'};
  }
  if (phase === 'recording') {
    return isAutoTurn
      ? {icon: 'arrow-up', label: 'Send now', background: 'mint'}
      : {icon: 'mic', label: 'Let go to send', background: 'mint'};
  }
  const label = isAutoTurn ? 'Please wait' : 'Hold to talk';
  return {icon: 'mic', label, background: 'primary'};
}

const Control = ({
  label,
  size = 60,
  color = 'onPrimary',
  style,
  ...buttonProps
}) => (
  <View style={[styles.control, style]}>
    <IconButton label={label} size={size} color={color} {...buttonProps} />
    <AppText
      aria-hidden
      variant="caption"
      color="onInverseSecondary"
      maxFontSizeMultiplier={1.3}
      isCentered>
      {label}
    </AppText>
  </View>
);

const CallControls = ({call, controller}) => {
  const isAutoTurn = call.turnMode === 'autoTurn';
  const isLive = isCallLive(call);

  // A screen reader's double tap cannot hold, so it starts and ends the turn.
  // TalkBack reports it as the activate action, VoiceOver as onAccessibilityTap.
  const toggleTalk = () =>
    call.phase === 'recording' && !isAutoTurn
      ? controller.releaseTalk()
      : controller.pressTalk();

  return (
    <Row gap="xs" style={styles.controls}>
      <Control
        role="switch"
        aria-checked={isAutoTurn}
        icon="repeat"
        label="Auto-turn"
        background={isAutoTurn ? 'onInverse' : 'inverseOverlay'}
        color={isAutoTurn ? 'onPrimary' : 'onInverse'}
        isDisabled={!isLive}
        onPress={() =>
          controller.setTurnMode(isAutoTurn ? 'pushToTalk' : 'autoTurn')
        }
      />
      <Control
        {...getTalkButton(call)}
        size={88}
        style={styles.talkControl}
        isDisabled={!isLive || isAwaitingServer(call)}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        accessibilityActions={ACTIVATE_ACTIONS}
        onAccessibilityAction={toggleTalk}
        onAccessibilityTap={toggleTalk}
        onPressIn={controller.pressTalk}
        onPressOut={controller.releaseTalk}
      />
      <Control
        icon="phone-off"
        label="Hang up"
        background="coral"
        isDisabled={!isLive}
        onPress={controller.hangUpCall}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  controls: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'flex-end',
    paddingTop: spacing.sm,
  },
  control: {flex: 1, alignItems: 'center', gap: spacing.sm},
  talkControl: {flex: 1.4},
});

export default CallControls;
