import {getAccuracies, parsePairs} from '../../test/speechPairs.js';

const DIFFERENT_NUMBERS = `
  15 | fifty
  1.5 | 15
  1.5 | one five
  twenty one | 201
  3rd | 3
  third | three
  $2.50 | $250
  $2.50 | two hundred fifty dollars
  $2.50 | two dollars and five cents
  $2.05 | two fifty
  $12.50 | $1,250
  $149.99 | $14,999
  $25 | $2.5
  9:30 | nine thirteen
  9:30 | nine hundred thirty
  9:05 | nine fifty
  9:05 | 95
  9:00 | 900
  9 am | 9 pm
  2,500 | 25,000
  2,500 | two five hundred
  105 | one hundred fifty
  105 | fifteen
  1005 | one hundred five
  120 | one hundred two
  10020 | one hundred twenty
  2019 | twenty ninety
  2001 | twenty one
  1990s | 1990
  -5 | 5
  5% | $5
  €5 | $5
  5 million | 5 billion
  $3M | three thousand dollars
  2k | 200
  10-15 | 1015
  225 | two to five
  22 | twenty to
  44 | forty for
  1/2 | 12
  1/2 | 1/3
  3/4 | 34
  3/4 | 3.4
  3/4 | 4/3
  2/3 | two thirds three
  0.5 | 0.05
  0.5 | 5
  12.5% | 125%
  12.5 | twelve five
  March 3 | March 30
  March 3 | May 3
  21st | twenty second
  21 | twenty first
  Q3 | Q4
  204 | two four
  204 | 240
  555-0142 | 555-0124
  1,000 | 1.000
  100 | 1000
  1 5 | 15
  20 1 | 21
  20 1 | 201
  1.05 | 1.5
  1.50 | 150
  one point five | one fifty
  sixty | six tea
  two fifty | two hundred fifteen
  007 | 7
  5 GB | 5 MB
  50 | five zero zero
  11 | one one
  2 million | 2.5 million
  100,000 | a hundred
  30s | 13s
  1:30 | 1.3
  two hundred | 2 100
  thirteen | 30
  1/2 | 1.2
  2-3 | 23
  2-3 | 2/3
  2.3 | 2-3
  1.2.3 | 123
  5.30 | 530
  $1.50 | 150
  1st | 11th
  9:45 | quarter past nine
  24/7 | 247
  20/5 | 25
  2 1/2 | 21/2
  1,5 | 1.5
  70 | seven t
  1000000 | one thousand thousand
  12345678901234567890 | 12345678901234567891
`;

const DIFFERENT_WORDS = `
  Maria's report | maria is report
  its price | it is price
  I would | I had
  can | can't
  were | we are
  five dollars | five dollar
  cost | costs
  tour | tor
  advise | advice
  filled | filed
  not able | notable
  so on | soon
`;

test.each(parsePairs(DIFFERENT_NUMBERS))(
  '%s is not the number %s',
  (left, right) => {
    expect(getAccuracies(left, right)).not.toContain(1);
  },
);

test.each(parsePairs(DIFFERENT_WORDS))(
  '"%s" is not the same speech as "%s"',
  (left, right) => {
    expect(getAccuracies(left, right)).not.toContain(1);
  },
);
