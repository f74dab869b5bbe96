import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { MessageInput } from '@/components/ui/MessageInput';
import { PhotoOriginSheet } from '@/components/ui/PhotoOriginSheet';
import type { AdvisorChat } from '@/hooks/useAdvisorChat';
import { DraftAttachments } from './DraftAttachments';
import { RecordAttachmentSheet } from './RecordAttachmentSheet';

export function Composer({ chat }: { chat: AdvisorChat }) {
  const { t } = useTranslation('advisor');
  const [openSheet, setOpenSheet] = useState<'photo' | 'record'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <View className="flex-1 gap-2">
      <DraftAttachments chat={chat} />
      <View className="flex-row items-end gap-1.5">
        <IconButton
          variant="tinted"
          icon="camera-outline"
          label={t('attach.addPhoto')}
          onPress={() => setOpenSheet('photo')}
        />
        <IconButton
          variant="tinted"
          icon="paperclip"
          label={t('attach.addRecord')}
          onPress={() => setOpenSheet('record')}
        />
        <MessageInput
          placeholder={t('chat.placeholder')}
          value={chat.draft.text}
          onChangeText={(text) => chat.changeDraft({ text })}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('chat.send')}
          isDisabled={!chat.canSend}
          onPress={chat.sendDraft}
        />
      </View>
      <PhotoOriginSheet
        isOpen={openSheet === 'photo'}
        onClose={closeSheet}
        onPicked={([photo]) => chat.setPhoto(photo)}
      />
      {openSheet === 'record' && (
        <RecordAttachmentSheet
          onClose={closeSheet}
          onAttach={chat.changeDraft}
        />
      )}
    </View>
  );
}
