import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import { useFormatter } from '@/hooks/useFormatter';
import { canFollowPrice } from '@/lib/devices/equipment';
import type { DeviceContext } from '@/lib/devices/types';
import { DEVICE_RANGES } from '@/lib/generated/deviceRanges';
import { RemoteSwitch } from './RemoteSwitch';
import { StepperRow } from './StepperRow';

/** Half a degree Celsius, or one degree Fahrenheit. */
const TARGET_STEP_C_BY_UNIT = { celsius: 0.5, fahrenheit: 5 / 9 };

export function AutomationSettings({ context }: { context: DeviceContext }) {
  const { t } = useTranslation('devices');
  const formatter = useFormatter();
  const { device } = context;
  const { updateDevice } = useDeviceActions(context);
  if (!canFollowPrice(device.channel)) return null;
  return (
    <ListCard>
      {device.channel === 'heater' && (
        <StepperRow
          label={t('detail.target')}
          value={device.targetTempC}
          text={formatter.formatQuantity('temperature', device.targetTempC)}
          step={TARGET_STEP_C_BY_UNIT[formatter.preferences.temperatureUnit]}
          range={DEVICE_RANGES.targetTempC}
          onChange={(targetTempC) => updateDevice({ targetTempC })}
        />
      )}
      <ListRow
        icon="lightning-bolt"
        hue="orange"
        title={t('detail.followsPrice')}
        trailing={
          <RemoteSwitch
            label={t('detail.followsPrice')}
            isOn={device.followsPrice}
            onChange={(followsPrice) => updateDevice({ followsPrice })}
          />
        }
      />
    </ListCard>
  );
}
