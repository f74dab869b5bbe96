import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { pickChangedFields } from '@/lib/forms/changedFields';
import { createResolver } from '@/lib/forms/resolver';
import { createNumberSchema } from '@/lib/forms/schemas';
import { INPUT_RANGES } from '@/lib/generated/inputRanges';
import type { Pond } from '@/lib/sync/recordTypes';
import { updateRecord } from '@/lib/sync/writes';
import { useFormatter } from './useFormatter';
import { useSaveAndClose } from './useSaveAndClose';

export function useAlertThresholdForm(pond: Pond) {
  const { t } = useTranslation('alerts');
  const formatter = useFormatter();
  const temperature = createNumberSchema(formatter, {
    quantity: 'temperature',
    range: INPUT_RANGES.tempC,
  });
  const schema = z
    .object({
      alertTempHighC: temperature,
      alertTempLowC: temperature,
      alertLevelLowPct: createNumberSchema(formatter, {
        quantity: 'percent',
        range: INPUT_RANGES.levelPct,
      }),
    })
    .refine((values) => values.alertTempLowC < values.alertTempHighC, {
      path: ['alertTempLowC'],
      message: t('thresholds.order'),
    });
  const form = useForm({
    resolver: createResolver(schema),
    defaultValues: {
      alertTempHighC: formatter.formatInput('temperature', pond.alertTempHighC),
      alertTempLowC: formatter.formatInput('temperature', pond.alertTempLowC),
      alertLevelLowPct: formatter.formatInput('percent', pond.alertLevelLowPct),
    },
  });
  const { dirtyFields } = form.formState;
  const { submitForm } = useSaveAndClose(form, (values) =>
    updateRecord('pond', pond.id, pickChangedFields(values, dirtyFields))
  );
  return { control: form.control, submitForm };
}
