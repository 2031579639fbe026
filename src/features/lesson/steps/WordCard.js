import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText.js';
import AudioButtons from '../../../components/AudioButtons.js';
import Card from '../../../components/Card.js';
import Icon from '../../../components/Icon.js';
import Tag from '../../../components/Tag.js';
import Touchable from '../../../components/Touchable.js';
import {createStylesHook, radii, spacing} from '../../../theme/index.js';

const MAX_DISPLAY_WORD_LENGTH = 10;

const WordCard = ({word, isCovered, onUncover}) => {
  const styles = useStyles();
  const isLongWord = word.text.length > MAX_DISPLAY_WORD_LENGTH;
  return (
    <Card style={styles.card}>
      <Tag label={word.partOfSpeech} />
      <View style={styles.answerArea}>
        {/* The covered text keeps its space, so the fields below do not move. */}
        <View
          aria-hidden={isCovered}
          style={[styles.answer, isCovered && styles.hidden]}>
          <AppText
            variant={isLongWord ? 'title' : 'display'}
            isCentered
            adjustsFontSizeToFit
            numberOfLines={word.text.split(' ').length}>
            {word.text}
          </AppText>
          <AppText variant={isLongWord ? 'ipa' : 'ipaLarge'} isCentered>
            /{word.ipa}/
          </AppText>
          <Tag label={`≈ ${word.synonym}`} style={styles.synonym} />
        </View>
        {isCovered && (
          <Touchable
            label="Show the word"
            onPress={onUncover}
            style={[StyleSheet.absoluteFill, styles.cover]}>
            <Icon icon="eye" color="link" size={28} />
            <AppText variant="bodyBold" color="link" isCentered>
              Show the word
            </AppText>
          </Touchable>
        )}
      </View>
      <AppText isCentered>{word.definition}</AppText>
      <AudioButtons clips={[word.clip]} subject="the word" size={56} />
    </Card>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {alignItems: 'center'},
    answerArea: {alignSelf: 'stretch'},
    answer: {alignItems: 'center'},
    synonym: {marginTop: spacing.sm},
    hidden: {opacity: 0},
    cover: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.listItem,
      backgroundColor: colors.surfaceVariant,
    },
  }),
);

export default WordCard;
