import {getAccuracies, parsePairs} from '../../test/speechPairs.js';

const PAIRS_BY_KIND = {
  cardinals: `
    We hired 115 people. | we hired a hundred and fifteen people
    The budget is 3,400 euros. | the budget is thirty-four hundred euros
    Revenue hit €2.3 billion. | revenue hit two point three billion euros
    We have 1,200,000 users. | we have 1.2 million users
    About 15k people came. | about fifteen thousand people came
  `,
  'ordinals and dates': `
    It is our 22nd year. | it is our twenty-second year
    She came 101st. | she came one hundred and first
    The deadline is June 5. | the deadline is the fifth of june
    We start on 21 October 2026. | we start on october twenty first twenty twenty six
    Due Jan. 2nd, 2019. | due january second two thousand and nineteen
  `,
  'decimals, fractions and ranges': `
    The rate is 0.75%. | the rate is point seven five per cent
    The rate is 0.05. | the rate is nought point oh five
    Pi is 3.14159. | pi is three point one four one five nine
    Only 2/3 of users pay. | only two-thirds of users pay
    It takes 1½ hours. | it takes one and a half hours
    It takes 2.5 days. | it takes two and a half days
    It was -4 degrees. | it was minus four degrees
    Growth was −2.5%. | growth was negative two point five percent
    It takes 3–5 days. | it takes three to five days
    Expect 10-20% more. | expect ten to twenty percent more
  `,
  'money and percentages': `
    It costs $50–$75. | it costs fifty to seventy five dollars
    We need $2-3 million. | we need two to three million dollars
    It's $149.99. | it's one forty nine ninety nine
    It's $149.05. | it's a hundred and forty nine oh five
    It's $1,299. | it's twelve ninety nine dollars
    Coffee is £3.20. | coffee is three pounds twenty
    Coffee is £3.20. | coffee is three pounds and twenty pence
    It is $19.99 a month. | it is nineteen ninety-nine a month
    It is $19.99/month. | it's nineteen dollars and ninety nine cents per month
    The fee is $0.30. | the fee is thirty cents
    The fee is 99¢. | the fee is $0.99
    We raised $4.5M. | we raised four and a half million dollars
    We raised $500K. | we raised half a million dollars
    We raised $1bn. | we raised a billion dollars
    There is a $35 charge. | there's a thirty five dollar charge
    It costs ¥10,000. | it costs ten thousand yen
    It costs $1. | it costs a dollar
    It costs $1.05. | it costs one dollar and five cents
    It is a $1,000 bonus. | it is a thousand dollar bonus
    Pay USD 300 now. | pay three hundred dollars now
    Pay 300 USD now. | pay $300 now
    I agree 100%. | i agree a hundred percent
  `,
  'clock times': `
    Call at 8:05 a.m. | call at eight oh five AM
    Call at 4 p.m. | call at 4:00 PM
    Call at 11:00. | call at eleven o'clock
    Call at 7 o'clock. | call at 7:00
    Call at 10:45. | call at 1045
    Call at 2:15pm. | call at two fifteen p m
    Call at 6:30. | call at half past six
    The train is at 17:40. | the train is at seventeen forty
    We open 9am-5pm. | we open nine a m to five p m
    We work 9-5. | we work nine to five
  `,
  'years and decades': `
    It began in 1987. | it began in nineteen eighty-seven
    It began in 2008. | it began in two thousand eight
    It began in 1905. | it began in nineteen oh five
    It began in 1900. | it began in nineteen hundred
    Back in the 1980s. | back in the nineteen eighties
    Back in the '70s. | back in the seventies
    In the early 2000s. | in the early two thousands
    She is in her 30s. | she's in her thirties
  `,
  'digit strings': `
    Go to room 307. | go to room three oh seven
    Go to room 412. | go to room four twelve
    Go to gate B12. | go to gate b twelve
    Call 555-0199. | call five five five zero one nine nine
    Call (212) 555-7788. | call two one two five five five double seven double eight
    Call 1-800-555-0123. | call one eight hundred five five five oh one two three
    Call +44 20 7946 0958. | call plus four four two zero seven nine four six zero nine five eight
    The code is 4471. | the code is 4 4 7 1
  `,
  'letters with digits': `
    Q4 was strong. | q four was strong
    We sell B2C. | we sell b to c
    We sell B2B. | we sell be to be
    Support is 24/7. | support is twenty-four seven
    Make a 3D model. | make a three d model
    Make a 2-D sketch. | make a 2D sketch
    Run an A/B test. | run an a b test
    Join my 401(k). | join my four oh one k
    Use version 2.0. | use version two point oh
    Ship v3.1.4 today. | ship version three point one point four today
    Book a 1:1. | book a one on one
    Use a 16:9 ratio. | use a sixteen by nine ratio
  `,
  'symbols and units': `
    Ask R&D. | ask r and d
    Read the P&L. | read the p and l
    Time for Q&A. | time for Q & A
    We have 50+ clients. | we have fifty plus clients
    I write C++. | i write c plus plus
    The file is 2 GB. | the file is two gigabytes
    The file is 500MB. | the file is five hundred megabytes
    It is 12 km away. | it is twelve kilometres away
    It is 50 m². | it is fifty square meters
    It is ~20 people. | it is about twenty people
    It weighs 1 kg. | it weighs one kilogram
    It is 22°C inside. | it is twenty two degrees celsius inside
    It loads in 200 ms. | it loads in two hundred milliseconds
    It is 10x faster. | it's ten times faster
    We are #1. | we're number one
    See No. 7. | see number seven
    Mail ana@shop.com now. | mail ana at shop dot com now
  `,
  contractions: `
    I'd have called. | i would've called
    She'd already left. | she had already left
    He's finished it. | he has finished it
    We can't go. | we can not go
    They won't sign. | they will not sign
    Let's begin. | let us begin
    I do not know. | i dont know
    They are late. | theyre late
    We're going to win. | we are gonna win
    The client's waiting outside. | the client is waiting outside
    The report's ready. | the report is ready
    It is too late. | its too late
    You shouldn't have. | you should not have
    Who's there? | who is there
  `,
  'British spellings': `
    The organisation analysed behaviour. | the organization analyzed behavior
    We cancelled the catalogue. | we canceled the catalog
    My favourite colours are grey. | my favorite colors are gray
    Renew the licence at the centre. | renew the license at the center
    We fulfil the programme. | we fulfill the program
    Summarise the modelling. | summarize the modeling
    Send a cheque for labour. | send a check for labor
    It is unrecognisable. | it is unrecognizable
    We were incentivised. | we were incentivized
    Pay by instalments. | pay by installments
  `,
  compounds: `
    Check the road map. | check the roadmap
    My co-worker is on-site. | my coworker is onsite
    It's state-of-the-art. | it is state of the art
    Use the Wi-Fi. | use the wifi
    The cash flow is fine. | the cashflow is fine
    Our start-ups grow. | our startups grow
    A colour-coded chart. | a color coded chart
  `,
  'acronyms and abbreviations': `
    We sell in the U.S. | we sell in the US
    The CEOs met. | the c e o's met
    Track the KPIs. | track the K.P.I.s
    Ask HR and IT. | ask h r and i t
    The ROI is high. | the are oh eye is high
    Mr. Lee and Dr. Kim. | mister lee and doctor kim
    Mrs. Jones is OK. | missus jones is okay
    Plan vs. actual. | plan versus actual
    Pens, paper, etc. | pens paper et cetera
  `,
  homophones: `
    Their sales are weak. | there sails are week
    Write the whole piece. | right the hole peace
    We need two more. | we need to more
    The company's grew. | the companies grew
    Clear the cache. | clear the cash
    Buy four chairs. | by for chairs
  `,
  'mixed forms': `
    A 30-day trial. | a thirty day trial
    A 5-star review. | a five star review
    A 30-second ad. | a thirty second ad
    We grew tenfold. | we grew 10-fold
    Split it 50/50. | split it fifty fifty
    Split it 60-40. | split it sixty forty
    I rate it 9/10. | i rate it nine out of ten
    Open Mon–Fri. | open monday to friday
    It is 1,001 nights. | it is one thousand and one nights
    We sold 250,000 units. | we sold a quarter of a million units
    We sold 20,000 to 30,000 units. | we sold twenty to thirty thousand units
    It is two thousand five hundred. | it is twenty five hundred
    One hundred and ten came. | a hundred ten came
    It's $1,250. | it's twelve hundred and fifty dollars
    It's $1,250. | it's 1250 dollars
    Phase II starts. | phase two starts
    The FY25 plan. | the f y twenty five plan
    The café's résumé. | the cafes resume
    Between 100 and 200. | between one hundred and two hundred
    Meet on the 1st of May. | meet on May 1
    It takes an hour and a half. | it takes 1.5 hours
    We meet at 9.30. | we meet at 9:30
    It costs US$40. | it costs forty US dollars
    It is 5'10". | it is five ten
    The 2024–25 season. | the twenty twenty four twenty five season
    We have 10 000 users. | we have ten thousand users
    It costs $3 million. | it costs $3,000,000
    It is 0.5%. | it is half a percent
    Take 1/4 of it. | take a quarter of it
  `,
};

describe.each(Object.entries(PAIRS_BY_KIND))('%s', (_, table) => {
  test.each(parsePairs(table))(
    '%s is the same speech as "%s"',
    (left, right) => {
      expect(getAccuracies(left, right)).toEqual([1, 1]);
    },
  );
});
