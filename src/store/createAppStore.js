import {createStore} from 'zustand';
import {createAchievementsSlice} from './slices/achievementsSlice.js';
import {createActivitySlice} from './slices/activitySlice.js';
import {createCoachSlice} from './slices/coachSlice.js';
import {createEntitlementSlice} from './slices/entitlementSlice.js';
import {createFluencySlice} from './slices/fluencySlice.js';
import {createHandwritingSlice} from './slices/handwritingSlice.js';
import {createLessonSlice} from './slices/lessonSlice.js';
import {createPersistenceSlice} from './slices/persistenceSlice.js';
import {createSettingsSlice} from './slices/settingsSlice.js';
import {createWordsSlice} from './slices/wordsSlice.js';

const SLICE_FACTORIES = [
  createPersistenceSlice,
  createSettingsSlice,
  createLessonSlice,
  createActivitySlice,
  createWordsSlice,
  createHandwritingSlice,
  createAchievementsSlice,
  createFluencySlice,
  createEntitlementSlice,
  createCoachSlice,
];

/** Returns the app's one store; call its hydrate action before any other. */
export function createAppStore(storage) {
  return createStore((set, get, store) =>
    Object.assign(
      {},
      ...SLICE_FACTORIES.map(createSlice =>
        createSlice(set, get, {store, storage}),
      ),
    ),
  );
}
