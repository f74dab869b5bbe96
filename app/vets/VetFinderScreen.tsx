import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CityResults } from '@/components/vets/CityResults';
import { MapsAppButton } from '@/components/vets/MapsAppButton';
import { PositionPrompt } from '@/components/vets/PositionPrompt';
import { VetListSkeleton } from '@/components/vets/VetCard';
import { VetResults } from '@/components/vets/VetResults';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useSearchCenter } from '@/hooks/useVets';
import { TEXT_LIMITS } from '@/lib/generated/textLimits';
import { getServices } from '@/lib/services/registry';

interface StepProps {
  search: ReturnType<typeof useSearchCenter>;
}

export function VetFinderScreen() {
  const search = useSearchCenter();
  return search.isChoosingCity ? (
    <CityStep search={search} />
  ) : (
    <ResultStep search={search} />
  );
}

function CityStep({ search }: StepProps) {
  const { t } = useTranslation('vets');
  const [text, setText] = useState('');
  const name = text.trim().slice(0, TEXT_LIMITS.name);
  useAndroidBack(search.closeCitySearch);
  return (
    <Screen
      overline={t('overline.chooseCity')}
      title={t('title')}
      onBack={search.closeCitySearch}
      headerContent={
        <SearchField
          placeholder={t('city.search')}
          value={text}
          onChangeText={setText}
        />
      }
      footer={<MapsAppButton />}
    >
      <ScreenScroll keyboardDismissMode="on-drag">
        {name ? (
          <CityResults name={name} onChoose={search.chooseCity} />
        ) : (
          <PositionPrompt
            status={search.positionStatus}
            onChoosePosition={search.choosePosition}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}

function ResultStep({ search: { center, city, openCitySearch } }: StepProps) {
  const { t } = useTranslation('vets');
  const [view, setView] = useState<'list' | 'map'>('list');
  return (
    <Screen
      overline={
        city
          ? t('overline.nearCity', { city: city.name })
          : t('overline.nearYou')
      }
      title={t('title')}
      actions={
        <IconButton
          icon="magnify"
          label={t('city.search')}
          onPress={openCitySearch}
        />
      }
      headerContent={
        getServices().MapView && (
          <SegmentedControl
            variant="header"
            label={t('view.label')}
            value={view}
            onChange={(value) => setView(value)}
            options={[
              {
                value: 'list',
                label: t('view.list'),
                icon: 'format-list-bulleted',
              },
              { value: 'map', label: t('view.map'), icon: 'map-outline' },
            ]}
          />
        )
      }
      footer={<MapsAppButton center={center} />}
    >
      {center ? (
        <VetResults center={center} isMapShown={view === 'map'} />
      ) : (
        <ScreenScroll>
          <VetListSkeleton />
        </ScreenScroll>
      )}
    </Screen>
  );
}
