import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useFeedingToday } from '@/hooks/useFeedingToday';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { usePondTemperature } from '@/hooks/usePondReadings';
import { useOpenWaterTestForm } from '@/hooks/usePonds';
import { completeReminder } from '@/lib/journal/writes';
import { isTemperatureStale } from '@/lib/rules/feeding';
import { showToast } from '@/lib/store/toast';
import { ReminderRow, type ReminderRowProps } from './ReminderRow';

/** A reminder with the control that does its job. */
export function DueReminderRow(props: ReminderRowProps) {
  const { reminder } = props;
  if (reminder.type === 'feeding') return <DueFeedingRow {...props} />;
  const Action = reminder.type === 'waterTest' ? LogTestButton : DoneButton;
  return <ReminderRow {...props} action={<Action reminder={reminder} />} />;
}

function DueFeedingRow(props: ReminderRowProps) {
  const { reminder } = props;
  const { t } = useTranslation('feeding');
  const { formatQuantity } = useFormatter();
  const feeding = useFeedingToday(reminder.pondId);
  const temperature = usePondTemperature(reminder.pondId);
  const now = useNow();
  if (feeding.state === 'suspended')
    return (
      <ReminderRow
        {...props}
        detail={t('suspended')}
        action={<LogTestButton reminder={reminder} />}
      />
    );
  if (feeding.state === 'tooCold' || feeding.state === 'paused')
    return <ReminderRow {...props} detail={t('today.noFood')} />;
  if (temperature && isTemperatureStale(temperature.takenAt, now))
    return (
      <ReminderRow
        {...props}
        detail={t('today.measureTemperature')}
        action={<DoneButton reminder={reminder} />}
      />
    );
  const amount = feeding.state === 'active' ? feeding.nextFeedG : undefined;
  return (
    <ReminderRow
      {...props}
      detail={
        amount === undefined ? undefined : formatQuantity('weight', amount)
      }
      action={<DoneButton reminder={reminder} amount={amount} />}
    />
  );
}

function LogTestButton({ reminder: { pondId } }: ReminderRowProps) {
  const { t } = useTranslation('reminders');
  const openTestForm = useOpenWaterTestForm(pondId);
  return (
    <Button
      label={t('logTest')}
      variant="tinted"
      isCompact
      onPress={() => openTestForm()}
    />
  );
}

function DoneButton({
  reminder,
  amount,
}: ReminderRowProps & { amount?: number }) {
  const { t } = useTranslation(['reminders', 'journal']);
  async function markDone() {
    if (await completeReminder(reminder, amount)) showToast(t('journal:saved'));
  }
  return (
    <IconButton
      variant="plain"
      icon="checkbox-blank-circle-outline"
      label={t('markDone', { title: reminder.title })}
      onPress={markDone}
    />
  );
}
