import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useRecordsBy } from '@/hooks/useRecords';
import { countDaysUntilDue, getFirstDueAt } from '@/lib/rules/reminders';
import { requestNotificationPermission } from '@/lib/store/notificationPermission';
import { checkPondEditable } from '@/lib/sync/pondAccess';
import { createRecord } from '@/lib/sync/writes';

/** Offers a reminder to test tomorrow, unless the pond has one by then. */
export function RetestOffer({ pondId }: { pondId: string }) {
  const { t } = useTranslation('reminders');
  const { formatDateTime } = useFormatter();
  const now = useNow();
  const reminder = useRecordsBy('reminder', 'pondId', pondId).find(
    (candidate) =>
      candidate.type === 'waterTest' && countDaysUntilDue(candidate, now) <= 1
  );

  async function addReminder() {
    if (!checkPondEditable(pondId)) return;
    const dueAt = getFirstDueAt(null, new Date()).toISOString();
    await createRecord('reminder', {
      pondId,
      type: 'waterTest',
      title: t('retest.title'),
      dueAt,
    });
    await requestNotificationPermission();
  }

  if (reminder)
    return (
      <Notice
        icon="bell-check-outline"
        message={t('retest.scheduled', {
          date: formatDateTime(reminder.dueAt),
        })}
      />
    );
  return (
    <Button
      label={t('retest.offer')}
      icon="bell-plus-outline"
      variant="tinted"
      onPress={addReminder}
    />
  );
}
