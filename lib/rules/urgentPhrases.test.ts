import { containsUrgentPhrase, findUrgentSigns } from './urgentPhrases';

const PHRASES_BY_SIGN = {
  breathing: [
    'gasping',
    'gulping air',
    'They were gulping for some air',
    "she can't breathe",
    'gisper',
    'snapper etter luft',
    'De snappet hele natten etter luft',
    'schnappt nach Luft',
    'Atemnot',
    'Alle Koi schnappen an der Oberfläche nach Luft',
    'hapt naar lucht',
    'Ze zijn naar lucht aan het happen',
    '鼻上げ',
    '口をパクパク',
    '水面でぱくぱくしています',
    '呼吸が荒い',
  ],
  onBottom: [
    'lying on the bottom',
    'lying on bottom',
    'He lies very still at the bottom',
    'isn’t moving',
    'ligger på bunnen',
    'Den ligger helt stille på bunnen',
    'liegt am Boden',
    'Er liegt seit gestern am Teichgrund',
    'weil sie am Boden liegen',
    'ligt op de bodem',
    'Ze liggen al dagen op de bodem',
    '底に沈む',
    '動かない',
    '底でじっとしている',
    '全く動きません',
  ],
  balance: [
    'on its side',
    'belly up',
    'floating belly-up',
    "on it's side",
    'swims upside down',
    'ligger på siden',
    'svømmer opp ned',
    'liegt auf der Seite',
    'schwimmt auf dem Rücken',
    'op zijn zij',
    "ligt op z'n zij",
    '横たわる',
    'ひっくり返る',
    'ひっくり返っています',
  ],
  dropsy: [
    'dropsy',
    'pine cone',
    'pineconing',
    'Her scales are sticking out',
    'skjell står ut',
    'Skjellene står rett ut',
    'abstehende Schuppen',
    'Die Schuppen stehen ab',
    'openstaande schubben',
    'De schubben staan open',
    '松かさ',
    'マツカサ病',
    'ウロコが逆立っている',
  ],
  wound: [
    'ulcer',
    'bleeding',
    'two ulcers',
    'an open wound',
    'åpent sår',
    'blør',
    'Geschwür',
    'blutet',
    'Geschwuere',
    'zweren',
    'bloedt',
    '穴あき',
    '出血',
    '血が出ています',
  ],
  deaths: [
    'dying',
    'several dead',
    'Three fish died overnight',
    'flere døde',
    'Fiskene dør',
    'sterben',
    'Zwei Koi sind tot',
    'ist gestorben',
    'gaan dood',
    'twee dode vissen',
    '大量死',
    '死んだ',
    '死んでしまいました',
    '死にそう',
  ],
  poison: [
    'poisoned',
    'forgiftning',
    'Vergiftung',
    'Nitritvergiftung',
    'vergiftiging',
    '中毒',
  ],
  herpesvirus: [
    'KHV',
    'Koi-Herpesvirus',
    'koiherpes',
    'コイヘルペス',
    'KHVかもしれません',
  ],
};

describe('findUrgentSigns', () => {
  const cases = Object.entries(PHRASES_BY_SIGN).flatMap(([sign, phrases]) =>
    phrases.map((phrase) => [sign, phrase])
  );

  test.each(cases)('finds %s in "%s"', (sign, phrase) => {
    expect(findUrgentSigns(phrase)).toContain(sign);
  });

  test('finds every sign in a message', () => {
    expect(findUrgentSigns('fish gasping, lying on bottom')).toEqual([
      'breathing',
      'onBottom',
    ]);
  });
});

describe('containsUrgentPhrase', () => {
  test.each([
    'GASPING',
    'ｇａｓｐｉｎｇ',
    'ＫＨＶ',
    'ｺｲﾍﾙﾍﾟｽ',
    'BLØR',
    'Geschwu\u0308r',
    'belly\n  up',
  ])('ignores case, width, composition and spacing in %j', (text) => {
    expect(containsUrgentPhrase(text)).toBe(true);
  });

  test.each([
    '',
    'How much should I feed in spring?',
    'What is the best diet for growth?',
    'Are bloodworms a good treat?',
    'I studied the deadline for the show',
    'How do I clean the bottom drain?',
    'Hvor ofte bør jeg bytte vann?',
    'Wie oft soll ich die Koi füttern?',
    'Die Werte sind wunderbar',
    'Tot wanneer mag ik voeren?',
    '冬の餌やりはどうすればいいですか？',
  ])('does not match the routine question %j', (text) => {
    expect(containsUrgentPhrase(text)).toBe(false);
  });
});
