import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KoiAccessGate } from '@/components/measure/KoiAccessGate';
import { MeasureEditor } from '@/components/measure/MeasureEditor';
import { PhotoChooser } from '@/components/measure/PhotoChooser';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useKoi } from '@/hooks/useKoi';
import {
  useReferenceLength,
  type MeasuredPhoto,
} from '@/hooks/usePhotoMeasure';
import type { ScreenProps } from '@/lib/navigation/routes';

export function PhotoMeasureScreen({ route }: ScreenProps<'PhotoMeasure'>) {
  const { t } = useTranslation('measure');
  const koi = useKoi(route.params.koiId);
  const [photo, setPhoto] = useState<MeasuredPhoto | null>(null);
  // It is held here so that it survives a change of photo.
  const reference = useReferenceLength();

  if (!koi) return <MissingRecordScreen title={t('title')} />;
  if (photo)
    return (
      <MeasureEditor
        koi={koi}
        photo={photo}
        reference={reference}
        onChangePhoto={() => setPhoto(null)}
      />
    );
  return (
    <Screen leading="close" overline={koi.name} title={t('title')}>
      <ScreenScroll>
        <KoiAccessGate koi={koi}>
          <PhotoChooser koi={koi} onChoose={setPhoto} />
        </KoiAccessGate>
      </ScreenScroll>
    </Screen>
  );
}
