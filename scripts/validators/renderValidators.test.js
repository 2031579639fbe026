import fs from 'node:fs';
import fc from 'fast-check';
import {SCHEMAS_BY_VALIDATOR_NAME} from '../../src/store/records/schemas/index.js';
import * as validators from '../../src/store/records/validators.generated.js';
import storedValues from '../../test/fixtures/storage-v1.json';
import {VALIDATORS_FILE, renderValidators} from './renderValidators.js';

const SAMPLE_KEYS = {
  validateAchievements: 'achievements',
  validateActivityMonth: 'activityByMonth:2027-01',
  validateCoachSession: 'coachSessionsByCaseId:finance-a1-1.coach',
  validateDraft: 'draftsByStepId:finance-a1-4.fadingCopy.balance',
  validateEntitlement: 'entitlement',
  validateFluencyMonth: 'fluencyByMonth:2027-01',
  validateHandwritingPeriod: 'handwritingByPeriod:2027-01',
  validateLesson: 'lessonsById:finance-a1-1',
  validateLessonWords: 'wordsByLessonId:finance-a1-1',
  validateSettings: 'settings',
};

// Each limit of a schema, and a value on either side of it. Undefined deletes.
const BOUNDARY_VALUES = [-1, 0, 0.5, 1, 1.5, 10, 11, 100, 101, undefined];
const replacementValues = fc.oneof(
  fc.constantFrom(...BOUNDARY_VALUES),
  fc.constantFrom('2027-01-31', '2027-13-01', '2027-01-31T09:00:00.000Z'),
  fc.jsonValue({maxDepth: 1}),
);

const readSample = key => JSON.parse(storedValues[`deskspeak:${key}`]);

function listPaths(value) {
  return typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) => [
        [key],
        ...listPaths(child).map(path => [key, ...path]),
      ])
    : [];
}

/** Returns the sample as it would be read after storing value at path. */
function readSampleWith(key, path, value) {
  const record = readSample(key);
  const parent = path.slice(0, -1).reduce((node, name) => node[name], record);
  parent[path.at(-1)] = value;
  return JSON.parse(JSON.stringify(record));
}

test('the committed validators are those of the current schemas', () => {
  const isCurrent =
    fs.readFileSync(VALIDATORS_FILE, 'utf8') === renderValidators();

  expect(isCurrent).toBe(true);
});

test('the validators load no other module', () => {
  expect(renderValidators()).not.toMatch(/\b(require\(|import )/);
});

test.each(Object.entries(SAMPLE_KEYS))(
  '%s accepts exactly what its schema accepts',
  (name, key) => {
    const paths = fc.constantFrom(...listPaths(readSample(key)));

    fc.assert(
      fc.property(paths, replacementValues, (path, value) => {
        const record = readSampleWith(key, path, value);
        const {success} = SCHEMAS_BY_VALIDATOR_NAME[name].safeParse(record);
        expect(validators[name](record)).toBe(success);
      }),
      {seed: 11, numRuns: 2000},
    );
  },
);

test('a validator fills in the default of an absent property', () => {
  const session = readSampleWith(
    SAMPLE_KEYS.validateCoachSession,
    ['retryCount'],
    undefined,
  );

  validators.validateCoachSession(session);

  expect(session.retryCount).toBe(0);
});
