import type { Calculator } from '@/lib/rules/calculators';
import type { IconName } from '@/lib/theme/icons';
import type { Hue } from '@/lib/theme/tokens';

export const CALCULATOR_ICONS: Record<
  Calculator,
  { icon: IconName; hue: Hue }
> = {
  volume: { icon: 'cube-outline', hue: 'blue' },
  bakingSoda: { icon: 'shield-plus-outline', hue: 'cyan' },
  salt: { icon: 'shaker-outline', hue: 'slate' },
  waterChange: { icon: 'water-sync', hue: 'teal' },
  freeAmmonia: { icon: 'molecule', hue: 'indigo' },
};
