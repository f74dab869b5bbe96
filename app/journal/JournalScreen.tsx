import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JournalDayCard } from '@/components/journal/JournalDayCard';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { useJournal } from '@/hooks/useJournal';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/lib/navigation/routes';
import { JOURNAL_FILTERS } from '@/lib/rules/journal';
import { checkPondEditable } from '@/lib/sync/pondAccess';

export function JournalScreen({ route, navigation }: ScreenProps<'Journal'>) {
  const { t } = useTranslation('journal');
  const { pondId } = route.params;
  const pond = useRecord('pond', pondId);
  const { days, isEmpty, filter, setFilter, loadMore } = useJournal(pondId);
  if (!pond) return <MissingRecordScreen title={t('title')} />;

  function addEntry() {
    if (checkPondEditable(pondId))
      navigation.navigate('JournalEntryForm', { pondId });
  }

  return (
    <Screen
      overline={pond.name}
      title={t('title')}
      actions={<IconButton icon="plus" label={t('add')} onPress={addEntry} />}
    >
      {!isEmpty && (
        <View className="px-4 pb-1 pt-3">
          <ChipRow>
            {JOURNAL_FILTERS.map((name) => (
              <Chip
                key={name}
                label={t(`filters.${name}`)}
                isSelected={name === filter}
                onPress={() => setFilter(name)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <ScreenList
        key={filter}
        data={days}
        renderItem={({ item }) => <JournalDayCard day={item} />}
        initialNumToRender={8}
        onEndReached={loadMore}
        ListEmptyComponent={
          <EmptyState
            icon="notebook-outline"
            title={t(isEmpty ? 'empty.title' : 'empty.filteredTitle')}
            message={t('empty.message')}
            action={
              isEmpty
                ? { label: t('add'), icon: 'plus', onPress: addEntry }
                : {
                    label: t('empty.showAll'),
                    variant: 'tinted',
                    onPress: () => setFilter('all'),
                  }
            }
          />
        }
      />
    </Screen>
  );
}
