import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KoiFilterSheet } from '@/components/koi/list/KoiFilterSheet';
import { KoiGrid } from '@/components/koi/list/KoiGrid';
import { KoiListPlaceholder } from '@/components/koi/list/KoiListPlaceholder';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useOpenKoiForm } from '@/hooks/useKoi';
import { useKoiList } from '@/hooks/useKoiList';
import type { TabParams } from '@/lib/navigation/routes';
import { countActiveFilters, NO_POND } from '@/lib/rules/koiFilter';

export function KoiListScreen({
  route,
}: BottomTabScreenProps<TabParams, 'Koi'>) {
  const { t } = useTranslation('koi');
  const navigation = useNavigation();
  const openKoiForm = useOpenKoiForm();
  const list = useKoiList(route.params);
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  const { currentKoi, pastKoi, pondCounts, options } = list;
  const hasKoi = currentKoi.length + pastKoi.length > 0;
  const pondId =
    options.filter.pondId === NO_POND
      ? undefined
      : (options.filter.pondId ?? undefined);
  const pondCount = [...pondCounts.keys()].filter(
    (id) => id !== NO_POND
  ).length;
  const overline = t(pondCount > 0 ? 'list.overline' : 'list.count', {
    koiCount: currentKoi.length,
    count: pondCount > 0 ? pondCount : currentKoi.length,
  });

  return (
    <Screen
      leading="none"
      overline={hasKoi ? overline : t('list.emptyOverline')}
      title={t('list.title')}
      actions={
        <>
          {currentKoi.length > 1 && (
            <IconButton
              icon="compare-horizontal"
              label={t('list.compare')}
              onPress={() => navigation.navigate('KoiCompare', { pondId })}
            />
          )}
          <IconButton
            icon="plus"
            label={t('list.add')}
            onPress={() => openKoiForm({ pondId })}
          />
        </>
      }
      headerContent={
        hasKoi && (
          <View className="flex-row items-center gap-2">
            <SearchField
              placeholder={t('list.search')}
              value={list.query}
              onChangeText={list.setQuery}
              className="flex-1"
            />
            <IconButton
              icon="tune-variant"
              label={t('filter.title')}
              badgeCount={countActiveFilters(options.filter)}
              onPress={() => setIsFilterOpen(true)}
            />
          </View>
        )
      }
    >
      {hasKoi ? (
        <KoiGrid list={list} />
      ) : (
        <ScreenScroll>
          <KoiListPlaceholder />
        </ScreenScroll>
      )}
      {isFilterOpen && (
        <KoiFilterSheet list={list} onClose={() => setIsFilterOpen(false)} />
      )}
    </Screen>
  );
}
