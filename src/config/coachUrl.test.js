import {getCoachUrl} from './coachUrl.js';

test.each([
  ['https://coach.example.com', 'https://coach.example.com'],
  [' https://Example.com/api/ ', 'https://example.com/api'],
  ['http://localhost:8787/', 'http://localhost:8787'],
  ['http://192.168.1.20:8787', 'http://192.168.1.20:8787'],
  ['http://10.0.2.2:8787', 'http://10.0.2.2:8787'],
])('accepts "%s"', (value, expectedUrl) => {
  expect(getCoachUrl(value)).toBe(expectedUrl);
});

test('an empty value gives null without an error', () => {
  expect(getCoachUrl('')).toBeNull();
});

test.each([
  'http://coach.example.com',
  'http://localhost.example.com',
  'http://10.0.0.1.example.com',
  'ftp://localhost',
  'https://user:secret@example.com',
  'https://example.com/?key=1',
  'coach.example.com',
])('refuses "%s" and names the variable', value => {
  console.error.mockImplementation(() => {});

  expect(getCoachUrl(value)).toBeNull();
  expect(console.error).toHaveBeenLastCalledWith(
    expect.stringContaining('EXPO_PUBLIC_COACH_URL'),
  );
});
