import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../services/ServicesContext.js';
import {MIN_TARGET_SIZE, spacing, useIsTextLarge} from '../theme/index.js';
import AppText from './AppText.js';
import AudioButtons from './AudioButtons.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A line of a longer text; a tap plays it and shows its IPA and audio controls. */
const SpokenLine = ({clip, caption}) => {
  const {audioPlayer} = useServices();
  const isPlaying = useStore(
    audioPlayer.playbackStore,
    ({clipId}) => clipId === clip.id,
  );
  const isTextLarge = useIsTextLarge();
  const [isExpanded, setIsExpanded] = useState(false);

  const toggleExpanded = () => {
    if (!isExpanded) {
      audioPlayer.play([clip]);
    }
    setIsExpanded(!isExpanded);
  };

  return (
    <View style={styles.line}>
      <Touchable
        label={caption ? `${caption}: ${clip.text}` : clip.text}
        aria-expanded={isExpanded}
        onPress={toggleExpanded}
        style={isTextLarge ? styles.stackedTarget : styles.target}>
        <View style={styles.texts}>
          {caption ? (
            <AppText variant="label" color="textSecondary">
              {caption}
            </AppText>
          ) : null}
          <AppText color={isPlaying ? 'link' : 'textPrimary'}>
            {clip.text}
          </AppText>
        </View>
        <Icon
          icon="volume-2"
          color={isPlaying ? 'link' : 'textSecondary'}
          size={18}
        />
      </Touchable>
      {isExpanded && (
        <>
          <AppText variant="ipa">/{clip.ipa}/</AppText>
          <AudioButtons clips={[clip]} subject="this line" />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {gap: spacing.sm},
  target: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  stackedTarget: {minHeight: MIN_TARGET_SIZE, gap: spacing.xs},
  texts: {flexGrow: 1, flexShrink: 1},
});

export default SpokenLine;
