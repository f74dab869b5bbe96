import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import type { Language } from '@/lib/api/types';
import { LANGUAGE_NAMES } from '@/lib/i18n';
import { changePreferences } from '@/lib/store/settings';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(
  ([value, label]) => ({ value: value as Language, label })
);

export function SettingsSection() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { language } = formatter.preferences;
  const unitSummary = (['temperature', 'volume', 'length'] as const)
    .map(formatter.getUnitSymbol)
    .join(' · ');

  return (
    <Section title={t('more.settings')}>
      <ListCard>
        <ListRow
          icon="translate"
          hue="purple"
          title={t('more.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setIsPickerOpen(true)}
        />
        <ListRow
          icon="ruler"
          hue="teal"
          title={t('units.title')}
          value={unitSummary}
          onPress={() => navigation.navigate('Units')}
        />
      </ListCard>
      <PickerSheet
        isOpen={isPickerOpen}
        title={t('more.language')}
        onClose={() => setIsPickerOpen(false)}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(value) => changePreferences({ language: value })}
      />
    </Section>
  );
}
