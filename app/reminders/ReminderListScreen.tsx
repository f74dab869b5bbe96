import { useTranslation } from 'react-i18next';
import { EVENT_ICONS } from '@/components/journal/eventIcons';
import { DueReminderRow } from '@/components/reminders/DueReminderRow';
import { NotificationNotice } from '@/components/reminders/NotificationNotice';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { usePonds } from '@/hooks/usePonds';
import { useRecord } from '@/hooks/useRecords';
import { useRemindersByDay } from '@/hooks/useReminders';
import { formatInterval } from '@/lib/journal/texts';
import type { ScreenProps } from '@/lib/navigation/routes';
import {
  listSuggestedTypes,
  REMINDER_PRESETS,
  type ReminderType,
} from '@/lib/rules/reminders';
import { checkPondEditable } from '@/lib/sync/pondAccess';

export function ReminderListScreen({
  route,
  navigation,
}: ScreenProps<'Reminders'>) {
  const { t } = useTranslation('reminders');
  const pondId = route.params?.pondId;
  const pond = useRecord('pond', pondId);
  const [firstPond] = usePonds().activePonds;
  const { due, upcoming } = useRemindersByDay(pondId);
  const defaultPond = pondId ? pond : firstPond;
  if (!defaultPond) return <MissingRecordScreen title={t('title')} />;

  const isEmpty = due.length + upcoming.length === 0;
  const suggestedTypes = listSuggestedTypes([...due, ...upcoming]);
  const addReminder = (type?: ReminderType) => {
    if (checkPondEditable(defaultPond.id))
      navigation.navigate('ReminderForm', { pondId: defaultPond.id, type });
  };

  return (
    <Screen
      overline={pond?.name ?? t('allPonds')}
      title={t('title')}
      actions={
        <IconButton
          icon="plus"
          label={t('add')}
          onPress={() => addReminder()}
        />
      }
    >
      <ScreenScroll>
        {isEmpty ? (
          <EmptyState
            icon="bell-outline"
            hue="purple"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('add'),
              icon: 'plus',
              onPress: () => addReminder(),
            }}
          />
        ) : (
          <NotificationNotice />
        )}
        {due.length > 0 && (
          <Section
            title={t('today')}
            detail={t('dueCount', { count: due.length })}
          >
            <ListCard>
              {due.map((reminder) => (
                <DueReminderRow
                  key={reminder.id}
                  reminder={reminder}
                  showsPond={!pondId}
                />
              ))}
            </ListCard>
          </Section>
        )}
        {upcoming.length > 0 && (
          <Section title={t('upcoming')}>
            <ListCard>
              {upcoming.map((reminder) => (
                <ReminderRow
                  key={reminder.id}
                  reminder={reminder}
                  showsPond={!pondId}
                />
              ))}
            </ListCard>
          </Section>
        )}
        {suggestedTypes.length > 0 && (
          <Section title={t('suggestions')}>
            <ListCard>
              {suggestedTypes.map((type) => (
                <ListRow
                  key={type}
                  {...EVENT_ICONS[type]}
                  title={t(`presets.${type}`)}
                  subtitle={formatInterval(REMINDER_PRESETS[type])}
                  trailing={<Icon name="plus" size={24} color="link" />}
                  onPress={() => addReminder(type)}
                />
              ))}
            </ListCard>
          </Section>
        )}
      </ScreenScroll>
    </Screen>
  );
}
