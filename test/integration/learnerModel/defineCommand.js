import fc from 'fast-check';
import {readFacts} from './facts.js';

async function verifyDevice(model, device) {
  device.getState().unlockEarnedAchievements();
  const isStored = await device.getState().flushWrites();
  expect(device.getState().hasWriteFailed).toBe(!isStored);
  expect(readFacts(device.getState())).toEqual(model.facts);
  model.storedFacts = [
    ...(isStored ? [] : model.storedFacts),
    {...model.facts},
  ];
}

/**
 * Returns an arbitrary fast-check command. applyCommand(model, device, parameters)
 * changes both sides, which are then compared.
 */
export function defineCommand(name, parameterArbitraries, applyCommand) {
  return fc.record(parameterArbitraries).map(parameters => ({
    check: () => true,
    toString: () => `${name}(${JSON.stringify(parameters)})`,
    async run(model, device) {
      // Gives each record a time of its own, which its fact is named after.
      jest.setSystemTime(Date.now() + 1000);
      await applyCommand(model, device, parameters);
      await verifyDevice(model, device);
    },
  }));
}
