import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { pickChangedFields } from '@/lib/forms/changedFields';
import { createResolver } from '@/lib/forms/resolver';
import { getServices } from '@/lib/services/registry';
import { getRecordView } from '@/lib/sync/recordStore';
import type { WaterTest } from '@/lib/sync/recordTypes';
import {
  createRecordId,
  discardPreparedPhoto,
  preparePhoto,
  saveWrites,
} from '@/lib/sync/writes';
import {
  readDraft,
  removeDraft,
  saveDraft,
  type WaterTestDraft,
} from '@/lib/water/testDraft';
import {
  buildWaterTestInput,
  createWaterTestSchema,
} from '@/lib/water/testForm';
import {
  buildEditedTestWrites,
  buildNewTestWrites,
} from '@/lib/water/testWrites';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormatter } from './useFormatter';

const reportError = (error: unknown) => getServices().reportError(error);

/** Undefined while it is being read, and null if the pond has none. */
export function useWaterTestDraft(
  pondId: string
): WaterTestDraft | null | undefined {
  const [formatter] = useState(useFormatter());
  const [draft, setDraft] = useState<WaterTestDraft | null>();
  useEffect(() => {
    readDraft(pondId, formatter).then(
      // The app may have been closed between saving the test and removing its draft.
      (stored) =>
        setDraft(
          getRecordView().getRecord('waterTest', stored?.testId) ? null : stored
        ),
      () => setDraft(null)
    );
  }, [pondId, formatter]);
  return draft;
}

interface WaterTestFormOptions {
  pondId: string;
  /** The test to edit. Without it the form adds one, starting from `draft`. */
  test?: WaterTest;
  draft?: WaterTestDraft | null;
  onSaved(testId: string): void;
}

export function useWaterTestForm({
  pondId,
  test,
  draft,
  onSaved,
}: WaterTestFormOptions) {
  const formatter = useFormatter();
  const [testId] = useState(
    () => test?.id ?? draft?.testId ?? createRecordId()
  );
  const form = useForm({
    resolver: createResolver(createWaterTestSchema(formatter)),
    defaultValues: draft?.input ?? buildWaterTestInput(formatter, test),
  });
  const {
    subscribe,
    formState: { isDirty, dirtyFields },
  } = form;
  const isNew = !test;

  useEffect(() => {
    if (!isNew) return;
    return subscribe({
      formState: { values: true },
      callback: ({ values, isDirty }) =>
        void (
          isDirty || draft
            ? saveDraft(pondId, { testId, input: values }, formatter)
            : removeDraft(pondId)
        ).catch(reportError),
    });
  }, [isNew, subscribe, draft, pondId, testId, formatter]);

  function discardUnsavedPhoto() {
    const photo = form.getValues('stripPhoto');
    if (photo?.writes.length)
      discardPreparedPhoto(photo.photoId).catch(reportError);
  }

  const allowLeaving = useDiscardGuard(isDirty || Boolean(draft), () => {
    discardUnsavedPhoto();
    if (isNew) removeDraft(pondId).catch(reportError);
  });

  async function changeStripPhoto(uri: string | null) {
    const photo = uri ? await preparePhoto(uri, { testId }) : null;
    discardUnsavedPhoto();
    form.setValue('stripPhoto', photo, { shouldDirty: true });
  }

  const saveTest = form.handleSubmit(async (values) => {
    await saveWrites(
      test
        ? buildEditedTestWrites(test, pickChangedFields(values, dirtyFields))
        : buildNewTestWrites(pondId, testId, values)
    );
    if (isNew) await removeDraft(pondId);
    allowLeaving();
    onSaved(testId);
  });

  return { form, saveTest, changeStripPhoto };
}
