import {useStore} from 'zustand';
import {useServices} from '../services/ServicesContext.js';
import {MIN_TARGET_SIZE} from '../theme/index.js';
import IconButton from './IconButton.js';
import Row from './Row.js';

const SLOW_RATE = 0.75;

/** Plays clips in order at normal or slow speed; subject ends the button labels. */
const AudioButtons = ({
  clips,
  subject,
  size = MIN_TARGET_SIZE,
  isDisabled,
  onPlay,
}) => {
  const {audioPlayer} = useServices();
  const playingRate = useStore(audioPlayer.playbackStore, ({clipId, rate}) =>
    clips.some(clip => clip.id === clipId) ? rate : null,
  );

  const getButtonProps = (rate, icon, label) =>
    playingRate === rate
      ? {
          icon: 'pause',
          label: `Stop ${subject}`,
          onPress: audioPlayer.stop,
        }
      : {
          icon,
          label,
          onPress: () => {
            audioPlayer.play(clips, {rate});
            onPlay?.();
          },
        };

  return (
    <Row>
      <IconButton
        {...getButtonProps(1, 'volume-2', `Play ${subject}`)}
        background="primary"
        color="onPrimary"
        size={size}
        isDisabled={isDisabled}
      />
      <IconButton
        {...getButtonProps(SLOW_RATE, 'snail', `Play ${subject} slowly`)}
        background="surfaceVariant"
        size={Math.max(MIN_TARGET_SIZE, size * 0.8)}
        isDisabled={isDisabled}
      />
    </Row>
  );
};

export default AudioButtons;
