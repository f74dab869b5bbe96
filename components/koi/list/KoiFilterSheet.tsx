import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { DEFAULT_LIST_OPTIONS, type KoiList } from '@/hooks/useKoiList';
import {
  filterKoi,
  KOI_SORT_ORDERS,
  searchKoi,
  SEXES,
  type KoiFilter,
} from '@/lib/rules/koiFilter';
import { usePondFilterOptions, useVarietyFilterOptions } from './filterOptions';

/** Open while it is mounted. Its choices are a draft until they are applied. */
export function KoiFilterSheet({
  list,
  onClose,
}: {
  list: KoiList;
  onClose(): void;
}) {
  const { t } = useTranslation(['koi', 'common']);
  const [draft, setDraft] = useState(list.options);
  const pondOptions = usePondFilterOptions(list);
  const varietyOptions = useVarietyFilterOptions(list);
  const listedKoi = draft.showsPastKoi ? list.pastKoi : list.currentKoi;
  const matchCount = searchKoi(
    filterKoi(listedKoi, draft.filter),
    list.query
  ).length;
  const anyOption = { value: null, label: t('filter.all') };

  function changeFilter(change: Partial<KoiFilter>) {
    setDraft({ ...draft, filter: { ...draft.filter, ...change } });
  }

  function applyDraft() {
    list.setOptions(draft);
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={t('filter.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="tinted"
            label={t('common:actions.reset')}
            onPress={() => setDraft(DEFAULT_LIST_OPTIONS)}
          />
          <Button
            label={t('filter.apply', { count: matchCount })}
            onPress={applyDraft}
            className="flex-1"
          />
        </>
      }
    >
      {list.pastKoi.length > 0 && (
        <SegmentedControl
          label={t('list.title')}
          options={(['current', 'past'] as const).map((value) => ({
            value,
            label: t(`filter.${value}`),
          }))}
          value={draft.showsPastKoi ? 'past' : 'current'}
          onChange={(value) =>
            setDraft({ ...draft, showsPastKoi: value === 'past' })
          }
        />
      )}
      <ChipField
        label={t('filter.sortBy')}
        options={KOI_SORT_ORDERS.map((value) => ({
          value,
          label: t(`filter.orders.${value}`),
        }))}
        value={draft.sortOrder}
        onChange={(sortOrder) => setDraft({ ...draft, sortOrder })}
      />
      <ChipField
        label={t('fields.pond')}
        options={[anyOption, ...pondOptions]}
        value={draft.filter.pondId}
        onChange={(pondId) => changeFilter({ pondId })}
      />
      <ChipField
        label={t('fields.sex')}
        options={[
          anyOption,
          ...SEXES.map((value) => ({ value, label: t(`sex.${value}`) })),
        ]}
        value={draft.filter.sex}
        onChange={(sex) => changeFilter({ sex })}
      />
      <SelectField
        label={t('fields.variety')}
        options={varietyOptions}
        value={draft.filter.variety}
        onChange={(variety) => changeFilter({ variety })}
      />
    </Sheet>
  );
}

function ChipField<Value extends string | null>({
  label,
  ...choice
}: { label: string } & ComponentProps<typeof ChipGroup<Value>>) {
  return (
    <Field label={label}>
      <ChipGroup {...choice} />
    </Field>
  );
}
