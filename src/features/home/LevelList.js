import {useScrollToTop} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {FlatList} from 'react-native';
import {createStore} from 'zustand';
import {LEVELS} from '../../course/index.js';
import LevelChips from './LevelChips.js';
import LevelSection from './LevelSection.js';

const CHIPS_ROW = 'levelChips';
const ROWS = [CHIPS_ROW, ...LEVELS];
// Index 0 of a FlatList's children is its header.
const STICKY_INDEXES = [1];
const VIEWABILITY_CONFIG = {viewAreaCoveragePercentThreshold: 30};
const SCROLL_RETRY_DELAY_MS = 100;

/** A field's six levels below header, with sticky chips that jump to a level. */
const LevelList = ({fieldId, header, onLessonPress}) => {
  const listRef = useRef(null);
  const chipsHeightRef = useRef(0);
  // Kept outside React state, so that scrolling re-renders the chips alone.
  const [visibleLevelStore] = useState(() => createStore(() => LEVELS[0]));
  useScrollToTop(listRef);

  const scrollToRow = index =>
    listRef.current?.scrollToIndex({index, viewOffset: chipsHeightRef.current});

  // A level has no offset until the list has rendered it.
  const retryScroll = ({index}) => {
    listRef.current.scrollToEnd();
    setTimeout(() => scrollToRow(index), SCROLL_RETRY_DELAY_MS);
  };

  const updateVisibleLevel = useCallback(
    ({viewableItems}) => {
      const firstLevelRow = viewableItems.find(({item}) => item !== CHIPS_ROW);
      if (firstLevelRow) {
        visibleLevelStore.setState(firstLevelRow.item);
      }
    },
    [visibleLevelStore],
  );

  const renderRow = ({item}) =>
    item === CHIPS_ROW ? (
      <LevelChips
        visibleLevelStore={visibleLevelStore}
        onSelect={level => scrollToRow(ROWS.indexOf(level))}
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
      ListHeaderComponent={header}
      stickyHeaderIndices={STICKY_INDEXES}
      removeClippedSubviews={false}
      initialNumToRender={3}
      maxToRenderPerBatch={1}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={updateVisibleLevel}
      onScrollToIndexFailed={retryScroll}
    />
  );
};

export default LevelList;
