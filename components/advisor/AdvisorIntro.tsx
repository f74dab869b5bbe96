import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ArtworkLayer } from '@/components/ui/ArtworkLayer';
import { Bowl } from '@/components/ui/Bowl';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Ripples } from '@/components/ui/Ripples';
import { SwimmingKoi } from '@/components/ui/SwimmingKoi';
import { Text } from '@/components/ui/Text';

export function AdvisorIntro({ onAsk }: { onAsk(): void }) {
  const { t } = useTranslation('advisor');
  return (
    <Card>
      <Bowl gradient="deepWater" className="p-4">
        <ArtworkLayer>
          <Ripples left="86%" top="45%" />
          <SwimmingKoi
            variety="taishoSanke"
            length={112}
            heading={20}
            left="85%"
            top="52%"
          />
        </ArtworkLayer>
        <View className="w-[72%] gap-1">
          <Text role="heading" variant="heading" color="onHeader">
            {t('home.introTitle')}
          </Text>
          <Text variant="small" color="onHeader">
            {t('home.introMessage')}
          </Text>
        </View>
      </Bowl>
      <Button
        label={t('home.ask')}
        icon="chat-question"
        className="m-3"
        onPress={onAsk}
      />
    </Card>
  );
}
