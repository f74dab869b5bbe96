import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useKoiAccess } from '@/hooks/useKoi';
import { openUpgradeSheet } from '@/lib/store/upgrade';
import type { Koi } from '@/lib/sync/recordTypes';

/** Renders `children` if `koi` accepts new measurements, and otherwise says why it does not. */
export function KoiAccessGate({
  koi,
  children,
}: {
  koi: Koi;
  children: ReactNode;
}) {
  const { t } = useTranslation('measure');
  const access = useKoiAccess(koi);
  if (access === 'editable') return children;
  return (
    <EmptyState
      icon="lock-outline"
      hue="slate"
      title={t('locked.title', { name: koi.name })}
      message={t(`locked.${access}`)}
      action={
        access === 'planLocked'
          ? {
              label: t('locked.upgrade'),
              onPress: () => openUpgradeSheet('readOnly'),
            }
          : undefined
      }
    />
  );
}
