import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DisclaimerBanner } from '@/components/advisor/DisclaimerBanner';
import { FindVetRow } from '@/components/advisor/FindVetRow';
import { ThreadList } from '@/components/advisor/ThreadList';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SignedOutState } from '@/components/ui/SignedOutState';
import { createThreadId, useSendQuestion } from '@/hooks/useAdvisorQuestions';
import { useProfile } from '@/hooks/useSession';

export function AdvisorScreen() {
  const { t } = useTranslation(['advisor', 'common']);
  const navigation = useNavigation();
  const profile = useProfile();
  const { askInThread } = useSendQuestion();

  function startThread(text?: string) {
    const threadId = createThreadId();
    if (text) askInThread(threadId, { text });
    navigation.navigate('AdvisorChat', { threadId });
  }

  return (
    <Screen
      overline={t('home.overline')}
      title={t('common:tabs.Advisor')}
      leading="none"
      actions={
        profile && (
          <IconButton
            icon="plus"
            label={t('chat.newTitle')}
            onPress={() => startThread()}
          />
        )
      }
    >
      <DisclaimerBanner />
      {profile ? (
        <ThreadList onStartThread={startThread} />
      ) : (
        <ScreenScroll>
          <FindVetRow />
          <SignedOutState
            title={t('home.introTitle')}
            message={t('home.guestMessage')}
          />
        </ScreenScroll>
      )}
    </Screen>
  );
}
