/** Options for `PickerSheet` and `SelectField`. */
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickerOption } from '@/components/ui/PickerSheet';
import { useRecords } from '@/hooks/useRecords';
import { useVarietyName } from '@/hooks/useVarietyName';
import { joinParts } from '@/lib/format/text';
import { VARIETIES } from '@/lib/generated/varieties';
import { getVarietySearchText } from '@/lib/rules/varieties';
import type { Koi } from '@/lib/sync/recordTypes';
import { KoiPortrait } from './KoiPortrait';
import { VarietyPortrait } from './VarietyPortrait';

export function useVarietyOptions(): PickerOption<string>[] {
  const { t } = useTranslation('koi');
  const getVarietyName = useVarietyName();
  return useMemo(
    () =>
      VARIETIES.map(({ id, name, japaneseName, colours }) => {
        const label = getVarietyName(id);
        const otherName = label === japaneseName ? name : japaneseName;
        const colourNames = colours
          .map((colour) => t(`colours.${colour}`))
          .join(t('listSeparator'));
        return {
          value: id,
          label,
          description:
            id === 'other' ? undefined : `${otherName} · ${colourNames}`,
          keywords: [getVarietySearchText(id)],
          leading: (
            <VarietyPortrait
              variety={id}
              pose="wide"
              className="h-11 w-20 rounded-field"
            />
          ),
        };
      }),
    [t, getVarietyName]
  );
}

export function useKoiOptions(koiList: readonly Koi[]): PickerOption<string>[] {
  const getVarietyName = useVarietyName();
  return useMemo(
    () =>
      koiList.map((koi) => ({
        value: koi.id,
        label: koi.name,
        description: joinParts([getVarietyName(koi.variety), koi.birthYear]),
        keywords: [getVarietySearchText(koi.variety)],
        leading: <KoiPortrait koi={koi} className="h-11 w-11 rounded-field" />,
      })),
    [koiList, getVarietyName]
  );
}

/** The unarchived ponds, `selectedPondId` even if it is archived, and "No pond" as null. */
export function useKoiPondOptions(
  selectedPondId: string | null
): PickerOption<string | null>[] {
  const { t } = useTranslation('koi');
  const ponds = useRecords('pond').filter(
    ({ id, archivedAt }) => !archivedAt || id === selectedPondId
  );
  return [
    ...ponds.map(
      ({ id, name }) =>
        ({ value: id, label: name, icon: 'waves', hue: 'cyan' }) as const
    ),
    {
      value: null,
      label: t('noPond'),
      icon: 'water-off-outline',
      hue: 'slate',
    },
  ];
}
