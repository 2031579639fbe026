import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText.js';
import Confetti from '../../../components/Confetti.js';
import IconTile from '../../../components/IconTile.js';
import ListItem from '../../../components/ListItem.js';
import Notice from '../../../components/Notice.js';
import ProgressRing from '../../../components/ProgressRing.js';
import {useAnnouncement} from '../../../components/useAnnouncement.js';
import {getLesson} from '../../../course/index.js';
import {getUsedWords} from '../../../domain/coachSession.js';
import {formatCount} from '../../../domain/text/formatText.js';
import {playResultHaptic} from '../../../services/haptics.js';
import {spacing} from '../../../theme/index.js';
import TargetWords from '../TargetWords.js';
import CorrectionCard from './CorrectionCard.js';

const MAX_SCORE = 100;
const GOOD_SCORE = 70;

const CALL_END_TITLES = {
  allowanceExhausted: 'The call ended because you used all your minutes',
  silenceTimeout: 'The call ended after a minute of silence',
  turnLimit: 'The call ended because you used all your turns',
};

/** The score and corrections of a finished session; isNew celebrates them. */
const ScoreReport = ({coachCase, session, isNew}) => {
  const {score, goalReached, corrections, turns, endReason} = session;
  const {wordTexts} = getLesson(coachCase.lessonId);
  const usedWordCount = getUsedWords(turns, wordTexts).length;
  const scoreLabel = `Score: ${score} out of ${MAX_SCORE}`;
  useAnnouncement(isNew ? scoreLabel : null);

  useEffect(() => {
    if (isNew) {
      playResultHaptic(true);
    }
  }, [isNew]);

  return (
    <>
      <View style={[styles.summary, isNew && styles.belowBanner]}>
        <View>
          <ProgressRing
            progress={score / MAX_SCORE}
            label={scoreLabel}
            size={148}
            thickness={14}
            color={score >= GOOD_SCORE ? 'mint' : 'accent'}>
            <AppText variant="display" maxFontSizeMultiplier={1.3}>
              {score}
            </AppText>
            <AppText variant="caption" maxFontSizeMultiplier={1.3}>
              out of {MAX_SCORE}
            </AppText>
          </ProgressRing>
          {isNew && goalReached && <Confetti />}
        </View>
        <AppText variant="title" role="heading" isCentered>
          {goalReached ? 'You reached your goal' : 'Good practice'}
        </AppText>
        {!goalReached && (
          <AppText isCentered>
            You didn’t reach the goal this time: {coachCase.goal}
          </AppText>
        )}
        <AppText isCentered>
          You used {usedWordCount} of {wordTexts.length} target words.
        </AppText>
        <TargetWords
          coachCase={coachCase}
          turns={turns}
          isWrapped
          style={styles.words}
        />
      </View>
      {isNew && coachCase.mode === 'call' && CALL_END_TITLES[endReason] && (
        <Notice title={CALL_END_TITLES[endReason]} />
      )}
      {corrections.length === 0 ? (
        <ListItem
          title="No corrections"
          subtitle="Your coach found no mistakes. Well done!"
          leading={<IconTile icon="badge-check" color="mint" size={44} />}
        />
      ) : (
        <AppText variant="heading" role="heading">
          {formatCount(corrections.length, 'correction')}
        </AppText>
      )}
      {corrections.map((correction, index) => (
        <CorrectionCard key={index} correction={correction} />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm},
  // This screen has no header, so an achievement's banner would cover the score.
  belowBanner: {paddingTop: spacing.xxl + spacing.xl},
  words: {justifyContent: 'center'},
});

export default ScoreReport;
