import type { PondEventType } from '@/lib/rules/journal';
import type { ReminderType } from '@/lib/rules/reminders';
import type { IconName } from '@/lib/theme/icons';
import type { Hue } from '@/lib/theme/tokens';

export const EVENT_ICONS: Record<
  PondEventType | ReminderType,
  { icon: IconName; hue: Hue }
> = {
  waterTest: { icon: 'test-tube', hue: 'blue' },
  waterChange: { icon: 'water-sync', hue: 'cyan' },
  filterCleaning: { icon: 'air-filter', hue: 'teal' },
  feeding: { icon: 'grain', hue: 'orange' },
  treatment: { icon: 'medical-bag', hue: 'pink' },
  salt: { icon: 'shaker-outline', hue: 'slate' },
  bakingSoda: { icon: 'shield-plus-outline', hue: 'indigo' },
  uvLamp: { icon: 'lightbulb-fluorescent-tube-outline', hue: 'purple' },
  note: { icon: 'note-text-outline', hue: 'slate' },
  other: { icon: 'bell-outline', hue: 'slate' },
};
