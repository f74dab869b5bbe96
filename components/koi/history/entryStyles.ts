import type { TimelineKind } from '@/lib/rules/koiTimeline';
import type { IconName } from '@/lib/theme/icons';
import type { Hue } from '@/lib/theme/tokens';

export const ENTRY_STYLES: Record<TimelineKind, { icon: IconName; hue: Hue }> =
  {
    measurement: { icon: 'ruler', hue: 'blue' },
    photo: { icon: 'camera-outline', hue: 'teal' },
    note: { icon: 'note-text-outline', hue: 'purple' },
    treatment: { icon: 'medical-bag', hue: 'pink' },
    move: { icon: 'waves-arrow-right', hue: 'cyan' },
    transfer: { icon: 'swap-horizontal', hue: 'indigo' },
    waterTest: { icon: 'test-tube', hue: 'slate' },
    acquisition: { icon: 'calendar-heart', hue: 'orange' },
    death: { icon: 'flower-outline', hue: 'slate' },
  };
