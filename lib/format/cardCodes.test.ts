import { parseCardCode, parseCardUrl } from './cardCodes';

test.each([
  ['https://ikemori.test/cards/K7F2-9QHM', 'K7F2-9QHM'],
  ['http://localhost:8000/api/cards/K7F2-9QHM', 'K7F2-9QHM'],
  ['ikemori://cards/K7F2-9QHM', 'K7F2-9QHM'],
  ['https://ikemori.test/cards/K7F2-9QHM/qr.svg', null],
  ['https://ikemori.test/listings/1', null],
  ['K7F2-9QHM', null],
])('parseCardUrl(%j) is %j', (text, expectedCode) => {
  expect(parseCardUrl(text)).toBe(expectedCode);
});

test.each([
  [' k7f2 9qhm ', 'K7F2-9QHM'],
  ['K7F29QHM', 'K7F2-9QHM'],
  ['Ｋ７Ｆ２－９ＱＨＭ', 'K7F2-9QHM'],
  ['OIL2-9QHM', '0112-9QHM'],
  ['K7F2', null],
  ['', null],
])('parseCardCode(%j) is %j', (text, expectedCode) => {
  expect(parseCardCode(text)).toBe(expectedCode);
});
