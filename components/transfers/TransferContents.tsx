import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { Schemas } from '@/lib/api/types';

const ROWS = [
  { field: 'measurementCount', icon: 'ruler', hue: 'blue' },
  { field: 'photoCount', icon: 'image-multiple-outline', hue: 'purple' },
  { field: 'historyEventCount', icon: 'history', hue: 'orange' },
  { field: 'waterTestCount', icon: 'test-tube', hue: 'cyan' },
  { field: 'ancestorCount', icon: 'family-tree', hue: 'teal' },
] as const;

export function TransferContents({
  contents,
}: {
  contents: Schemas['TransferContents'];
}) {
  const { t } = useTranslation('transfers');
  const { formatNumber } = useFormatter();
  return (
    <Section title={t('contents.title')}>
      <ListCard>
        {ROWS.map(({ field, ...style }) => (
          <ListRow
            key={field}
            {...style}
            title={t(`contents.${field}`)}
            trailing={
              <Text variant="heading">{formatNumber(contents[field])}</Text>
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
