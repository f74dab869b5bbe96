import { useTranslation } from 'react-i18next';
import {
  isWaterParameter,
  type ImportField,
  type ImportUnit,
} from '@/lib/rules/importOptions';
import type { IconName } from '@/lib/theme/icons';
import type { Hue } from '@/lib/theme/tokens';
import { PARAMETER_STYLES } from '@/lib/water/parameters';

export const UNIT_SYMBOLS: Record<ImportUnit, string> = {
  celsius: '°C',
  fahrenheit: '°F',
  mgL: 'mg/L',
  mgLAsNitrogen: 'mg/L N',
  ppb: 'ppb',
  dh: '°dH',
  ppm: 'ppm',
  fh: '°fH',
  mmolL: 'mmol/L',
  meqL: 'meq/L',
};

const OTHER_FIELD_ICONS = {
  takenAt: 'calendar-outline',
  time: 'clock-outline',
  note: 'note-text-outline',
  unused: 'minus',
} as const;

/** Returns a function that gives the name and icon of a field. Null is an unused column. */
export function useFieldAppearance() {
  const { t } = useTranslation(['data', 'water']);
  return (
    field: ImportField | null
  ): { label: string; icon: IconName; hue: Hue } => {
    if (isWaterParameter(field)) {
      const { icon, hue } = PARAMETER_STYLES[field];
      return { label: t(`water:parameters.${field}`), icon, hue };
    }
    const key = field ?? 'unused';
    return {
      label: t(`import.fields.${key}`),
      icon: OTHER_FIELD_ICONS[key],
      hue: field ? 'primary' : 'grey',
    };
  };
}
