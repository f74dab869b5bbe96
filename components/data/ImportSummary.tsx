import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { Schemas } from '@/lib/api/types';

/** Every row of the file counts in exactly one of the three figures. */
export function ImportSummary({
  preview,
}: {
  preview: Schemas['ImportResponse'];
}) {
  const { t } = useTranslation('data');
  const { formatNumber } = useFormatter();
  const figures = [
    { key: 'new', count: preview.newCount, color: 'green' },
    { key: 'duplicate', count: preview.duplicateCount, color: 'text' },
    { key: 'unreadable', count: preview.rowErrors.length, color: 'amber' },
  ] as const;
  return (
    <Card className="flex-row py-3">
      {figures.map(({ key, count, color }, index) => (
        <View
          key={key}
          accessible
          className={`flex-1 items-center px-1 ${index > 0 ? 'border-l border-border' : ''}`}
        >
          <Text variant="title" color={count > 0 ? color : 'textSecondary'}>
            {formatNumber(count)}
          </Text>
          <Text variant="small" color="textSecondary" className="text-center">
            {t(`import.counts.${key}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
