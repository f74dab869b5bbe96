import { useTranslation } from 'react-i18next';
import { OffspringForecast } from '@/components/breeding/OffspringForecast';
import { OffspringImage } from '@/components/breeding/OffspringImage';
import {
  PairingNotes,
  RelationWarning,
} from '@/components/breeding/PairingNotes';
import { ParentCard } from '@/components/breeding/ParentCard';
import { ParentPair } from '@/components/breeding/ParentPair';
import { Reasoning } from '@/components/breeding/Reasoning';
import { Card, ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SkeletonGroup, SkeletonRow } from '@/components/ui/Skeleton';
import { useFormatter } from '@/hooks/useFormatter';
import { useDeletePairing, usePairings } from '@/hooks/usePairings';
import type { Pairing } from '@/lib/api/services/pairings';
import type { ScreenProps } from '@/lib/navigation/routes';
import { askDeleteConfirmation } from '@/lib/store/dialog';

export function PairingResultScreen({
  route,
  navigation,
}: ScreenProps<'PairingResult'>) {
  const { t } = useTranslation('breeding');
  const { formatDay } = useFormatter();
  const { pairingId } = route.params;
  const pairings = usePairings();
  const deletion = useDeletePairing(pairingId);
  const pairing = pairings.data?.find(({ id }) => id === pairingId);

  async function confirmDeletion() {
    const isConfirmed = await askDeleteConfirmation({
      title: t('delete.title'),
      message: t('delete.message'),
    });
    if (!isConfirmed) return;
    await deletion.mutateAsync();
    navigation.goBack();
  }

  if (pairings.data && !pairing)
    return <MissingRecordScreen title={t('result.title')} />;
  return (
    <Screen
      overline={
        pairing && t('result.savedOn', { day: formatDay(pairing.createdAt) })
      }
      title={t('result.title')}
      actions={
        pairing && (
          <IconButton
            icon="trash-can-outline"
            label={t('delete.action')}
            onPress={confirmDeletion}
          />
        )
      }
    >
      <ScreenScroll>
        <QueryContent query={pairings} skeleton={<ResultSkeleton />}>
          {() => pairing && <ResultSections pairing={pairing} />}
        </QueryContent>
      </ScreenScroll>
    </Screen>
  );
}

function ResultSkeleton() {
  return (
    <SkeletonGroup>
      <ParentPair>
        <Card className="h-44 flex-1" />
        <Card className="h-44 flex-1" />
      </ParentPair>
      <ListCard>
        <SkeletonRow />
        <SkeletonRow />
        <SkeletonRow />
      </ListCard>
    </SkeletonGroup>
  );
}

function ResultSections({ pairing }: { pairing: Pairing }) {
  const { t } = useTranslation('breeding');
  return (
    <>
      <ParentPair>
        <ParentCard parent={pairing.female} sex="f" />
        <ParentCard parent={pairing.male} sex="m" />
      </ParentPair>
      <RelationWarning analysis={pairing} />
      <Section title={t('result.offspring')}>
        <OffspringForecast analysis={pairing} />
      </Section>
      <Section title={t('result.suitability')}>
        <PairingNotes analysis={pairing} />
      </Section>
      <Section title={t('reasoning.title')}>
        <Reasoning pairing={pairing} />
      </Section>
      <Section title={t('image.title')}>
        <OffspringImage pairing={pairing} />
      </Section>
    </>
  );
}
