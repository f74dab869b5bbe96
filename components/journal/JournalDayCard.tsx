import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StatusPill } from '@/components/ui/StatusPill';
import { SyncMark } from '@/components/ui/SyncMark';
import { Text } from '@/components/ui/Text';
import { WaterValueGrid } from '@/components/water/WaterValueGrid';
import { useFormatter } from '@/hooks/useFormatter';
import { formatEventTitle } from '@/lib/journal/texts';
import {
  getEntryDate,
  isWaterTest,
  type JournalDay,
  type JournalEntry,
  type PondEvent,
} from '@/lib/rules/journal';
import { getWorstStatus } from '@/lib/rules/waterStatus';
import type { WaterTest } from '@/lib/sync/recordTypes';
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
  return isWaterTest(entry) ? (
    <WaterTestRow test={entry} />
  ) : (
    <EventRow event={entry} />
  );
});

function WaterTestRow({ test }: { test: WaterTest }) {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() =>
        navigation.navigate('WaterTestDetail', { testId: test.id })
      }
      className="active:bg-surfaceMuted"
    >
      <ListRow
        {...EVENT_ICONS.waterTest}
        title={t('waterTest')}
        trailing={<EntryDetails entry={test} />}
      />
      <View className="px-3 pb-3">
        <WaterValueGrid values={test} />
      </View>
    </Pressable>
  );
}

function EventRow({ event }: { event: PondEvent }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  return (
    <ListRow
      {...EVENT_ICONS[event.type]}
      title={formatEventTitle(event, formatter)}
      subtitle={event.text ?? undefined}
      trailing={<EntryDetails entry={event} />}
      onPress={() =>
        navigation.navigate('JournalEntryForm', {
          pondId: event.pondId,
          eventId: event.id,
        })
      }
    />
  );
}

function EntryDetails({ entry }: { entry: JournalEntry }) {
  const { formatDate } = useFormatter();
  return (
    <View className="max-w-[45%] items-end gap-0.5">
      <Text variant="small" color="textSecondary">
        {formatDate(getEntryDate(entry), 'time')}
      </Text>
      {isWaterTest(entry) && (
        <StatusPill status={getWorstStatus(entry)} variant="plain" />
      )}
      <SyncMark recordId={entry.id} />
    </View>
  );
}
