export const LEVEL_GUIDANCE = {
  A1: {
    speech:
      'Use very common words, the present simple and sentences of up to 8 words. No idioms or phrasal verbs.',
    expectation:
      'Short, simple sentences that can be understood are a full success. Expect only the present simple and basic politeness.',
  },
  A2: {
    speech:
      'Use everyday words, simple past and future forms and sentences of up to 12 words. No idioms.',
    expectation:
      'Expect simple sentences joined with "and", "but" and "because", basic past and future forms, and polite requests.',
  },
  B1: {
    speech:
      'Use clear standard English, common work vocabulary and sentences of up to 16 words.',
    expectation:
      'Expect reasons and opinions in connected sentences, and control of the common tenses and modal verbs.',
  },
  B2: {
    speech:
      'Use natural workplace English with common phrasal verbs and some complex sentences.',
    expectation:
      'Expect clear arguments, conditionals, polite disagreement and few errors that distract.',
  },
  C1: {
    speech:
      'Use fluent professional English with idioms, hedging and some implied meaning.',
    expectation:
      'Expect precise vocabulary, natural collocations, diplomatic phrasing and only rare errors.',
  },
  C2: {
    speech:
      'Speak as to a native-speaking peer, with nuance, understatement and idiom.',
    expectation:
      'Expect consistent accuracy, fine shades of meaning and full control of tone.',
  },
};
