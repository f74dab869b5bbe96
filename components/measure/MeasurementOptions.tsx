import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { PhotoMeasure } from '@/hooks/usePhotoMeasure';

interface MeasurementOptionsProps {
  measure: PhotoMeasure;
  isNewPhoto: boolean;
}

export function MeasurementOptions({
  measure,
  isNewPhoto,
}: MeasurementOptionsProps) {
  const { t } = useTranslation('measure');
  const formatter = useFormatter();
  const [isDateOpen, setIsDateOpen] = useState(false);
  return (
    <View className="flex-row items-center gap-2">
      <Chip
        hasMenu
        icon="calendar-outline"
        label={formatter.formatDay(measure.date)}
        onPress={() => setIsDateOpen(true)}
      />
      {isNewPhoto && (
        <>
          <Text variant="label" className="flex-1 text-right">
            {t('keepPhoto')}
          </Text>
          <Switch
            label={t('keepPhoto')}
            isOn={measure.keepsPhoto}
            onChange={measure.setKeepsPhoto}
          />
        </>
      )}
      {isDateOpen && (
        <DatePickerSheet
          title={t('date')}
          mode="date"
          value={measure.date}
          isPastOnly
          onChange={measure.setDate}
          onClose={() => setIsDateOpen(false)}
        />
      )}
    </View>
  );
}
