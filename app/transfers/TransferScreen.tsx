import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKoiPondOptions } from '@/components/koi/pickerOptions';
import { MarketQueryScreen } from '@/components/market/MarketQueryScreen';
import { TransferContents } from '@/components/transfers/TransferContents';
import { TransferHero } from '@/components/transfers/TransferHero';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SelectField } from '@/components/ui/SelectField';
import { SkeletonList } from '@/components/ui/Skeleton';
import {
  useAbortTransfer,
  useAcceptTransfer,
  useTransfer,
} from '@/hooks/useTransfers';
import type { Schemas } from '@/lib/api/types';
import type { ScreenProps } from '@/lib/navigation/routes';
import { askConfirmation } from '@/lib/store/dialog';

interface TransferProps {
  transfer: Schemas['TransferDetail'];
}

export function TransferScreen({ route }: ScreenProps<'Transfer'>) {
  const { t } = useTranslation('transfers');
  return (
    <MarketQueryScreen
      query={useTransfer(route.params.transferId)}
      title={t('detailTitle')}
      missingTitle={t('gone.title')}
      missingMessage={t('gone.message')}
      skeleton={<SkeletonList count={1} imageHeight={180} />}
    >
      {(transfer) => <TransferContent transfer={transfer} />}
    </MarketQueryScreen>
  );
}

function TransferContent({ transfer }: TransferProps) {
  const { t } = useTranslation('transfers');
  const navigation = useNavigation();
  const accept = useAcceptTransfer(transfer.id);
  const pondOptions = useKoiPondOptions(null);
  const [chosenPondId, setChosenPondId] = useState<string | null>();
  const pondId =
    chosenPondId === undefined ? (pondOptions[0]?.value ?? null) : chosenPondId;
  const { ownKoiId: koiId, koiName } = transfer;
  const isPending = transfer.status === 'pending';
  const needsAnswer = isPending && transfer.isIncoming;

  const footer = isPending ? (
    <>
      <AbortButton transfer={transfer} isDisabled={accept.isPending} />
      {needsAnswer && (
        <Button
          icon="check"
          label={t('accept')}
          onPress={() => accept.mutateAsync(pondId)}
          className="flex-1"
        />
      )}
    </>
  ) : (
    koiId && (
      <Button
        icon="fish"
        label={t('open', { koi: koiName })}
        isBusy={accept.isPending}
        onPress={() =>
          navigation.navigate('KoiDetail', { koiId }, { pop: true })
        }
        className="flex-1"
      />
    )
  );

  return (
    <Screen overline={koiName} title={t('detailTitle')} footer={footer}>
      <ScreenScroll>
        <TransferHero transfer={transfer} />
        {needsAnswer && (
          <SelectField<string | null>
            label={t('pond')}
            hint={t('quarantineHint')}
            options={pondOptions}
            value={pondId}
            onChange={setChosenPondId}
          />
        )}
        {transfer.contents && <TransferContents contents={transfer.contents} />}
      </ScreenScroll>
    </Screen>
  );
}

function AbortButton({
  transfer,
  isDisabled,
}: TransferProps & { isDisabled: boolean }) {
  const { t } = useTranslation(['transfers', 'common']);
  const abort = useAbortTransfer(transfer.id);
  const action = transfer.isIncoming ? 'decline' : 'cancel';

  async function confirmAbort() {
    const isConfirmed = await askConfirmation({
      icon: 'close-circle-outline',
      title: t(`${action}.title`, { koi: transfer.koiName }),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.action`),
      cancelLabel: t('common:actions.notNow'),
      isDestructive: true,
    });
    if (isConfirmed) await abort.mutateAsync(action);
  }

  return (
    <Button
      variant="destructive"
      label={t(`${action}.action`)}
      isDisabled={isDisabled}
      onPress={confirmAbort}
      className="flex-1"
    />
  );
}
