import { useTranslation } from 'react-i18next';
import { PairingPlanner } from '@/components/breeding/PairingPlanner';
import { IconButton } from '@/components/ui/IconButton';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen } from '@/components/ui/Screen';
import { usePairings } from '@/hooks/usePairings';
import { useHasPulled } from '@/hooks/useRecords';
import { useProfile } from '@/hooks/useSession';
import type { ScreenProps } from '@/lib/navigation/routes';

export function PairingScreen({ route, navigation }: ScreenProps<'Pairing'>) {
  const { t } = useTranslation('breeding');
  const profile = useProfile();
  const hasPulled = useHasPulled();
  // Loads the saved results ahead, so that a new result opens without a second request.
  usePairings();
  if (!profile || !hasPulled) return <MissingRecordScreen title={t('title')} />;

  return (
    <Screen
      overline={t('overline')}
      title={t('title')}
      actions={
        <IconButton
          icon="bookmark-multiple-outline"
          label={t('saved.title')}
          onPress={() => navigation.navigate('SavedPairings')}
        />
      }
    >
      <PairingPlanner initialKoiId={route.params?.koiId} />
    </Screen>
  );
}
