import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

/** The rows of the More tab. */
export function DataSection() {
  const { t } = useTranslation('data');
  const navigation = useNavigation();
  return (
    <Section title={t('section')}>
      <ListCard>
        <ListRow
          icon="table-arrow-left"
          hue="teal"
          title={t('import.row')}
          subtitle={t('import.rowHint')}
          onPress={() => navigation.navigate('WaterTestImport')}
        />
        <ListRow
          icon="tray-arrow-up"
          hue="indigo"
          title={t('export.title')}
          subtitle={t('export.rowHint')}
          onPress={() => navigation.navigate('DataExport')}
        />
        <ListRow
          icon="account-remove-outline"
          isDestructive
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
    </Section>
  );
}
