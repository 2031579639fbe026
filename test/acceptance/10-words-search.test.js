import {screen} from '@testing-library/react-native';
import {answerLesson} from '../../dev/seeds/answerLesson.js';
import {renderApp} from '../renderApp.js';

function finishTwoLessons(store) {
  answerLesson(store, 'finance-a1-1');
  answerLesson(store, 'finance-a1-2');
}

async function openWords(seed = finishTwoLessons) {
  const app = await renderApp({seed});
  await app.user.press(screen.getByRole('tab', {name: 'My Words'}));
  return {
    ...app,
    searchWords: text =>
      app.user.paste(screen.getByLabelText('Search your words'), text),
  };
}

const getWordRows = () => screen.getAllByRole('button', {name: /, play word$/});

test('two finished lessons list ten words', async () => {
  await openWords();

  expect(getWordRows()).toHaveLength(10);
});

test('searching "budg" leaves only the matching word', async () => {
  const {searchWords} = await openWords();

  await searchWords('budg');

  expect(getWordRows()).toHaveLength(1);
  expect(getWordRows()[0]).toHaveAccessibleName(/^budget /);
});

test('a search without a match offers all words again', async () => {
  const {searchWords, pressButton} = await openWords();
  await searchWords('zzz');

  await pressButton('Show all words');

  expect(getWordRows()).toHaveLength(10);
});

test('a tap plays the word and counts the play', async () => {
  const {pressButton, services, readStoredState} = await openWords();

  await pressButton(/^budget /);

  const {wordsByLessonId} = await readStoredState();
  expect(services.audioPlayer.playedClips).toMatchObject([{text: 'budget'}]);
  expect(wordsByLessonId['finance-a1-1']['finance-a1-1.budget'].plays).toBe(1);
});

test('a tapped word shows its IPA, synonym and playable example', async () => {
  const {pressButton, services} = await openWords();

  await pressButton(/^budget /);
  await pressButton('Play the example');

  expect(screen.getByText('/ˈbʌdʒɪt/')).toBeOnTheScreen();
  expect(screen.getByText('≈ spending plan')).toBeOnTheScreen();
  expect(
    screen.getByText(services.audioPlayer.playedClips.at(-1).text),
  ).toHaveTextContent(/ budget /);
});

test('stored words that are missing from the course leave the list empty', async () => {
  await openWords(store =>
    store
      .getState()
      .unlockWord(
        {id: 'law-a1-1.court', lessonId: 'law-a1-1'},
        {isMissed: true},
      ),
  );

  expect(screen.getByText('Your words will be here')).toBeOnTheScreen();
});
