import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useSession';
import { useClaimPurchase, useMonthlyPrice } from '@/hooks/useSubscription';
import { ApiError } from '@/lib/api/errors';
import { translateError } from '@/lib/i18n/errorMessages';
import { getServices } from '@/lib/services/registry';
import { showToast } from '@/lib/store/toast';
import { useState, type ReactNode } from 'react';

type StoreAction = 'purchase' | 'restore';

interface PurchaseActionsProps {
  onUpgraded?(): void;
  /** A button beside Restore purchase. */
  children?: ReactNode;
}

/** Buying and restoring Premium, or the reason why this account or build cannot. */
export function PurchaseActions({
  onUpgraded,
  children,
}: PurchaseActionsProps) {
  const { t } = useTranslation(['subscription', 'upgrade']);
  const { billing } = getServices();
  const profile = useProfile();
  const { data: price } = useMonthlyPrice();
  const claim = useClaimPurchase();
  const [action, setAction] = useState<StoreAction>();

  if (!billing || !profile) {
    return (
      <View className="gap-1">
        <Notice message={t('upgrade:cannotBuy')} />
        <View className="flex-row">{children}</View>
      </View>
    );
  }

  const runAction = (nextAction: StoreAction) => {
    setAction(nextAction);
    const pendingReceipt =
      nextAction === 'purchase'
        ? billing.purchase(profile.id)
        : billing.findPurchase();
    claim.mutateAsync(pendingReceipt).then(
      (isClaimed) => {
        if (!isClaimed) return;
        onUpgraded?.();
        showToast(t('purchase.done'));
      },
      // `claim.error` shows the failure.
      () => undefined
    );
  };

  return (
    <View className="gap-2">
      {claim.error && <PurchaseFailure error={claim.error} />}
      {action === 'restore' && claim.data === false && (
        <Notice hue="slate" message={t('purchase.nothingToRestore')} />
      )}
      <Button
        label={price ? t('purchase.buyFor', { price }) : t('purchase.buy')}
        isBusy={claim.isPending && action === 'purchase'}
        isDisabled={claim.isPending && action === 'restore'}
        onPress={() => runAction('purchase')}
      />
      <Text variant="small" color="textSecondary" className="text-center">
        {t('purchase.terms')}
      </Text>
      <View className="flex-row">
        {children}
        <Button
          variant="link"
          isCompact
          label={t('purchase.restore')}
          isBusy={claim.isPending && action === 'restore'}
          isDisabled={claim.isPending && action === 'purchase'}
          onPress={() => runAction('restore')}
          className="flex-auto"
        />
      </View>
    </View>
  );
}

function PurchaseFailure({ error }: { error: Error }) {
  const { t } = useTranslation('subscription');
  const isUnconfirmed = error instanceof ApiError && error.isTransient;
  return (
    <Notice
      hue="amber"
      icon="alert"
      message={
        isUnconfirmed ? t('purchase.unconfirmed') : translateError(error)
      }
    />
  );
}
