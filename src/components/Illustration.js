import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useColors} from '../theme/index.js';
import Icon from './Icon.js';

const WIDTH = 220;
const HEIGHT = 160;

/** Returns the SVG path of the speech-bubble tile. */
export function getTilePath(x, y, width, height = width) {
  const radius = Math.min(width, height) * 0.36;
  const corner = radius / 4.5;
  return `M${x + radius} ${y}H${x + width - radius}a${radius} ${radius} 0 0 1 ${radius} ${radius}V${y + height - radius}a${radius} ${radius} 0 0 1 ${-radius} ${radius}H${x + corner}a${corner} ${corner} 0 0 1 ${-corner} ${-corner}V${y + radius}a${radius} ${radius} 0 0 1 ${radius} ${-radius}Z`;
}

/** A conversation of tiles around one large tile that holds icon. */
const Illustration = ({icon, color = 'accent'}) => {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Circle cx={110} cy={80} r={76} fill={colors.track} opacity={0.4} />
        <Path
          d={getTilePath(8, 22, 62, 36)}
          fill={colors.surface}
          transform="rotate(-8 39 40)"
        />
        <Path
          d="M22 38l32-4.5M23.5 47l19-2.7"
          stroke={colors.primary}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Path d={getTilePath(62, 32, 96)} fill={colors[color]} />
        <Path
          d={getTilePath(146, 102, 60, 36)}
          fill={colors.primary}
          transform="translate(352 0) scale(-1 1)"
        />
        {[162, 176, 190].map(centerX => (
          <Circle
            key={centerX}
            cx={centerX}
            cy={120}
            r={4}
            fill={colors.onInverse}
          />
        ))}
        <Path
          d={getTilePath(174, 22, 22)}
          fill={colors.violet}
          transform="rotate(14 185 33)"
        />
        <Path
          d={getTilePath(24, 110, 18)}
          fill={colors.mint}
          transform="rotate(-14 33 119)"
        />
        <Circle cx={205} cy={68} r={5} fill={colors.coral} />
        <Circle cx={12} cy={88} r={4} fill={colors.orange} />
      </Svg>
      <Icon icon={icon} color="onPrimary" size={48} />
    </View>
  );
};

const styles = StyleSheet.create({
  illustration: {
    width: WIDTH,
    height: HEIGHT,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default Illustration;
