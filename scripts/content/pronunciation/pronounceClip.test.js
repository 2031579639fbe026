import compounds from '../../../content/lexicon/compounds.json';
import heteronyms from '../../../content/lexicon/heteronyms.json';
import names from '../../../content/lexicon/names.json';
import words from '../../../content/lexicon/words.json';
import {formatIpa} from './ipa.js';
import {createLexicon} from './lexicon.js';
import {pronounceClip} from './pronounceClip.js';
import {formatSsml} from './ssml.js';

const lexicon = createLexicon({compounds, heteronyms, names, words});

const pronounceText = (text, overrides) => pronounceClip({text}, lexicon, overrides);
const getIpa = (text, overrides) => formatIpa(pronounceText(text, overrides).sentences);

function getCitationIpa(text, partOfSpeech) {
  const clip = {text, taughtWord: {text, partOfSpeech}, isCitationForm: true};
  return formatIpa(pronounceClip(clip, lexicon).sentences);
}

describe('function words', () => {
  test.each([
    ['are weak inside a sentence', 'We can pay for a taxi.', 'wi kən ˈpeɪ fɚ ə ˈtæksi'],
    ['"the" and "to" change before a vowel', 'Go to Asia in the evening.', 'ˈɡoʊ tu ˈeɪʒə ɪn ði ˈivnɪŋ'],
    ['a final preposition is strong', 'What is it for?', 'ˈwʌt ɪz ɪt fɔr'],
    ['a stranded preposition is strong', 'All I ask for is time.', 'ˈɔl aɪ ˈæsk fɔr ɪz ˈtaɪm'],
    ['a final auxiliary is stressed', 'Yes, we can.', 'ˈjɛs | wi ˈkæn'],
    ['a verb particle is stressed', 'Please log in now.', 'ˈpliz ˈlɔɡ ˈɪn ˈnaʊ'],
    ['"have to" is devoiced', 'I have to go.', 'aɪ ˈhæf tə ˈɡoʊ'],
    ['"used to" is devoiced', 'I used to run.', 'aɪ ˈjust tə ˈrʌn'],
  ])('%s', (_, text, expectedIpa) => {
    expect(getIpa(text)).toBe(expectedIpa);
  });
});

describe('capitals and abbreviations', () => {
  test.each([
    ['Ask IT about it.', 'ˈæsk ˌaɪˈti əˈbaʊt ɪt'],
    ['Send us US prices.', 'ˈsɛnd ʌs ˌjuˈɛs ˈpraɪsɪz'],
    ['A good plan A.', 'ə ˈɡʊd ˈplæn ˈeɪ'],
    ['Two APIs.', 'ˈtu ˌeɪˌpiˈaɪz'],
    ['Ms. Li left.', 'ˈmɪz ˈli ˈlɛft'],
    ['At 9 a.m. we start.', 'ət ˈnaɪn ˌeɪˈɛm wi ˈstɑrt'],
    ['At 4 p.m. Come soon.', 'ət ˈfɔr ˌpiˈɛm ‖ ˈkʌm ˈsun'],
  ])('%s', (text, expectedIpa) => {
    expect(getIpa(text)).toBe(expectedIpa);
  });

  test('a long acronym needs a lexicon entry', () => {
    expect(pronounceText('Follow GAAQ.').errors).toEqual([expect.stringContaining('unknown acronym "GAAQ"')]);
  });
});

describe('heteronyms', () => {
  test.each([
    ['We record it.', 'rɪˈkɔrd'],
    ['Check the record.', 'ˈrɛkɚd'],
    ['It is day three of the close.', 'ˈkloʊz'],
    ['She records the calls.', 'rɪˈkɔrdz'],
    ['It is estimated.', 'ˈɛstəˌmeɪtɪd'],
    ['The site went live.', 'ˈlaɪv'],
    ['I can live with that.', 'ˈlɪv'],
    ['I need a work permit.', 'ˌpɝmɪt'],
    ['I have already read it.', 'ˈrɛd'],
    ['Could you read it?', 'ˈrid'],
  ])('"%s" has %s', (text, expectedIpa) => {
    expect(getIpa(text).split(' ')).toContain(expectedIpa);
  });

  test.each([
    ['noun', 'ˈɛstəmət'],
    ['verb', 'ˈɛstəˌmeɪt'],
  ])('a taught %s follows its part of speech', (partOfSpeech, expectedIpa) => {
    expect(getCitationIpa('estimate', partOfSpeech)).toBe(expectedIpa);
  });

  test('one without a cue is an error', () => {
    expect(pronounceText('I read it.').errors).toEqual([expect.stringContaining('unresolved heteronym "read"')]);
  });
});

