import {useKeepAwake} from 'expo-keep-awake';
import {useEffect, useEffectEvent} from 'react';
import BackHeader from '../../components/BackHeader.js';
import Button from '../../components/Button.js';
import Footer from '../../components/Footer.js';
import LearningTimer from '../../components/LearningTimer.js';
import LevelMeter from '../../components/LevelMeter.js';
import Screen from '../../components/Screen.js';
import SpeechNotice from '../../components/SpeechNotice.js';
import {useSpeechInput} from '../../components/useSpeechInput.js';
import {ROUTES} from '../../config/routeNames.js';
import {
  analyzeVerbTense,
  loadLanguageData,
} from '../../domain/verb-tense/index.js';
import {playResultHaptic} from '../../services/haptics.js';
import {useAppStore} from '../../store/StoreContext.js';
import CountdownCard from './CountdownCard.js';
import LiveTranscript from './LiveTranscript.js';
import TenseReminder from './TenseReminder.js';
import {TENSES} from './tenses.js';

function getPendingLabel({startTime, isStopping}) {
  if (isStopping) {
    return 'Checking your verbs…';
  }
  return startTime === null ? 'Getting ready…' : null;
}

const ListeningControls = ({speechInput}) => {
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  const pendingLabel = getPendingLabel(speechInput);
  return (
    <>
      <LevelMeter level={speechInput.level} />
      <Button
        label={pendingLabel ?? 'I’m done'}
        icon="check"
        isLoading={pendingLabel !== null}
        onPress={speechInput.stopListening}
      />
    </>
  );
};

const FluencySession = ({navigation, tense, prompt}) => {
  const addFluencySession = useAppStore(state => state.addFluencySession);

  const saveSession = (transcript, {isInterrupted}) => {
    const {verbs} = analyzeVerbTense(transcript, tense);
    const sessionId = addFluencySession({
      tense,
      prompt,
      transcript,
      verbs,
      isInterrupted,
    });
    // A learner who has left finds the session under "Past sessions".
    if (navigation.isFocused()) {
      playResultHaptic(!isInterrupted);
      navigation.replace(ROUTES.fluencyResult, {sessionId});
    }
  };

  const speechInput = useSpeechInput({
    isContinuous: true,
    onHeard: saveSession,
  });
  const {isListening, liveTranscript, failureStatus} = speechInput;

  const startOnMount = useEffectEvent(speechInput.startListening);
  useEffect(() => {
    startOnMount();
  }, []);

  // Loading blocks the thread, which costs least while the learner is speaking.
  const isSpeaking = liveTranscript !== '';
  useEffect(() => {
    if (isSpeaking) {
      loadLanguageData();
    }
  }, [isSpeaking]);

  return (
    <Screen
      header={<BackHeader isClose title={TENSES[tense].name} />}
      footer={
        <Footer>
          {isListening ? (
            <ListeningControls speechInput={speechInput} />
          ) : (
            <Button
              label={failureStatus ? 'Try again' : 'Start speaking'}
              icon="mic"
              onPress={speechInput.startListening}
            />
          )}
        </Footer>
      }>
      {failureStatus && <SpeechNotice status={failureStatus} />}
      <CountdownCard
        prompt={prompt}
        startTime={speechInput.startTime}
        onEnd={speechInput.stopListening}
      />
      {!failureStatus && (
        <LiveTranscript tense={tense} transcript={liveTranscript} />
      )}
      <TenseReminder tense={tense} />
    </Screen>
  );
};

const FluencySessionScreen = ({navigation, route}) => (
  <LearningTimer>
    <FluencySession navigation={navigation} {...route.params} />
  </LearningTimer>
);

export default FluencySessionScreen;
