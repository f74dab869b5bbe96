import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EVENT_ICONS } from '@/components/journal/eventIcons';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useFeedingToday } from '@/hooks/useFeedingToday';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useOpenWaterTestForm } from '@/hooks/usePonds';
import { useRecord } from '@/hooks/useRecords';
import { joinParts } from '@/lib/format/text';
import { formatInterval } from '@/lib/journal/texts';
import { completeReminder } from '@/lib/journal/writes';
import { countDaysUntilDue } from '@/lib/rules/reminders';
import { showToast } from '@/lib/store/toast';
import type { Records } from '@/lib/sync/recordTypes';

interface RowProps {
  reminder: Records['reminder'];
}

/** Opens the reminder's form. `action` sits beside the pressable part. */
export function ReminderRow({
  reminder,
  detail,
  action,
}: RowProps & { detail?: string; action?: ReactNode }) {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const { formatDate, formatDateTime } = useFormatter();
  const pond = useRecord('pond', reminder.pondId);
  const dayCount = countDaysUntilDue(reminder, useNow());
  const { dueAt, intervalDays } = reminder;
  const timeText =
    dayCount === 0 ? formatDate(dueAt, 'time') : formatDateTime(dueAt);

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          {...EVENT_ICONS[reminder.type]}
          title={reminder.title}
          subtitle={joinParts([
            pond?.name,
            dayCount < 0 ? t('overdue', { date: formatDate(dueAt) }) : timeText,
            detail ?? (intervalDays !== null && formatInterval(intervalDays)),
          ])}
          trailing={action ? false : undefined}
          onPress={() =>
            navigation.navigate('ReminderForm', {
              pondId: reminder.pondId,
              reminderId: reminder.id,
            })
          }
        />
      </View>
      {action && <View className="max-w-[40%] pr-2">{action}</View>}
    </View>
  );
}

/** A reminder with the control that does its job. */
export function DueReminderRow({ reminder }: RowProps) {
  if (reminder.type === 'feeding') return <DueFeedingRow reminder={reminder} />;
  const Action = reminder.type === 'waterTest' ? LogTestButton : DoneButton;
  return (
    <ReminderRow reminder={reminder} action={<Action reminder={reminder} />} />
  );
}

function DueFeedingRow({ reminder }: RowProps) {
  const { t } = useTranslation('feeding');
  const { formatQuantity } = useFormatter();
  const feeding = useFeedingToday(reminder.pondId);
  if (feeding.state === 'suspended')
    return (
      <ReminderRow
        reminder={reminder}
        detail={t('suspended')}
        action={<LogTestButton reminder={reminder} />}
      />
    );
  if (feeding.state === 'tooCold' || feeding.state === 'paused')
    return <ReminderRow reminder={reminder} detail={t('today.noFood')} />;
  const amount = feeding.state === 'active' ? feeding.nextFeedG : undefined;
  return (
    <ReminderRow
      reminder={reminder}
      detail={
        amount === undefined ? undefined : formatQuantity('weight', amount)
      }
      action={<DoneButton reminder={reminder} amount={amount} />}
    />
  );
}

function LogTestButton({ reminder: { pondId } }: RowProps) {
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

function DoneButton({ reminder, amount }: RowProps & { amount?: number }) {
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
