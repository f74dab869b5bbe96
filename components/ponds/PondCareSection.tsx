import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useWaterTests } from '@/hooks/useWaterTests';

const ROWS = [
  {
    route: 'Journal',
    namespace: 'journal',
    icon: 'notebook-outline',
    hue: 'teal',
  },
  {
    route: 'Reminders',
    namespace: 'reminders',
    icon: 'bell-outline',
    hue: 'purple',
  },
  {
    route: 'Calculators',
    namespace: 'calculators',
    icon: 'calculator-variant-outline',
    hue: 'orange',
  },
  {
    route: 'PondSummary',
    namespace: 'summary',
    icon: 'share-variant-outline',
    hue: 'blue',
  },
] as const;

export function PondCareSection({ pondId }: { pondId: string }) {
  const { t } = useTranslation([
    'journal',
    'reminders',
    'calculators',
    'summary',
    'water',
  ]);
  const testCount = useWaterTests(pondId).length;
  const navigation = useNavigation();
  return (
    <Section title={t('tools.title')}>
      <ListCard>
        <ListRow
          icon="history"
          hue="indigo"
          title={t('water:history.title')}
          subtitle={t('water:testCount', { count: testCount })}
          onPress={() => navigation.navigate('WaterTestHistory', { pondId })}
        />
        {ROWS.map(({ route, namespace, icon, hue }) => (
          <ListRow
            key={route}
            icon={icon}
            hue={hue}
            title={t(`${namespace}:title`)}
            subtitle={t(`tools.${namespace}Hint`)}
            onPress={() => navigation.navigate(route, { pondId })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
