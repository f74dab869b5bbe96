import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenList } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useBestPairs } from '@/hooks/usePairings';
import { PairCard, PairCardsSkeleton } from './PairCard';

interface BestPairsProps {
  /** Scrolls with the list, above its title. */
  children: ReactNode;
  onSelect(pair: { femaleId: string; maleId: string }): Promise<void>;
}

export function BestPairs({ children, onSelect }: BestPairsProps) {
  const { t } = useTranslation('breeding');
  const query = useBestPairs();
  return (
    <ScreenList
      data={query.data}
      keyExtractor={({ female, male }) => female.koiId + male.koiId}
      initialNumToRender={2}
      renderItem={({ item, index }) => (
        <PairCard
          analysis={item}
          overline={
            index === 0 ? t('best.first') : t('best.rank', { rank: index + 1 })
          }
          onPress={() =>
            onSelect({ femaleId: item.female.koiId, maleId: item.male.koiId })
          }
        />
      )}
      ListHeaderComponent={
        <>
          {children}
          <Section title={t('best.title')} detail={t('best.detail')} />
        </>
      }
      ListHeaderComponentClassName="gap-3"
      ListEmptyComponent={
        <QueryContent query={query} skeleton={<PairCardsSkeleton />}>
          {() => <Notice message={t('best.none')} />}
        </QueryContent>
      }
    />
  );
}
