import {getCoachCase, getLessons} from '../../course/index.js';
import {getPortraitTraits} from './portraitTraits.js';

const coachCases = getLessons('finance').map(lesson =>
  getCoachCase(lesson.coachCaseId),
);

test('a case always has the same portrait', () => {
  expect(getPortraitTraits({...coachCases[0]})).toEqual(
    getPortraitTraits(coachCases[0]),
  );
});

test('at least two thirds of a field’s portraits are distinct', () => {
  const portraits = coachCases.map(coachCase =>
    JSON.stringify(getPortraitTraits(coachCase)),
  );

  expect(new Set(portraits).size).toBeGreaterThanOrEqual(20);
});
