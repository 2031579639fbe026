import dayjs from 'dayjs';

const DAYS_BETWEEN_SESSIONS = 6;

// A right verb is written [verb], a wrong one [verb|suggestion|note]. The marks
// are spelled out so that seeding does not load the language data.
const MARK_PATTERN = /\[([^|\]]+)(?:\|([^|\]]+)\|([^\]]+))?\]/g;

const SESSIONS = [
  {
    tense: 'pastSimple',
    prompt: 'Tell us about your last busy day at work. What did you do?',
    markedText:
      'Last Monday I [arrived] early and I [meet|met|Use the past form for a finished time.] a new client. We [talked] about the budget. She [wanted] to pay less, so I [goed|went|“Go” is irregular.] to my boss. He [said] yes and we [signed] it.',
  },
  {
    tense: 'futureWill',
    prompt: 'What will you do at work tomorrow, from morning to evening?',
    markedText:
      'Tomorrow I [will arrive] at eight and I [will call] our new client. Then my team [will review] the plan. It [won’t take] long.',
  },
  {
    tense: 'presentSimple',
    prompt: 'What does your manager do every week?',
    markedText:
      'She [plans] the week on Monday and she [call|calls|Add -s after he, she or it.] our clients. We [meet] on Friday and she [checks] the numbers.',
  },
  {
    tense: 'presentPerfect',
    prompt: 'What have you done at work so far this week?',
    markedText:
      'I [have finished] two reports and I [have went|have gone|Use “gone” after “have”.] to three meetings. My manager [has approved] the budget.',
  },
  {
    tense: 'conditional',
    prompt: 'If you were the boss for a month, what would you change?',
    markedText:
      'If I [were] the boss, I [would cancel] most meetings and I [would gave|would give|Use the base form after “would”.] everyone a free Friday.',
  },
];

function parseMarkedText(markedText) {
  const verbs = [];
  let removedLength = 0;
  const transcript = markedText.replace(
    MARK_PATTERN,
    (mark, text, suggestion, note, markOffset) => {
      const startOffset = markOffset - removedLength;
      const endOffset = startOffset + text.length;
      verbs.push({startOffset, endOffset, correct: !note, suggestion, note});
      removedLength += mark.length - text.length;
      return text;
    },
  );
  return {transcript, verbs};
}

/** Adds a session every few days, the newest one yesterday. */
export function seedFluencyHistory(store, {dayCount}) {
  const sessionCount = Math.floor(dayCount / DAYS_BETWEEN_SESSIONS);
  for (let index = sessionCount - 1; index >= 0; index -= 1) {
    const {markedText, ...session} = SESSIONS[index % SESSIONS.length];
    const daysAgo = 1 + index * DAYS_BETWEEN_SESSIONS;
    store.getState().addFluencySession({
      ...session,
      ...parseMarkedText(markedText),
      at: dayjs().subtract(daysAgo, 'day').toISOString(),
    });
  }
}
