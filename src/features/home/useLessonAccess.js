import {useCallback} from 'react';
import {canOpenLesson} from '../../domain/access.js';
import {useAppStore} from '../../store/StoreContext.js';
import {useTier} from '../../store/useTier.js';

/** Returns a function that tells whether the learner's plan includes a lesson. */
export function useLessonAccess() {
  const tier = useTier();
  const freeFieldId = useAppStore(state => state.settings.freeFieldId);
  return useCallback(
    lesson => canOpenLesson(lesson, tier, freeFieldId),
    [tier, freeFieldId],
  );
}
