import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  KoiIdentityFields,
  KoiOriginSection,
  KoiPondField,
  KoiSizeSection,
} from '@/components/koi/form/KoiFormSections';
import { KoiPhotoSection } from '@/components/koi/form/KoiPhotoSection';
import { KoiGate, READ_ONLY_ACCESS } from '@/components/koi/KoiGate';
import { ScanButton } from '@/components/scan/ScanButton';
import { FormScreen } from '@/components/ui/FormScreen';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { useKoiForm, type KoiFormPresets } from '@/hooks/useKoiForm';
import { useProfile } from '@/hooks/useSession';
import type { ScreenProps } from '@/lib/navigation/routes';
import type { Koi } from '@/lib/sync/recordTypes';

export function KoiFormScreen({ route }: ScreenProps<'KoiForm'>) {
  const { t } = useTranslation('koi');
  const profile = useProfile();
  const { koiId, ...presets } = route.params ?? {};

  if (koiId) {
    return (
      <KoiGate
        koiId={koiId}
        title={t('form.editTitle')}
        deniedAccess={READ_ONLY_ACCESS}
      >
        {(koi) => <KoiForm koi={koi} presets={presets} />}
      </KoiGate>
    );
  }
  if (!profile) return <MissingRecordScreen title={t('form.addTitle')} />;
  return <KoiForm presets={presets} />;
}

function KoiForm({ koi, presets }: { koi?: Koi; presets: KoiFormPresets }) {
  const { t } = useTranslation('koi');
  const { form, submitForm } = useKoiForm(koi, presets);

  return (
    <FormProvider {...form}>
      <FormScreen
        overline={koi?.name ?? t('list.title')}
        title={t(koi ? 'form.editTitle' : 'form.addTitle')}
        submit={{ label: t('form.save'), onPress: submitForm }}
      >
        <KoiPhotoSection koi={koi} />
        <ScanButton hasLengthField={!koi} />
        <KoiIdentityFields />
        {!koi?.diedOn && <KoiPondField hint={koi && t('form.moveHint')} />}
        {!koi && <KoiSizeSection />}
        <KoiOriginSection hasParentFields={!koi} />
      </FormScreen>
    </FormProvider>
  );
}
