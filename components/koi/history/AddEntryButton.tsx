import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { PhotoOriginSheet } from '@/components/ui/PhotoOriginSheet';
import { MAX_PHOTOS_PER_PICK } from '@/hooks/useKoi';
import { addKoiPhotos } from '@/lib/sync/koiWrites';
import type { Koi } from '@/lib/sync/recordTypes';
import { ENTRY_STYLES } from './entryStyles';

const ADDABLE_KINDS = [
  'measurement',
  'photo',
  'note',
  'treatment',
  'move',
] as const;

interface AddEntryButtonProps {
  koi: Koi;
  /** Without it the button asks what to add. */
  kind?: 'measurement' | 'photo';
}

export function AddEntryButton({ koi, kind }: AddEntryButtonProps) {
  const { t } = useTranslation('koi');
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'kind' | 'photo' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const koiId = koi.id;

  const addActions = {
    entry: () => setOpenSheet('kind'),
    measurement: () => navigation.navigate('MeasurementForm', { koiId }),
    photo: () => setOpenSheet('photo'),
    note: () => navigation.navigate('KoiNoteForm', { koiId, type: 'note' }),
    treatment: () =>
      navigation.navigate('KoiNoteForm', { koiId, type: 'treatment' }),
    move: () => navigation.navigate('KoiMoveForm', { koiId }),
  };

  return (
    <>
      <Button
        icon="plus"
        label={t(`add.${kind ?? 'entry'}`)}
        onPress={addActions[kind ?? 'entry']}
        className="flex-1"
      />
      <ActionSheet
        isOpen={openSheet === 'kind'}
        onClose={closeSheet}
        title={t('add.entry')}
        actions={ADDABLE_KINDS.filter(
          (name) => name !== 'move' || !koi.diedOn
        ).map((name) => ({
          ...ENTRY_STYLES[name],
          title: t(`history.kinds.${name}`),
          onPress: addActions[name],
        }))}
      />
      <PhotoOriginSheet
        isOpen={openSheet === 'photo'}
        onClose={closeSheet}
        maxCount={MAX_PHOTOS_PER_PICK}
        onPicked={(photos) => addKoiPhotos(koi, photos)}
      />
    </>
  );
}
