import { useNavigation, StackActions } from '@react-navigation/native';
import { useForm, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { pickChangedFields } from '@/lib/forms/changedFields';
import {
  createKoiSchema,
  type KoiFormOutput,
  type KoiFormValues,
} from '@/lib/forms/koiSchemas';
import { createResolver } from '@/lib/forms/resolver';
import type { RouteParams } from '@/lib/navigation/routes';
import { findParentProblem } from '@/lib/rules/parentCheck';
import { showToast } from '@/lib/store/toast';
import { createKoi, updateKoi } from '@/lib/sync/koiWrites';
import { getRecordView } from '@/lib/sync/recordStore';
import type { Koi } from '@/lib/sync/recordTypes';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormatter } from './useFormatter';
import { checkKoiLimit } from './useKoi';

export type KoiFormPresets = Omit<NonNullable<RouteParams['KoiForm']>, 'koiId'>;

/** A keeper with one pond keeps a new koi in it. */
function getOnlyPondId(): string | undefined {
  const ponds = getRecordView()
    .listRecords('pond')
    .filter(({ archivedAt }) => !archivedAt);
  return ponds.length === 1 ? ponds[0]?.id : undefined;
}

function getInitialValues(
  koi: Koi | undefined,
  presets: KoiFormPresets
): KoiFormValues {
  const links = koi ?? {
    ...presets,
    pondId: presets.pondId ?? getOnlyPondId(),
  };
  return {
    name: koi?.name ?? '',
    variety: koi?.variety ?? '',
    traits: koi?.traits ?? [],
    sex: koi?.sex ?? 'unknown',
    birthYear: String(koi?.birthYear ?? ''),
    breeder: koi?.breeder ?? '',
    acquiredOn: koi?.acquiredOn ?? null,
    pondId: links.pondId ?? null,
    motherId: links.motherId ?? null,
    fatherId: links.fatherId ?? null,
    photos: [],
    lengthCm: '',
    weightG: '',
    sizeMethod: 'manual',
  };
}

/** The form's state, for the sections inside its `FormProvider`. */
export function useKoiFormContext() {
  return useFormContext<KoiFormValues, unknown, KoiFormOutput>();
}

/** Edits `koi`, or adds a koi that starts from `presets`. */
export function useKoiForm(koi: Koi | undefined, presets: KoiFormPresets) {
  const { t } = useTranslation('koi');
  const navigation = useNavigation();
  const form = useForm({
    resolver: createResolver(createKoiSchema(useFormatter())),
    defaultValues: getInitialValues(koi, presets),
  });
  const { isDirty, dirtyFields } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  function showInvalidToast() {
    showToast(t('form.invalid'), 'error');
  }

  function checkFamily(values: KoiFormOutput): boolean {
    const problem = findParentProblem(
      { ...values, id: koi?.id ?? '' },
      getRecordView().listRecords('koi')
    );
    if (!problem) return true;
    if (problem === 'parentTooYoung')
      form.setError('birthYear', { message: t('validation.familyAge') });
    else
      form.setError(koi ? 'sex' : 'fatherId', {
        message: t('validation.familyRole'),
      });
    return false;
  }

  async function saveKoi(values: KoiFormOutput) {
    if (!checkFamily(values)) return showInvalidToast();
    if (koi) {
      await updateKoi(koi, pickChangedFields(values, dirtyFields));
      allowLeaving();
      navigation.goBack();
    } else if (checkKoiLimit()) {
      const koiId = await createKoi(values);
      allowLeaving();
      navigation.dispatch(StackActions.replace('KoiDetail', { koiId }));
    }
  }

  return {
    form,
    submitForm: () => form.handleSubmit(saveKoi, showInvalidToast)(),
  };
}
