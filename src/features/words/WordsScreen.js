import {useDeferredValue, useMemo, useState} from 'react';
import AppText from '../../components/AppText.js';
import EmptyState from '../../components/EmptyState.js';
import Row from '../../components/Row.js';
import ScreenBody from '../../components/ScreenBody.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import SearchField from '../../components/SearchField.js';
import {useAnnouncement} from '../../components/useAnnouncement.js';
import {useIsPastFirstFrame} from '../../components/useIsPastFirstFrame.js';
import {ROUTES} from '../../config/routeNames.js';
import {getFields} from '../../course/index.js';
import {formatCount} from '../../domain/text/formatText.js';
import {buildWordIndex, searchWords} from '../../domain/wordSearch.js';
import {useAppStore} from '../../store/StoreContext.js';
import {getUnlockedWords} from './unlockedWords.js';
import WordList from './WordList.js';

const WordsScreen = ({navigation}) => {
  // The tab answers the tap with its header, and the rows follow.
  const isPastFirstFrame = useIsPastFirstFrame();
  const wordsByLessonId = useAppStore(state => state.wordsByLessonId);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query).trim();
  const {summaries, records} = useMemo(
    () => getUnlockedWords({wordsByLessonId}),
    [wordsByLessonId],
  );
  const wordIndex = useMemo(
    () => buildWordIndex(getFields(), summaries),
    [summaries],
  );
  const groups = useMemo(
    () => searchWords(wordIndex, deferredQuery),
    [wordIndex, deferredQuery],
  );

  const hasWords = summaries.length > 0;
  const isSearching = deferredQuery !== '';
  const matchCount = groups.reduce((sum, {words}) => sum + words.length, 0);
  const totalText = formatCount(summaries.length, 'word');
  const countText = isSearching ? `${matchCount} of ${totalText}` : totalText;
  useAnnouncement(isSearching ? countText : null);

  const header = (
    <>
      <Row gap="xs" isSpread isWrapped>
        <AppText variant="title" role="heading">
          My Words
        </AppText>
        {hasWords && <AppText variant="caption">{countText}</AppText>}
      </Row>
      {hasWords && (
        <SearchField
          label="Search your words"
          value={query}
          onChangeText={setQuery}
        />
      )}
    </>
  );

  const emptyState = hasWords ? (
    <EmptyState
      icon="search-x"
      color="cyan"
      title="No words found"
      message="Check the spelling, or search for a word with the same meaning."
      actionLabel="Show all words"
      onAction={() => setQuery('')}
    />
  ) : (
    <EmptyState
      icon="book-open"
      title="Your words will be here"
      message="Every lesson gives you five words to hear again and practice."
      actionLabel="Start a lesson"
      onAction={() => navigation.navigate(ROUTES.home)}
    />
  );

  return (
    <ScreenFrame header={header}>
      {matchCount > 0 && isPastFirstFrame && (
        // The key returns a scrolled list to the top when a search starts or ends.
        <WordList
          key={isSearching ? 'matches' : 'all'}
          groups={groups}
          records={records}
          isSearching={isSearching}
        />
      )}
      {matchCount === 0 && (
        <ScreenBody
          isCentered={!hasWords}
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="on-drag">
          {emptyState}
        </ScreenBody>
      )}
    </ScreenFrame>
  );
};

export default WordsScreen;
