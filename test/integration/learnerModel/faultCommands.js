import fc from 'fast-check';
import {createEmptyRecords} from '../../../src/store/records/recordTypes.js';
import {setTimeZone} from './createDevice.js';
import {defineCommand} from './defineCommand.js';
import {createModel, readFacts} from './facts.js';

const WRITE_RETRY_DELAY_MS = 3000;
const MINUTES_PER_DAY = 24 * 60;
const TIME_ZONES = [
  'Pacific/Kiritimati',
  'Asia/Kathmandu',
  'Europe/Berlin',
  'America/Santiago',
  'Pacific/Pago_Pago',
];

const pickRecords = state =>
  Object.keys(createEmptyRecords()).map(name => state[name]);

async function launchApp(device) {
  await device.restartApp();
  expect(device.getState()).toMatchObject({
    hydrationStatus: 'ready',
    invalidRecordCount: 0,
  });
}

async function recoverStorage(model, device) {
  device.remainingWriteCount = Infinity;
  await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
  expect(device.getState().hasWriteFailed).toBe(false);
}

/** Once the writes have succeeded, every record comes back unchanged. */
export async function restartApp(model, device) {
  await recoverStorage(model, device);
  const expectedRecords = pickRecords(device.getState());
  await launchApp(device);
  expect(pickRecords(device.getState())).toEqual(expectedRecords);
}

/** A kill can lose unconfirmed writes, but no fact is older than the last confirmed one. */
async function killApp(model, device) {
  await launchApp(device);
  const loadedFacts = readFacts(device.getState());
  for (const key of Object.keys({...model.storedFacts[0], ...loadedFacts})) {
    expect(
      model.storedFacts.map(facts => ({key, value: facts[key]})),
    ).toContainEqual({key, value: loadedFacts[key]});
  }
  Object.assign(model, createModel(device.getState()));
}

export const faultCommands = [
  defineCommand('restartApp', {}, restartApp),
  defineCommand('killApp', {}, killApp),
  defineCommand('recoverStorage', {}, recoverStorage),

  defineCommand(
    'failWritesAfter',
    {writeCount: fc.nat(5)},
    (model, device, {writeCount}) => {
      device.remainingWriteCount = writeCount;
    },
  ),

  defineCommand(
    'shiftClock',
    {
      minutes: fc.integer({
        min: -400 * MINUTES_PER_DAY,
        max: 400 * MINUTES_PER_DAY,
      }),
    },
    (model, device, {minutes}) =>
      jest.setSystemTime(Date.now() + minutes * 60 * 1000),
  ),

  defineCommand('shiftClockToMidnight', {}, () =>
    jest.setSystemTime(new Date().setHours(47, 59, 30)),
  ),

  defineCommand(
    'setTimeZone',
    {timeZone: fc.constantFrom(...TIME_ZONES)},
    (model, device, {timeZone}) => setTimeZone(timeZone),
  ),

  defineCommand(
    'setConnectivity',
    {isOnline: fc.boolean()},
    (model, device, {isOnline}) =>
      device.billing.simulationStore.setState({isStoreReachable: isOnline}),
  ),
];
