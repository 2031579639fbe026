import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Row from '../../components/Row.js';
import Tag from '../../components/Tag.js';
import {spacing} from '../../theme/index.js';
import {TENSES} from './tenses.js';

/** Follows the end of transcript, and offers sentence starters until the first word. */
const LiveTranscript = ({tense, transcript}) => {
  const scrollRef = useRef(null);
  if (transcript === '') {
    return (
      <Card style={styles.card}>
        <AppText variant="label" color="textSecondary">
          You can start like this
        </AppText>
        <Row gap="sm" isWrapped>
          {TENSES[tense].starters.map(starter => (
            <Tag key={starter} label={starter} background="background" />
          ))}
        </Row>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.viewport}>
        {/* Positioned absolutely, so that a long transcript cannot grow the card. */}
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          nestedScrollEnabled
          style={StyleSheet.absoluteFill}
          onContentSizeChange={() => scrollRef.current?.scrollToEnd()}>
          <AppText variant="bodyLarge" color="textPrimary">
            {transcript}
          </AppText>
        </ScrollView>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexGrow: 1, paddingVertical: spacing.lg},
  viewport: {flexGrow: 1, minHeight: 80},
});

export default LiveTranscript;
