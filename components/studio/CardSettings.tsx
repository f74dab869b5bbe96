import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import {
  useDeleteStudioCard,
  useSetCardVisibility,
} from '@/hooks/useStudioCards';
import type { StudioCard } from '@/lib/api/services/studioCards';
import { askDeleteConfirmation } from '@/lib/store/dialog';
import { showErrorToast } from '@/lib/store/toast';

export function CardSettings({ card }: { card: StudioCard }) {
  const { t } = useTranslation('studio');
  const navigation = useNavigation();
  const visibility = useSetCardVisibility(card.id);
  const deletion = useDeleteStudioCard(card.id);

  async function confirmDeletion() {
    const isConfirmed = await askDeleteConfirmation({
      title: t('delete.title'),
      message: t(
        card.isTransferred ? 'delete.transferredMessage' : 'delete.message'
      ),
    });
    if (!isConfirmed) return;
    await deletion.mutateAsync();
    navigation.goBack();
  }

  const pageState = card.isPublic ? 'on' : 'off';
  return (
    <ListCard>
      <ListRow
        icon="earth"
        hue="teal"
        title={t('page.title')}
        subtitle={t(`page.${card.isTransferred ? 'transferred' : pageState}`)}
        trailing={
          !card.isTransferred && (
            <Switch
              label={t('page.title')}
              isOn={card.isPublic}
              isDisabled={visibility.isPending}
              onChange={(isPublic) =>
                visibility.mutate(isPublic, { onError: showErrorToast })
              }
            />
          )
        }
      />
      {card.isPublic && (
        <ListRow
          icon="open-in-new"
          title={t('page.open')}
          onPress={() => Linking.openURL(card.qrPayload)}
        />
      )}
      <ListRow
        icon="trash-can-outline"
        title={t('delete.action')}
        isDestructive
        onPress={confirmDeletion}
      />
    </ListCard>
  );
}
