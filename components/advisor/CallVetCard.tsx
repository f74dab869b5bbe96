import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const FIRST_STEPS = [
  { name: 'aerate', icon: 'chart-bubble' },
  { name: 'stopFeeding', icon: 'food-off-outline' },
  { name: 'closeTopUp', icon: 'water-pump-off' },
  { name: 'testWater', icon: 'test-tube' },
] as const;

export function CallVetCard({
  isHerpesvirusSuspected,
}: {
  isHerpesvirusSuspected: boolean;
}) {
  const { t } = useTranslation('advisor');
  const navigation = useNavigation();
  useAnnouncement(t('vet.title'));
  return (
    <View
      role="alert"
      className="gap-3 rounded-bubble border border-redBorder bg-redTint p-3"
    >
      <View className="flex-row items-center gap-3">
        <Icon name="alert-octagon" size={32} color="red" />
        <View className="flex-1">
          <Text role="heading" variant="heading" color="red">
            {t('vet.title')}
          </Text>
          <Text variant="small" color="red">
            {t('vet.message')}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-y-1.5">
        {FIRST_STEPS.map(({ name, icon }) => (
          <View
            key={name}
            className="min-w-[50%] max-w-full flex-row items-center gap-1.5 pr-2"
          >
            <Icon name={icon} size={18} color="red" />
            <Text variant="label" color="red" className="shrink">
              {t(`vet.steps.${name}`)}
            </Text>
          </View>
        ))}
      </View>
      {isHerpesvirusSuspected && (
        <Text variant="label" color="red">
          {t('vet.herpesvirus')}
        </Text>
      )}
      <Button
        variant="emergency"
        icon="map-marker-radius-outline"
        label={t('vet.find')}
        onPress={() => navigation.navigate('VetFinder')}
      />
    </View>
  );
}
