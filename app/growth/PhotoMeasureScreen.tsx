import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KoiGate, READ_ONLY_ACCESS } from '@/components/koi/KoiGate';
import { MeasureEditor } from '@/components/measure/MeasureEditor';
import { PhotoChooser } from '@/components/measure/PhotoChooser';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import {
  useReferenceLength,
  type MeasuredPhoto,
} from '@/hooks/usePhotoMeasure';
import type { ScreenProps } from '@/lib/navigation/routes';

export function PhotoMeasureScreen({ route }: ScreenProps<'PhotoMeasure'>) {
  const { t } = useTranslation('measure');
  const [photo, setPhoto] = useState<MeasuredPhoto | null>(null);
  // It is held here so that it survives a change of photo.
  const reference = useReferenceLength();

  return (
    <KoiGate
      koiId={route.params.koiId}
      title={t('title')}
      deniedAccess={READ_ONLY_ACCESS}
    >
      {(koi) =>
        photo ? (
          <MeasureEditor
            koi={koi}
            photo={photo}
            reference={reference}
            onChangePhoto={() => setPhoto(null)}
          />
        ) : (
          <Screen leading="close" overline={koi.name} title={t('title')}>
            <ScreenScroll>
              <PhotoChooser koi={koi} onChoose={setPhoto} />
            </ScreenScroll>
          </Screen>
        )
      }
    </KoiGate>
  );
}
