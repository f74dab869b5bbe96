import type { IconName } from '@/lib/theme/icons';
import type { Hue } from '@/lib/theme/tokens';
import type { Alert, Channel, Metric } from './types';

interface IconStyle {
  icon: IconName;
  hue: Hue;
}

export const CHANNEL_STYLES: Record<Channel, IconStyle> = {
  pump: { icon: 'pump', hue: 'blue' },
  aeration: { icon: 'chart-bubble', hue: 'teal' },
  uv: { icon: 'white-balance-sunny', hue: 'purple' },
  heater: { icon: 'heat-wave', hue: 'pink' },
  light: { icon: 'lightbulb-outline', hue: 'orange' },
  feeder: { icon: 'grain', hue: 'orange' },
  topup: { icon: 'waves-arrow-up', hue: 'cyan' },
  other: { icon: 'power-plug-outline', hue: 'slate' },
};
export const CHANNELS = Object.keys(CHANNEL_STYLES) as Channel[];

export const METRIC_STYLES: Record<Metric, IconStyle> = {
  tempC: { icon: 'thermometer', hue: 'pink' },
  levelPct: { icon: 'waves', hue: 'cyan' },
  powerW: { icon: 'lightning-bolt', hue: 'orange' },
};
export const METRICS = Object.keys(METRIC_STYLES) as Metric[];

export const ALERT_ICONS: Record<Alert['type'], IconName> = {
  tempHigh: 'thermometer-high',
  tempLow: 'snowflake-thermometer',
  levelLow: 'water-minus-outline',
  deviceOffline: 'wifi-off',
  pumpFault: 'pump-off',
  topupLimit: 'water-off-outline',
  sensorFault: 'access-point-off',
};
