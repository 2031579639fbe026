import {StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {getTileShape, useColors} from '../theme/index.js';

const PIECE_COUNT = 18;
const PIECE_COLORS = ['accent', 'mint', 'coral', 'violet', 'primary', 'orange'];
const BURST_DURATION_MS = 900;

function getPieceAnimation(pieceIndex) {
  const angle = (2 * Math.PI * pieceIndex) / PIECE_COUNT;
  const distance = 90 + (pieceIndex % 3) * 30;
  return {
    animationName: {
      from: {
        opacity: 1,
        transform: [{translateX: 0}, {translateY: 0}, {rotate: '0deg'}],
      },
      '70%': {opacity: 1},
      to: {
        opacity: 0,
        transform: [
          {translateX: Math.cos(angle) * distance},
          {translateY: Math.sin(angle) * distance},
          {rotate: '200deg'},
        ],
      },
    },
    animationDuration: BURST_DURATION_MS,
    animationTimingFunction: 'ease-out',
  };
}

/** One burst of tiles from the centre of its parent. */
const Confetti = () => {
  const colors = useColors();
  if (useReducedMotion()) {
    return null;
  }
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.confetti]}>
      {Array.from({length: PIECE_COUNT}, (_, pieceIndex) => (
        <Animated.View
          key={pieceIndex}
          style={[
            styles.piece,
            {
              backgroundColor:
                colors[PIECE_COLORS[pieceIndex % PIECE_COLORS.length]],
            },
            getPieceAnimation(pieceIndex),
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  confetti: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  piece: {
    ...getTileShape(7),
    position: 'absolute',
    width: 14,
    height: 14,
    opacity: 0,
  },
});

export default Confetti;
