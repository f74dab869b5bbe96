import { normalizeSearchText } from '@/lib/format/searchText';

/**
 * Signs of an emergency, in all five languages. Matching runs on the phone, so
 * it works offline. Negation is ignored on purpose: a missed emergency is worse
 * than a needless warning.
 *
 * Patterns are regular expressions over folded text: lower case, with no accent
 * on Latin letters (ä and å are a, ø is o, æ is ae, ß is ss), hiragana in place
 * of katakana, and one space between words. `…` allows up to four words between.
 */
const URGENT_PATTERNS = {
  breathing: {
    en: [
      'gasp(s|ed|ing)?',
      'gulp(s|ed|ing)? … (air|surface)',
      'piping',
      '(can ?t|cannot|struggl\\w+|trouble|difficulty|hardly|barely|not) (to )?breath\\w*',
      '(rapid|heavy|fast|labou?red) (breathing|gill\\w*)',
      'breath(es|ing) (\\w+ )?(fast|heav\\w+|hard|rapid\\w*)',
      'suffocat\\w+',
    ],
    no: [
      'gisp\\w*',
      '(snapp|gap|hiv|hev)\\w* … etter (luft|pust\\w*)',
      'puste(vansker|problem\\w*)',
      'puster (\\w+ )?(tungt|fort|raskt)',
      'sliter med a puste',
    ],
    de: [
      '(schnapp|ring)\\w* … nach luft',
      'nach luft',
      'luft ?schnapp\\w*',
      'japs\\w+',
      '(atem|luft)not',
      'notatmung',
      'atme[nt] (\\w+ )?(schwer|schnell|heftig)',
      'erstick\\w+',
    ],
    nl: [
      'naar (lucht|adem)',
      'lucht ?hap\\w*',
      'hap(t|pen|te|ten) … (lucht|oppervlak\\w*)',
      'ademnood',
      'benauwd',
      'adem(t|en) (\\w+ )?(snel|zwaar|moeilijk)',
    ],
    ja: [
      '鼻(上|あ)げ',
      'ぱくぱく',
      '(呼吸|息)が?(荒|速|早|苦|困難)',
      '苦しそう',
      '酸欠',
    ],
  },
  onBottom: {
    en: [
      '(lying|laying|lies?|lays?|sit(s|ting)?|sat|rest(s|ed|ing)?|stay(s|ed|ing)?|stuck|still|koi|fish)( is| are)? (\\w+ ){0,2}(on|at) (the )?(pond )?(bottom|floor)',
      '(not|isn ?t|aren ?t|barely|hardly|stopped) moving',
      '(doesn ?t|won ?t|can ?t|not) (move|swim)',
      'motionless|unresponsive',
    ],
    no: [
      '(ligg\\w+|la|lagt|star|sto) … (pa|ved) (dam)?bunn\\w*',
      '(beveger|rorer) seg (ikke|knapt)',
      'ubevegelig|urorlig|livlos',
    ],
    de: [
      '(lieg\\w+|lag(en)?|steh\\w+|leg\\w+) … (am|auf de[mn]) (teich)?(boden|grund)',
      '(am|auf dem) (teich)?(boden|grund) (lieg\\w+|lag(en)?|gelegen)',
      'beweg(t|en) sich (nicht|kaum)',
      '(reg|regungs|bewegungs|leb)los\\w*',
    ],
    nl: [
      '(lig(t|gen)|lag(en)?) … op (de )?(vijver)?bodem',
      'op (de )?(vijver)?bodem (lig\\w+|lag(en)?|gelegen)',
      '(beweegt|bewegen) (zich )?(niet|nauwelijks|amper)',
      '(roer|bewegings|leven)loos',
    ],
    ja: [
      '底(に|で|の方).{0,6}(沈|しず|じっと)',
      '沈ん(だまま|で)',
      '(動|うご)(かな|かず|きません)',
      'ぐったり',
    ],
  },
  balance: {
    en: [
      'on (it ?s|his|her|their|one) (sides?|backs?)',
      'belly up|upside down|sideways',
      '(roll|keel|tipp?)(s|ed|ing) over',
      '(los\\w+|no|off) (\\w+ )?balance',
    ],
    no: [
      'pa (siden|sida|ryggen|rygg)',
      'opp ned',
      '(buken|magen) (opp|i vaeret)',
    ],
    de: [
      '(lieg|lag|schwimm|treib|kipp|leg)\\w* … (auf|zur) (der |die )?seite',
      'auf der seite (lieg|schwimm|treib)\\w+',
      'auf dem rue?cken',
      'bauch nach oben',
      '(seiten|rue?cken)lage',
    ],
    nl: [
      'op (zijn|z ?n|haar|hun|de|een) (zij|zijde|zijkant|rug|kop)',
      'ondersteboven',
      'buik (omhoog|naar boven)',
    ],
    ja: [
      '横(たわ|倒し|にな|向き|転)',
      'ひっくり(返|かえ)',
      '転覆',
      '(逆さ|さかさ)',
      '腹を上',
    ],
  },
  dropsy: {
    en: [
      'dropsy',
      'pine ?con(e|es|ed|ing)',
      'scales? … (stick\\w*|stand\\w*) (out|up)',
      'scales? (\\w+ ){0,2}(raised|lifted|lifting|protruding)',
      '(raised|lifted|protruding) scales?',
    ],
    no: [
      'skjell\\w* … (star … ut|strutter|stritter)',
      '(utstaende|struttende) skjell\\w*',
      '(buk)?vatersott',
      'kongle',
    ],
    de: [
      '(abstehend|gestrae?ubt)\\w* schuppen',
      'schuppen … (stehen … ab|abstehen)',
      'stehen … schuppen … ab',
      'schuppenstrae?ube',
      '(bauch)?wassersucht',
      'tannenzapfen',
    ],
    nl: [
      '(open|op|uit)staande schubben',
      'schubben … staan … (open|uit|op|overeind)',
      '(buik)?waterzucht',
      'dennen?appel\\w*',
    ],
    ja: [
      '(松|まつ)(かさ|笠|毬|ぼっくり)',
      '(鱗|うろこ).{0,4}(逆立|立っ)',
      '立鱗',
    ],
  },
  wound: {
    en: [
      'ulcer\\w*',
      'bleed(s|ing)?|bled|blood(y|ied)?|ha?emorrhag\\w+',
      'wound(s|ed)?',
      '(open|red|deep) sores?',
      'holes? in (it ?s|his|her|their|the) (side|body|head|belly|skin)',
    ],
    no: [
      '(apent|apne|dypt|dype|stort|store|rodt|rode|et|har|med|fatt) sar',
      'sar(et|ene)? pa',
      'blor|blodd?e|blodning\\w*|blod(ig\\w*)?',
    ],
    de: [
      'geschwue?r\\w*',
      'blut(et|en|ete|end\\w*|ung\\w*|ig\\w*)?',
      'wunden?',
      'offene\\w* stellen?',
      'lochkrankheit',
    ],
    nl: [
      'zwe(er|ren|ertjes?)',
      'bloed(t|en|de|end\\w*|ing\\w*)?',
      'wond(en|jes?)?',
      'gatenziekte',
    ],
    ja: [
      '穴(あき|開き|空き|が(あ|開|空))',
      '出血',
      '血が(出|で|にじ|滲)',
      '潰瘍',
      '傷口',
    ],
  },
  deaths: {
    en: ['dying|dieing|die[sd]|dead|deaths?', '(fish|koi|to|will|they) die'],
    no: [
      'dode?|dodd?|doende|dodsfall',
      '(fiskedod|massedod)\\w*',
      '(fisk|koi)\\w* (\\w+ )?dor',
    ],
    de: [
      '(fisch|koi|massen)?sterben\\w*',
      'stirbt|starb(en)?|(ge|ver)storben',
      'verende\\w+|eingegangen',
      'tote[nrs]?|todesf\\w+',
      // A bare "tot" is Dutch for "until".
      '(ist|sind|war|waren|lag|lagen|liegt|liegen|treibt) … tot',
      '(fische?|kois?|alle|mehrere) tot',
    ],
    nl: [
      'dood\\w*|dode',
      'sterf(t|te\\w*)|sterven\\w*|stierf|stierven|gestorven',
      'overleden|vissterfte',
    ],
    ja: ['死(ん|に|ぬ|亡|骸|体)', '(大量|突然|瀕|斃|へい)死', '全滅', '亡くな'],
  },
  poison: {
    en: ['poison\\w*', 'pesticides?|insecticides?|weed ?killer'],
    no: ['\\w*forgift\\w+', 'sproytemid\\w+'],
    de: ['\\w*vergift\\w+', 'pestizid\\w*'],
    nl: ['\\w*vergift\\w+', 'bestrijdingsmiddel\\w*'],
    ja: ['中毒', '農薬', '殺虫剤', '除草剤'],
  },
  herpesvirus: {
    en: ['khv\\w*', 'cyhv ?3?', '(koi)?herpes\\w*'],
    no: [],
    de: [],
    nl: [],
    ja: ['へるぺす'],
  },
} satisfies Record<string, Record<'en' | 'no' | 'de' | 'nl' | 'ja', string[]>>;

export type UrgentSign = keyof typeof URGENT_PATTERNS;

const WORD_GAP = ' (\\w+ ){0,4}';

const SIGN_EXPRESSIONS = Object.entries(URGENT_PATTERNS).map(
  ([sign, { ja, ...latinPatterns }]) => {
    const latin = Object.values(latinPatterns).flat().join('|');
    const source = `\\b(${latin.replaceAll(' … ', WORD_GAP)})\\b|${ja.join('|')}`;
    return { sign: sign as UrgentSign, expression: new RegExp(source) };
  }
);

function foldText(text: string): string {
  return normalizeSearchText(text)
    .normalize('NFC')
    .replace(/[^a-z0-9\u3040-\u9fff]+/g, ' ');
}

export function findUrgentSigns(text: string): UrgentSign[] {
  const foldedText = foldText(text);
  return SIGN_EXPRESSIONS.filter(({ expression }) =>
    expression.test(foldedText)
  ).map(({ sign }) => sign);
}

export function containsUrgentPhrase(text: string): boolean {
  return findUrgentSigns(text).length > 0;
}
