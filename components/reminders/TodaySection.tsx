import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useRemindersByDay } from '@/hooks/useReminders';
import { DueReminderRow } from './DueReminderRow';

/** What is due in every pond, for the Ponds tab. */
export function TodaySection() {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const { due, upcoming } = useRemindersByDay();
  const isDone = due.length === 0;

  return (
    <Section
      title={t('today')}
      detail={isDone ? undefined : t('dueCount', { count: due.length })}
    >
      <ListCard>
        {due.map((reminder) => (
          <DueReminderRow key={reminder.id} reminder={reminder} showsPond />
        ))}
        <ListRow
          icon={isDone ? 'calendar-check-outline' : 'calendar-month-outline'}
          hue="slate"
          title={t(isDone ? 'nothingDue' : 'seeAll')}
          subtitle={
            isDone ? t(upcoming.length > 0 ? 'seeAll' : 'add') : undefined
          }
          onPress={() => navigation.navigate('Reminders')}
        />
      </ListCard>
    </Section>
  );
}
