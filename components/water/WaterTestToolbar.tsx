import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { FieldStepper } from '@/components/ui/FormScreen';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { WATER_PARAMETERS, type WaterParameter } from '@/lib/rules/waterStatus';
import type { WaterTestInput } from '@/lib/water/testForm';

const MIN_WIDTH_FOR_COUNT = 360;

interface WaterTestToolbarProps {
  focusedParameter: WaterParameter | undefined;
  onStep(direction: 'prev' | 'next'): void;
}

export function WaterTestToolbar({
  focusedParameter,
  onStep,
}: WaterTestToolbarProps) {
  const { t } = useTranslation('water');
  const { width, fontScale } = useWindowDimensions();
  const { control, getValues, setValue } = useFormContext<WaterTestInput>();
  const enteredCount = useWatch({ control, name: WATER_PARAMETERS }).filter(
    (text) => text.trim()
  ).length;

  // The iOS decimal keypad has no minus key.
  function toggleTemperatureSign() {
    const text = getValues('tempC');
    setValue('tempC', text.startsWith('-') ? text.slice(1) : `-${text}`, {
      shouldDirty: true,
    });
  }

  return (
    <>
      <FieldStepper onStep={onStep} />
      {focusedParameter === 'tempC' ? (
        <IconButton
          variant="tinted"
          icon="plus-minus-variant"
          label={t('form.toggleSign')}
          onPress={toggleTemperatureSign}
        />
      ) : (
        width / fontScale >= MIN_WIDTH_FOR_COUNT && (
          <Text variant="small" color="textSecondary" className="px-1">
            {t('form.entered', {
              entered: enteredCount,
              total: WATER_PARAMETERS.length,
            })}
          </Text>
        )
      )}
    </>
  );
}
