import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { MAX_CONFINED_FONT_SCALE } from '@/components/ui/FontScaleLimit';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useCoverPhoto, type KoiAccess } from '@/hooks/useKoi';
import { useTopBarPadding } from '@/hooks/useTopBarPadding';
import { askDeleteConfirmation } from '@/lib/store/dialog';
import { showToast } from '@/lib/store/toast';
import type { Koi } from '@/lib/sync/recordTypes';
import { deleteRecord } from '@/lib/sync/writes';

interface KoiTopBarProps {
  koi: Koi;
  access: KoiAccess;
  /** Makes the bar opaque and shows the name in it. */
  hasTitle: boolean;
}

/** Stays over the hero and the scrolling body. */
export function KoiTopBar({ koi, access, hasTitle }: KoiTopBarProps) {
  const { t } = useTranslation(['koi', 'common']);
  const navigation = useNavigation();
  const topPadding = useTopBarPadding();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuActions = useMenuActions(koi, access);
  const variant = useCoverPhoto(koi) && !hasTitle ? 'overImage' : 'header';

  return (
    <View
      className={`absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 px-4 pb-2 ${hasTitle ? 'bg-header' : 'bg-transparent'}`}
      style={{ paddingTop: topPadding }}
    >
      <IconButton
        variant={variant}
        icon="arrow-left"
        label={t('common:actions.back')}
        onPress={navigation.goBack}
      />
      <Text
        variant="heading"
        color="onHeader"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONFINED_FONT_SCALE}
        className="flex-1 pl-1"
      >
        {hasTitle ? koi.name : ''}
      </Text>
      {access === 'editable' && (
        <IconButton
          variant={variant}
          icon="pencil-outline"
          label={t('common:actions.edit')}
          onPress={() => navigation.navigate('KoiForm', { koiId: koi.id })}
        />
      )}
      <IconButton
        variant={variant}
        icon="dots-horizontal"
        label={t('common:actions.more')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={koi.name}
        actions={menuActions}
      />
    </View>
  );
}

function useMenuActions(
  { id: koiId, name, diedOn }: Koi,
  access: KoiAccess
): SheetAction[] {
  const { t } = useTranslation(['koi', 'common']);
  const navigation = useNavigation();

  async function deleteKoi() {
    const isConfirmed = await askDeleteConfirmation({
      title: t('detail.deleteTitle', { name }),
      message: t('detail.deleteMessage'),
    });
    if (!isConfirmed) return;
    await deleteRecord('koi', koiId);
    navigation.goBack();
    showToast(t('detail.deleted', { name }));
  }

  const actions: SheetAction[] = [];
  if (access === 'editable' && !diedOn) {
    actions.push({
      icon: 'waves-arrow-right',
      hue: 'cyan',
      title: t('move.title'),
      onPress: () => navigation.navigate('KoiMoveForm', { koiId }),
    });
  }
  if (access !== 'transferred') {
    actions.push({
      icon: 'flower-outline',
      hue: 'slate',
      title: t(diedOn ? 'death.edit' : 'death.title'),
      onPress: () => navigation.navigate('KoiDeathForm', { koiId }),
    });
  }
  return [
    ...actions,
    {
      icon: 'trash-can-outline',
      title: t('detail.delete'),
      isDestructive: true,
      onPress: deleteKoi,
    },
  ];
}
