import {formatIpa} from './ipa.js';
import {createLexicon} from './lexicon.js';
import {pronounceClip} from './pronounceClip.js';

const lexicon = createLexicon({});

test.each([
  ['conjunction "that"', 'He said that we were late.', 'ðət'],
  ['conjunction "that" after "not"', "It's not that designers lack time.", 'ðət'],
  ['conjunction "that" after "is"', 'The idea is that you pay later.', 'ðət'],
  ['relative "that"', 'We need a company that stores files.', 'ðət'],
  ['relative "that\'s"', "Move everything that's in the room.", 'ðəts'],
  ['demonstrative "that\'s"', "So that's six days.", 'ˈðæts'],
  ['subject "that"', 'That makes sense.', 'ˈðæt'],
  ['determiner "that"', 'In that case, we can wait.', 'ˈðæt'],
  ['degree adverb "that"', "We can't spend that much.", 'ˈðæt'],
  ['object "that"', 'I can draw that for you.', 'ðæt'],
  ['"that" in a question', 'Is that a problem?', 'ðæt'],
  ['auxiliary "do"', 'Which one do you like?', 'du'],
  ['auxiliary "do" before "not"', 'We do not agree.', 'du'],
  ['emphatic "did"', 'We did try to call.', 'ˈdɪd'],
  ['main verb "do"', 'What can I do with them?', 'ˈdu'],
  ['perfect "have" after a modal', 'We should have called.', 'həv'],
  ['perfect "have" after "to"', 'They seem to have followed us.', 'həv'],
  ['main verb "have" before a noun', 'I have a problem.', 'hæv'],
  ['main verb "have" before a pronoun', 'He may have it by now.', 'ˈhæv'],
  ['"had" in "had to"', 'We had to wait.', 'ˈhæd'],
  ['inverted "had"', 'Had it not rained, we would be done.', 'hæd'],
  ['determiner "some"', 'I need some cash.', 'səm'],
  ['partitive "some"', 'I know some of them.', 'ˈsʌm'],
  ['sentence-initial "some"', 'Some foods are cheap.', 'ˈsʌm'],
  ['object "some"', 'Would you like to try some?', 'sʌm'],
  ['existential "there"', 'But there might be a delay.', 'ðɛr'],
  ['existential "there" in a question', 'Is there space for us?', 'ðɛr'],
  ['locative "there"', 'We need to be there on Friday.', 'ˈðɛr'],
])('%s: "%s" has %s', (_, text, expectedIpa) => {
  const ipa = formatIpa(pronounceClip({text}, lexicon).sentences);

  expect(ipa.split(' ')).toContain(expectedIpa);
});
