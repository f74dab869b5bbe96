import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenList } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SkeletonCards, SkeletonRow } from '@/components/ui/Skeleton';
import { useQuestionAttempts } from '@/hooks/useAdvisorQuestions';
import { useAdvisorThreads } from '@/hooks/useAdvisorThreads';
import { useFormatter } from '@/hooks/useFormatter';
import { useSuggestedQuestions } from '@/hooks/useSuggestedQuestions';
import { AdvisorIntro } from './AdvisorIntro';
import { FindVetRow } from './FindVetRow';
import { ThreadCard } from './ThreadCard';

const MAX_PREVIEW_LENGTH = 80;

function shortenText(text: string): string {
  const characters = [...text];
  return characters.length > MAX_PREVIEW_LENGTH
    ? `${characters.slice(0, MAX_PREVIEW_LENGTH).join('')}…`
    : text;
}

/** `onStartThread` opens a new conversation, and sends `text` in it if that is given. */
export function ThreadList({
  onStartThread,
}: {
  onStartThread(text?: string): void;
}) {
  const { t } = useTranslation('advisor');
  const { formatDay } = useFormatter();
  const query = useAdvisorThreads();
  const attempts = useQuestionAttempts();
  const suggestions = useSuggestedQuestions();
  const threads = query.data?.threads ?? [];

  return (
    <ScreenList
      data={threads}
      ListHeaderComponent={
        <View className="gap-3">
          <AdvisorIntro onAsk={() => onStartThread()} />
          <FindVetRow />
          {threads.length + attempts.length > 0 && (
            <Section title={t('home.conversations')} />
          )}
          {attempts.map(({ question, isSending }) => (
            <ThreadCard
              key={question.id}
              threadId={question.threadId}
              icon={isSending ? 'timer-sand' : 'chat-alert-outline'}
              hue="amber"
              title={shortenText(question.text)}
              subtitle={t(isSending ? 'chat.thinking' : 'home.unanswered')}
            />
          ))}
        </View>
      }
      renderItem={({ item }) => (
        <ThreadCard
          threadId={item.id}
          icon="chat-outline"
          title={item.title}
          subtitle={shortenText(item.preview)}
          value={formatDay(item.updatedAt)}
        />
      )}
      ListFooterComponent={
        <QueryContent
          query={query}
          skeleton={
            <SkeletonCards count={3}>
              <SkeletonRow />
            </SkeletonCards>
          }
        >
          {() => (
            <Section title={t('home.suggestions')}>
              <ListCard>
                {suggestions.map(({ text, icon, hue }) => (
                  <ListRow
                    key={text}
                    title={text}
                    icon={icon}
                    hue={hue}
                    onPress={() => onStartThread(text)}
                  />
                ))}
              </ListCard>
            </Section>
          )}
        </QueryContent>
      }
    />
  );
}
