import { PickerSheet } from '@/components/ui/PickerSheet';
import type { Koi } from '@/lib/sync/recordTypes';
import { useKoiOptions } from './pickerOptions';

interface KoiPickerSheetProps {
  title: string;
  koiList: readonly Koi[];
  value?: string;
  onChange(koiId: string): void;
  onClose(): void;
}

/** It is open while it is mounted, so a screen builds no options until they are shown. */
export function KoiPickerSheet({
  koiList,
  value,
  ...sheet
}: KoiPickerSheetProps) {
  const options = useKoiOptions(koiList);
  return <PickerSheet isOpen {...sheet} options={options} value={value} />;
}
