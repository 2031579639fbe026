import {answerLesson} from '../../dev/seeds/answerLesson.js';
import {getFields, getLessons} from '../../src/course/index.js';
import {getLessonAccuracy} from '../../src/domain/lessonProgress.js';
import {createFakeStorage} from '../fakes/FakeStorage.js';
import {loadStore} from '../loadStore.js';

const lessons = getFields().flatMap(field => getLessons(field.id));

describe('after the model answers of the whole course and a restart', () => {
  let state;

  beforeAll(async () => {
    const storage = createFakeStorage();
    const store = await loadStore(storage);
    lessons.forEach(lesson => answerLesson(store, lesson.id));
    await store.getState().flushWrites();
    state = (await loadStore(storage)).getState();
  });

  test('all 180 lessons are finished', () => {
    const states = lessons.map(
      lesson => state.lessonsById[lesson.id].progress.state,
    );

    expect(states).toEqual(Array(180).fill('finished'));
  });

  test('no lesson has an accuracy below 1', () => {
    const imperfectLessons = lessons.filter(
      lesson => getLessonAccuracy(lesson, state.lessonsById[lesson.id]) < 1,
    );

    expect(imperfectLessons.map(lesson => lesson.id)).toEqual([]);
  });

  test('900 words are unlocked', () => {
    expect(
      Object.values(state.wordsByLessonId).flatMap(Object.keys),
    ).toHaveLength(900);
  });
});
