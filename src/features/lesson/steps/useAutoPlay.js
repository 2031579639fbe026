import {useEffect, useState} from 'react';
import {useServices} from '../../../services/ServicesContext.js';

/** Plays clip once on mount, unless the step was already answered then. */
export function useAutoPlay(clip, isAnswered) {
  const {audioPlayer} = useServices();
  const [wasAnswered] = useState(isAnswered);
  useEffect(() => {
    if (!wasAnswered) {
      audioPlayer.play([clip]);
    }
  }, [audioPlayer, clip, wasAnswered]);
}
