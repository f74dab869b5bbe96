import { assignColumn } from './importOptions';

const column = { index: 3, field: 'khDh' };

test('reassigning a column releases its previous field', () => {
  expect(assignColumn({}, column, 'ghDh').columnMapping).toEqual({
    khDh: null,
    ghDh: 3,
  });
});

test('reassigning a column drops the units chosen for both fields', () => {
  const options = { units: { khDh: 'ppm', ghDh: 'ppm', tempC: 'fahrenheit' } };

  expect(assignColumn(options, column, 'ghDh').units).toEqual({
    tempC: 'fahrenheit',
  });
});
