import type { Language } from '@/lib/api/types';

export const LOCALE_TAGS: Record<Language, string> = {
  en: 'en-GB',
  no: 'nb-NO',
  de: 'de-DE',
  nl: 'nl-NL',
  ja: 'ja-JP',
};

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const INTEGER_PATTERN = /^-?(\d+|[1-9]\d{0,2}([., ])\d{3}(\2\d{3})*)$/;

/** Maps full-width characters, typographic minus signs and no-break spaces to ASCII. */
export function normalizeNumberText(text: string): string {
  return text.normalize('NFKC').replace('−', '-').trim();
}

/** Reads a comma or a point as the decimal separator. Returns null for anything else. */
export function parseDecimal(text: string): number | null {
  const normalized = normalizeNumberText(text);
  return DECIMAL_PATTERN.test(normalized)
    ? Number(normalized.replace(',', '.'))
    : null;
}

/** Reads a comma, point or space before groups of three digits as grouping. */
export function parseInteger(text: string): number | null {
  const normalized = normalizeNumberText(text);
  return INTEGER_PATTERN.test(normalized)
    ? Number(normalized.replace(/[., ]/g, ''))
    : null;
}

export function roundTo(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  // Adding zero turns a negative zero into zero.
  return Math.round(value * factor) / factor + 0;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export interface NumberFormatOptions {
  minDigits?: number;
  maxDigits?: number;
  useGrouping?: boolean;
}

// Constructing an Intl.NumberFormat is slow on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(
  value: number,
  language: Language,
  {
    minDigits = 0,
    maxDigits = minDigits,
    useGrouping = true,
  }: NumberFormatOptions = {}
): string {
  const key = [language, minDigits, maxDigits, useGrouping].join();
  const format =
    numberFormats.get(key) ??
    new Intl.NumberFormat(LOCALE_TAGS[language], {
      minimumFractionDigits: minDigits,
      maximumFractionDigits: maxDigits,
      useGrouping,
    });
  numberFormats.set(key, format);
  return format.format(roundTo(value, maxDigits));
}
