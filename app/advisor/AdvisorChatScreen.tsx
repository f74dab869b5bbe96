import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Composer } from '@/components/advisor/Composer';
import { Conversation } from '@/components/advisor/Conversation';
import { DisclaimerBanner } from '@/components/advisor/DisclaimerBanner';
import { IconButton } from '@/components/ui/IconButton';
import { KeyboardAvoidingScreen } from '@/components/ui/KeyboardAvoidingScreen';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { removeQuestion, useAdvisorChat } from '@/hooks/useAdvisorChat';
import { useDeleteAdvisorThread } from '@/hooks/useAdvisorThreads';
import { useProfile } from '@/hooks/useSession';
import type { RouteParams, ScreenProps } from '@/lib/navigation/routes';
import { askConfirmation } from '@/lib/store/dialog';

export function AdvisorChatScreen({ route }: ScreenProps<'AdvisorChat'>) {
  const { t } = useTranslation();
  const profile = useProfile();
  if (!profile) return <MissingRecordScreen title={t('tabs.Advisor')} />;
  return <Chat key={route.params.threadId} {...route.params} />;
}

function Chat({ threadId }: RouteParams['AdvisorChat']) {
  const { t } = useTranslation(['advisor', 'common']);
  const navigation = useNavigation();
  const chat = useAdvisorChat(threadId);
  const deleteThread = useDeleteAdvisorThread(threadId, chat.messages);
  const thread = chat.query.data?.thread;
  const fallbackTitle = t(
    chat.query.data === null ? 'chat.newTitle' : 'chat.title'
  );

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      icon: 'trash-can-outline',
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteThread.mutateAsync();
    await Promise.all(
      chat.attempts.map(({ question }) => removeQuestion(question))
    );
    navigation.goBack();
  }

  return (
    <KeyboardAvoidingScreen
      overline={t('common:tabs.Advisor')}
      title={thread?.title ?? fallbackTitle}
      actions={
        thread && (
          <IconButton
            icon="trash-can-outline"
            label={t('delete.action')}
            onPress={confirmDeletion}
          />
        )
      }
      footer={<Composer chat={chat} />}
    >
      <DisclaimerBanner />
      <Conversation chat={chat} />
    </KeyboardAvoidingScreen>
  );
}
