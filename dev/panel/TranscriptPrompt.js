import {ScrollView, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import Card from '../../src/components/Card.js';
import Chip from '../../src/components/Chip.js';
import Row from '../../src/components/Row.js';
import TextField from '../../src/components/TextField.js';
import {contentColumn, spacing} from '../../src/theme/index.js';
import {SAMPLE_TRANSCRIPTS} from '../sampleTranscripts.js';

const FAILURE_STATUSES = ['offline', 'unavailable', 'interrupted'];

/** Asks for a typed transcript while the fake recogniser listens. */
const TranscriptPrompt = ({speechRecognizer}) => {
  const isListening = useStore(
    speechRecognizer.listeningStore,
    state => state.isListening,
  );
  if (!isListening) {
    return null;
  }
  return (
    <View style={styles.prompt}>
      <Card style={styles.card}>
        <TextField
          label="Dev: type what you say, then press Enter"
          autoFocus
          onChangeText={text => speechRecognizer.hear(text)}
          onSubmitEditing={() => speechRecognizer.endSession()}
        />
        <ScrollView horizontal>
          <Row gap="xs">
            {FAILURE_STATUSES.map(status => (
              <Chip
                key={status}
                text={`Fail: ${status}`}
                onPress={() => speechRecognizer.endSession(status)}
              />
            ))}
            {SAMPLE_TRANSCRIPTS.map(({label, text}) => (
              <Chip
                key={label}
                text={label}
                onPress={() => speechRecognizer.hear(text)}
              />
            ))}
          </Row>
        </ScrollView>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  prompt: {...contentColumn, position: 'absolute', bottom: 140},
  card: {gap: 0, paddingBottom: spacing.xs},
});

export default TranscriptPrompt;
