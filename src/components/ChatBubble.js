import {StyleSheet, View} from 'react-native';
import {getTileShape, spacing, useColors} from '../theme/index.js';
import AppText from './AppText.js';

/** A message: the learner's own on the right, another person's on the left. */
const ChatBubble = ({
  text,
  isOwn,
  background = isOwn ? 'primary' : 'surface',
  color = isOwn ? 'onPrimary' : 'textPrimary',
  style,
  children,
}) => {
  const colors = useColors();
  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.other,
        {backgroundColor: colors[background]},
        style,
      ]}>
      {text ? <AppText color={color}>{text}</AppText> : null}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  own: {...getTileShape(20, 'borderBottomRightRadius'), alignSelf: 'flex-end'},
  other: {...getTileShape(20), alignSelf: 'flex-start'},
});

export default ChatBubble;
