/** Prices are integers in minor units of their currency. */
import type { Language } from '@/lib/api/types';
import { MARKET_RULES } from '@/lib/generated/marketRules';
import { formatNumber, LOCALE_TAGS, normalizeNumberText } from './numbers';

const FRACTION_DIGITS: Record<string, number> = MARKET_RULES.fractionDigits;
export const CURRENCIES = Object.keys(FRACTION_DIGITS);
export const CURRENCY_OPTIONS = CURRENCIES.map((code) => ({
  value: code,
  label: code,
}));

// Captures the whole part, its group separator and the fraction.
const PRICE_PATTERN =
  /^(\d+|[1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:[.,](\d{1,2}))?$/;

function getFractionDigits(currency: string): number {
  return FRACTION_DIGITS[currency] ?? 2;
}

/**
 * A separator before three digits groups them; before one or two it is decimal. Returns null for
 * anything else. The server's twin is ikemori/market/prices.py.
 */
export function parsePrice(text: string, currency: string): number | null {
  const normalized = normalizeNumberText(text);
  const [, whole, groupSeparator, fraction = ''] =
    PRICE_PATTERN.exec(normalized) ?? [];
  if (whole === undefined) return null;
  if (fraction && normalized[whole.length] === groupSeparator) return null;
  const hundredths = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  const price = hundredths / 10 ** (2 - getFractionDigits(currency));
  return Number.isInteger(price) && price <= MARKET_RULES.maxPrice
    ? price
    : null;
}

/** Returns the amount in major units, and its decimals: none when it is whole. */
function convertToMajorUnits(price: number, currency: string) {
  const fractionDigits = getFractionDigits(currency);
  const amount = price / 10 ** fractionDigits;
  return { amount, digits: Number.isInteger(amount) ? 0 : fractionDigits };
}

// Constructing an Intl.NumberFormat is slow on Hermes.
const priceFormats = new Map<string, Intl.NumberFormat>();

export function formatPrice(
  price: number,
  currency: string,
  language: Language
): string {
  const { amount, digits } = convertToMajorUnits(price, currency);
  const key = [language, currency, digits].join();
  const format =
    priceFormats.get(key) ??
    new Intl.NumberFormat(LOCALE_TAGS[language], {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  priceFormats.set(key, format);
  return format.format(amount);
}

/** Returns the text with which a price field starts. */
export function formatPriceInput(
  price: number | null | undefined,
  currency: string,
  language: Language
): string {
  if (price === null || price === undefined) return '';
  const { amount, digits } = convertToMajorUnits(price, currency);
  return formatNumber(amount, language, {
    minDigits: digits,
    useGrouping: false,
  });
}
