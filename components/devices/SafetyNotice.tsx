import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import type { Channel } from '@/lib/devices/types';
import { MIN_FEEDING_TEMP_C } from '@/lib/rules/feeding';

const RULE_BY_CHANNEL = {
  pump: 'pump',
  aeration: 'pump',
  uv: 'uv',
  heater: 'heater',
  feeder: 'feeder',
  topup: 'topup',
  light: 'light',
  other: 'light',
} as const;
const PRICE_MARGIN_BY_UNIT = { celsius: '2\u00a0°C', fahrenheit: '4\u00a0°F' };

export function SafetyNotice({ channel }: { channel: Channel }) {
  const { t } = useTranslation('devices');
  const formatter = useFormatter();
  return (
    <Notice
      icon="shield-check-outline"
      title={t('rules.title')}
      message={t(`rules.${RULE_BY_CHANNEL[channel]}`, {
        temp: formatter.formatQuantity('temperature', MIN_FEEDING_TEMP_C),
        margin: PRICE_MARGIN_BY_UNIT[formatter.preferences.temperatureUnit],
      })}
    />
  );
}
