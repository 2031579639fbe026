import {memo, useCallback, useState} from 'react';
import {SectionList, StyleSheet} from 'react-native';
import AppText from '../../components/AppText.js';
import IconTile from '../../components/IconTile.js';
import Row from '../../components/Row.js';
import {useStopOnLeave} from '../../components/useStopOnLeave.js';
import {getWord} from '../../course/index.js';
import {useServices} from '../../services/ServicesContext.js';
import {useAppStore} from '../../store/StoreContext.js';
import {FIELD_APPEARANCES, contentColumn, spacing} from '../../theme/index.js';
import PracticeBanner from './PracticeBanner.js';
import WordRow from './WordRow.js';

const INITIAL_ROW_COUNT = 14;
const RENDER_WINDOW_VIEWPORTS = 7;

const renderFieldHeader = ({section: {field}}) => (
  <Row gap="sm" isWrapped style={styles.fieldHeader}>
    <IconTile {...FIELD_APPEARANCES[field.id]} size={28} />
    <AppText variant="heading" role="heading">
      {field.name}
    </AppText>
  </Row>
);

/** groups is [{field, words}]; records feed the practice banner, which a search hides. */
const WordList = ({groups, records, isSearching}) => {
  const {audioPlayer} = useServices();
  const countWordPlay = useAppStore(state => state.countWordPlay);
  const [expandedWordId, setExpandedWordId] = useState(null);
  useStopOnLeave(audioPlayer.stop);

  const playWord = useCallback(
    summary => {
      audioPlayer.play([getWord(summary.id).clip]);
      countWordPlay(summary);
      setExpandedWordId(summary.id);
    },
    [audioPlayer, countWordPlay],
  );

  return (
    <SectionList
      sections={groups.map(({field, words}) => ({
        key: field.id,
        field,
        data: words,
      }))}
      renderSectionHeader={renderFieldHeader}
      renderItem={({item}) => (
        <WordRow
          summary={item}
          isExpanded={item.id === expandedWordId}
          isSynonymShown={isSearching}
          onPress={playWord}
        />
      )}
      ListHeaderComponent={
        isSearching ? null : <PracticeBanner records={records} />
      }
      ListHeaderComponentStyle={styles.listHeader}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDER_WINDOW_VIEWPORTS}
      stickySectionHeadersEnabled={false}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
};

const styles = StyleSheet.create({
  list: {...contentColumn, paddingBottom: spacing.lg},
  listHeader: {marginBottom: spacing.sm},
  fieldHeader: {paddingTop: spacing.sm, paddingBottom: spacing.md},
});

export default memo(WordList);
