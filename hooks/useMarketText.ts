import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { CURRENCIES, formatPrice } from '@/lib/format/prices';
import { useFormatter } from './useFormatter';

const FALLBACK_CURRENCY = 'EUR';

/** Formats the values that the market, inbox and transfers share. */
export function useMarketText() {
  const { t } = useTranslation('market');
  const { preferences, formatQuantity } = useFormatter();
  return {
    formatPrice: (price: number, currency: string) =>
      formatPrice(price, currency, preferences.language),
    formatLength: (lengthCm: number | null | undefined) =>
      lengthCm ? formatQuantity('length', lengthCm) : undefined,
    getKeeperName: (displayName: string | null) =>
      displayName ?? t('unnamedKeeper'),
  };
}

/** The phone's country and, if the market supports it, its currency. */
export function useLocalRegion(): { country: string; currency: string } {
  const [{ regionCode, currencyCode }] = useLocales();
  return {
    country: regionCode ?? '',
    currency:
      CURRENCIES.find((code) => code === currencyCode) ?? FALLBACK_CURRENCY,
  };
}
