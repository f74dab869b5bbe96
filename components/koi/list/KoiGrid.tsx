import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KoiCard } from '@/components/koi/KoiCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/Screen';
import { useOpenKoiForm } from '@/hooks/useKoi';
import type { KoiList } from '@/hooks/useKoiList';
import { useRecord } from '@/hooks/useRecords';
import { countActiveFilters, searchKoi } from '@/lib/rules/koiFilter';
import { KoiListPlaceholder } from './KoiListPlaceholder';
import { KoiQuickFilters } from './KoiQuickFilters';

export function KoiGrid({ list }: { list: KoiList }) {
  const navigation = useNavigation();
  const openKoi = useCallback(
    (koiId: string) => navigation.navigate('KoiDetail', { koiId }),
    [navigation]
  );

  return (
    <ScreenList
      data={list.matches}
      numColumns={2}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      windowSize={3}
      renderItem={({ item, index }) => (
        <View className={`w-1/2 ${index % 2 === 0 ? 'pr-1.5' : 'pl-1.5'}`}>
          <KoiCard koi={item} isMirrored={index % 2 === 1} onPress={openKoi} />
        </View>
      )}
      ListHeaderComponent={<KoiQuickFilters list={list} />}
      ListEmptyComponent={<NoMatches list={list} />}
    />
  );
}

function NoMatches({ list }: { list: KoiList }) {
  const { t } = useTranslation('koi');
  const openKoiForm = useOpenKoiForm();
  const { query, options, pastKoi, pondCounts } = list;
  const pond = useRecord('pond', options.filter.pondId);
  if (pond && !pondCounts.has(pond.id) && !options.showsPastKoi) {
    return (
      <EmptyState
        title={t('list.emptyPondTitle', { name: pond.name })}
        message={t('list.emptyPondMessage')}
        action={{
          label: t('list.add'),
          icon: 'plus',
          onPress: () => openKoiForm({ pondId: pond.id }),
        }}
      />
    );
  }
  if (
    !query &&
    countActiveFilters(options.filter) === 0 &&
    !options.showsPastKoi
  )
    return <KoiListPlaceholder />;

  const hasPastMatch =
    !options.showsPastKoi &&
    query !== '' &&
    searchKoi(pastKoi, query).length > 0;
  return (
    <EmptyState
      icon="magnify"
      title={t('list.noMatchesTitle')}
      message={t('list.noMatchesMessage')}
      action={{
        label: t('list.showAll'),
        variant: 'tinted',
        onPress: () => list.showAllKoi(),
      }}
    >
      {hasPastMatch && (
        <Button
          variant="link"
          label={t('list.searchPast')}
          onPress={() => list.setOptions({ ...options, showsPastKoi: true })}
        />
      )}
    </EmptyState>
  );
}
