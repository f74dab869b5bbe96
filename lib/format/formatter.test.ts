import { i18n } from '@/lib/i18n';
import { createFormatter } from './formatter';
import { METRIC_UNITS } from './units';

function buildFormatter(preferences = {}) {
  return createFormatter(
    { ...METRIC_UNITS, language: 'en', ...preferences },
    i18n.t
  );
}

test.each([
  [{ temperatureUnit: 'fahrenheit' }, 'temperature', '77', 25],
  [{ temperatureUnit: 'fahrenheit' }, 'temperature', '50', 10],
  [{ hardnessUnit: 'ppm' }, 'hardness', '17.848', 1],
  [{ lengthUnit: 'inch' }, 'length', '10', 25.4],
  [{ volumeUnit: 'imperialGallon' }, 'volume', '100', 454.609],
  [{}, 'weight', '5.000', 5000],
])(
  'with %j, the %s %s is %d in metric units',
  (preferences, quantity, text, expected) => {
    expect(buildFormatter(preferences).parseQuantity(quantity, text)).toBe(
      expected
    );
  }
);

test.each([
  [{}, 'weight', 3050, '3.05\u00a0kg'],
  [{ weightUnit: 'pound' }, 'weight', 50, '1.76\u00a0oz'],
  [{ language: 'de' }, 'volume', 12000, '12.000\u00a0L'],
  [{}, 'concentration', 0.019, '0.019\u00a0mg/L'],
])('with %j, the %s %d reads %s', (preferences, quantity, value, expected) => {
  expect(buildFormatter(preferences).formatQuantity(quantity, value)).toBe(
    expected
  );
});
