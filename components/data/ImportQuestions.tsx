import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/lib/api/types';
import {
  DateOrderChoice,
  UnitChoice,
  YearChoice,
  type OptionsProps,
} from './ImportChoices';
import { useFieldAppearance } from './importLabels';

export function ImportQuestions({
  preview,
  ...choice
}: OptionsProps & { preview: Schemas['ImportResponse'] }) {
  const { t } = useTranslation('data');
  const getAppearance = useFieldAppearance();

  return preview.questions.map(({ option, field, example }) => {
    const column = preview.columns.find((item) => item.field === field);
    const missingColumnKey = field ? 'dateColumn' : 'valueColumn';
    const key = option === 'columnMapping' ? missingColumnKey : option;
    return (
      <Card key={`${option}-${field}`} borderColor="amberBorder">
        <View className="flex-row gap-2 bg-amberTint p-3">
          <Icon name="help-circle" size={22} color="amber" />
          <Text variant="strong" color="amber" className="flex-1">
            {t(`import.questions.${key}`, {
              example,
              field: getAppearance(field).label,
            })}
          </Text>
        </View>
        {option !== 'columnMapping' && (
          <View className="p-3">
            {option === 'dateOrder' && (
              <DateOrderChoice {...choice} detected={null} />
            )}
            {option === 'year' && <YearChoice {...choice} />}
            {option === 'units' && column && (
              <UnitChoice {...choice} column={column} />
            )}
          </View>
        )}
      </Card>
    );
  });
}
