import { TRANSLATIONS } from '@/lib/generated/translations';
import { chooseLanguage } from './index';

function listMessages(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) =>
    listMessages(child, `${path}/${key}`)
  );
}

function getPlaceholders(language) {
  return Object.fromEntries(
    listMessages(TRANSLATIONS[language]).map(([path, message]) => {
      // A language may spell out "one" or use the number where English does the opposite.
      const names = new Set(message.match(/{{(?!count}})\w+/g));
      return [path, [...names].sort()];
    })
  );
}

test.each(['no', 'de', 'nl', 'ja'])(
  '%s has the keys and placeholders of English',
  (language) => {
    expect(getPlaceholders(language)).toEqual(getPlaceholders('en'));
  }
);

test('no message is empty', () => {
  expect(listMessages(TRANSLATIONS).filter(([, message]) => !message)).toEqual(
    []
  );
});

test.each([
  [['nb'], 'no'],
  [['nn'], 'no'],
  [['fr', 'de'], 'de'],
  [['fr', null], 'en'],
])('the phone languages %j select %s', (codes, expected) => {
  expect(chooseLanguage(codes)).toBe(expected);
});