describe('overrides', () => {
  test('choose a variant for each occurrence', () => {
    expect(getIpa('I read what you read.', {read: 'past', 'read#2': 'present'})).toBe('aɪ ˈrɛd ˈwʌt ju ˈrid');
  });

  test('give phonemes', () => {
    expect(getIpa('Polish', {polish: 'P OW1 L IH0 SH'})).toBe('ˈpoʊlɪʃ');
  });

  test('stress a function word', () => {
    expect(getIpa('We are late.', {are: 'stressed'})).toBe('wi ˈɑr ˈleɪt');
  });

  test.each([
    ['weak', 'ðət'],
    ['unstressed', 'ðæt'],
  ])('select the %s form of a function word', (form, expectedIpa) => {
    expect(getIpa('That we left.', {that: form})).toBe(`${expectedIpa} wi ˈlɛft`);
  });

  test('one that matches no word is an error', () => {
    expect(pronounceText('Hello.', {read: 'past'}).errors).toEqual([expect.stringContaining('"read" matches no word')]);
  });

  test('one with invalid phonemes is an error', () => {
    expect(pronounceText('Hello.', {hello: 'HH EH L OW'}).errors).toEqual([expect.stringContaining('not an ARPAbet pronunciation')]);
  });
});

describe('lexicon', () => {
  test.each([
    ['wireframes', 'ˈwaɪɚˌfreɪmz'],
    ['descoped', 'ˌdiˈskoʊpt'],
    ['descoping', 'ˌdiˈskoʊpɪŋ'],
    ["Aiko's", 'ˈaɪkoʊz'],
  ])('an entry also covers %s', (text, expectedIpa) => {
    expect(getIpa(text)).toBe(expectedIpa);
  });

  test('an unknown word is an error', () => {
    expect(pronounceText('Ask Zorvik.').errors).toEqual([expect.stringContaining('unknown word "zorvik"')]);
  });
});

describe('phrase stress', () => {
  test('a compound is stressed on its first word', () => {
    expect(getIpa('We take credit cards.')).toBe('wi ˈteɪk ˈkrɛdɪt ˌkɑrdz');
  });

  test('any other taught phrase is stressed on its last word', () => {
    expect(getCitationIpa('sign off', 'verb')).toBe('ˌsaɪn ˈɔf');
  });
});

describe('intonation', () => {
  test.each([
    ['Can you start today?', true],
    ['When you say soon, do you mean Friday?', true],
    ['So we are on track?', true],
    ['Any questions or comments?', true],
    ['Sorry, when can you start?', false],
    ['By how much?', false],
    ['Is that Tuesday or Thursday?', false],
    ['You can start today.', false],
  ])('"%s" rises: %s', (text, isRising) => {
    expect(pronounceText(text).sentences).toMatchObject([{isRising}]);
  });
});

describe('SSML', () => {
  test.each([
    ['writes AH0 as ax0', 'about', '<phoneme ph="ax0 b aw1 t"/>'],
    ['raises a secondary stress before the main one', 'engineer', '<phoneme ph="eh1 n jh ax0 n ih1 r"/>'],
    ['lowers a stress after the main one', 'cash flow', '<phoneme ph="k ae1 sh"/> <phoneme ph="f l ow0"/>'],
    ['spells a weak form', 'the plan', 'the <phoneme ph="p l ae1 n"/>'],
    ['gives the phonemes of a strong form', 'What for?', '<phoneme ph="w ah1 t"/> <phoneme ph="f ao1 r"/>'],
    ['turns a comma into a break', 'No, Tom.', '<phoneme ph="n ow1"/><break strength="medium"/> <phoneme ph="t aa1 m"/>'],
  ])('%s', (_, text, expectedBody) => {
    expect(formatSsml(pronounceText(text).sentences[0])).toBe(`<speak xml:lang="en-US">${expectedBody}</speak>`);
  });
});
