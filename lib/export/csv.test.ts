import { buildCsv } from './csv';

test.each([
  ['en', '\ufeff"Hana",-1.5,\r\n'],
  ['de', '\ufeff"Hana";-1,5;\r\n'],
])('a row in %s uses the separators of that language', (language, expected) => {
  expect(buildCsv([['Hana', -1.5, null]], language)).toBe(expected);
});

test.each(['=1+1', '+49 30', '-2', '@SUM(A1)', '\t=1', "'=1"])(
  'the text %j is guarded against running as a formula',
  (text) => {
    expect(buildCsv([[text]], 'en')).toBe(`\ufeff"'${text}"\r\n`);
  }
);

test('quotes, delimiters and line breaks stay inside their cell', () => {
  expect(buildCsv([['a "b",\nc']], 'en')).toBe('\ufeff"a ""b"",\nc"\r\n');
});
