import { useTranslation } from 'react-i18next';
import { SummarySectionCard } from '@/components/journal/SummarySectionCard';
import { Button } from '@/components/ui/Button';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { usePondSummary } from '@/hooks/usePondSummary';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/lib/navigation/routes';
import { getServices } from '@/lib/services/registry';
import type { Pond } from '@/lib/sync/recordTypes';

export function PondSummaryScreen({ route }: ScreenProps<'PondSummary'>) {
  const { t } = useTranslation('summary');
  const pond = useRecord('pond', route.params.pondId);
  return pond ? (
    <PondSummary pond={pond} />
  ) : (
    <MissingRecordScreen title={t('title')} />
  );
}

function PondSummary({ pond }: { pond: Pond }) {
  const { t } = useTranslation('summary');
  const summary = usePondSummary(pond);

  return (
    <Screen
      overline={pond.name}
      title={t('title')}
      footer={
        <Button
          label={t('share')}
          icon="share-variant-outline"
          className="flex-1"
          onPress={() => getServices().shareText(summary.text)}
        />
      }
    >
      <ScreenScroll>
        <Notice message={t('intro')} />
        {summary.sections.map((section) => (
          <SummarySectionCard key={section.title} {...section} />
        ))}
      </ScreenScroll>
    </Screen>
  );
}
