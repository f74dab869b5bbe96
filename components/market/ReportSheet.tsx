import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { UseMutationResult } from '@tanstack/react-query';
import type { Schemas } from '@/lib/api/types';
import { TEXT_LIMITS } from '@/lib/generated/textLimits';
import { translateError } from '@/lib/i18n/errorMessages';
import { showToast } from '@/lib/store/toast';

const REASONS = ['scam', 'abuse', 'animalWelfare', 'other'] as const;

interface ReportSheetProps {
  report: UseMutationResult<unknown, Error, Schemas['ReportRequest']>;
  hint?: string;
  onClose(): void;
}

/** Open while it is mounted. */
export function ReportSheet({ report, hint, onClose }: ReportSheetProps) {
  const { t } = useTranslation('market');
  const [reason, setReason] = useState<(typeof REASONS)[number]>();
  const [text, setText] = useState('');

  function confirmReport() {
    onClose();
    showToast(t('report.sent'));
  }

  return (
    <Sheet
      isOpen
      title={t('report.title')}
      onClose={onClose}
      hasChanges={text.trim() !== ''}
      footer={
        <Button
          label={t('report.send')}
          isDisabled={!reason}
          isBusy={report.isPending}
          onPress={() =>
            reason &&
            report.mutate({ reason, text }, { onSuccess: confirmReport })
          }
          className="flex-1"
        />
      }
    >
      <ListCard>
        {REASONS.map((value) => (
          <ListRow
            key={value}
            title={t(`report.${value}`)}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </ListCard>
      <TextField
        label={t('report.details')}
        hint={hint}
        multiline
        maxLength={TEXT_LIMITS.note}
        value={text}
        onChangeText={setText}
      />
      {report.error && <FieldError message={translateError(report.error)} />}
    </Sheet>
  );
}
