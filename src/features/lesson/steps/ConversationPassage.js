import {memo} from 'react';
import {StyleSheet} from 'react-native';
import ChatBubble from '../../../components/ChatBubble.js';
import SpokenLine from '../../../components/SpokenLine.js';
import {spacing, useIsTextLarge} from '../../../theme/index.js';
import PassageCard from './PassageCard.js';

/** Two speakers' lines, as bubbles on opposite sides. */
const ConversationPassage = ({speakers, lines}) => {
  const isTextLarge = useIsTextLarge();
  return (
    <PassageCard
      title={speakers.map(speaker => speaker.name).join(' and ')}
      subtitle="Tap a line to hear it"
      clips={lines.map(line => line.clip)}>
      {lines.map(({speakerIndex, clip}) => (
        <ChatBubble
          key={clip.id}
          isOwn={speakerIndex === 1}
          background={speakerIndex === 1 ? 'background' : 'surfaceVariant'}
          style={[styles.bubble, isTextLarge && styles.wideBubble]}>
          <SpokenLine caption={speakers[speakerIndex].name} clip={clip} />
        </ChatBubble>
      ))}
    </PassageCard>
  );
};

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '92%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  wideBubble: {maxWidth: '100%', paddingHorizontal: spacing.sm},
});

export default memo(ConversationPassage);
