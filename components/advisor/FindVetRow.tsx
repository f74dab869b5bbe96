import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

export function FindVetRow() {
  const { t } = useTranslation('advisor');
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        icon="stethoscope"
        hue="red"
        title={t('vet.find')}
        subtitle={t('home.vetHint')}
        onPress={() => navigation.navigate('VetFinder')}
      />
    </Card>
  );
}
