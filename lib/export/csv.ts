import type { Language } from '@/lib/api/types';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
/** In these languages a spreadsheet expects decimal commas, and semicolons between cells. */
const DECIMAL_COMMA_LANGUAGES: readonly Language[] = ['no', 'de', 'nl'];
/** Text that a spreadsheet would run. Leading apostrophes match too, so the guard is reversible. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

function formatCell(value: unknown, decimalSeparator: string): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number')
    return String(value).replace('.', decimalSeparator);
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  const guardedText = FORMULA_PATTERN.test(text) ? `'${text}` : text;
  return `"${guardedText.replaceAll('"', '""')}"`;
}

/** Returns `rows` as a file that a spreadsheet set to `language` opens without a dialog. */
export function buildCsv(
  rows: readonly (readonly unknown[])[],
  language: Language
): string {
  const [delimiter, decimalSeparator] = DECIMAL_COMMA_LANGUAGES.includes(
    language
  )
    ? [';', ',']
    : [',', '.'];
  const lines = rows.map(
    (row) =>
      `${row.map((value) => formatCell(value, decimalSeparator)).join(delimiter)}\r\n`
  );
  return BYTE_ORDER_MARK + lines.join('');
}
