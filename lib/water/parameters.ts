import type { Quantity } from '@/lib/format/units';
import { WATER_QUANTITIES } from '@/lib/format/waterValues';
import type { WaterParameter } from '@/lib/rules/waterStatus';
import type { IconName } from '@/lib/theme/icons';
import type { Hue } from '@/lib/theme/tokens';

/** How each value is shown. The hue identifies the value and never shows its status. */
export const PARAMETER_STYLES: Record<
  WaterParameter,
  { icon: IconName; hue: Hue; quantity: Quantity }
> = {
  tempC: { icon: 'thermometer', hue: 'pink', quantity: WATER_QUANTITIES.tempC },
  pH: { icon: 'ph', hue: 'blue', quantity: WATER_QUANTITIES.pH },
  ammoniaMgL: {
    icon: 'molecule',
    hue: 'indigo',
    quantity: WATER_QUANTITIES.ammoniaMgL,
  },
  nitriteMgL: {
    icon: 'flask-outline',
    hue: 'purple',
    quantity: WATER_QUANTITIES.nitriteMgL,
  },
  nitrateMgL: {
    icon: 'sprout-outline',
    hue: 'teal',
    quantity: WATER_QUANTITIES.nitrateMgL,
  },
  khDh: {
    icon: 'shield-half-full',
    hue: 'cyan',
    quantity: WATER_QUANTITIES.khDh,
  },
  ghDh: {
    icon: 'diamond-stone',
    hue: 'slate',
    quantity: WATER_QUANTITIES.ghDh,
  },
};

export function mapParameters<Value>(
  getValue: (parameter: WaterParameter) => Value
): Record<WaterParameter, Value> {
  const parameters = Object.keys(PARAMETER_STYLES) as WaterParameter[];
  return Object.fromEntries(
    parameters.map((parameter) => [parameter, getValue(parameter)])
  ) as Record<WaterParameter, Value>;
}
