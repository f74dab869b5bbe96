import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldStepper } from '@/components/ui/FieldStepper';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/hooks/useTextSpace';
import { WATER_PARAMETERS, type WaterParameter } from '@/lib/rules/waterStatus';
import type { WaterTestInput } from '@/lib/water/testForm';

interface WaterTestToolbarProps {
  focusedParameter: WaterParameter | undefined;
  onStep(direction: 'prev' | 'next'): void;
}

export function WaterTestToolbar({
  focusedParameter,
  onStep,
}: WaterTestToolbarProps) {
  const { t } = useTranslation('water');
  const isNarrow = useIsNarrow();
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
        !isNarrow && (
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
