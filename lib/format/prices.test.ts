import vectors from '@/server/tests/vectors/prices.json';
import { formatPrice, formatPriceInput, parsePrice } from './prices';

test.each(vectors.accepted)(
  'parsePrice reads "%s" in %s as %d',
  (text, currency, expected) => {
    expect(parsePrice(text, currency)).toBe(expected);
  }
);

test.each(vectors.rejected)(
  'parsePrice rejects "%s" in %s',
  (text, currency) => {
    expect(parsePrice(text, currency)).toBeNull();
  }
);

test.each([
  [125000, 'EUR', 'en', '€1,250'],
  [1250, 'EUR', 'de', '12,50\u00a0€'],
  [1250, 'JPY', 'ja', '￥1,250'],
])('formatPrice shows %d %s in %s as %s', (price, currency, language, text) => {
  expect(formatPrice(price, currency, language)).toBe(text);
});

test.each(['en', 'no', 'de', 'nl', 'ja'])(
  'a price survives a round trip through its field in %s',
  (language) => {
    const text = formatPriceInput(125050, 'EUR', language);

    expect(parsePrice(text, 'EUR')).toBe(125050);
  }
);
