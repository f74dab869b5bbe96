import { useTranslation } from 'react-i18next';
import { FieldPair } from '@/components/calculators/FieldPair';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { NumberField } from '@/components/ui/TextField';
import type { FeedingInputs } from '@/hooks/useFeedingInputs';
import { useFormatter } from '@/hooks/useFormatter';

const WEIGHT_MODES = ['byWeight', 'byCount'] as const;

export function FishWeightFields({ inputs }: { inputs: FeedingInputs }) {
  const { t } = useTranslation('feeding');
  const { formatQuantity } = useFormatter();
  const { weightMode, setWeightMode, typedWeightG, getFieldProps } = inputs;
  const estimate = typedWeightG
    ? t('estimatedWeight', { weight: formatQuantity('weight', typedWeightG) })
    : undefined;

  return (
    <>
      <Field label={t('fish')}>
        <SegmentedControl
          label={t('fish')}
          options={WEIGHT_MODES.map((value) => ({ value, label: t(value) }))}
          value={weightMode}
          onChange={(mode) => setWeightMode(mode)}
        />
      </Field>
      {weightMode === 'byWeight' ? (
        <NumberField
          label={t('totalWeight')}
          {...getFieldProps('totalWeightG')}
        />
      ) : (
        <FieldPair>
          <NumberField label={t('fishCount')} {...getFieldProps('fishCount')} />
          <NumberField
            label={t('averageLength')}
            hint={estimate}
            {...getFieldProps('lengthCm')}
          />
        </FieldPair>
      )}
    </>
  );
}
