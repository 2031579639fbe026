const joinLines = text => text.replace(/\s+/g, ' ');

/** Model-written one-minute answers, annotated as annotations.js describes. */
export const TRANSCRIPTS_BY_TENSE = {
  presentSimple: joinLines(`Okay, um, I [work] as an analyst in a logistics
    company. I usually [arrive] at eight and I, I [read] my messages. My manager
    {start>starts} earlier because she {have>has} a call with Singapore. At ten
    we [meet] the warehouse team, and, uh, they [tell] us about delays. It
    {take>takes} about twenty minutes. Right now I'm building a new dashboard,
    so I [don't have] much free time. Last year we used spreadsheets, but now
    everything [is] automatic. My colleague, you know, he {don't like>doesn't
    like} the new tool. He prefer, sorry, he [prefers] paper. I {am agree>agree}
    with him sometimes. In the afternoon I [write] reports and I [try] to leave
    at five. We never {works>work} on Sundays, and my boss [lets] me work from
    home on Fridays.`),
  pastSimple: joinLines(`So, um, I manage a small support team and I want to
    talk about a hard day. Two months ago our payment system [stopped] working.
    I was having lunch when my boss [called] me. I {runned>ran} back to the
    office and I, uh, I {open>opened} the logs. We {didn't knew>didn't know} the
    cause. The customers [were] angry, and they {was>were} right. I think we
    [got] about two hundred emails. Then our engineer {find>found} a mistake in
    the settings. She fix, she [fixed] it in ten minutes. After that we [wrote]
    to every customer and [offered] a refund. Nobody [left], you know. I
    [learned] that people forgive a lot when you tell the truth. Now we test
    every change, and I check the alerts before I go home.`),
  presentPerfect: joinLines(`Well, I [have worked] in finance for six years,
    and, um, this year [has been] very busy. {We've open>We've opened} two new
    offices and I {have went>have gone} to both of them. I, I [have never
    managed] such a big budget before. We have work to do, because we {haven't
    finish>haven't finished} the audit yet. My director is happy, and she {have
    given>has given} me two assistants. They joined in March. One of them [has
    already built] a forecast model, and, uh, {he's wrote>he's written} a guide
    for it. I have take, I [have taken] two courses, so I have experience with
    tax now. [We've been talking] to a new bank, but they [haven't made] an
    offer. I think it [has been] my best year so far.`),
  futureWill: joinLines(`Um, next quarter we [will launch] a mobile app. I think
    it [will be] a lot of work. First {I'll wrote>I'll write} the plan, and then
    my team {will tests>will test} it with ten customers. The trial starts in
    April, so we, we [won't have] much time. If the results are good, we [will
    hire] two developers. But if they {will be>are} bad, we [will change] the
    design. I'm going to ask for more money, and, uh, I don't know if the board
    [will agree]. Last time they said no. I will sent, sorry, I [will send] them
    the numbers on Monday. Maybe I {will to travel>will travel} to Berlin too.
    And tomorrow I {call>will call} our investor, because I hope she [will help]
    us.`),
  conditional: joinLines(`Hmm, that's a good question. If I [were] the CEO, I
    [would change] our meetings first. We have too many, you know. I {would
    cancelled>would cancel} half of them. And if I {would have>had} a bigger
    budget, [I'd hire] a designer. She {would makes>would make} our product
    easier to use. Um, if we [worked] four days, people [would be] happier, and
    they, they [wouldn't leave] so often. Last year three people left. If I
    [had] more time, I {will visit>would visit} our customers. I would went, I
    [would go] to Madrid first. And if I {speak>spoke} Spanish, I [would sell]
    more there. I don't know if my boss [would agree], but I [would try].`),
};
