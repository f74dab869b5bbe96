import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useColors } from '@/hooks/useColors';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSendMessage } from '@/hooks/useInbox';
import { TEXT_LIMITS } from '@/lib/generated/textLimits';

/** Keeps the text until the server has it. */
export function MessageComposer({ threadId }: { threadId: string }) {
  const { t } = useTranslation('inbox');
  const colors = useColors();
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
      <TextInput
        multiline
        aria-label={t('thread.placeholder')}
        placeholder={t('thread.placeholder')}
        placeholderTextColor={colors.textSecondary}
        maxLength={TEXT_LIMITS.note}
        maxFontSizeMultiplier={2}
        value={draft}
        onChangeText={setDraft}
        className="max-h-32 min-h-11 min-w-0 flex-1 rounded-sheet border border-inputBorder px-4 py-2.5 text-input text-text outline-none"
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
