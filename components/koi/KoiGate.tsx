import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useKoi, useKoiAccess, type KoiAccess } from '@/hooks/useKoi';
import { openUpgradeSheet } from '@/lib/store/upgrade';
import type { Koi } from '@/lib/sync/recordTypes';

interface KoiGateProps {
  koiId: string;
  /** The title of the screen that stands in for `children`. */
  title: string;
  /** The accesses for which `children` is withheld. */
  deniedAccess?: readonly KoiAccess[];
  children(koi: Koi): ReactNode;
}

export const READ_ONLY_ACCESS = ['planLocked', 'transferred'] as const;

/** Renders a screen about one koi, or the reason why it is unavailable. */
export function KoiGate({ koiId, ...props }: KoiGateProps) {
  const koi = useKoi(koiId);
  if (!koi) return <MissingRecordScreen title={props.title} />;
  return <AccessGate key={koi.id} koi={koi} {...props} />;
}

function AccessGate({
  koi,
  title,
  deniedAccess = [],
  children,
}: Omit<KoiGateProps, 'koiId'> & { koi: Koi }) {
  const access = useKoiAccess(koi);
  if (!deniedAccess.includes(access)) return children(koi);
  return (
    <Screen overline={koi.name} title={title}>
      <ScreenScroll>
        <ReadOnlyNotice access={access} />
      </ScreenScroll>
    </Screen>
  );
}

export function ReadOnlyNotice({ access }: { access: KoiAccess }) {
  const { t } = useTranslation('koi');
  if (access === 'editable') return null;
  const text = {
    title: t(`readOnly.${access}.title`),
    message: t(`readOnly.${access}.message`),
  };
  if (access === 'transferred')
    return <Notice icon="swap-horizontal" hue="slate" {...text} />;
  return (
    <Notice icon="lock-outline" hue="amber" {...text}>
      <Button
        isCompact
        variant="outline"
        label={t('readOnly.upgrade')}
        onPress={() => openUpgradeSheet('readOnly')}
      />
    </Notice>
  );
}
