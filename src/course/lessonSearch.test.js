import fc from 'fast-check';
import {getFields, getLessons, searchLessons} from './index.js';

const allLessons = getFields().flatMap(field => getLessons(field.id));
const searchIds = query => searchLessons(query).map(lesson => lesson.id);

test('finds every lesson by its title', () => {
  expect(
    allLessons.filter(lesson => !searchLessons(lesson.title).includes(lesson)),
  ).toEqual([]);
});

test('finds a lesson by the start of a taught word', () => {
  expect(searchIds('jeopard')).toEqual(['project-management-c1-1']);
});

test('finds a situation in every field from its plural', () => {
  const taggedLessons = allLessons.filter(lesson =>
    lesson.situationTags.includes('client call'),
  );

  expect(searchLessons('client calls')).toEqual(
    expect.arrayContaining(taggedLessons),
  );
});

test('ranks a title match first', () => {
  expect(searchLessons('budget')[0].title).toMatch(/budget/);
});

test.each(['deadline push', '  PUSH,  deadline! ', 'púsh deadlines'])(
  '%p equals the clean query',
  query => {
    expect(searchIds(query)).toEqual(searchIds('push deadline'));
  },
);

test.each(['', '   ', '?!', 'budget zzzz'])('%p finds nothing', query => {
  expect(searchLessons(query)).toEqual([]);
});

test('adding a word never adds a result', () => {
  const wordArbitrary = fc.constantFrom(
    ...allLessons.flatMap(lesson => lesson.title.split(' ')),
  );

  fc.assert(
    fc.property(wordArbitrary, wordArbitrary, (firstWord, secondWord) => {
      expect(searchIds(firstWord)).toEqual(
        expect.arrayContaining(searchIds(`${firstWord} ${secondWord}`)),
      );
    }),
    {seed: 1},
  );
});
