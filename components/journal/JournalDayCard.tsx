import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StatusPill } from '@/components/ui/StatusPill';
import { SyncMark } from '@/components/ui/SyncMark';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { formatEventTitle } from '@/lib/journal/texts';
import {
  getEntryDate,
  isWaterTest,
  type JournalDay,
  type JournalEntry,
} from '@/lib/rules/journal';
import { getWorstStatus } from '@/lib/rules/waterStatus';
import { formatWaterValues } from '@/lib/water/texts';
import { EVENT_ICONS } from './eventIcons';

export function JournalDayCard({ day }: { day: JournalDay }) {
  const { formatDay } = useFormatter();
  return (
    <Section title={formatDay(day.id)}>
      <ListCard>
        {day.entries.map((entry) => (
          <JournalRow key={entry.id} entry={entry} />
        ))}
      </ListCard>
    </Section>
  );
}

const JournalRow = memo(function JournalRow({
  entry,
}: {
  entry: JournalEntry;
}) {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const trailing = (
    <View className="max-w-[35%] items-end gap-0.5">
      <Text variant="small" color="textSecondary">
        {formatter.formatDate(getEntryDate(entry), 'time')}
      </Text>
      {isWaterTest(entry) && (
        <StatusPill status={getWorstStatus(entry)} variant="plain" />
      )}
      <SyncMark recordId={entry.id} />
    </View>
  );

  return isWaterTest(entry) ? (
    <ListRow
      {...EVENT_ICONS.waterTest}
      title={t('waterTest')}
      subtitle={formatWaterValues(entry, formatter)}
      trailing={trailing}
      onPress={() =>
        navigation.navigate('WaterTestDetail', { testId: entry.id })
      }
    />
  ) : (
    <ListRow
      {...EVENT_ICONS[entry.type]}
      title={formatEventTitle(entry, formatter)}
      subtitle={entry.text ?? undefined}
      trailing={trailing}
      onPress={() =>
        navigation.navigate('JournalEntryForm', {
          pondId: entry.pondId,
          eventId: entry.id,
        })
      }
    />
  );
});
