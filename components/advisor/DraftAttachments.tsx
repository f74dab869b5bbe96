import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KoiPortrait } from '@/components/koi/KoiPortrait';
import { IconCircle } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PhotoTile } from '@/components/ui/PhotoTile';
import { Text } from '@/components/ui/Text';
import type { AdvisorChat } from '@/hooks/useAdvisorChat';
import { useAttachments } from '@/hooks/useAttachments';
import { useFormatter } from '@/hooks/useFormatter';
import type { PressHandler } from '@/hooks/usePressHandler';

/** What will go with the next question. A record that has been deleted can still be removed. */
export function DraftAttachments({
  chat: { draft, changeDraft, setPhoto },
}: {
  chat: AdvisorChat;
}) {
  const { t } = useTranslation(['advisor', 'common']);
  const { formatDay } = useFormatter();
  const { photo, koi, waterTest } = useAttachments(draft);
  if (!draft.photoId && !draft.koiId && !draft.waterTestId) return null;

  const missingLabel = t('common:states.missing');
  return (
    <View className="flex-row flex-wrap gap-2">
      {draft.photoId && (
        <AttachmentChip
          label={t('attach.photo')}
          onRemove={() => setPhoto(null)}
        >
          {photo && (
            <PhotoTile
              photo={photo}
              label={t('attach.photo')}
              className="h-9 w-9"
            />
          )}
        </AttachmentChip>
      )}
      {draft.koiId && (
        <AttachmentChip
          label={koi?.name ?? missingLabel}
          onRemove={() => changeDraft({ koiId: undefined })}
        >
          {koi && <KoiPortrait koi={koi} className="h-9 w-9 rounded-field" />}
        </AttachmentChip>
      )}
      {draft.waterTestId && (
        <AttachmentChip
          label={
            waterTest
              ? `${waterTest.pondName} · ${formatDay(waterTest.values.takenAt)}`
              : missingLabel
          }
          onRemove={() => changeDraft({ waterTestId: undefined })}
        >
          <IconCircle name="test-tube" />
        </AttachmentChip>
      )}
    </View>
  );
}

interface AttachmentChipProps {
  label: string;
  onRemove: PressHandler;
  children: ReactNode;
}

function AttachmentChip({ label, onRemove, children }: AttachmentChipProps) {
  const { t } = useTranslation();
  return (
    <View className="max-w-full flex-row items-center rounded-control bg-surfaceMuted pl-1">
      {children}
      <Text variant="label" numberOfLines={1} className="shrink pl-2">
        {label}
      </Text>
      <IconButton
        variant="plain"
        icon="close"
        label={`${t('actions.remove')}: ${label}`}
        onPress={onRemove}
      />
    </View>
  );
}
