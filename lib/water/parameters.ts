import type { Quantity } from '@/lib/format/units';
import { WATER_PARAMETERS, type WaterParameter } from '@/lib/rules/waterStatus';
import type { IconName } from '@/lib/theme/icons';
import type { Hue } from '@/lib/theme/tokens';

/** How each value is shown. The hue identifies the value and never shows its status. */
export const PARAMETER_STYLES: Record<
  WaterParameter,
  { icon: IconName; hue: Hue; quantity: Quantity }
> = {
  tempC: { icon: 'thermometer', hue: 'pink', quantity: 'temperature' },
  pH: { icon: 'ph', hue: 'blue', quantity: 'pH' },
  ammoniaMgL: { icon: 'molecule', hue: 'indigo', quantity: 'concentration' },
  nitriteMgL: {
    icon: 'flask-outline',
    hue: 'purple',
    quantity: 'concentration',
  },
  nitrateMgL: {
    icon: 'sprout-outline',
    hue: 'teal',
    quantity: 'concentration',
  },
  khDh: { icon: 'shield-half-full', hue: 'cyan', quantity: 'hardness' },
  ghDh: { icon: 'diamond-stone', hue: 'slate', quantity: 'hardness' },
};

export function mapParameters<Value>(
  getValue: (parameter: WaterParameter) => Value
): Record<WaterParameter, Value> {
  return Object.fromEntries(
    WATER_PARAMETERS.map((parameter) => [parameter, getValue(parameter)])
  ) as Record<WaterParameter, Value>;
}
