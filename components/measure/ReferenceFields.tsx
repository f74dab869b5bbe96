import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type PickerOption } from '@/components/ui/PickerSheet';
import { SelectField } from '@/components/ui/SelectField';
import { NumberField } from '@/components/ui/TextField';
import { useFormatter } from '@/hooks/useFormatter';
import type { ReferenceLength } from '@/hooks/usePhotoMeasure';
import {
  REFERENCE_PRESETS_CM,
  type ReferencePreset,
} from '@/lib/rules/photoMeasure';

const PRESETS = Object.keys(REFERENCE_PRESETS_CM) as ReferencePreset[];

export function ReferenceFields({ reference }: { reference: ReferenceLength }) {
  const { t } = useTranslation('measure');
  const formatter = useFormatter();
  const options: PickerOption<ReferencePreset | null>[] = [
    ...PRESETS.map((preset) => ({
      value: preset,
      label: t(`presets.${preset}`),
      description: t('longEdge', {
        length: formatter.formatQuantity(
          'length',
          REFERENCE_PRESETS_CM[preset]
        ),
      }),
    })),
    { value: null, label: t('presets.other'), description: t('otherHint') },
  ];
  return (
    <View className="flex-row gap-2">
      <View className="flex-[4]">
        <SelectField<ReferencePreset | null>
          label={t('object')}
          options={options}
          value={reference.preset}
          onChange={reference.setPreset}
        />
      </View>
      <View className="flex-[3]">
        <NumberField
          quantity="length"
          label={t('realLength')}
          value={reference.text}
          error={reference.error}
          returnKeyType="done"
          selectTextOnFocus
          onChangeText={reference.setText}
        />
      </View>
    </View>
  );
}
