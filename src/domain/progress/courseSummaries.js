import {getLessonAccuracy} from '../lessonProgress.js';
import {createSummarizer, sumProperty} from './createSummarizer.js';

// FSRS stability is the number of days until the chance of recall falls to 90%.
const STRONG_WORD_STABILITY_DAYS = 21;

function summarizeLesson(record, lessonId, getLesson) {
  const lesson = record.progress.state === 'finished' && getLesson(lessonId);
  return lesson
    ? {
        fieldId: lesson.fieldId,
        levelKey: `${lesson.fieldId} ${lesson.level}`,
        accuracyPercent: Math.round(getLessonAccuracy(lesson, record) * 100),
      }
    : null;
}

function combineLessons(summaries) {
  const lessons = summaries.filter(Boolean);
  const countsByLevel = {};
  for (const {levelKey} of lessons) {
    countsByLevel[levelKey] = (countsByLevel[levelKey] ?? 0) + 1;
  }
  return {
    lessonCount: lessons.length,
    fieldCount: new Set(lessons.map(lesson => lesson.fieldId)).size,
    bestLevelLessonCount: Math.max(0, ...Object.values(countsByLevel)),
    bestAccuracyPercent: Math.max(
      0,
      ...lessons.map(lesson => lesson.accuracyPercent),
    ),
  };
}

/** Summarises the finished lessons of lessonsById that are in the course. */
export const summarizeLessons = createSummarizer(
  summarizeLesson,
  combineLessons,
);

function summarizeLessonWords(recordsByWordId, lessonId, getLesson) {
  const records = (getLesson(lessonId)?.wordIds ?? [])
    .map(wordId => recordsByWordId[wordId])
    .filter(Boolean);
  const cards = records.map(record => record.card).filter(Boolean);
  return {
    wordCount: records.length,
    reviewCount: sumProperty(cards, 'reviewCount'),
    strongWordCount: cards.filter(
      card => card.stability >= STRONG_WORD_STABILITY_DAYS,
    ).length,
  };
}

/** Summarises the words of wordsByLessonId that are in the course. */
export const summarizeWords = createSummarizer(
  summarizeLessonWords,
  lessons => ({
    wordCount: sumProperty(lessons, 'wordCount'),
    reviewCount: sumProperty(lessons, 'reviewCount'),
    strongWordCount: sumProperty(lessons, 'strongWordCount'),
  }),
);
