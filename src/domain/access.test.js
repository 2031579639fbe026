import {canOpenLesson, canUseCoach, compareTiers} from './access.js';

test.each([
  ['free', 'finance', 'A1', true],
  ['free', 'finance', 'A2', false],
  ['free', 'design', 'A1', false],
  ['pro', 'design', 'C2', true],
  ['proAI', 'design', 'C2', true],
])(
  'tier %s with free field finance opens %s %s: %s',
  (tier, fieldId, level, expected) => {
    expect(canOpenLesson({fieldId, level}, tier, 'finance')).toBe(expected);
  },
);

test('only Pro + AI includes the coach', () => {
  expect(['free', 'pro', 'proAI'].filter(canUseCoach)).toEqual(['proAI']);
});

test('tiers ascend from free to Pro + AI', () => {
  expect(['proAI', 'free', 'pro'].sort(compareTiers)).toEqual([
    'free',
    'pro',
    'proAI',
  ]);
});
