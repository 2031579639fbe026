import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import Chip from '../../components/Chip.js';
import Row from '../../components/Row.js';
import {SCREEN_MARGIN, spacing} from '../../theme/index.js';
import {TENSES} from './tenses.js';

// Leaves part of the previous chip in view, as a sign that the row scrolls.
const SELECTED_CHIP_INSET = 80;

const TenseChips = ({selectedTense, onSelect}) => {
  const scrollRef = useRef(null);
  const [offsetsByTense, setOffsetsByTense] = useState({});
  const selectedOffset = offsetsByTense[selectedTense] ?? 0;
  useEffect(() => {
    scrollRef.current.scrollTo({
      x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET),
    });
  }, [selectedOffset]);

  const saveOffset = (tense, {x}) =>
    setOffsetsByTense(offsets => ({...offsets, [tense]: x}));

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}>
      <Row gap="sm" role="radiogroup" aria-label="Tense" style={styles.chips}>
        {Object.entries(TENSES).map(([tense, {name}]) => (
          <Chip
            key={tense}
            text={name}
            isSelected={tense === selectedTense}
            onPress={() => onSelect(tense)}
            style={styles.chip}
            onLayout={event => saveOffset(tense, event.nativeEvent.layout)}
          />
        ))}
      </Row>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroll: {flexGrow: 0, marginHorizontal: -SCREEN_MARGIN},
  chip: {paddingHorizontal: spacing.md},
  chips: {paddingHorizontal: SCREEN_MARGIN},
});

export default TenseChips;
