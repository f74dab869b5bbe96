import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { KoiPickerSheet } from '@/components/koi/KoiPickerSheet';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLatestSize } from '@/hooks/useKoi';
import type { Koi } from '@/lib/sync/recordTypes';
import { ParentCard } from './ParentCard';

interface ParentPickerProps {
  sex: 'f' | 'm';
  candidates: readonly Koi[];
  koi: Koi | undefined;
  onChange(koiId: string): void;
}

export function ParentPicker({
  sex,
  candidates,
  koi,
  onChange,
}: ParentPickerProps) {
  const { t } = useTranslation('breeding');
  const lengthCm = useLatestSize(koi?.id)?.lengthCm ?? null;
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`choose.${sex}`);

  return (
    <>
      <Pressable
        role="button"
        aria-label={koi ? `${label}: ${koi.name}` : label}
        onPress={() => setIsOpen(true)}
        className="min-h-[170px] flex-1 flex-row active:opacity-70"
      >
        {koi ? (
          <ParentCard
            parent={{
              koiId: koi.id,
              name: koi.name,
              variety: koi.variety,
              lengthCm,
            }}
            sex={sex}
          />
        ) : (
          <View className="flex-1 items-center justify-center gap-2 rounded-card border border-dashed border-inputBorder bg-surface p-3">
            <IconCircle
              name={sex === 'f' ? 'gender-female' : 'gender-male'}
              hue={sex === 'f' ? 'pink' : 'blue'}
              size={52}
            />
            <Text variant="strong" color="link" className="text-center">
              {label}
            </Text>
          </View>
        )}
      </Pressable>
      {isOpen && (
        <KoiPickerSheet
          title={label}
          koiList={candidates}
          value={koi?.id}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
