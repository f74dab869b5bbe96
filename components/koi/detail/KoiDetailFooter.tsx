import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AddEntryButton } from '@/components/koi/history/AddEntryButton';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/Screen';
import type { Koi } from '@/lib/sync/recordTypes';
import type { KoiTab } from './KoiTabs';

const ENTRY_KINDS = {
  growth: 'measurement',
  history: undefined,
  photos: 'photo',
} as const;

interface KoiDetailFooterProps {
  koi: Koi;
  tab: KoiTab;
  isEditable: boolean;
}

/** The main action of the open tab. */
export function KoiDetailFooter({
  koi,
  tab,
  isEditable,
}: KoiDetailFooterProps) {
  const { t } = useTranslation('koi');
  const navigation = useNavigation();

  if (tab === 'family') {
    return (
      <ScreenFooter>
        <Button
          icon="family-tree"
          label={t('family.openTree')}
          onPress={() => navigation.navigate('FamilyTree', { koiId: koi.id })}
          className="flex-1"
        />
      </ScreenFooter>
    );
  }
  if (!isEditable) return null;
  return (
    <ScreenFooter>
      <AddEntryButton koi={koi} kind={ENTRY_KINDS[tab]} />
    </ScreenFooter>
  );
}
