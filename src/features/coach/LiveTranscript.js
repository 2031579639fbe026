import {memo, useEffect, useRef} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {contentColumn, spacing} from '../../theme/index.js';
import TurnBubble from './TurnBubble.js';

/**
 * header, the turns, typingBubble and notice. Inverted, so the end stays visible
 * on a resize. notice scrolls with the turns because it can exceed a small window.
 */
const LiveTranscript = ({
  turns,
  header,
  typingBubble,
  notice,
  ...bubbleProps
}) => {
  const listRef = useRef(null);
  const hasNotice = Boolean(notice);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0});
  }, [turns.length, hasNotice]);

  const footer = hasNotice ? (
    <View style={styles.footer}>
      {typingBubble}
      {notice}
    </View>
  ) : (
    typingBubble
  );

  return (
    <FlatList
      ref={listRef}
      inverted
      tabIndex={0}
      data={[...turns].reverse()}
      keyExtractor={(_, index) => String(turns.length - index)}
      renderItem={({item}) => <TurnBubble turn={item} {...bubbleProps} />}
      ListHeaderComponent={footer}
      ListFooterComponent={header}
      ListFooterComponentStyle={styles.header}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  list: {flex: 1},
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  footer: {gap: spacing.md},
  header: {flexGrow: 1, justifyContent: 'center'},
});

export default memo(LiveTranscript);
