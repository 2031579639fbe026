import {Platform} from 'react-native';
import {recognizeStrokes} from '../../modules/handwriting-recognition/index.js';

// Android 14, the first release whose text fields accept stylus handwriting.
const MIN_STYLUS_API_LEVEL = 34;

const getCenterY = region => (region.top + region.bottom) / 2;

/** Joins text regions in reading order; a wide gap splits one line into several regions. */
function joinRegions(regions) {
  const lines = [];
  for (const region of [...regions].sort(
    (first, second) => getCenterY(first) - getCenterY(second),
  )) {
    const line = lines.at(-1);
    if (line && getCenterY(region) < line[0].bottom) {
      line.push(region);
    } else {
      lines.push([region]);
    }
  }
  return lines
    .flatMap(line => line.sort((first, second) => first.left - second.left))
    .map(region => region.text)
    .join(' ');
}

export function createHandwritingService() {
  return {
    /** Returns what a tablet on this system offers: "canvas", "stylusField" or "none". */
    getInputType() {
      if (Platform.OS === 'ios') {
        return 'canvas';
      }
      return Platform.Version >= MIN_STYLUS_API_LEVEL ? 'stylusField' : 'none';
    },

    /** Resolves to the text in a canvas's strokes, or to "" if none is legible. */
    recognizeText: async strokes =>
      joinRegions(await recognizeStrokes(strokes)),
  };
}
