import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddEntryButton } from '@/components/koi/history/AddEntryButton';
import { TimelineRow } from '@/components/koi/history/TimelineRow';
import { KoiGate } from '@/components/koi/KoiGate';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { useKoiAccess } from '@/hooks/useKoi';
import { useEntryOpener, useKoiTimeline } from '@/hooks/useKoiHistory';
import type { ScreenProps } from '@/lib/navigation/routes';
import { FILTERABLE_KINDS, type TimelineKind } from '@/lib/rules/koiTimeline';
import type { Koi } from '@/lib/sync/recordTypes';

export function KoiHistoryScreen({ route }: ScreenProps<'KoiHistory'>) {
  const { t } = useTranslation('koi');
  return (
    <KoiGate koiId={route.params.koiId} title={t('tabs.history')}>
      {(koi) => <KoiHistory koi={koi} initialKind={route.params.kind} />}
    </KoiGate>
  );
}

function KoiHistory({
  koi,
  initialKind,
}: {
  koi: Koi;
  initialKind?: TimelineKind;
}) {
  const { t } = useTranslation('koi');
  const timeline = useKoiTimeline(koi);
  const getOpenAction = useEntryOpener(koi);
  const isEditable = useKoiAccess(koi) === 'editable';
  const [chosenKind, setChosenKind] = useState(initialKind);
  const kinds = FILTERABLE_KINDS.filter((name) =>
    timeline.some((entry) => entry.kind === name)
  );
  // Deleting the last entry of the chosen kind returns to all entries.
  const kind = kinds.find((name) => name === chosenKind);
  const entries = kind
    ? timeline.filter((entry) => entry.kind === kind)
    : timeline;

  return (
    <Screen
      overline={koi.name}
      title={t('tabs.history')}
      footer={isEditable && <AddEntryButton koi={koi} />}
    >
      <ScreenList
        data={entries}
        contentContainerClassName="px-1 pb-12"
        renderItem={({ item, index }) => (
          <TimelineRow
            entry={item}
            isLast={index === entries.length - 1}
            onPress={getOpenAction(item)}
          />
        )}
        ListHeaderComponent={
          timeline.length === 0 ? null : (
            <View className="px-3 pb-4 pt-3">
              <ChipRow>
                <Chip
                  label={t('filter.all')}
                  isSelected={!kind}
                  onPress={() => setChosenKind(undefined)}
                />
                {kinds.map((name) => (
                  <Chip
                    key={name}
                    label={t(`history.filters.${name}`)}
                    isSelected={name === kind}
                    onPress={() => setChosenKind(name)}
                  />
                ))}
              </ChipRow>
            </View>
          )
        }
        ListEmptyComponent={
          <View className="px-3 pt-3">
            <EmptyState
              icon="history"
              hue="purple"
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage')}
            />
          </View>
        }
      />
    </Screen>
  );
}
