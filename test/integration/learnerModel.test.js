import fc from 'fast-check';
import {createDevice, setTimeZone} from './learnerModel/createDevice.js';
import {createModel} from './learnerModel/facts.js';
import {faultCommands, restartApp} from './learnerModel/faultCommands.js';
import {lessonCommands} from './learnerModel/lessonCommands.js';
import {sessionCommands} from './learnerModel/sessionCommands.js';

const START_TIME = Date.parse('2027-03-27T22:58:00Z');

afterEach(() => setTimeZone());

test('a time-zone change reaches Date', () => {
  setTimeZone('Asia/Kathmandu');

  expect(new Date(START_TIME).getTimezoneOffset()).toBe(-345);
});

test('no sequence of actions and faults loses a saved record', async () => {
  const commandSequences = fc.commands(
    [...lessonCommands, ...sessionCommands, ...faultCommands],
    {maxCommands: 120, size: 'max'},
  );

  await fc.assert(
    fc.asyncProperty(commandSequences, async commands => {
      jest.useFakeTimers({now: START_TIME});
      setTimeZone('Europe/Berlin');
      const device = await createDevice();
      const model = createModel(device.getState());

      await fc.asyncModelRun(() => ({model, real: device}), commands);
      await restartApp(model, device);
    }),
    {seed: 8, numRuns: 40},
  );
});
