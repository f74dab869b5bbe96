import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useRemindersByDay } from '@/hooks/useReminders';

/** The number of due reminders in one row, which opens their list. */
export function TodaySummary() {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const count = useRemindersByDay().due.length;

  return (
    <Card>
      <ListRow
        icon={count > 0 ? 'calendar-month-outline' : 'calendar-check-outline'}
        hue={count > 0 ? 'orange' : 'slate'}
        title={t(count > 0 ? 'today' : 'nothingDue')}
        value={count > 0 ? t('dueCount', { count }) : undefined}
        onPress={() => navigation.navigate('Reminders')}
      />
    </Card>
  );
}
