import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {ROUTES} from '../../config/routeNames.js';
import {useStoreApi} from '../../store/StoreContext.js';
import FinishedLessonMenu from './FinishedLessonMenu.js';
import {useLessonAccess} from './useLessonAccess.js';

/** Returns the handler of a tap on a lesson, and the menu that it may open. */
export function useLessonOpener() {
  const navigation = useNavigation();
  const store = useStoreApi();
  const isAccessible = useLessonAccess();
  const [menuLesson, setMenuLesson] = useState(null);

  const openLesson = useCallback(
    lesson => {
      const progress = store.getState().lessonsById[lesson.id]?.progress;
      const params = {lessonId: lesson.id};
      if (!isAccessible(lesson)) {
        navigation.navigate(ROUTES.paywall, {
          requiredTier: 'pro',
          destination: {name: ROUTES.lesson, params},
        });
      } else if (
        progress?.state === 'finished' &&
        progress.bonusState !== 'none'
      ) {
        setMenuLesson(lesson);
      } else {
        navigation.navigate(ROUTES.lesson, params);
      }
    },
    [isAccessible, navigation, store],
  );

  const lessonMenu = menuLesson && (
    <FinishedLessonMenu
      lesson={menuLesson}
      onClose={() => setMenuLesson(null)}
    />
  );
  return {openLesson, lessonMenu};
}
