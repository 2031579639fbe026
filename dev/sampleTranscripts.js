/** Model-written answers to the first prompt of each tense, most with mistakes. */
export const SAMPLE_TRANSCRIPTS = [
  {
    label: 'Present simple',
    text: 'I start work at nine and I check my email then my manager call the team and we plan the day she usually ask many questions after lunch I write reports and I go home at six',
  },
  {
    label: 'Past simple',
    text: 'last Monday I arrived early and I meet a new client we talked about the budget she wanted to pay less so I goed to my boss he said yes and we signed it',
  },
  {
    label: 'Present perfect',
    text: 'this week I have finished two reports and I have went to three meetings my manager has approved the budget but we haven’t signed the contract yet',
  },
  {
    label: 'Future “will”',
    text: 'tomorrow I will arrive at eight and I will call our new client then my team will review the plan it won’t take long',
  },
  {
    label: 'Conditional',
    text: 'if I were the boss I would cancel most meetings and I would gave everyone a free Friday if we had more time we would build better products',
  },
  {label: 'No verbs', text: 'um meetings emails coffee and more meetings'},
];
