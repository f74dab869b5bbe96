import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { NumberField } from '@/components/ui/TextField';
import { useFormatter } from '@/hooks/useFormatter';
import { useLiveNumbers } from '@/hooks/useLiveNumbers';
import { CALCULATOR_RULES as RULES } from '@/lib/forms/calculatorRules';
import {
  calculatePondVolumeL,
  POND_SHAPES,
  type PondShape,
} from '@/lib/rules/pondVolume';
import { showToast } from '@/lib/store/toast';
import { checkPondEditable } from '@/lib/sync/pondAccess';
import type { Pond } from '@/lib/sync/recordTypes';
import { updateRecord } from '@/lib/sync/writes';
import { CALCULATOR_ICONS } from './calculatorIcons';
import { FieldPair } from './FieldPair';
import { ResultCard } from './ResultCard';

const SHAPE_ICONS = {
  rectangle: 'rectangle-outline',
  round: 'circle-outline',
  oval: 'ellipse-outline',
  irregular: 'cloud-outline',
} as const;

/** Ponds are measured in metres or feet, where koi are in centimetres or inches. */
const POND_LENGTH_UNITS = {
  centimetre: { symbol: 'm', lengthCm: 100 },
  inch: { symbol: 'ft', lengthCm: 30.48 },
};

export function VolumeCalculator({ pond }: { pond?: Pond }) {
  const { t } = useTranslation('calculators');
  const unit = POND_LENGTH_UNITS[useFormatter().preferences.lengthUnit];
  const [shape, setShape] = useState<PondShape>('rectangle');
  const { values, getFieldProps } = useLiveNumbers({
    length: RULES.pondSide,
    width: RULES.pondSide,
    depth: RULES.pondDepth,
  });
  const { length, depth } = values;
  const width = shape === 'round' ? length : values.width;
  const volumeL =
    length && width && depth
      ? calculatePondVolumeL({
          shape,
          lengthCm: length * unit.lengthCm,
          widthCm: width * unit.lengthCm,
          depthCm: depth * unit.lengthCm,
        })
      : null;

  return (
    <>
      <Field label={t('volume.shape')}>
        <ChipGroup
          options={POND_SHAPES.map((value) => ({
            value,
            label: t(`volume.shapes.${value}`),
            icon: SHAPE_ICONS[value],
          }))}
          value={shape}
          onChange={(selected) => setShape(selected)}
        />
      </Field>
      {shape === 'round' ? (
        <NumberField
          label={t('volume.diameter')}
          suffix={unit.symbol}
          {...getFieldProps('length')}
        />
      ) : (
        <FieldPair>
          <NumberField
            label={t('volume.length')}
            suffix={unit.symbol}
            {...getFieldProps('length')}
          />
          <NumberField
            label={t('volume.width')}
            suffix={unit.symbol}
            {...getFieldProps('width')}
          />
        </FieldPair>
      )}
      <NumberField
        label={t('volume.depth')}
        suffix={unit.symbol}
        {...getFieldProps('depth')}
      />
      {volumeL === null ? (
        <ResultCard {...CALCULATOR_ICONS.volume} note={t('incomplete')} />
      ) : (
        <VolumeResult volumeL={Math.round(volumeL)} pond={pond} />
      )}
    </>
  );
}

function VolumeResult({ volumeL, pond }: { volumeL: number; pond?: Pond }) {
  const { t } = useTranslation('calculators');
  const { formatQuantity } = useFormatter();
  const { min, max } = RULES.volumeL.range;

  async function applyVolume(pondId: string) {
    if (!checkPondEditable(pondId)) return;
    await updateRecord('pond', pondId, { volumeL });
    showToast(t('volume.applied'));
  }

  return (
    <ResultCard
      {...CALCULATOR_ICONS.volume}
      result={{
        value: formatQuantity('volume', volumeL),
        caption: t('volume.result'),
      }}
      note={t('volume.note')}
    >
      {pond && pond.volumeL !== volumeL && volumeL >= min && volumeL <= max && (
        <Button
          label={t('volume.apply', { pond: pond.name })}
          variant="tinted"
          onPress={() => applyVolume(pond.id)}
        />
      )}
    </ResultCard>
  );
}
