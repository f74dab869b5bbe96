import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useCloseListing } from '@/hooks/useListings';
import { askConfirmation } from '@/lib/store/dialog';
import { showToast } from '@/lib/store/toast';

const CLOSURES = [
  { status: 'sold', icon: 'check-decagram-outline', isDestructive: false },
  { status: 'withdrawn', icon: 'tag-off-outline', isDestructive: true },
] as const;

interface CloseListingRowsProps {
  listingId: string;
  onClosed(): void;
}

/** "Mark as sold" and "Withdraw", each behind a confirmation. */
export function CloseListingRows({
  listingId,
  onClosed,
}: CloseListingRowsProps) {
  const { t } = useTranslation('market');
  const closeListing = useCloseListing(listingId);

  async function confirmClosure({
    status,
    ...style
  }: (typeof CLOSURES)[number]) {
    const isConfirmed = await askConfirmation({
      ...style,
      title: t(`close.${status}.title`),
      message: t(`close.${status}.message`),
      confirmLabel: t(`close.${status}.action`),
    });
    if (!isConfirmed) return;
    await closeListing.mutateAsync(status);
    showToast(t(`close.${status}.done`));
    onClosed();
  }

  return (
    <ListCard>
      {CLOSURES.map((closure) => (
        <ListRow
          key={closure.status}
          icon={closure.icon}
          hue="green"
          isDestructive={closure.isDestructive}
          title={t(`close.${closure.status}.action`)}
          onPress={() => confirmClosure(closure)}
        />
      ))}
    </ListCard>
  );
}
