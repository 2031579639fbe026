import {memo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {contentColumn, spacing} from '../../theme/index.js';
import TurnBubble from './TurnBubble.js';

/** The turns so far, then footer. Inverted, so the newest stays visible when it resizes. */
const LiveTranscript = ({turns, footer, ...bubbleProps}) => (
  <FlatList
    inverted
    tabIndex={0}
    data={[...turns].reverse()}
    keyExtractor={(_, index) => String(turns.length - index)}
    renderItem={({item}) => <TurnBubble turn={item} {...bubbleProps} />}
    ListHeaderComponent={footer}
    keyboardShouldPersistTaps="handled"
    style={styles.list}
    contentContainerStyle={styles.content}
  />
);

const styles = StyleSheet.create({
  list: {flex: 1},
  content: {...contentColumn, gap: spacing.md, paddingVertical: spacing.sm},
});

export default memo(LiveTranscript);
