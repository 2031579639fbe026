import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText.js';
import AudioButtons from '../../components/AudioButtons.js';
import Card from '../../components/Card.js';
import Row from '../../components/Row.js';
import Tag from '../../components/Tag.js';
import {containsKeyword} from '../../domain/keywordMatch.js';
import {splitByKeyword} from '../../domain/practice/splitByKeyword.js';

const GAP_TEXT = '______';

const TextWithGap = ({text, keyword, isRevealed}) => {
  const segments = splitByKeyword(text, keyword);
  const spokenText = segments
    .map(segment => (segment.isKeyword ? 'blank' : segment.text))
    .join('');
  return (
    <AppText
      variant="heading"
      isCentered
      aria-label={isRevealed ? text : spokenText}
      role="heading">
      {segments.map((segment, index) =>
        segment.isKeyword ? (
          <AppText key={index} variant="heading" color="link">
            {isRevealed ? segment.text : GAP_TEXT}
          </AppText>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
};

/** The cue of a question and, once isRevealed, the word with its audio. */
const PracticePrompt = ({word, mode, isRevealed}) => {
  const isSynonymShown =
    mode === 'gap' && !containsKeyword(word.synonym, word.text);
  return (
    <Card style={styles.card}>
      <Tag label={isSynonymShown ? `≈ ${word.synonym}` : word.partOfSpeech} />
      {mode !== 'audio' && (
        <TextWithGap
          text={mode === 'gap' ? word.exampleSentence : word.definition}
          keyword={word.text}
          isRevealed={isRevealed}
        />
      )}
      {isRevealed && (
        <Row gap="sm" isWrapped style={styles.answer}>
          <AppText variant="heading" color="link" isCentered>
            {word.text}
          </AppText>
          <AppText variant="ipa" isCentered>
            /{word.ipa}/
          </AppText>
        </Row>
      )}
      {(mode === 'audio' || isRevealed) && (
        <AudioButtons
          clips={[word.clip]}
          subject="the word"
          size={isRevealed ? undefined : 72}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {minHeight: 160, alignItems: 'center', justifyContent: 'center'},
  answer: {alignSelf: 'stretch', justifyContent: 'center', rowGap: 0},
});

export default PracticePrompt;
