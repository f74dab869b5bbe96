import type glyphs from '@/assets/icons/glyphs.json';
import type { Status } from './tokens';

/** To use another icon, add it to assets/icons/names.json and run `npm run generate:icons`. */
export type IconName = keyof typeof glyphs;

export const STATUS_ICONS: Record<Status, IconName> = {
  green: 'check-circle',
  amber: 'alert',
  red: 'alert-octagon',
  grey: 'help-circle-outline',
};
