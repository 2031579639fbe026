import {use} from 'react';
import {StyleSheet, View} from 'react-native';
import App from '../App.js';
import {ThemeProvider} from '../src/theme/index.js';
import {useDevStore} from './devStore.js';
import DevPanel from './panel/DevPanel.js';
import TranscriptPrompt from './panel/TranscriptPrompt.js';

const DevRoot = ({services, preparation}) => {
  use(preparation);
  const isAppMounted = useDevStore(state => state.isAppMounted);
  const areToolsHidden = useDevStore(state => state.areToolsHidden);
  const {speechRecognizer} = services;
  return (
    <View style={styles.root}>
      {isAppMounted && <App services={services} />}
      <ThemeProvider>
        {!areToolsHidden && speechRecognizer.listeningStore && (
          <TranscriptPrompt speechRecognizer={speechRecognizer} />
        )}
        {!areToolsHidden && <DevPanel services={services} />}
      </ThemeProvider>
    </View>
  );
};

const styles = StyleSheet.create({
  root: {flex: 1},
});

export default DevRoot;
