import { useController, useFormContext } from 'react-hook-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { MAX_CONFINED_FONT_SCALE } from '@/components/ui/FontScaleLimit';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsNarrow } from '@/hooks/useTextSpace';
import {
  classifyWaterValue,
  getGreenRange,
  getWaterLevel,
  type WaterParameter,
} from '@/lib/rules/waterStatus';
import { PARAMETER_STYLES } from '@/lib/water/parameters';
import {
  createParameterSchema,
  findHardnessAsPpm,
  type WaterTestInput,
} from '@/lib/water/testForm';
import { LevelLabel } from './LevelLabel';

/** Text that more typing can still turn into a number. */
const UNFINISHED_NUMBER_PATTERN = /^-?[.,]?$/;

interface WaterValueFieldProps {
  parameter: WaterParameter;
  previousValue: number | undefined;
  onFocus(): void;
  onSubmitEditing(): void;
}

/** One row of the test form, coloured on each keystroke. */
export function WaterValueField({
  parameter,
  previousValue,
  onFocus,
  onSubmitEditing,
}: WaterValueFieldProps) {
  const { t } = useTranslation('water');
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const { control } = useFormContext<WaterTestInput>();
  const {
    field: { ref, value: text, onChange },
    fieldState,
  } = useController({
    control,
    name: parameter,
    // The error of a test without any value is attached to `tempC`.
    rules: { deps: 'tempC' },
  });
  const [isFocused, setIsFocused] = useState(false);
  const { icon, hue, quantity } = PARAMETER_STYLES[parameter];
  const isWideLayout = !useIsNarrow();

  const result = createParameterSchema(formatter, parameter).safeParse(text);
  const value = result.data ?? null;
  const status = value === null ? null : classifyWaterValue(parameter, value);
  // A first digit may be out of range by itself, as the 6 of 68 °F is.
  const isUnfinished =
    isFocused && (UNFINISHED_NUMBER_PATTERN.test(text) || text.length === 1);
  const error =
    fieldState.error?.message ??
    (isUnfinished ? undefined : result.error?.issues[0]?.message);
  const valueAsPpm = findHardnessAsPpm(formatter, parameter, text);

  // iOS ignores `aria-live`.
  useAnnouncement(
    Platform.OS === 'ios' && isFocused && value !== null
      ? t(`levels.${getWaterLevel(parameter, value)}`)
      : undefined
  );

  function getBorderClasses(): string {
    if (error) return 'border-2 border-red';
    if (isFocused) return `border-2 border-${status ?? 'link'}`;
    return status
      ? `border border-${status}Border`
      : 'border border-inputBorder';
  }

  return (
    <View className="gap-1.5 py-1.5 pl-3 pr-2">
      <View className="flex-row items-center gap-2">
        {isWideLayout && <IconCircle name={icon} hue={hue} size={32} />}
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-1">
          <View>
            <Text variant="strong">{t(`parameters.${parameter}`)}</Text>
            {previousValue !== undefined && (
              <Text variant="small" color="textSecondary">
                {t('form.previous', {
                  value: formatter.splitQuantity(quantity, previousValue).value,
                })}
              </Text>
            )}
          </View>
          {value !== null && (
            <View aria-live="polite" className="max-w-full items-end">
              <LevelLabel parameter={parameter} value={value} isShort />
              {status !== 'green' && isWideLayout && (
                <TargetRange parameter={parameter} value={value} />
              )}
            </View>
          )}
        </View>
        <View
          testID={`${parameter}-field`}
          className={`min-h-11 flex-row items-center rounded-field px-2 ${getBorderClasses()} ${status ? `bg-${status}Tint` : 'bg-surface'}`}
          style={{ width: 100 * Math.min(fontScale, MAX_CONFINED_FONT_SCALE) }}
        >
          <TextInput
            ref={ref}
            aria-label={t(`parameters.${parameter}`)}
            value={text}
            onChangeText={onChange}
            onFocus={() => {
              setIsFocused(true);
              onFocus();
            }}
            onBlur={() => setIsFocused(false)}
            onSubmitEditing={onSubmitEditing}
            submitBehavior="submit"
            inputMode="decimal"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_CONFINED_FONT_SCALE}
            className={`min-h-10 min-w-0 flex-1 p-0 text-inputLarge font-bold outline-none text-${status ?? 'text'}`}
          />
          <Text
            variant="caption"
            color={status ?? 'textSecondary'}
            maxFontSizeMultiplier={1.2}
          >
            {formatter.getUnitSymbol(quantity)}
          </Text>
        </View>
      </View>
      {error ? (
        <FieldError
          message={
            valueAsPpm === null ? error : t('form.isItPpm', { value: text })
          }
        />
      ) : null}
      {valueAsPpm !== null && (
        <Button
          variant="tinted"
          isCompact
          label={t('form.usePpm', {
            value: formatter.formatQuantity(quantity, valueAsPpm),
          })}
          onPress={() => onChange(formatter.formatInput(quantity, valueAsPpm))}
        />
      )}
    </View>
  );
}

function TargetRange({
  parameter,
  value,
}: {
  parameter: WaterParameter;
  value: number;
}) {
  const { t } = useTranslation('water');
  const formatter = useFormatter();
  const range = getGreenRange(parameter);
  const formatLimit = (limit: number) =>
    formatter.splitQuantity(PARAMETER_STYLES[parameter].quantity, limit).value;

  function describeRange(): string {
    if (getWaterLevel(parameter, value) === 'cold')
      return t('form.normalInWinter');
    if (range.min === null)
      return t('form.aimBelow', { max: formatLimit(range.max ?? 0) });
    if (range.max === null)
      return t('form.aimAtLeast', { min: formatLimit(range.min) });
    return t('form.aimBetween', {
      min: formatLimit(range.min),
      max: formatLimit(range.max),
    });
  }

  return (
    <Text variant="caption" color="textSecondary">
      {describeRange()}
    </Text>
  );
}
