import {memo, useEffect, useRef} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {contentColumn, spacing} from '../../theme/index.js';
import TurnBubble from './TurnBubble.js';

/** header, the turns and footer. Inverted, so the newest turn stays visible on a resize. */
const LiveTranscript = ({turns, header, footer, ...bubbleProps}) => {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0});
  }, [turns.length]);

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
  header: {flexGrow: 1, justifyContent: 'center'},
});

export default memo(LiveTranscript);
