import type { ReactNode } from 'react';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useEquipment } from '@/hooks/useEquipment';
import { listDeviceContexts } from '@/lib/devices/equipment';
import type { DeviceContext } from '@/lib/devices/types';

type Query<Data> = Parameters<typeof QueryContent<Data>>[0]['query'];

interface QueryScopeProps<Data> {
  title: string;
  /** Null data means that the resource was deleted. */
  query: Query<Data | null>;
  children(data: Data): ReactNode;
}

/** Renders a screen that needs a query's data, or a screen for that query's other states. */
export function QueryScope<Data>({
  title,
  query,
  children,
}: QueryScopeProps<Data>) {
  if (query.data === null) return <MissingRecordScreen title={title} />;
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <ScreenScroll>
        <QueryContent query={query}>{() => null}</QueryContent>
      </ScreenScroll>
    </Screen>
  );
}

export function DeviceScope({
  deviceId,
  ...props
}: { deviceId: string } & Omit<QueryScopeProps<DeviceContext>, 'query'>) {
  const query = useEquipment(
    (ponds) =>
      listDeviceContexts(ponds).find(({ device }) => device.id === deviceId) ??
      null
  );
  return <QueryScope query={query} {...props} />;
}
