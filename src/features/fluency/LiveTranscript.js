import {useRef} from 'react';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Row from '../../components/Row.js';
import Tag from '../../components/Tag.js';
import {spacing, typography} from '../../theme/index.js';
import {TENSES} from './tenses.js';

const MIN_LINE_COUNT = 3;
const MAX_LINE_COUNT = 14;

/** Follows the end of transcript, and offers sentence starters until the first word. */
const LiveTranscript = ({tense, transcript}) => {
  const scrollRef = useRef(null);
  const lineHeight =
    typography.bodyLarge.lineHeight * useWindowDimensions().fontScale;
  const cardStyle = [styles.card, {maxHeight: MAX_LINE_COUNT * lineHeight}];
  if (transcript === '') {
    return (
      <Card style={cardStyle}>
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
    <Card style={cardStyle}>
      <View style={[styles.viewport, {minHeight: MIN_LINE_COUNT * lineHeight}]}>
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
  viewport: {flexGrow: 1},
});

export default LiveTranscript;
