import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormNumberField } from '@/components/ui/FormFields';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import { useFormatter } from '@/hooks/useFormatter';
import { createPortionSchema } from '@/lib/devices/forms';
import type { DeviceContext } from '@/lib/devices/types';
import { createResolver } from '@/lib/forms/resolver';
import { translateError } from '@/lib/i18n/errorMessages';

export function FeedNowButton({
  context,
  isCompact,
}: {
  context: DeviceContext;
  isCompact?: boolean;
}) {
  const { t } = useTranslation('devices');
  const [isOpen, setIsOpen] = useState(false);
  const button = {
    icon: 'play',
    label: t('feed.now'),
    onPress: () => setIsOpen(true),
  } as const;
  return (
    <>
      {isCompact ? (
        <IconButton variant="tinted" {...button} />
      ) : (
        <Button {...button} />
      )}
      <Sheet
        isOpen={isOpen}
        title={t('feed.now')}
        onClose={() => setIsOpen(false)}
      >
        <PortionForm context={context} onDone={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

function PortionForm({
  context,
  onDone,
}: {
  context: DeviceContext;
  onDone(): void;
}) {
  const { t } = useTranslation('devices');
  const formatter = useFormatter();
  const { startRun } = useDeviceActions(context);
  const { control, handleSubmit, setError } = useForm({
    resolver: createResolver(createPortionSchema(formatter)),
    defaultValues: {
      grams: formatter.formatInput(
        'decimal',
        context.device.schedules[0]?.grams
      ),
    },
  });
  const startFeed = handleSubmit(({ grams }) =>
    startRun(grams).then(onDone, (error) =>
      setError('grams', { message: translateError(error) })
    )
  );
  return (
    <>
      <FormNumberField
        control={control}
        name="grams"
        quantity="decimal"
        suffix="g"
        label={t('feed.portion')}
      />
      <Button icon="grain" label={t('feed.now')} onPress={() => startFeed()} />
    </>
  );
}
