import { useMemo } from 'react';
import { createFormatter, type Formatter } from '@/lib/format/formatter';
import { i18n } from '@/lib/i18n';
import { useSettingsStore } from '@/lib/store/settings';

export function useFormatter(): Formatter {
  const preferences = useSettingsStore((state) => state.preferences);
  return useMemo(
    () => createFormatter(preferences, i18n.getFixedT(preferences.language)),
    [preferences]
  );
}
