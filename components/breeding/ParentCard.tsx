import { View } from 'react-native';
import { KoiPortrait } from '@/components/koi/KoiPortrait';
import { SexIcon } from '@/components/koi/SexIcon';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useKoi } from '@/hooks/useKoi';
import { useVarietyName } from '@/hooks/useVarietyName';
import type { PairingAnalysis } from '@/lib/api/services/pairings';

type Parent = Pick<
  PairingAnalysis['female'],
  'koiId' | 'name' | 'variety' | 'lengthCm'
>;

interface ParentPortraitProps {
  parent: Parent;
  sex: 'f' | 'm';
  className: string;
  pose?: 'wide';
}

/** The male faces the female. A parent that has been deleted keeps its variety's artwork. */
export function ParentPortrait({
  parent,
  sex,
  ...portrait
}: ParentPortraitProps) {
  const coverPhotoId = useKoi(parent.koiId)?.coverPhotoId ?? null;
  return (
    <KoiPortrait
      koi={{ id: parent.koiId, variety: parent.variety, coverPhotoId }}
      isMirrored={sex === 'm'}
      {...portrait}
    />
  );
}

export function ParentCard({
  parent,
  sex,
}: {
  parent: Parent;
  sex: 'f' | 'm';
}) {
  const { formatQuantity } = useFormatter();
  const getVarietyName = useVarietyName();
  const length = parent.lengthCm && formatQuantity('length', parent.lengthCm);
  return (
    <Card className="flex-1">
      <ParentPortrait parent={parent} sex={sex} pose="wide" className="h-28" />
      <View className="px-3 py-2">
        <View className="flex-row flex-wrap items-center justify-between gap-x-1">
          <View className="max-w-full flex-row items-center gap-1">
            <Text variant="bold" numberOfLines={1} className="shrink">
              {parent.name}
            </Text>
            <SexIcon sex={sex} />
          </View>
          {length ? <Text variant="label">{length}</Text> : null}
        </View>
        <Text variant="small" color="textSecondary">
          {getVarietyName(parent.variety)}
        </Text>
      </View>
    </Card>
  );
}
