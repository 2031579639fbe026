import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import Chip from '../../components/Chip.js';
import Row from '../../components/Row.js';
import {LEVELS} from '../../course/index.js';
import {contentColumn, createStylesHook, spacing} from '../../theme/index.js';

// Six chips share one row.
const MAX_FONT_SCALE = 1.6;

const LevelChips = ({visibleLevelStore, onSelect, onLayout}) => {
  const styles = useStyles();
  const visibleLevel = useStore(visibleLevelStore);
  return (
    <Row
      role="radiogroup"
      aria-label="Level"
      style={styles.chips}
      onLayout={onLayout}>
      {LEVELS.map(level => (
        <Chip
          key={level}
          text={level}
          label={`Level ${level}`}
          isSelected={level === visibleLevel}
          onPress={() => onSelect(level)}
          maxFontScale={MAX_FONT_SCALE}
          style={styles.chip}
        />
      ))}
    </Row>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    chips: {
      ...contentColumn,
      // Six 44 pt chips and these gaps fit a 320 pt screen.
      gap: 3,
      paddingBottom: spacing.sm,
      backgroundColor: colors.background,
    },
    chip: {flex: 1, paddingHorizontal: 0},
  }),
);

export default LevelChips;
