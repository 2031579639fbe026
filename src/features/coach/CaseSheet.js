import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import BottomSheet from '../../components/BottomSheet.js';
import KeyPhraseList from '../../components/KeyPhraseList.js';
import {spacing} from '../../theme/index.js';
import CaseDetails from './CaseDetails.js';

// A call owns the speaker and the microphone, so its phrases are text only.
const renderSilentPhrase = ({purpose, clip}) => (
  <View key={clip.id}>
    <AppText variant="label" color="textSecondary">
      {purpose}
    </AppText>
    <AppText color="textPrimary">{clip.text}</AppText>
  </View>
);

/** The brief and the key phrases, during a session. */
const CaseSheet = ({coachCase, turns, onClose}) => (
  <BottomSheet title="Your case" onClose={onClose}>
    <CaseDetails coachCase={coachCase} turns={turns} />
    <AppText variant="subheading" role="heading" style={styles.heading}>
      Useful phrases
    </AppText>
    {coachCase.mode === 'chat' ? (
      <KeyPhraseList keyPhrases={coachCase.keyPhrases} />
    ) : (
      coachCase.keyPhrases.map(renderSilentPhrase)
    )}
  </BottomSheet>
);

const styles = StyleSheet.create({
  heading: {marginTop: spacing.md},
});

export default CaseSheet;
