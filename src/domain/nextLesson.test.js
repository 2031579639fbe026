import {getNextLesson} from './nextLesson.js';

const lessons = ['A1', 'A2', 'B1'].flatMap(level =>
  [1, 2].map(index => ({id: `${level}-${index}`, level})),
);

/** statesById lists lessons in the order that the learner worked on them. */
function getNextLessonId(statesById, isAccessible = () => true) {
  const records = Object.entries(statesById).map(([id, state], index) => [
    id,
    {progress: {state, updatedAt: new Date(index).toISOString()}},
  ]);
  return getNextLesson(lessons, Object.fromEntries(records), isAccessible)?.id;
}

const isFreeLevel = lesson => lesson.level === 'A1';

test('a new learner gets the first lesson', () => {
  expect(getNextLessonId({})).toBe('A1-1');
});

test('the lesson last worked on is offered while it is in progress', () => {
  expect(getNextLessonId({'A1-1': 'inProgress', 'B1-2': 'inProgress'})).toBe(
    'B1-2',
  );
});

test('an earlier lesson of the same level comes before the next level', () => {
  expect(getNextLessonId({'A2-2': 'finished'})).toBe('A2-1');
});

test('a finished level leads to the next level', () => {
  expect(getNextLessonId({'A2-1': 'finished', 'A2-2': 'finished'})).toBe(
    'B1-1',
  );
});

test('an open lesson comes before a locked one', () => {
  expect(getNextLessonId({'B1-1': 'inProgress'}, isFreeLevel)).toBe('A1-1');
});

test('a locked lesson is offered when every open one is finished', () => {
  expect(
    getNextLessonId({'A1-1': 'finished', 'A1-2': 'finished'}, isFreeLevel),
  ).toBe('A2-1');
});

test('nothing is offered when the field is finished', () => {
  expect(
    getNextLessonId(
      Object.fromEntries(lessons.map(({id}) => [id, 'finished'])),
    ),
  ).toBeUndefined();
});
