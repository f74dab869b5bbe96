import type { ReactNode } from 'react';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useKoi, useKoiAccess, type KoiAccess } from '@/hooks/useKoi';
import type { Koi } from '@/lib/sync/recordTypes';
import { ReadOnlyNotice } from './ReadOnlyNotice';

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
