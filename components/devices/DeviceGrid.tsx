import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useDeviceStatus } from '@/hooks/useDeviceStatus';
import { useRecord } from '@/hooks/useRecords';
import { CHANNEL_STYLES } from '@/lib/devices/styles';
import type { DeviceContext } from '@/lib/devices/types';
import { TileControl } from './TileControl';

const GRID_CLASSES = 'flex-row flex-wrap gap-3';

const TILE_CLASSES = 'grow basis-2/5';

const SKELETON_TILE_COUNT = 6;

interface DeviceGridProps {
  contexts: readonly DeviceContext[];
  showsPond?: boolean;
}

export function DeviceGrid({ contexts, showsPond }: DeviceGridProps) {
  return (
    <View className={GRID_CLASSES}>
      {contexts.map((context) => (
        <DeviceTile
          key={context.device.id}
          context={context}
          showsPond={showsPond}
        />
      ))}
      {contexts.length % 2 === 1 && <View className={TILE_CLASSES} />}
    </View>
  );
}

export function DeviceGridSkeleton() {
  return (
    <SkeletonGroup className={GRID_CLASSES}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_item, index) => (
        <Card key={index} className={TILE_CLASSES}>
          <View className="gap-2.5 p-3">
            <View className="h-9 w-9 rounded-full bg-surfaceMuted" />
            <Skeleton className="h-3.5 w-1/2" />
            <Skeleton className="h-3 w-3/4" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

function DeviceTile({
  context,
  showsPond,
}: {
  context: DeviceContext;
  showsPond?: boolean;
}) {
  const navigation = useNavigation();
  const { device, equipment } = context;
  const { name, text, color, isOnline } = useDeviceStatus(context);
  const pond = useRecord('pond', showsPond ? equipment.pondId : undefined);
  const { icon, hue } = CHANNEL_STYLES[device.channel];
  return (
    <Card
      className={TILE_CLASSES}
      borderColor={color === 'red' ? 'redBorder' : 'border'}
    >
      <Pressable
        role="button"
        aria-label={[name, pond?.name, text].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Device', { deviceId: device.id })}
        className="grow p-3 active:bg-surfaceMuted"
      >
        <IconCircle name={icon} hue={isOnline ? hue : 'slate'} />
        <Text variant="bold" numberOfLines={2} className="pt-1.5">
          {name}
        </Text>
        <Text variant="small" color={color}>
          {text}
        </Text>
        {pond && (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            className="pt-0.5"
          >
            {pond.name}
          </Text>
        )}
      </Pressable>
      {/* Offline, the control shows the last confirmed state, dimmed, and refuses a press. */}
      <View
        pointerEvents="box-none"
        className={`absolute right-3 top-2 h-11 justify-center ${isOnline ? 'opacity-100' : 'opacity-40'}`}
      >
        <TileControl context={context} />
      </View>
    </Card>
  );
}
