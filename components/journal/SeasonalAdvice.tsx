import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useSeason } from '@/hooks/useSeason';

const SEASON_ICONS = {
  winter: { icon: 'snowflake', hue: 'blue' },
  spring: { icon: 'flower-outline', hue: 'pink' },
  cool: { icon: 'weather-cloudy', hue: 'slate' },
  autumn: { icon: 'leaf-maple', hue: 'orange' },
  earlySummer: { icon: 'weather-partly-cloudy', hue: 'teal' },
  summer: { icon: 'white-balance-sunny', hue: 'orange' },
  heat: { icon: 'sun-thermometer-outline', hue: 'pink' },
} as const;

export function SeasonalAdvice({ pondId }: { pondId: string }) {
  const { t } = useTranslation('seasons');
  const { formatQuantity } = useFormatter();
  const advice = useSeason(pondId);
  if (!advice) return null;
  const { season, trend, tempC, tips } = advice;

  return (
    <Section title={t('title')}>
      <Card className="gap-2 p-3">
        <Fact
          {...SEASON_ICONS[season]}
          value={t(`${season}.title`)}
          caption={t(`trend.${trend}`, {
            temperature: formatQuantity('temperature', tempC),
          })}
          className="pb-1"
        />
        {tips.map((tip) => (
          <View key={tip} className="flex-row gap-2.5 pl-1">
            <View className="mt-2 h-1.5 w-1.5 rounded-full bg-link" />
            <Text className="flex-1">{t(`${season}.${tip}`)}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
