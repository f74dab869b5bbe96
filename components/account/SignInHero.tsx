import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ArtworkLayer } from '@/components/ui/ArtworkLayer';
import { Bowl } from '@/components/ui/Bowl';
import { Ripples } from '@/components/ui/Ripples';
import { SwimmingKoi } from '@/components/ui/SwimmingKoi';
import { Text } from '@/components/ui/Text';

/** The height that the form below needs; the artwork takes the rest of the window. */
const FORM_HEIGHT = 370;
const MIN_HEIGHT = 280;
/** The mark, name and tagline with their padding, which the koi stay clear of. */
const BRAND_HEIGHT = 116;

export function SignInHero() {
  const { t } = useTranslation('account');
  const height = Math.max(
    useWindowDimensions().height - FORM_HEIGHT,
    MIN_HEIGHT
  );
  const artworkHeight = height - BRAND_HEIGHT;

  return (
    <Bowl className="justify-end px-6 pb-12" style={{ height }}>
      <ArtworkLayer>
        <Ripples left="54%" top="28%" />
      </ArtworkLayer>
      <View
        className="absolute inset-x-0 top-0"
        style={{ height: artworkHeight }}
      >
        <SwimmingKoi
          variety="kohaku"
          length={artworkHeight * 0.8}
          heading={36}
          left="29%"
          top="60%"
        />
        <SwimmingKoi
          variety="showa"
          length={artworkHeight * 0.6}
          heading={-32}
          left="75%"
          top="70%"
        />
        <SwimmingKoi
          variety="yamabukiOgon"
          length={artworkHeight * 0.38}
          heading={-104}
          left="78%"
          top="30%"
        />
      </View>
      <View className="flex-row items-center gap-3">
        <Image
          source={require('@/assets/app-mark.png')}
          alt=""
          style={{ width: 56, height: 56 }}
        />
        <View className="flex-1">
          <Text variant="display" color="onHeader" maxFontSizeMultiplier={1.2}>
            Ikemori
          </Text>
          <Text color="onHeader" maxFontSizeMultiplier={1.2}>
            {t('signIn.tagline')}
          </Text>
        </View>
      </View>
    </Bowl>
  );
}
