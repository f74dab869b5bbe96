import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { formatWeekday, ISO_WEEKDAYS } from '@/lib/devices/format';
import type { Device, Schedule } from '@/lib/devices/types';

export function ScheduleList({ device }: { device: Device }) {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { schedules } = device;
  const openForm = (scheduleId?: string) =>
    navigation.navigate('ScheduleForm', { deviceId: device.id, scheduleId });

  function describeAction({ grams, action }: Schedule): string {
    return grams
      ? `${formatter.formatQuantity('decimal', grams)}\u00a0g`
      : t(`modes.${action}`);
  }

  function describeTiming({ weekdays, nextRunAt }: Schedule): string {
    const days =
      weekdays.length === ISO_WEEKDAYS.length
        ? t('schedules.everyDay')
        : weekdays
            .map((day) => formatWeekday(day, formatter.preferences.language))
            .join(' ');
    if (device.mode !== 'auto') return days;
    return `${days} · ${t('schedules.next', { time: formatter.formatDateTime(nextRunAt) })}`;
  }

  return (
    <Section title={t('schedules.title')}>
      {schedules.length > 0 && device.mode !== 'auto' && (
        <Notice hue="amber" message={t('schedules.needsAuto')} />
      )}
      {schedules.length > 0 &&
        schedules.every(({ action }) => action === 'off') && (
          <Notice hue="amber" message={t('schedules.needsOn')} />
        )}
      <ListCard>
        {schedules.map((schedule) => (
          <ListRow
            key={schedule.id}
            icon="clock-outline"
            hue={schedule.action === 'on' ? 'teal' : 'slate'}
            title={`${schedule.time} · ${describeAction(schedule)}`}
            subtitle={describeTiming(schedule)}
            onPress={() => openForm(schedule.id)}
          />
        ))}
        <ListRow
          icon="plus"
          title={t('schedules.add')}
          onPress={() => openForm()}
        />
      </ListCard>
    </Section>
  );
}
