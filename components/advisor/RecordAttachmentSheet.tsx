import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKoiOptions } from '@/components/koi/pickerOptions';
import { ListRow } from '@/components/ui/ListRow';
import { PickerSheet, type PickerOption } from '@/components/ui/PickerSheet';
import { Sheet } from '@/components/ui/Sheet';
import type { QuestionDraft } from '@/hooks/useAdvisorQuestions';
import { useFormatter } from '@/hooks/useFormatter';
import { useCurrentKoi } from '@/hooks/useKoi';
import { useRecords } from '@/hooks/useRecords';
import { getWorstStatus } from '@/lib/rules/waterStatus';
import { STATUS_ICONS } from '@/lib/theme/icons';

/** An older test is attached from its own screen. */
const MAX_TEST_OPTIONS = 50;

function useTestOptions(): PickerOption<string>[] {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const ponds = useRecords('pond');
  const tests = useRecords('waterTest').slice(0, MAX_TEST_OPTIONS);
  return tests.map((test) => {
    const status = getWorstStatus(test);
    return {
      value: test.id,
      label: ponds.find(({ id }) => id === test.pondId)?.name ?? '',
      description: `${formatDateTime(test.takenAt)} · ${t(`status.${status}`)}`,
      icon: STATUS_ICONS[status],
      hue: status,
    };
  });
}

interface RecordAttachmentSheetProps {
  onClose(): void;
  onAttach(attachment: Partial<QuestionDraft>): void;
}

/** Asks whether to attach a water test or a koi, and then which one. */
export function RecordAttachmentSheet({
  onClose,
  onAttach,
}: RecordAttachmentSheetProps) {
  const { t } = useTranslation('advisor');
  const choices = [
    {
      field: 'waterTestId',
      name: 'test',
      icon: 'test-tube',
      hue: 'purple',
      options: useTestOptions(),
    },
    {
      field: 'koiId',
      name: 'koi',
      icon: 'fish',
      hue: 'blue',
      options: useKoiOptions(useCurrentKoi()),
    },
  ] as const;
  const [chosenName, setChosenName] = useState<string>();
  const chosen = choices.find(({ name }) => name === chosenName);

  if (chosen) {
    return (
      <PickerSheet<string>
        isOpen
        title={t(`attach.${chosen.name}.title`)}
        options={chosen.options}
        value={undefined}
        onChange={(id) => onAttach({ [chosen.field]: id })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet isOpen title={t('attach.addRecord')} onClose={onClose}>
      <View className="-mx-3">
        {choices.map(({ name, icon, hue, options }) => (
          <ListRow
            key={name}
            icon={icon}
            hue={hue}
            title={t(`attach.${name}.title`)}
            subtitle={t(
              `attach.${name}.${options.length > 0 ? 'hint' : 'none'}`
            )}
            onPress={options.length > 0 ? () => setChosenName(name) : undefined}
          />
        ))}
      </View>
    </Sheet>
  );
}
