import {StyleSheet, View} from 'react-native';
import {spacing, useIsTextLarge} from '../theme/index.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Illustration from './Illustration.js';

/** An illustrated empty, locked or error state, with its next action. */
const EmptyState = ({icon, color, title, message, actionLabel, onAction}) => {
  // Large text needs the illustration's room to keep the action in view.
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.state}>
      {!isTextLarge && <Illustration icon={icon} color={color} />}
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText isCentered>{message}</AppText>
      {actionLabel && (
        <Button label={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  state: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  action: {marginTop: spacing.md},
});

export default EmptyState;
