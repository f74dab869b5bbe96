import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { useBestPairs } from '@/hooks/usePairings';
import { PairCard, PairCardsSkeleton } from './PairCard';

export function BestPairs({
  onSelect,
}: {
  onSelect(pair: { femaleId: string; maleId: string }): Promise<void>;
}) {
  const { t } = useTranslation('breeding');
  return (
    <QueryContent query={useBestPairs()} skeleton={<PairCardsSkeleton />}>
      {(pairs) =>
        pairs.length === 0 ? (
          <Notice message={t('best.none')} />
        ) : (
          pairs.map((pair, index) => (
            <PairCard
              key={pair.female.koiId + pair.male.koiId}
              analysis={pair}
              overline={
                index === 0
                  ? t('best.first')
                  : t('best.rank', { rank: index + 1 })
              }
              onPress={() =>
                onSelect({
                  femaleId: pair.female.koiId,
                  maleId: pair.male.koiId,
                })
              }
            />
          ))
        )
      }
    </QueryContent>
  );
}
