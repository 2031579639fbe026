import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import ChatBubble from '../../components/ChatBubble.js';
import Icon from '../../components/Icon.js';
import Touchable from '../../components/Touchable.js';
import {MIN_TARGET_SIZE} from '../../theme/index.js';

/** One turn of a transcript. With onReport, the character's turn has a report button. */
const TurnBubble = ({turn, characterName, isInverse, onReport}) => {
  const {text, role} = turn;
  if (role === 'user') {
    return (
      <View accessible role="group" aria-label={`You: ${text}`}>
        <ChatBubble isOwn text={text} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View
        accessible
        role="group"
        aria-label={`${characterName}: ${text}`}
        style={styles.message}>
        <ChatBubble
          text={text}
          background={isInverse ? 'inverseOverlay' : 'surface'}
          color={isInverse ? 'onInverse' : 'textPrimary'}
          style={styles.bubble}
        />
      </View>
      {onReport && (
        <Touchable
          label="Report this message"
          onPress={() => onReport(text)}
          style={styles.report}>
          <Icon icon="flag" color="textSecondary" size={15} />
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end'},
  message: {maxWidth: '86%', flexShrink: 1},
  bubble: {maxWidth: '100%'},
  report: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default memo(TurnBubble);
