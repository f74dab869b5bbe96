import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getVariety } from '@/lib/rules/varieties';

/** Returns a function that names a variety in the keeper's language. */
export function useVarietyName(): (varietyId: string) => string {
  const { t, i18n } = useTranslation('koi');
  return useCallback(
    (varietyId) => {
      const { id, name, japaneseName } = getVariety(varietyId);
      if (id === 'other') return t('variety.other');
      return i18n.language === 'ja' ? japaneseName : name;
    },
    [t, i18n.language]
  );
}
