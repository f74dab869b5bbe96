import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { TransferContents } from '@/components/transfers/TransferContents';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListRow } from '@/components/ui/ListRow';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useThread } from '@/hooks/useInbox';
import { useKoi } from '@/hooks/useKoi';
import { useMarketText } from '@/hooks/useMarketText';
import { useProfile } from '@/hooks/useSession';
import { useStartTransfer, useTransferPreview } from '@/hooks/useTransfers';
import { createResolver } from '@/lib/forms/resolver';
import { createEmailSchema } from '@/lib/forms/schemas';
import type { ScreenProps } from '@/lib/navigation/routes';
import { askConfirmation } from '@/lib/store/dialog';

export function TransferFormScreen({
  route,
  navigation,
}: ScreenProps<'TransferForm'>) {
  const { t } = useTranslation(['transfers', 'inbox']);
  const { koiId, threadId } = route.params;
  const thread = useThread(threadId).data;
  const buyerName = useMarketText().getKeeperName(thread?.otherName ?? null);
  const koi = useKoi(koiId);
  const ownEmail = useProfile()?.email;
  const preview = useTransferPreview(koiId);
  const startTransfer = useStartTransfer();
  const emailSchema = createEmailSchema().refine(
    (email) => email.toLowerCase() !== ownEmail,
    t('errors.transferToSelf')
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: createResolver(z.object({ email: emailSchema })),
    defaultValues: { email: '' },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  if (!koi) return <MissingRecordScreen title={t('detailTitle')} />;

  const confirmTransfer = async (
    name: string,
    recipient: { toEmail: string } | { threadId: string }
  ) => {
    const isConfirmed = await askConfirmation({
      icon: 'swap-horizontal',
      title: t('form.confirmTitle', { koi: koi.name }),
      message: t('form.confirmMessage', { name }),
      confirmLabel: t('transfer'),
    });
    if (!isConfirmed) return;
    const { id } = await startTransfer.mutateAsync({ koiId, ...recipient });
    allowLeaving();
    navigation.replace('Transfer', { transferId: id });
  };

  return (
    <FormScreen
      overline={koi.name}
      title={t('detailTitle')}
      submit={{
        icon: 'swap-horizontal',
        label: t('form.submit'),
        isDisabled: !preview.data,
        onPress: threadId
          ? () => confirmTransfer(buyerName, { threadId })
          : handleSubmit(({ email }) =>
              confirmTransfer(email, { toEmail: email })
            ),
      }}
    >
      {threadId ? (
        <Card>
          <ListRow
            icon="account-outline"
            title={buyerName}
            subtitle={t('inbox:thread.buyer')}
          />
        </Card>
      ) : (
        <FormTextField
          control={control}
          name="email"
          icon="email-outline"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          label={t('form.email')}
          hint={t('form.emailHint')}
        />
      )}
      <QueryContent query={preview} skeleton={<SkeletonList count={5} />}>
        {(contents) => <TransferContents contents={contents} />}
      </QueryContent>
      <Notice message={t('form.notice')} />
    </FormScreen>
  );
}
