import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import AudioButtons from '../../components/AudioButtons.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import Touchable from '../../components/Touchable.js';
import {getWord} from '../../course/index.js';
import {useAppStore} from '../../store/StoreContext.js';
import {
  MIN_TARGET_SIZE,
  createStylesHook,
  radii,
  spacing,
  useIsTextLarge,
} from '../../theme/index.js';
import WordDetails from './WordDetails.js';

const WordRow = ({summary, isExpanded, isSynonymShown, onPress}) => {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const isInline = !isExpanded && !isTextLarge;
  const countWordPlay = useAppStore(state => state.countWordPlay);
  // Only the expanded row loads its lesson.
  const word = isExpanded ? getWord(summary.id) : null;
  const synonymText =
    isSynonymShown && !isExpanded ? `≈ ${summary.synonym}` : '';
  const visibleText = `${summary.text} /${summary.ipa}/ ${synonymText}`.trim();
  return (
    <View style={styles.card}>
      <Row gap="sm" isWrapped style={styles.header}>
        <Touchable
          label={`${visibleText}, play word`}
          aria-expanded={isExpanded}
          onPress={() => onPress(summary)}
          style={styles.target}>
          <View style={[styles.texts, isInline && styles.inlineTexts]}>
            <AppText variant={isExpanded ? 'heading' : 'bodyBold'}>
              {summary.text}
            </AppText>
            <AppText variant="ipa">/{summary.ipa}/</AppText>
            {synonymText !== '' && (
              <AppText variant="caption" style={isInline && styles.synonym}>
                {synonymText}
              </AppText>
            )}
          </View>
          {!isExpanded && (
            <View style={styles.speaker}>
              <Icon icon="volume-2" color="textBody" />
            </View>
          )}
        </Touchable>
        {word && (
          <View style={styles.audioButtons}>
            <AudioButtons
              clips={[word.clip]}
              subject="the word"
              onPlay={() => countWordPlay(word)}
            />
          </View>
        )}
      </Row>
      {word && <WordDetails word={word} />}
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      marginBottom: spacing.sm,
      borderRadius: radii.listItem,
      backgroundColor: colors.surface,
    },
    header: {rowGap: 0, paddingHorizontal: spacing.lg},
    // The buttons wrap below a word that would otherwise break beside them.
    target: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
      paddingVertical: spacing.sm,
    },
    texts: {flexShrink: 1, paddingVertical: spacing.xs},
    inlineTexts: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: spacing.md,
    },
    synonym: {width: '100%'},
    audioButtons: {paddingBottom: spacing.sm},
    speaker: {
      width: MIN_TARGET_SIZE,
      height: MIN_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      backgroundColor: colors.surfaceVariant,
    },
  }),
);

export default memo(WordRow);
