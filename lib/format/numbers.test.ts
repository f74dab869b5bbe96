import fc from 'fast-check';
import { formatNumber, parseDecimal, parseInteger } from './numbers';

const language = fc.constantFrom('en', 'no', 'de', 'nl', 'ja');

test.each([
  ['0,8', 0.8],
  ['0.8', 0.8],
  ['０．８', 0.8],
  ['-1,5', -1.5],
  ['−1,5', -1.5],
  [',5', 0.5],
  ['7.', 7],
  [' 7 ', 7],
])('parseDecimal reads %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', '-', '.', '1,2,3', '1e3', '7a', '1 2', '0x10'])(
  'parseDecimal refuses %j',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  }
);

test.each(['12000', '12,000', '12.000', '12 000', '12\u202f000', '１２０００'])(
  'parseInteger reads %j as 12000',
  (text) => {
    expect(parseInteger(text)).toBe(12000);
  }
);

test.each(['', '12,5', '12,0000', '0,500', '1,000.000', '1234,567'])(
  'parseInteger refuses %j',
  (text) => {
    expect(parseInteger(text)).toBeNull();
  }
);

test('a formatted integer parses back in every language', () => {
  fc.assert(
    fc.property(fc.nat(), language, (value, language) => {
      expect(parseInteger(formatNumber(value, language))).toBe(value);
    }),
    { seed: 1 }
  );
});

test('a formatted decimal parses back in every language', () => {
  const options = { maxDigits: 3, useGrouping: false };
  fc.assert(
    fc.property(fc.integer(), language, (thousandths, language) => {
      const value = thousandths / 1000;
      expect(parseDecimal(formatNumber(value, language, options))).toBe(value);
    }),
    { seed: 1 }
  );
});
