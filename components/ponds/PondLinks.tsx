import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { usePondActions } from '@/hooks/usePonds';
import { useWaterTests } from '@/hooks/useWaterTests';
import type { Pond } from '@/lib/sync/recordTypes';

/** The pond's other screens, then archiving and deleting it. */
export function PondLinks({ pond }: { pond: Pond }) {
  const { t } = useTranslation(['ponds', 'water']);
  const navigation = useNavigation();
  const pondId = pond.id;
  const testCount = useWaterTests(pondId).length;
  const { archivePond, deletePond } = usePondActions(pond);

  return (
    <>
      <Section title={t('overview.records')}>
        <ListCard>
          <ListRow
            icon="history"
            title={t('water:history.title')}
            value={t('water:testCount', { count: testCount })}
            onPress={() => navigation.navigate('WaterTestHistory', { pondId })}
          />
        </ListCard>
      </Section>
      <Section title={t('overview.manage')}>
        <ListCard>
          {!pond.archivedAt && (
            <ListRow
              icon="archive-outline"
              hue="slate"
              title={t('archive.action')}
              onPress={archivePond}
            />
          )}
          <ListRow
            icon="trash-can-outline"
            isDestructive
            title={t('delete.action')}
            onPress={deletePond}
          />
        </ListCard>
      </Section>
    </>
  );
}
