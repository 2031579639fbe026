import {useEffect} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {withRepeat, withSequence, withTiming} from 'react-native-reanimated';
import AppText from '../../../components/AppText.js';
import LevelMeter from '../../../components/LevelMeter.js';
import Row from '../../../components/Row.js';
import {useAnnouncement} from '../../../components/useAnnouncement.js';
import {
  contentColumn,
  createStylesHook,
  durations,
  getTileShape,
  spacing,
  useIsTextLarge,
} from '../../../theme/index.js';
import CharacterPortrait from '../CharacterPortrait.js';

const MIN_HEIGHT_FOR_FULL_STAGE = 720;
const MIN_HEIGHT_FOR_CENTERED_STAGE = 1000;
const PORTRAIT_SIZE = 104;
const RING_WIDTH = 13;
// The player reports no level, so the meter repeats these while the character speaks.
const SPEAKING_LEVELS = [0.9, 0.45, 1, 0.6, 0.8, 0.35];

const STATUS_TEXTS = {
  connecting: 'Calling…',
  speaking: 'Speaking…',
  ready: 'Your turn',
  recording: 'Listening to you…',
  thinking: 'Thinking…',
  scoring: 'Checking your English…',
  ended: 'Call ended',
  failed: 'Not connected',
};

const createSpeakingAnimation = () =>
  withRepeat(
    withSequence(
      ...SPEAKING_LEVELS.map(value =>
        withTiming(value, {duration: durations.normal}),
      ),
    ),
    -1,
  );

/** The character and what the call is doing. level carries the microphone's loudness. */
const CallStage = ({coachCase, phase, level}) => {
  const styles = useStyles();
  const {height, fontScale} = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  // An announcement would talk over the character or into the microphone.
  const isAudioActive = phase === 'speaking' || phase === 'recording';
  useAnnouncement(isAudioActive ? null : STATUS_TEXTS[phase]);

  useEffect(() => {
    level.set(phase === 'speaking' ? createSpeakingAnimation() : 0);
  }, [level, phase]);

  if (height / fontScale < MIN_HEIGHT_FOR_FULL_STAGE) {
    const status = (
      <AppText color="onInverseSecondary">{STATUS_TEXTS[phase]}</AppText>
    );
    return (
      <View style={styles.compactStage}>
        <Row>
          <CharacterPortrait
            coachCase={coachCase}
            size={isTextLarge ? 44 : 64}
          />
          <View style={styles.compactTexts}>
            <AppText variant="heading" role="heading" color="onInverse">
              {coachCase.characterName}
            </AppText>
            {!isTextLarge && status}
          </View>
        </Row>
        {isTextLarge && status}
      </View>
    );
  }

  return (
    <View
      style={[
        styles.stage,
        height >= MIN_HEIGHT_FOR_CENTERED_STAGE && styles.centeredStage,
      ]}>
      <View style={styles.outerRing}>
        <View style={[StyleSheet.absoluteFill, styles.outerFill]} />
        <View style={styles.innerRing}>
          <CharacterPortrait coachCase={coachCase} size={PORTRAIT_SIZE} />
        </View>
      </View>
      <AppText variant="title" role="heading" color="onInverse" isCentered>
        {coachCase.characterName}
      </AppText>
      <AppText color="onInverseSecondary" isCentered>
        {STATUS_TEXTS[phase]}
      </AppText>
      <LevelMeter
        level={level}
        color={phase === 'recording' ? 'mint' : 'cyan'}
      />
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    stage: {
      ...contentColumn,
      alignItems: 'center',
      gap: spacing.xs,
      paddingBottom: spacing.sm,
    },
    centeredStage: {flex: 1, justifyContent: 'center'},
    outerRing: {padding: RING_WIDTH, marginBottom: spacing.sm},
    outerFill: {
      ...getTileShape(PORTRAIT_SIZE * 0.36 + 2 * RING_WIDTH),
      backgroundColor: colors.inverseOverlay,
      opacity: 0.5,
    },
    innerRing: {
      ...getTileShape(PORTRAIT_SIZE * 0.36 + RING_WIDTH),
      padding: RING_WIDTH,
      backgroundColor: colors.inverseOverlay,
    },
    compactStage: {...contentColumn, paddingBottom: spacing.sm},
    compactTexts: {flex: 1},
  }),
);

export default CallStage;
