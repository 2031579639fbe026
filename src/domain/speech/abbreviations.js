// In these tables "_" joins the words of one reading.
import {parseWordTable} from '../text/wordLists.js';

export const ABBREVIATIONS = parseWordTable(`
  &:and,n +:plus,and @:at =:equals,equal,is_equal_to %:percent °:degree,degrees
  ×:times,by,x #:number,hash,hashtag,pound,sharp ¢:cent,cents -:minus,negative
  /:slash,forward_slash,per,or,and,a,an
  mr:mister mrs:missus,misses ms:miz,miss dr:doctor,drive prof:professor
  jr:junior sr:senior st:street,saint ave:avenue rd:road blvd:boulevard mt:mount
  ok:okay okayed:ok_d vs:versus v:versus etc:et_cetera eg:for_example ie:that_is
  approx:approximately dept:department inc:incorporated,ink ltd:limited
  corp:corporation co:company govt:government qty:quantity asap:as_soon_as_possible
  pls:please thx:thanks pct:percent avg:average mgr:manager sq:square
  alright:all_right til:till,until till:until thru:through tho:though
  forth:fourth cuz:because em:them dunno:do_not_know
  jan:january feb:february mar:march apr:april jun:june jul:july aug:august
  sep:september sept:september oct:october nov:november dec:december
  mon:monday tue:tuesday tues:tuesday wed:wednesday thu:thursday thur:thursday
  thurs:thursday fri:friday
  sql:sequel saas:sass gui:gooey json:jason gif:jif jpg:jpeg,j_peg
  mph:miles_per_hour,miles_an_hour kph:kilometers_per_hour,kilometers_an_hour
  mbps:megabits_per_second gbps:gigabits_per_second
`);

/** These apply only before a numeral: "No. 5", "v2". */
export const NUMERAL_PREFIXES = parseWordTable(`
  no:number v:version,versus q:quarter p:page pp:pages ext:extension fig:figure
  vol:volume ch:chapter apt:apartment rm:room fy:fiscal_year
`);

/** These apply only after a number, in the singular or with a plural -s. */
export const UNITS = parseWordTable(`
  kb:kilobyte mb:megabyte,meg gb:gigabyte,gig tb:terabyte hz:hertz khz:kilohertz
  mhz:megahertz ghz:gigahertz km:kilometer m:meter,minute,mile cm:centimeter
  mm:millimeter mi:mile ft:foot,feet in:inch,inches yd:yard kg:kilogram,kilo g:gram
  mg:milligram lb:pound lbs:pound oz:ounce t:ton l:liter ml:milliliter gal:gallon
  ms:millisecond s:second sec:second secs:second min:minute mins:minute h:hour
  hr:hour hrs:hour d:day wk:week wks:week mo:month yr:year yrs:year px:pixel
  pt:point pts:point bp:basis_point bps:basis_point w:watt kw:kilowatt
  kwh:kilowatt_hour v:volt x:times,by c:celsius,centigrade,cent f:fahrenheit
  p:pence pc:percent,piece pcs:piece fps:frames_per_second dpi:dots_per_inch
`);
