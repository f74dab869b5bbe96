import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

export function ToolsSection() {
  const { t } = useTranslation(['account', 'calculators']);
  const navigation = useNavigation();
  return (
    <Section title={t('more.tools')}>
      <ListCard>
        <ListRow
          icon="grain"
          hue="orange"
          title={t('feedingCalculator')}
          onPress={() => navigation.navigate('FeedingCalculator')}
        />
        <ListRow
          icon="calculator-variant-outline"
          hue="teal"
          title={t('calculators:title')}
          subtitle={t('calculators:description')}
          onPress={() => navigation.navigate('Calculators')}
        />
      </ListCard>
    </Section>
  );
}
