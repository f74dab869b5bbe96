import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { WaterValueChips } from '@/components/water/WaterValueChips';
import { useFormatter } from '@/hooks/useFormatter';
import type { Schemas } from '@/lib/api/types';
import type { OptionsProps } from './ImportChoices';
import { ImportColumns } from './ImportColumns';
import { ImportQuestions } from './ImportQuestions';
import { ImportRowErrors } from './ImportRowErrors';
import { ImportSummary } from './ImportSummary';

interface ImportPreviewProps extends OptionsProps {
  preview: Schemas['ImportResponse'];
  isStale: boolean;
}

export function ImportPreview({
  preview,
  isStale,
  ...choice
}: ImportPreviewProps) {
  const { t } = useTranslation('data');
  const formatter = useFormatter();
  const hasQuestions = preview.questions.length > 0;
  return (
    <View className={`gap-3 ${isStale ? 'opacity-60' : 'opacity-100'}`}>
      {/* An open question makes every row unreadable, which is not yet a result. */}
      {!hasQuestions && <ImportSummary preview={preview} />}
      {preview.sheetNames.length > 1 && (
        <SelectField<number>
          label={t('import.sheet')}
          hint={t('import.sheetHint')}
          options={preview.sheetNames.map((label, value) => ({ value, label }))}
          value={preview.sheetIndex}
          onChange={(sheetIndex) => choice.onChange({ sheetIndex })}
        />
      )}
      <ImportQuestions preview={preview} {...choice} />
      {!hasQuestions && <ImportRowErrors errors={preview.rowErrors} />}
      {preview.waterTests.length > 0 && (
        <Section title={t('import.firstRows')}>
          <ListCard>
            {preview.waterTests.map((test, index) => (
              <View key={index} className="gap-1.5 p-3">
                <Text variant="bold">
                  {formatter.formatDate(test.takenAt, 'dayWithYear')} ·{' '}
                  {formatter.formatDate(test.takenAt, 'time')}
                </Text>
                <WaterValueChips values={test} />
                {test.note ? (
                  <Text variant="small" color="textSecondary" numberOfLines={2}>
                    {test.note}
                  </Text>
                ) : null}
              </View>
            ))}
          </ListCard>
        </Section>
      )}
      <ImportColumns preview={preview} isStale={isStale} {...choice} />
      {hasQuestions && <ImportRowErrors errors={preview.rowErrors} />}
    </View>
  );
}
