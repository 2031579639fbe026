import {useDeferredValue, useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '../../components/AppText.js';
import BackHeader from '../../components/BackHeader.js';
import Chip from '../../components/Chip.js';
import EmptyState from '../../components/EmptyState.js';
import Row from '../../components/Row.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import SearchField from '../../components/SearchField.js';
import {searchLessons} from '../../course/index.js';
import {useAppStore} from '../../store/StoreContext.js';
import {contentColumn, spacing} from '../../theme/index.js';
import LessonSearchResult from './LessonSearchResult.js';
import {useLessonAccess} from './useLessonAccess.js';
import {useLessonOpener} from './useLessonOpener.js';

const SUGGESTED_SITUATIONS = [
  'Client call',
  'Meeting',
  'Presentation',
  'Negotiation',
  'Email',
  'Feedback',
  'Bad news',
  'Interview',
  'Small talk',
  'Asking for help',
  'Disagreeing',
  'Travel',
];

/** Returns the matching lessons, those of the learner's current field first. */
function findLessons(query, currentFieldId) {
  const lessons = query === '' ? [] : searchLessons(query);
  return [
    ...lessons.filter(lesson => lesson.fieldId === currentFieldId),
    ...lessons.filter(lesson => lesson.fieldId !== currentFieldId),
  ];
}

const LessonSearchScreen = () => {
  const {bottom} = useSafeAreaInsets();
  const currentFieldId = useAppStore(state => state.settings.currentFieldId);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query).trim();
  const lessons = useMemo(
    () => findLessons(deferredQuery, currentFieldId),
    [deferredQuery, currentFieldId],
  );
  const isAccessible = useLessonAccess();
  const {openLesson, lessonMenu} = useLessonOpener();

  const header = (
    <BackHeader>
      <SearchField
        label="Search all lessons"
        autoFocus
        value={query}
        onChangeText={setQuery}
        style={styles.field}
      />
    </BackHeader>
  );

  const suggestions = (
    <View style={styles.suggestions}>
      <AppText variant="heading" role="heading">
        What’s coming up at work?
      </AppText>
      <Row gap="sm" isWrapped>
        {SUGGESTED_SITUATIONS.map(situation => (
          <Chip
            key={situation}
            text={situation}
            onPress={() => setQuery(situation)}
          />
        ))}
      </Row>
    </View>
  );

  const noMatch = (
    <EmptyState
      icon="search-x"
      color="cyan"
      title="No lessons found"
      message="Try one word, like “invoice” or “meeting”."
      actionLabel="See ideas"
      onAction={() => setQuery('')}
    />
  );

  return (
    <ScreenFrame header={header}>
      <FlatList
        data={lessons}
        renderItem={({item}) => (
          <LessonSearchResult
            lesson={item}
            isLocked={!isAccessible(item)}
            onPress={openLesson}
          />
        )}
        ListEmptyComponent={deferredQuery === '' ? suggestions : noMatch}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[
          styles.list,
          {paddingBottom: bottom + spacing.xl},
        ]}
      />
      {lessonMenu}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  field: {flex: 1},
  list: {...contentColumn, gap: spacing.sm},
  suggestions: {gap: spacing.md, paddingTop: spacing.sm},
});

export default LessonSearchScreen;
