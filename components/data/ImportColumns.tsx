import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import type { Schemas } from '@/lib/api/types';
import {
  assignColumn,
  IMPORT_FIELDS,
  type ImportColumn,
  type ImportField,
} from '@/lib/rules/importOptions';
import {
  DateOrderChoice,
  UnitChoice,
  YearChoice,
  type OptionsProps,
} from './ImportChoices';
import { UNIT_SYMBOLS, useFieldAppearance } from './importLabels';

interface ImportColumnsProps extends OptionsProps {
  preview: Schemas['ImportResponse'];
  /** True while `preview` still describes the previous options. */
  isStale: boolean;
}

/** How each column of the file is read. A tap corrects it. */
export function ImportColumns({
  preview,
  isStale,
  ...choice
}: ImportColumnsProps) {
  const { t } = useTranslation(['data', 'common']);
  const getAppearance = useFieldAppearance();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const openColumn = preview.columns.find(({ index }) => index === openIndex);
  const getTitle = ({ header, index }: ImportColumn) =>
    header || t('import.columnNumber', { number: index + 1 });

  function describeReading({ field, unit }: ImportColumn): string {
    const order =
      field === 'takenAt' &&
      preview.dateOrder &&
      t(`import.dateOrders.${preview.dateOrder}`);
    return [getAppearance(field).label, unit && UNIT_SYMBOLS[unit], order]
      .filter(Boolean)
      .join(' · ');
  }

  function changeField(column: ImportColumn, field: ImportField | null) {
    setOpenIndex(null);
    choice.onChange(assignColumn(choice.options, column, field));
  }

  return (
    <Section title={t('import.columns')} detail={t('import.columnsHint')}>
      <ListCard>
        {preview.columns.map((column) => (
          <ListRow
            key={column.index}
            icon={getAppearance(column.field).icon}
            hue={getAppearance(column.field).hue}
            title={getTitle(column)}
            subtitle={describeReading(column)}
            value={column.sample}
            onPress={() => !isStale && setOpenIndex(column.index)}
          />
        ))}
      </ListCard>
      {openColumn && (
        <Sheet
          isOpen
          title={getTitle(openColumn)}
          onClose={() => setOpenIndex(null)}
          footer={
            <Button
              label={t('common:actions.done')}
              className="flex-1"
              onPress={() => setOpenIndex(null)}
            />
          }
        >
          <SelectField<ImportField | null>
            label={t('import.readAs')}
            hint={
              openColumn.sample &&
              t('import.example', { example: openColumn.sample })
            }
            options={[...IMPORT_FIELDS, null].map((field) => ({
              value: field,
              ...getAppearance(field),
            }))}
            value={openColumn.field}
            onChange={(field) => changeField(openColumn, field)}
          />
          {openColumn.unitChoices.length > 0 && (
            <Field label={t('import.unit')}>
              <UnitChoice {...choice} column={openColumn} />
            </Field>
          )}
          {openColumn.field === 'takenAt' && (
            <Field label={t('import.dateOrder')}>
              <DateOrderChoice {...choice} detected={preview.dateOrder} />
            </Field>
          )}
          {openColumn.field === 'takenAt' && choice.options.year ? (
            <YearChoice {...choice} />
          ) : null}
        </Sheet>
      )}
    </Section>
  );
}
