import { FlatList, Pressable, View } from 'react-native';
import { KoiPortrait } from '@/components/koi/KoiPortrait';
import { Text } from '@/components/ui/Text';
import type { ComparedKoi } from '@/hooks/useKoiComparison';
import type { Koi } from '@/lib/sync/recordTypes';
import { SeriesBadge } from './SeriesBadge';
import { getSeriesColor } from './seriesColors';

interface KoiSelectorProps {
  pondKoi: readonly Koi[];
  compared: readonly ComparedKoi[];
  onToggle(koiId: string): void;
}

/** A row of portraits. Those in the chart have a ring in the colour of their line. */
export function KoiSelector({ pondKoi, compared, onToggle }: KoiSelectorProps) {
  return (
    <FlatList
      horizontal
      data={pondKoi}
      extraData={compared}
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-0.5 px-3"
      renderItem={({ item: koi }) => {
        const series = compared.find(({ koiId }) => koiId === koi.id);
        const ringColor = series
          ? getSeriesColor(series.colorIndex)
          : 'background';
        return (
          <Pressable
            role="checkbox"
            aria-label={koi.name}
            aria-checked={series !== undefined}
            onPress={() => onToggle(koi.id)}
            className="w-[68px] items-center gap-1 active:opacity-70"
          >
            <View
              className={`rounded-full border-[3px] p-0.5 border-${ringColor} ${series ? 'opacity-100' : 'opacity-60'}`}
            >
              <KoiPortrait
                koi={koi}
                className="h-[52px] w-[52px] rounded-full"
              />
            </View>
            {series && (
              <SeriesBadge
                colorIndex={series.colorIndex}
                className="absolute right-0 top-10"
              />
            )}
            <Text
              variant={series ? 'label' : 'small'}
              color={series ? 'text' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {koi.name}
            </Text>
          </Pressable>
        );
      }}
    />
  );
}
