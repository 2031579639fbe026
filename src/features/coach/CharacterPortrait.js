import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {getTilePath} from '../../components/Illustration.js';
import {getTileShape, useColors} from '../../theme/index.js';
import {getPortraitTraits} from './portraitTraits.js';

const HEAD_PATH = getTilePath(30, 24, 40, 44);
const SHOULDERS_PATH = 'M15 101c0-18 14-26 35-26s35 8 35 26Z';
const NECK_PATH = 'M43 64h14v12a7 6 0 0 1-14 0Z';
const BEARD_PATH = 'M30 50q3 5 9 5 11-3 22 0 6 0 9-5v4q0 16-16 16H34q-4 0-4-4Z';
const GLASSES_PATH = `${getTilePath(34.5, 41, 13, 11)}${getTilePath(52.5, 41, 13, 11)}M47.5 45h5`;

// A jacket's lapels, a shirt collar, and a badge on a lanyard.
const CLOTHING_PATHS = {
  boss: 'M40 76l-5 11 6 2-2 4 11 8 11-8-2-4 6-2-5-11M42 77l8 23 8-23',
  client: 'M41 76l-3 10 8 2 4-5 4 5 8-2-3-10M50 90v.1M50 96v.1',
  colleague: 'M41 77l9 13 9-13M45 91h10v10H45Z',
};

/** A character whose head is the speech-bubble tile. */
const CharacterPortrait = ({coachCase, size}) => {
  const colors = useColors();
  const traits = getPortraitTraits(coachCase);
  const {back: backHairPath, front: frontHairPath} = traits.hairstyle;
  const lineColor = colors.onPrimary;
  const faceColor = colors.onInverse;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        getTileShape(size * 0.36),
        {backgroundColor: colors[traits.backgroundColor]},
      ]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {backHairPath && <Path d={backHairPath} fill={lineColor} />}
        <Path d={SHOULDERS_PATH} fill={colors[traits.clothingColor]} />
        <Path d={NECK_PATH} fill={colors.onInverseSecondary} />
        <G fill={faceColor}>
          <Circle cx={29.5} cy={49} r={4} />
          <Circle cx={70.5} cy={49} r={4} />
          <Path d={HEAD_PATH} />
        </G>
        <G fill={colors.coral} opacity={0.35}>
          <Circle cx={37} cy={55} r={3.5} />
          <Circle cx={63} cy={55} r={3.5} />
        </G>
        <G fill={lineColor}>
          <Path d={frontHairPath} />
          {traits.hasBeard && <Path d={BEARD_PATH} />}
          <Circle cx={41} cy={46.5} r={2.2} />
          <Circle cx={59} cy={46.5} r={2.2} />
        </G>
        {traits.hasEarrings && (
          <G fill={colors[traits.clothingColor]}>
            <Circle cx={28.5} cy={55} r={2.6} />
            <Circle cx={71.5} cy={55} r={2.6} />
          </G>
        )}
        <G
          fill="none"
          stroke={lineColor}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Path
            d={traits.hasBeard ? 'M45 59q5 4 10 0' : 'M44 56q6 6 12 0'}
            stroke={traits.hasBeard ? faceColor : lineColor}
          />
          {traits.hasGlasses && <Path d={GLASSES_PATH} strokeWidth={1.6} />}
          <Path d={CLOTHING_PATHS[coachCase.aiRole]} />
        </G>
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {alignSelf: 'center', overflow: 'hidden'},
});

export default memo(CharacterPortrait);
