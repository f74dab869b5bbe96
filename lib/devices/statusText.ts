import type { TFunction } from 'i18next';
import type { Formatter } from '@/lib/format/formatter';
import { formatEnergyPrice, formatMetric, formatUpcomingTime } from './format';
import type { DeviceContext } from './types';

/** Words the confirmed state of an online device, with the reason that the server decided. */
export function describeDeviceStatus(
  { device, gateway, equipment }: DeviceContext,
  t: TFunction<'devices'>,
  formatter: Formatter
): string {
  const state = t(device.isOn ? 'modes.on' : 'modes.off');
  const addReason = (reason: string) =>
    t('status.withReason', { state, reason });
  const time =
    device.reasonUntil && formatUpcomingTime(formatter, device.reasonUntil);
  if (device.hasPowerFault) return t('status.powerFault');

  switch (device.reason) {
    case 'manual':
      if (device.isOn !== (device.mode === 'on')) return t('status.switching');
      break;
    case 'default':
      break;
    case 'schedule':
      if (!time) break;
      return t(
        device.channel === 'feeder' ? 'status.nextFeed' : 'status.until',
        { state, time }
      );
    case 'paused':
      return device.isOn ? t('status.switching') : t('status.paused', { time });
    case 'price': {
      const { language } = formatter.preferences;
      const price = formatEnergyPrice(
        device.reasonPriceLimit ?? 0,
        equipment.currency ?? undefined,
        language
      );
      return addReason(t('reasons.price', { price }));
    }
    case 'thermostat':
    case 'targetReached': {
      const temp = formatter.formatQuantity('temperature', device.targetTempC);
      return addReason(
        device.hasThermostat
          ? t('reasons.ownThermostat')
          : t('reasons.thermostat', { temp })
      );
    }
    case 'levelReached':
      return t('status.levelReached', {
        level: formatMetric(formatter, 'levelPct', device.refillBelowPct),
      });
    case 'feeding':
    case 'filling':
      return device.isOn ? t(`status.${device.reason}`) : t('status.switching');
    case 'notReady':
    case 'needsCalibration':
    case 'feedingSuspended':
    case 'tooCold':
      return t(`status.${device.reason}`);
    default:
      return addReason(t(`reasons.${device.reason}`));
  }
  const powerW = gateway.reading.powerByChannel[device.channel];
  return device.isOn && powerW !== undefined
    ? `${state} · ${formatMetric(formatter, 'powerW', powerW)}`
    : state;
}
