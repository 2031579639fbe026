import {
  getGerund,
  getParticiple,
  getPastForm,
  getThirdPersonForm,
  lookUpVerb,
} from './verbForms.js';

const CONJUGATIONS = [
  ['work', 'works', 'worked', 'worked', 'working'],
  ['study', 'studies', 'studied', 'studied', 'studying'],
  ['plan', 'plans', 'planned', 'planned', 'planning'],
  ['prefer', 'prefers', 'preferred', 'preferred', 'preferring'],
  ['hope', 'hopes', 'hoped', 'hoped', 'hoping'],
  ['agree', 'agrees', 'agreed', 'agreed', 'agreeing'],
  ['fix', 'fixes', 'fixed', 'fixed', 'fixing'],
  ['focus', 'focuses', 'focused', 'focused', 'focusing'],
  ['need', 'needs', 'needed', 'needed', 'needing'],
  ['onboard', 'onboards', 'onboarded', 'onboarded', 'onboarding'],
  ['go', 'goes', 'went', 'gone', 'going'],
  ['begin', 'begins', 'began', 'begun', 'beginning'],
];

test.each(CONJUGATIONS)(
  'derives the forms of %s',
  (lemma, ...expectedForms) => {
    const forms = [
      getThirdPersonForm,
      getPastForm,
      getParticiple,
      getGerund,
    ].map(getForm => getForm(lemma));

    expect(forms).toEqual(expectedForms);
  },
);

test.each(CONJUGATIONS)('recognises the forms of %s', (lemma, ...forms) => {
  expect(forms.map(form => lookUpVerb(form).lemma)).toEqual(
    forms.map(() => lemma),
  );
});

test('returns null for a word that is no verb', () => {
  expect(lookUpVerb('client')).toBeNull();
});
