import fc from 'fast-check';

export const LESSON_IDS = ['finance-a1-1', 'finance-a1-2', 'design-c2-1'];

export const lessonIds = fc.constantFrom(...LESSON_IDS);

/** Any Unicode, or plausible English with verb mistakes. */
export const texts = fc.oneof(
  fc.string({unit: 'grapheme', minLength: 1}),
  fc.string({unit: 'binary', minLength: 1}),
  fc.constantFrom(
    'yesterday i goed to the office and she work late',
    'if i will have went 👩‍💻 we did went مرحبا',
  ),
);
