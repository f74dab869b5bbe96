import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_CONFINED_FONT_SCALE } from '@/components/ui/FontScaleLimit';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function DisclaimerBanner() {
  const { t } = useTranslation('advisor');
  return (
    <View className="flex-row items-center gap-2 bg-primaryTint px-4 py-2.5">
      <Icon name="information-outline" color="primary" />
      <Text
        variant="small"
        color="primary"
        className="flex-1"
        maxFontSizeMultiplier={MAX_CONFINED_FONT_SCALE}
      >
        {t('disclaimer')}
      </Text>
    </View>
  );
}
