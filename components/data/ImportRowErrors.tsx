import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import type { Schemas } from '@/lib/api/types';
import { useFieldAppearance } from './importLabels';

const INLINE_ERROR_COUNT = 3;

type RowError = Schemas['ImportRowError'];

export function ImportRowErrors({ errors }: { errors: readonly RowError[] }) {
  const { t } = useTranslation(['data', 'common']);
  const [isListOpen, setIsListOpen] = useState(false);
  if (errors.length === 0) return null;
  return (
    <Section title={t('import.rowErrors')}>
      <ListCard>
        {errors.slice(0, INLINE_ERROR_COUNT).map((error) => (
          <RowErrorRow key={error.line} error={error} />
        ))}
        {errors.length > INLINE_ERROR_COUNT && (
          <Button
            variant="link"
            isCompact
            label={t('common:actions.showAll', { number: errors.length })}
            onPress={() => setIsListOpen(true)}
          />
        )}
      </ListCard>
      <Sheet
        isOpen={isListOpen}
        title={t('import.rowErrors')}
        isScrollable={false}
        onClose={() => setIsListOpen(false)}
      >
        <FlatList
          data={errors}
          keyExtractor={({ line }) => String(line)}
          renderItem={({ item }) => <RowErrorRow error={item} />}
        />
      </Sheet>
    </Section>
  );
}

function RowErrorRow({
  error: { line, code, field, value },
}: {
  error: RowError;
}) {
  const { t } = useTranslation('data');
  const getAppearance = useFieldAppearance();
  return (
    <ListRow
      icon="alert-outline"
      hue="amber"
      title={t('import.line', { line })}
      subtitle={t(`import.reasons.${code}`, {
        value,
        field: getAppearance(field).label,
      })}
    />
  );
}
