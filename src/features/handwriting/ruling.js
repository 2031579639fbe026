import {useWindowDimensions} from 'react-native';
import {MAX_CONTENT_WIDTH, SCREEN_MARGIN, spacing} from '../../theme/index.js';

export const LINE_HEIGHT = 80;
export const VERTICAL_PADDING = spacing.md;

const HANDWRITTEN_CHARACTER_WIDTH = 28;
const CARD_INSET = SCREEN_MARGIN + spacing.xl;

/** Returns the {lineCount, height} of an area that fits characterCount handwritten characters. */
export function useRuling(characterCount) {
  const {width} = useWindowDimensions();
  const lineWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * CARD_INSET;
  const lineCount = Math.ceil(
    (characterCount * HANDWRITTEN_CHARACTER_WIDTH) / lineWidth,
  );
  return {lineCount, height: lineCount * LINE_HEIGHT + 2 * VERTICAL_PADDING};
}
