import {Platform} from 'react-native';
import {recognizeStrokes} from '../../modules/handwriting-recognition/index.js';
import {createHandwritingService} from './HandwritingService.js';

jest.mock('../../modules/handwriting-recognition/index.js', () => ({
  recognizeStrokes: jest.fn(),
}));

const STROKES = [[{x: 1, y: 2}]];

const recognizeText = () => createHandwritingService().recognizeText(STROKES);

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', '16.4', 'canvas'],
  ['android', 34, 'stylusField'],
  ['android', 33, 'none'],
])('%s %s has the input type %s', (system, version, expectedType) => {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  expect(createHandwritingService().getInputType()).toBe(expectedType);
});

test('regions on uneven lines are joined in reading order', async () => {
  recognizeStrokes.mockResolvedValue([
    {text: 'taxis', left: 0.5, top: 0.55, bottom: 0.85},
    {text: 'too much', left: 0.5, top: 0.1, bottom: 0.4},
    {text: 'on', left: 0.1, top: 0.7, bottom: 0.88},
    {text: 'We spend', left: 0.1, top: 0.15, bottom: 0.5},
  ]);

  expect(await recognizeText()).toBe('We spend too much on taxis');
});

test('strokes without a text region give an empty text', async () => {
  recognizeStrokes.mockResolvedValue([]);

  expect(await recognizeText()).toBe('');
});

test('a native failure rejects', async () => {
  recognizeStrokes.mockRejectedValue(new Error('Vision request failed'));

  await expect(recognizeText()).rejects.toThrow('Vision request failed');
});
