import { useMemo, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { useWaterTestForm } from '@/hooks/useWaterTestForm';
import { useWaterTests } from '@/hooks/useWaterTests';
import {
  findLatestValue,
  WATER_PARAMETERS,
  type WaterParameter,
} from '@/lib/rules/waterStatus';
import type { Pond, WaterTest } from '@/lib/sync/recordTypes';
import { mapParameters } from '@/lib/water/parameters';
import type { WaterTestDraft } from '@/lib/water/testDraft';
import { StripPhotoPreview, WaterTestTopRow } from './WaterTestExtras';
import { WaterTestToolbar } from './WaterTestToolbar';
import { WaterValueField } from './WaterValueField';

interface WaterTestFormProps {
  pond: Pond;
  test?: WaterTest;
  draft?: WaterTestDraft | null;
  onSaved(testId: string): void;
}

export function WaterTestForm({
  pond,
  test,
  draft,
  onSaved,
}: WaterTestFormProps) {
  const { t } = useTranslation('water');
  const { form, saveTest, changeStripPhoto } = useWaterTestForm({
    pondId: pond.id,
    test,
    draft,
    onSaved,
  });
  const [focusedParameter, setFocusedParameter] = useState<WaterParameter>();
  const [tests] = useState(useWaterTests(pond.id));
  const previousValues = useMemo(() => {
    const earlierTests = tests.slice(
      tests.findIndex(({ id }) => id === test?.id) + 1
    );
    return mapParameters(
      (parameter) => findLatestValue(earlierTests, parameter)?.value
    );
  }, [tests, test?.id]);

  function moveFocus(direction: 'prev' | 'next') {
    const index = focusedParameter
      ? WATER_PARAMETERS.indexOf(focusedParameter)
      : -1;
    const parameter =
      WATER_PARAMETERS[
        direction === 'next' ? index + 1 : Math.max(index - 1, 0)
      ];
    setFocusedParameter(parameter);
    if (parameter) form.setFocus(parameter);
    else Keyboard.dismiss();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        overline={pond.name}
        title={t(test ? 'form.editTitle' : 'form.title')}
        submit={{ label: t('form.save'), onPress: saveTest }}
        toolbar={
          <WaterTestToolbar
            focusedParameter={focusedParameter}
            onStep={moveFocus}
          />
        }
        bodyClassName="gap-2 px-4 py-3"
      >
        {draft && <Notice icon="history" message={t('form.draftRestored')} />}
        <WaterTestTopRow onChangePhoto={changeStripPhoto} />
        <ListCard>
          {WATER_PARAMETERS.map((parameter) => (
            <WaterValueField
              key={parameter}
              parameter={parameter}
              previousValue={previousValues[parameter]}
              onFocus={() => setFocusedParameter(parameter)}
              onSubmitEditing={() => moveFocus('next')}
            />
          ))}
        </ListCard>

        <StripPhotoPreview onChangePhoto={changeStripPhoto} />
        <FormTextField
          control={form.control}
          name="note"
          label={t('form.note')}
          multiline
          onFocus={() => setFocusedParameter(undefined)}
        />
      </FormScreen>
    </FormProvider>
  );
}
