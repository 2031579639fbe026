import {StyleSheet, View} from 'react-native';
import {radii, spacing, useColors} from '../theme/index.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';
import {useAnnouncement} from './useAnnouncement.js';

const TONES = {
  info: {background: 'accentContainer', color: 'textPrimary'},
  error: {background: 'errorContainer', color: 'error'},
  success: {background: 'successContainer', color: 'success'},
};

/** An announced inline message with an optional action. */
const Notice = ({
  title,
  message,
  icon = 'info',
  tone = 'info',
  actionLabel,
  onAction,
}) => {
  const colors = useColors();
  const {background, color} = TONES[tone];
  useAnnouncement([title, message].filter(Boolean).join('. '));
  return (
    <View style={[styles.notice, {backgroundColor: colors[background]}]}>
      <Icon icon={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant="bodyBold" color={color}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="caption" color="textBody">
            {message}
          </AppText>
        ) : null}
        {actionLabel && (
          <Button
            variant="link"
            label={actionLabel}
            isLabelCentered={false}
            onPress={onAction}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.listItem,
  },
  texts: {flex: 1, gap: 2},
  action: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.sm,
    marginBottom: -spacing.md,
  },
});

export default Notice;
