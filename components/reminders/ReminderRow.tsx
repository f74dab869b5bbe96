import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EVENT_ICONS } from '@/components/journal/eventIcons';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecords';
import { joinParts } from '@/lib/format/text';
import { formatInterval } from '@/lib/journal/texts';
import { countDaysUntilDue } from '@/lib/rules/reminders';
import type { Records } from '@/lib/sync/recordTypes';

export interface ReminderRowProps {
  reminder: Records['reminder'];
  /** Names the pond, in a list of several ponds' reminders. */
  showsPond?: boolean;
}

/** Opens the reminder's form. `action` sits beside the pressable part. */
export function ReminderRow({
  reminder,
  showsPond,
  detail,
  action,
}: ReminderRowProps & { detail?: string; action?: ReactNode }) {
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
            showsPond && pond?.name,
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
      {action && (
        <View className="max-w-[40%] pr-2">
          <FontScaleLimit>{action}</FontScaleLimit>
        </View>
      )}
    </View>
  );
}
