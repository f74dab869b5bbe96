import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard, Card } from '@/components/ui/Card';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { Pond } from '@/lib/sync/recordTypes';

const SAMPLE_ROWS = [
  { day: '2026-05-03', values: [14.5, 7.6, 0.05, 6] },
  { day: '2026-05-10', values: [16, 7.4, 0.1, 5] },
];

interface ImportStartProps {
  ponds: readonly Pond[];
  pondId: string;
  onChangePond(pondId: string): void;
}

export function ImportStart({ ponds, pondId, onChangePond }: ImportStartProps) {
  const { t } = useTranslation('data');
  return (
    <>
      <Card className="gap-3 p-4">
        <SampleSheet />
        <Text role="heading" variant="heading">
          {t('import.introTitle')}
        </Text>
        <Text color="textSecondary">{t('import.introMessage')}</Text>
        <Text variant="small" color="textSecondary">
          {t('import.limits')}
        </Text>
      </Card>
      {ponds.length > 1 && (
        <SelectField<string>
          label={t('import.pond')}
          options={ponds.map(({ id, name }) => ({
            value: id,
            label: name,
            icon: 'waves',
            hue: 'cyan',
          }))}
          value={pondId}
          onChange={onChangePond}
        />
      )}
    </>
  );
}

/** Shows the shape of a file that imports. */
function SampleSheet() {
  const { t } = useTranslation('data');
  const { formatDate, formatNumber } = useFormatter();
  const rows = [
    [t('import.fields.takenAt'), '°C', 'pH', 'NO₂', 'KH'],
    ...SAMPLE_ROWS.map(({ day, values }) => [
      formatDate(day, 'shortDay'),
      ...values.map((value) => formatNumber(value, { maxDigits: 2 })),
    ]),
  ];
  return (
    <View aria-hidden>
      <ListCard>
        {rows.map((cells, rowIndex) => (
          <View
            key={rowIndex}
            className={`flex-row px-3 py-2 ${rowIndex === 0 ? 'bg-tealTint' : ''}`}
          >
            {cells.map((cell, index) => (
              <Text
                key={index}
                variant={rowIndex === 0 ? 'label' : 'small'}
                color={rowIndex === 0 ? 'teal' : 'text'}
                maxFontSizeMultiplier={1.2}
                className={index === 0 ? 'flex-[1.4]' : 'flex-1 text-right'}
              >
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </ListCard>
    </View>
  );
}
