import {parseWordList, parseWordTable} from '../text/wordLists.js';

// Apostrophes are omitted. A word with two pronunciations may be in two groups.
const HOMOPHONE_GROUPS = parseWordList(`
  ad/add ads/adds affect/effect affects/effects aid/aide air/heir aisle/isle
  allowed/aloud altar/alter ascent/assent bail/bale band/banned bare/bear base/bass
  based/baste b/be/bee beat/beet been/bin berry/bury berth/birth billed/build
  blew/blue board/bored boarder/border bold/bowled born/borne brake/break
  brakes/breaks breach/breech bread/bred brews/bruise buy/by/bye bite/byte
  bites/bytes cache/cash cached/cashed caches/cashes caching/cashing
  canvas/canvass capital/capitol cast/caste cede/seed ceded/seeded ceiling/sealing
  cell/sell cells/sells cellar/seller cent/scent/sent cents/scents/sense
  cereal/serial cheap/cheep chews/choose chord/cord chute/shoot cite/sight/site
  cites/sights/sites cited/sighted/sited clause/claws close/clothes coarse/course
  complement/compliment complements/compliments complementary/complimentary
  core/corps council/counsel creak/creek crews/cruise q/cue/queue cues/queues
  cued/queued currant/current days/daze dear/deer dew/do/due die/dye died/dyed
  discreet/discrete doe/dough dual/duel earn/urn i/eye/aye facts/fax fair/fare
  fairs/fares faze/phase fazed/phased feat/feet find/fined flair/flare flea/flee
  flew/flu flour/flower for/fore foreword/forward fir/fur foul/fowl gait/gate
  grate/great groan/grown guessed/guest hair/hare hall/haul heal/heel hear/here
  heard/herd hi/high higher/hire him/hymn hoarse/horse hole/whole holy/wholly
  hour/our hours/ours idle/idol in/inn incite/insight jeans/genes key/quay
  knead/need knew/new knight/night knights/nights knot/not know/no knows/nose
  lacks/lax lain/lane lead/led leak/leek lean/lien leased/least lends/lens
  lessen/lesson lessens/lessons links/lynx loan/lone made/maid mail/male main/mane
  manner/manor marshal/martial meat/meet meets/meats medal/metal/meddle might/mite
  mind/mined miner/minor missed/mist mode/mowed morning/mourning naval/navel
  none/nun oar/or/ore oh/o/owe overdo/overdue overseas/oversees paced/paste
  packed/pact pail/pale pain/pane pair/pare/pear pairs/pares/pears passed/past
  patience/patients pause/paws peace/piece peak/peek/pique peaked/peeked/piqued
  peaks/peeks pedal/peddle peer/pier plain/plane plains/planes pleas/please
  pole/poll poles/polls poor/pore/pour praise/prays pray/prey presence/presents
  principal/principle principals/principles profit/prophet profits/prophets
  pros/prose r/are rain/reign/rein raise/rays/raze rap/wrap rapped/wrapped
  read/red read/reed real/reel residence/residents rest/wrest review/revue
  right/rite/write rights/rites/writes righting/writing ring/wring road/rode/rowed
  role/roll roles/rolls root/route roots/routes rose/rows rote/wrote rough/ruff
  sail/sale sails/sales scene/seen c/sea/see seam/seem seams/seems seas/sees/seize
  sew/so/sow shear/sheer shone/shown side/sighed sighs/size sign/sine sink/sync/synch
  sinks/syncs sinking/syncing slay/sleigh soar/sore soared/sword sole/soul some/sum
  son/sun stair/stare stairs/stares stake/steak stakes/steaks stationary/stationery
  steal/steel straight/strait suite/sweet suites/sweets t/tea/tee tacked/tact
  tacks/tax tail/tale taught/taut team/teem teams/teems tear/tier tears/tiers
  their/there/theyre theirs/theres threw/through throne/thrown thyme/time tide/tied
  to/too toe/tow told/tolled tracked/tract u/you/ewe vain/vein vary/very wade/weighed
  waist/waste wait/weight waits/weights waited/weighted waiting/weighting waive/wave
  waived/waved waiver/waver ware/wear/where warn/worn way/weigh ways/weighs
  weak/week weakly/weekly weather/whether weave/weve weed/wed wet/whet which/witch
  while/wile whine/wine whose/whos wood/would y/why yoke/yolk your/youre/yore
  ann/anne jon/john sara/sarah mark/marc eric/erik/erick steven/stephen sean/shawn/shaun
  katherine/catherine/kathryn philip/phillip sofia/sophia carl/karl clare/claire
  chris/kris nico/niko lee/li/leigh hana/hannah/hanna ana/anna ruben/reuben
  mohamed/mohammed/muhammad brian/bryan jeff/geoff mia/miya
`);

const GROUPS_BY_WORD = new Map();
for (const group of HOMOPHONE_GROUPS) {
  for (const word of group.split('/')) {
    GROUPS_BY_WORD.set(word, [...(GROUPS_BY_WORD.get(word) ?? []), group]);
  }
}

/** Returns an identifier of each homophone group that word is in. */
export function getHomophoneGroups(word) {
  return GROUPS_BY_WORD.get(word) ?? [];
}

/** Words and Roman numerals that sound like a number. */
export const NUMBER_HOMOPHONES = new Map([
  ['won', 1],
  ['to', 2],
  ['too', 2],
  ['ii', 2],
  ['iii', 3],
  ['for', 4],
  ['iv', 4],
  ['ate', 8],
]);

export const LETTERS_BY_NAME = parseWordTable(`
  ay:a bee:b be:b see:c sea:c cee:c dee:d ee:e ef:f eff:f gee:g aitch:h eye:i jay:j
  kay:k el:l ell:l em:m en:n oh:o pee:p pea:p cue:q queue:q ar:r are:r ess:s es:s
  tee:t tea:t you:u vee:v ex:x why:y zee:z zed:z
`);
