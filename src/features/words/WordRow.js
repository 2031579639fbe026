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
} from '../../theme/index.js';
import WordDetails from './WordDetails.js';

const WordRow = ({summary, isExpanded, isSynonymShown, onPress}) => {
  const styles = useStyles();
  const countWordPlay = useAppStore(state => state.countWordPlay);
  // Only the expanded row loads its lesson.
  const word = isExpanded ? getWord(summary.id) : null;
  const synonymText =
    isSynonymShown && !isExpanded ? `≈ ${summary.synonym}` : '';
  const visibleText = `${summary.text} /${summary.ipa}/ ${synonymText}`.trim();
  return (
    <View style={styles.card}>
      <Row gap="sm" style={styles.header}>
        <Touchable
          label={`${visibleText}, play word`}
          aria-expanded={isExpanded}
          onPress={() => onPress(summary)}
          style={styles.target}>
          <View style={[styles.texts, !isExpanded && styles.inlineTexts]}>
            <AppText variant={isExpanded ? 'heading' : 'bodyBold'}>
              {summary.text}
            </AppText>
            <AppText variant="ipa">/{summary.ipa}/</AppText>
            {synonymText !== '' && (
              <AppText variant="caption" style={styles.synonym}>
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
          <AudioButtons
            clips={[word.clip]}
            subject="the word"
            onPlay={() => countWordPlay(word)}
          />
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
    header: {paddingHorizontal: spacing.lg},
    target: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.sm,
    },
    texts: {flex: 1, paddingVertical: spacing.xs},
    inlineTexts: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: spacing.md,
    },
    synonym: {width: '100%'},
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
