import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TimelineRow } from '@/components/koi/history/TimelineRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useEntryOpener, useKoiTimeline } from '@/hooks/useKoiHistory';
import type { Koi } from '@/lib/sync/recordTypes';
import { EmptyTab, TabLink } from './TabParts';

const MAX_ENTRY_COUNT = 6;

export function HistoryTab({ koi }: { koi: Koi }) {
  const { t } = useTranslation('koi');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const timeline = useKoiTimeline(koi);
  const getOpenAction = useEntryOpener(koi);
  const oldestEntry = timeline.at(-1);
  if (!oldestEntry)
    return (
      <EmptyTab
        icon="history"
        hue="purple"
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      />
    );

  const entries = timeline.slice(0, MAX_ENTRY_COUNT);
  return (
    <>
      <View className="pt-3">
        {entries.map((entry) => (
          <TimelineRow
            key={entry.id}
            entry={entry}
            isLast={entry === entries.at(-1)}
            maxLineCount={3}
            onPress={getOpenAction(entry)}
          />
        ))}
      </View>
      <TabLink
        caption={t('history.since', {
          date: formatter.formatDate(oldestEntry.date),
        })}
        label={t('detail.all', { total: timeline.length })}
        onPress={() => navigation.navigate('KoiHistory', { koiId: koi.id })}
      />
    </>
  );
}
