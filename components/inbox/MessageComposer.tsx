import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { MessageInput } from '@/components/ui/MessageInput';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSendMessage } from '@/hooks/useInbox';

/** Keeps the text until the server has it. */
export function MessageComposer({ threadId }: { threadId: string }) {
  const { t } = useTranslation('inbox');
  const sendMessage = useSendMessage(threadId);
  const [draft, setDraft] = useState('');
  const hasText = draft.trim() !== '';
  useDiscardGuard(hasText);

  async function sendDraft() {
    await sendMessage.mutateAsync(draft);
    // What was typed while the request was under way stays in the field.
    setDraft((text) =>
      text.startsWith(draft) ? text.slice(draft.length) : text
    );
  }

  return (
    <>
      <MessageInput
        placeholder={t('thread.placeholder')}
        value={draft}
        onChangeText={setDraft}
      />
      <IconButton
        variant="primary"
        icon="arrow-up"
        label={t('thread.send')}
        isDisabled={!hasText}
        onPress={sendDraft}
      />
    </>
  );
}
