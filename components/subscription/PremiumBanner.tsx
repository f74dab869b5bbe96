import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ArtworkLayer } from '@/components/ui/ArtworkLayer';
import { Bowl } from '@/components/ui/Bowl';
import { Icon } from '@/components/ui/Icon';
import { Ripples } from '@/components/ui/Ripples';
import { SwimmingKoi } from '@/components/ui/SwimmingKoi';
import { Text } from '@/components/ui/Text';

/** Below this window width, a long word in the display size would break beside the koi. */
const MIN_DISPLAY_WIDTH = 360;

export function PremiumBanner({ title }: { title: string }) {
  const { t } = useTranslation('upgrade');
  const isNarrow = useWindowDimensions().width < MIN_DISPLAY_WIDTH;
  return (
    <Bowl gradient="deepWater" className="min-h-[156px] justify-end p-5">
      <ArtworkLayer>
        <Ripples left="88%" top="20%" />
        <SwimmingKoi
          variety="yamabukiOgon"
          length={180}
          heading={44}
          left="78%"
          top="52%"
        />
      </ArtworkLayer>
      <View className="w-[64%] gap-1.5">
        <View className="flex-row items-center gap-1">
          <Icon name="star-four-points" size={14} color="accentOnHeader" />
          <Text
            variant="overline"
            color="accentOnHeader"
            maxFontSizeMultiplier={1.2}
          >
            {t('overline')}
          </Text>
        </View>
        <Text
          role="heading"
          variant={isNarrow ? 'title' : 'display'}
          color="onHeader"
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Text>
      </View>
    </Bowl>
  );
}
