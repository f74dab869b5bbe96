import { useTranslation } from 'react-i18next';
import { useMarketText } from './useMarketText';
import type { Transfer } from '@/lib/api/services/transfers';

/** Returns "From …" or "To …". */
export function useOtherParty({
  isIncoming,
  toEmail,
  otherName,
}: Transfer): string {
  const { t } = useTranslation('transfers');
  const { getKeeperName } = useMarketText();
  return t(isIncoming ? 'from' : 'to', {
    name: toEmail ?? getKeeperName(otherName),
  });
}
