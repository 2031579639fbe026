import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText.js';
import IconButton from '../../../components/IconButton.js';
import Row from '../../../components/Row.js';
import {useAnnouncement} from '../../../components/useAnnouncement.js';
import AllowanceTag from '../AllowanceTag.js';
import {MAX_HEADER_FONT_SCALE} from '../headerFontScale.js';

function formatDuration(seconds) {
  return [Math.floor(seconds / 60), seconds % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** usage is the server's latest usage message, or null before the character answers. */
const CallHeader = ({usage, onOpenCase}) => {
  useAnnouncement(usage?.isAllowanceLow ? 'One minute left' : null);
  return (
    <Row>
      <IconButton
        icon="file-text"
        label="Show the case"
        background="inverseOverlay"
        color="onInverse"
        onPress={onOpenCase}
      />
      <AppText
        variant="bodyBold"
        color="onInverse"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.duration}>
        {usage && formatDuration(usage.secondsUsed)}
      </AppText>
      {usage && (
        <AllowanceTag
          mode="call"
          count={Math.ceil(usage.secondsRemaining / 60)}
          background="inverseOverlay"
          color="onInverse"
          {...(usage.isAllowanceLow && {
            label: `${formatDuration(usage.secondsRemaining)} left`,
            background: 'accent',
            color: 'onPrimary',
          })}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  duration: {flexGrow: 1, flexShrink: 0, fontVariant: ['tabular-nums']},
});

export default CallHeader;
