import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { Status } from './tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const STATUS_ICONS: Record<Status, IconName> = {
  green: 'check-circle',
  amber: 'alert',
  red: 'alert-octagon',
  grey: 'help-circle-outline',
};
