import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import AudioButtons from '../../components/AudioButtons.js';
import Row from '../../components/Row.js';
import Tag from '../../components/Tag.js';
import {splitByKeyword} from '../../domain/practice/splitByKeyword.js';
import {formatCount} from '../../domain/text/formatText.js';
import {selectUnlockedWord} from '../../store/slices/wordsSlice.js';
import {useAppStore} from '../../store/StoreContext.js';
import {createStylesHook, spacing} from '../../theme/index.js';

const WordDetails = ({word}) => {
  const styles = useStyles();
  const playCount = useAppStore(state => selectUnlockedWord(state, word).plays);
  return (
    <View style={styles.details}>
      <Row gap="sm" isWrapped>
        <Tag label={`≈ ${word.synonym}`} />
        <AppText variant="caption">{word.partOfSpeech}</AppText>
      </Row>
      <AppText>{word.definition}</AppText>
      <View style={styles.example}>
        <AppText color="textPrimary">
          {splitByKeyword(word.exampleSentence, word.text).map(
            ({text, isKeyword}, index) =>
              isKeyword ? (
                <AppText key={index} variant="bodyBold">
                  {text}
                </AppText>
              ) : (
                text
              ),
          )}
        </AppText>
        <AppText variant="ipa">/{word.exampleClip.ipa}/</AppText>
      </View>
      <Row gap="sm" isSpread isWrapped>
        <AppText variant="caption">
          Word played {formatCount(playCount, 'time')}
        </AppText>
        <AudioButtons clips={[word.exampleClip]} subject="the example" />
      </Row>
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    details: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.lg,
    },
    example: {
      gap: 2,
      marginTop: spacing.xs,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  }),
);

export default WordDetails;
