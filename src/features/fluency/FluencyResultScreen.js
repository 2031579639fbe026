import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import BackHeader from '../../components/BackHeader.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import Footer from '../../components/Footer.js';
import LearningTimer from '../../components/LearningTimer.js';
import MarkedText from '../../components/MarkedText.js';
import Notice from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import {useAnnouncement} from '../../components/useAnnouncement.js';
import {ROUTES} from '../../config/routeNames.js';
import {selectFluencySession} from '../../store/slices/fluencySlice.js';
import {useAppStore} from '../../store/StoreContext.js';
import {spacing, useIsTextLarge} from '../../theme/index.js';
import CorrectionRow from './CorrectionRow.js';
import ScoreCard from './ScoreCard.js';
import {
  formatVerbScore,
  getCorrections,
  getTranscriptSegments,
} from './sessionDisplay.js';
import TenseReminder from './TenseReminder.js';
import {TENSES} from './tenses.js';

const NoVerbs = ({session}) => {
  const {name, color} = TENSES[session.tense];
  return (
    <View>
      <EmptyState
        icon="search"
        color={color}
        title={formatVerbScore(session)}
        message={`We didn’t hear the ${name.toLowerCase()} this time. Try full sentences, like this:`}
      />
      <TenseReminder tense={session.tense} />
    </View>
  );
};

const FluencyResultScreen = ({navigation, route}) => {
  const session = useAppStore(state =>
    selectFluencySession(state, route.params.sessionId),
  );
  const {tense, prompt} = session;
  const hasVerbs = session.verbsTotal > 0;
  const corrections = getCorrections(session);
  const isTextLarge = useIsTextLarge();
  useAnnouncement(formatVerbScore(session));

  const retryAction = {
    label: 'Try this prompt again',
    icon: 'rotate-ccw',
    onPress: () => navigation.replace(ROUTES.fluencySession, {tense, prompt}),
  };
  const nextPromptAction = {
    label: 'Try another prompt',
    icon: 'mic',
    onPress: () =>
      navigation.popTo(ROUTES.tabs, {
        screen: ROUTES.fluencyLab,
        params: {tense},
      }),
  };
  const [primaryAction, secondaryAction] =
    hasVerbs && !session.isInterrupted
      ? [nextPromptAction, retryAction]
      : [retryAction, nextPromptAction];
  // With large text, secondaryButton leaves the footer so that the result has room to scroll.
  const secondaryButton = (
    <Button {...secondaryAction} variant="link" icon={null} />
  );

  return (
    <LearningTimer>
      <Screen
        header={<BackHeader title={TENSES[tense].name} />}
        footer={
          <Footer style={styles.footer}>
            <Button {...primaryAction} />
            {!isTextLarge && secondaryButton}
          </Footer>
        }>
        {session.isInterrupted && (
          <Notice
            icon="mic-off"
            title="The recording stopped early"
            message="We kept what you said."
          />
        )}
        {hasVerbs ? (
          <ScoreCard session={session} />
        ) : (
          <NoVerbs session={session} />
        )}
        <Card>
          <AppText variant="label" color="textSecondary">
            We heard
          </AppText>
          <MarkedText
            variant="bodyLarge"
            color="textPrimary"
            segments={getTranscriptSegments(session)}
          />
        </Card>
        {hasVerbs && corrections.length === 0 && (
          <Notice
            icon="check"
            tone="success"
            title="Nothing to fix"
            message="Every verb we checked was right. Well done!"
          />
        )}
        {corrections.length > 0 && (
          <View style={styles.corrections}>
            <AppText variant="heading" role="heading">
              Verbs to fix
            </AppText>
            {corrections.map((correction, index) => (
              <CorrectionRow key={index} {...correction} />
            ))}
          </View>
        )}
        {isTextLarge && secondaryButton}
      </Screen>
    </LearningTimer>
  );
};

const styles = StyleSheet.create({
  corrections: {gap: spacing.sm},
  footer: {gap: spacing.xs},
});

export default FluencyResultScreen;
