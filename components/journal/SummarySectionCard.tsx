import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { SummarySection } from '@/hooks/usePondSummary';

const COLLAPSED_LINE_COUNT = 10;

export function SummarySectionCard({ title, lines }: SummarySection) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownLines = isExpanded ? lines : lines.slice(0, COLLAPSED_LINE_COUNT);
  return (
    <Section title={title}>
      <ListCard>
        {shownLines.map(({ label, text }, index) => (
          <View
            key={index}
            accessible
            className="flex-row flex-wrap items-baseline justify-between gap-x-4 px-3 py-2.5"
          >
            {label !== null && (
              <Text variant="strong" className="shrink">
                {label}
              </Text>
            )}
            <Text variant="small" color="textSecondary" className="shrink">
              {text}
            </Text>
          </View>
        ))}
      </ListCard>
      {shownLines.length < lines.length && (
        <Button
          isCompact
          variant="outline"
          label={t('actions.showAll', { number: lines.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
