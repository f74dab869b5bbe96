import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconCircle } from '@/components/ui/Icon';
import { SyncMark } from '@/components/ui/SyncMark';
import { Text } from '@/components/ui/Text';
import { WaterValueChips } from '@/components/water/WaterValueChips';
import { useFormatter } from '@/hooks/useFormatter';
import { usePhotoSource } from '@/hooks/usePhotos';
import { useRecords } from '@/hooks/useRecords';
import { joinParts } from '@/lib/format/text';
import type { TimelineEntry } from '@/lib/rules/koiTimeline';
import type { Photo } from '@/lib/sync/recordTypes';
import { ENTRY_STYLES } from './entryStyles';

interface TimelineRowProps {
  entry: TimelineEntry;
  /** Ends the line that joins the rows. */
  isLast: boolean;
  maxLineCount?: number;
  /** Undefined for a read-only entry. */
  onPress: (() => void) | undefined;
}

const ROW_CLASSES = 'flex-row gap-3 px-3';

export function TimelineRow({
  entry,
  isLast,
  maxLineCount,
  onPress,
}: TimelineRowProps) {
  const formatter = useFormatter();
  const { title, detail } = useEntryText(entry);
  const { icon, hue } = ENTRY_STYLES[entry.kind];

  const content = (
    <>
      <View className="items-center">
        <IconCircle name={icon} hue={hue} />
        {!isLast && (
          <View className="my-1 w-0.5 flex-1 rounded-full bg-border" />
        )}
      </View>
      <View className="min-h-14 flex-1 gap-0.5 pb-4">
        <View
          className={`flex-row flex-wrap items-center justify-between gap-x-2 ${detail ? '' : 'min-h-9 content-center'}`}
        >
          <Text variant="strong" className="shrink">
            {title}
          </Text>
          <Text variant="small" color="textSecondary">
            {formatter.formatDay(entry.date)}
          </Text>
        </View>
        {detail ? (
          <Text
            variant="small"
            color="textSecondary"
            numberOfLines={maxLineCount}
          >
            {detail}
          </Text>
        ) : null}
        {entry.kind === 'photo' && <Thumbnail photo={entry.record} />}
        {entry.kind === 'waterTest' && (
          <WaterValueChips values={entry.record} />
        )}
        <SyncMark recordId={entry.id} />
      </View>
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${ROW_CLASSES} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}

function Thumbnail({ photo }: { photo: Photo }) {
  return (
    <View className="h-24 w-36 overflow-hidden rounded-field bg-surfaceMuted">
      <Image
        source={usePhotoSource(photo, 'thumbnail')}
        alt=""
        style={{ flex: 1 }}
      />
    </View>
  );
}

function useEntryText(entry: TimelineEntry): {
  title: string;
  detail?: string;
} {
  const { t } = useTranslation(['koi', 'journal']);
  const formatter = useFormatter();
  const ponds = useRecords('pond');
  const getPondName = (pondId: string | null) =>
    ponds.find(({ id }) => id === pondId)?.name;
  const title = t(`history.kinds.${entry.kind}`);

  switch (entry.kind) {
    case 'measurement': {
      const { lengthCm, weightG, method } = entry.record;
      const values = [
        formatter.formatQuantity('length', lengthCm),
        weightG && formatter.formatQuantity('weight', weightG),
      ];
      return {
        title: joinParts(values),
        detail: t(`methods.${method}`),
      };
    }
    case 'move': {
      const destination = getPondName(entry.record.pondId) ?? entry.record.text;
      const origin = getPondName(entry.record.fromPondId);
      return {
        title: destination
          ? t('history.movedTo', { name: destination })
          : t('history.movedOut'),
        detail: origin && t('history.movedFrom', { name: origin }),
      };
    }
    case 'treatment':
      return {
        title:
          'at' in entry.record
            ? t('journal:pondTreatment', {
                pond: getPondName(entry.record.pondId),
              })
            : title,
        detail: entry.record.text ?? undefined,
      };
    case 'note':
    case 'transfer':
      return { title, detail: entry.record.text };
    case 'waterTest':
      return {
        title,
        detail: t('history.previousPond', { name: entry.record.pondName }),
      };
    default:
      return { title };
  }
}
