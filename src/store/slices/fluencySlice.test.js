import {loadStore} from '../../../test/loadStore.js';

test('a session that the next launch would reject is refused', async () => {
  const {addFluencySession} = (await loadStore()).getState();
  const session = {tense: 'pluperfect', prompt: '', transcript: '', verbs: []};

  expect(() => addFluencySession(session)).toThrow('/tense');
});
