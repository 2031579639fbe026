import {useScrollToTop} from '@react-navigation/native';
import {memo, useCallback, useRef, useState} from 'react';
import {FlatList, useWindowDimensions} from 'react-native';
import {createStore} from 'zustand';
import {LEVELS} from '../../course/index.js';
import LevelChips from './LevelChips.js';
import LevelSection from './LevelSection.js';
import NextLessonCard from './NextLessonCard.js';

const CHIPS_ROW = 'levelChips';
const ROWS = [CHIPS_ROW, ...LEVELS];
// Index 0 of a FlatList's children is its header.
const STICKY_INDEXES = [1];
const VIEWABILITY_CONFIG = {viewAreaCoveragePercentThreshold: 30};
const HEADER_HEIGHT = 420;
const MIN_LEVEL_HEIGHT = 470;
const SCROLL_RETRY_DELAY_MS = 100;

/** A field's six levels below its next lesson, with sticky chips that jump to a level. */
const LevelList = ({fieldId, onLessonPress, onFieldPress}) => {
  const listRef = useRef(null);
  const chipsHeightRef = useRef(0);
  // On a tall screen the last levels cannot scroll to the top, so a tapped one has priority.
  const tappedLevelRef = useRef(null);
  // Kept outside React state, so that scrolling re-renders the chips alone.
  const [visibleLevelStore] = useState(() => createStore(() => LEVELS[0]));
  useScrollToTop(listRef);
  // The chips and the levels that the first frame shows; the others follow it.
  const initialRowCount =
    1 +
    Math.ceil(
      (useWindowDimensions().height - HEADER_HEIGHT) / MIN_LEVEL_HEIGHT,
    );

  const scrollToRow = index =>
    listRef.current?.scrollToIndex({index, viewOffset: chipsHeightRef.current});

  const selectLevel = level => {
    tappedLevelRef.current = level;
    visibleLevelStore.setState(level);
    scrollToRow(ROWS.indexOf(level));
  };

  // A level has no offset until the list has rendered it.
  const retryScroll = ({index}) => {
    listRef.current.scrollToEnd();
    setTimeout(() => scrollToRow(index), SCROLL_RETRY_DELAY_MS);
  };

  const updateVisibleLevel = useCallback(
    ({viewableItems}) => {
      const levelRow =
        viewableItems.find(({item}) => item === tappedLevelRef.current) ??
        viewableItems.find(({item}) => item !== CHIPS_ROW);
      if (levelRow) {
        visibleLevelStore.setState(levelRow.item);
      }
    },
    [visibleLevelStore],
  );

  const renderRow = ({item}) =>
    item === CHIPS_ROW ? (
      <LevelChips
        visibleLevelStore={visibleLevelStore}
        onSelect={selectLevel}
        onLayout={event => {
          chipsHeightRef.current = event.nativeEvent.layout.height;
        }}
      />
    ) : (
      <LevelSection
        fieldId={fieldId}
        level={item}
        onLessonPress={onLessonPress}
      />
    );

  return (
    <FlatList
      ref={listRef}
      data={ROWS}
      keyExtractor={row => row}
      renderItem={renderRow}
      ListHeaderComponent={
        <NextLessonCard
          fieldId={fieldId}
          onLessonPress={onLessonPress}
          onFieldPress={onFieldPress}
        />
      }
      stickyHeaderIndices={STICKY_INDEXES}
      removeClippedSubviews={false}
      initialNumToRender={initialRowCount}
      maxToRenderPerBatch={1}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={updateVisibleLevel}
      onScrollBeginDrag={() => {
        tappedLevelRef.current = null;
      }}
      onScrollToIndexFailed={retryScroll}
    />
  );
};

export default memo(LevelList);
