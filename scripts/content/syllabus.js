import {FIELDS} from '../../src/course/fields.js';

export const SYLLABUS_FILE = 'docs/syllabus.md';

function renderRow({level, body}) {
  const words = body.words.map(word => word.text).join('; ');
  return `| ${level} | ${body.title} | ${body.grammarNote.title} | ${words} |`;
}

export function renderSyllabus(lessons) {
  const sections = FIELDS.flatMap(field => [
    `## ${field.name}`,
    '',
    '| Level | Lesson | Grammar point | Words |',
    '| --- | --- | --- | --- |',
    ...lessons.filter(lesson => lesson.fieldId === field.id).map(renderRow),
    '',
  ]);
  return [
    '# Syllabus',
    '',
    '`npm run content:build` generates this page from `content/lessons/`. To change a lesson, see [Course content](content.md).',
    '',
    ...sections,
  ].join('\n');
}
