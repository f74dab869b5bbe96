import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

/** The rows of More that lead to pairings and studio cards. */
export function StudioSection() {
  const { t } = useTranslation(['studio', 'breeding']);
  const navigation = useNavigation();
  return (
    <Section title={t('section')}>
      <ListCard>
        <ListRow
          icon="heart-multiple-outline"
          hue="pink"
          title={t('breeding:title')}
          subtitle={t('breeding:subtitle')}
          onPress={() => navigation.navigate('Pairing')}
        />
        <ListRow
          icon="card-account-details-star-outline"
          hue="indigo"
          title={t('list.title')}
          subtitle={t('list.subtitle')}
          onPress={() => navigation.navigate('StudioCards')}
        />
      </ListCard>
    </Section>
  );
}
