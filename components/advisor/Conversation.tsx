import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { QueryContent } from '@/components/ui/QueryContent';
import { SkeletonChat } from '@/components/ui/Skeleton';
import type { AdvisorChat } from '@/hooks/useAdvisorChat';
import { useAnswerScroll } from '@/hooks/useAnswerScroll';
import { useSuggestedQuestions } from '@/hooks/useSuggestedQuestions';
import { findVetCardIndex, mentionsHerpesvirus } from '@/lib/advisor/urgency';
import { AnswerCard } from './AnswerCard';
import { AttemptStatus } from './AttemptStatus';
import { CallVetCard } from './CallVetCard';
import { QuestionBubble } from './QuestionBubble';

export function Conversation({ chat }: { chat: AdvisorChat }) {
  const { t } = useTranslation('advisor');
  const { query, messages, attempts, editQuestion } = chat;
  const firstQuestions = useSuggestedQuestions().map(({ text }) => text);
  const suggestions =
    messages.at(-1)?.followUpQuestions ??
    (query.data === null ? firstQuestions : []);

  const allMessages = [
    ...messages,
    ...attempts.map(({ question }) => question),
  ];
  const vetCardIndex = findVetCardIndex(allMessages);
  // A vet card follows its answer, and must not be left below the screen.
  const { scrollProps, recordQuestionLayout } = useAnswerScroll(
    attempts.length === 0 && vetCardIndex < allMessages.length - 1
  );
  const vetCard = (
    <View className="mr-4">
      <CallVetCard isHerpesvirusSuspected={mentionsHerpesvirus(allMessages)} />
    </View>
  );
  const greeting = {
    headline: t('chat.greeting'),
    text: t('chat.greetingText'),
    steps: [],
  };

  return (
    <ScrollView
      {...scrollProps}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="grow gap-3 px-4 py-3"
    >
      {attempts.length === 0 && (
        <QueryContent query={query} skeleton={<SkeletonChat />}>
          {(conversation) => !conversation && <AnswerCard answer={greeting} />}
        </QueryContent>
      )}
      {messages.map((message, index) => (
        <Fragment key={message.id}>
          {message.role === 'user' ? (
            <View onLayout={recordQuestionLayout}>
              <QuestionBubble question={message} />
            </View>
          ) : (
            <View className="mr-4">
              <AnswerCard answer={message} />
            </View>
          )}
          {index === vetCardIndex && vetCard}
        </Fragment>
      ))}
      {attempts.map((attempt, index) => (
        <Fragment key={attempt.question.id}>
          <QuestionBubble question={attempt.question} />
          <View className="mr-4">
            <AttemptStatus
              attempt={attempt}
              onEdit={editQuestion && (() => editQuestion(attempt.question))}
            />
          </View>
          {messages.length + index === vetCardIndex && vetCard}
        </Fragment>
      ))}
      {chat.canSuggest && (
        <View className="mt-auto flex-row flex-wrap gap-2">
          {suggestions.map((text, index) => (
            <Chip
              key={index}
              label={text}
              onPress={() => chat.sendText(text)}
            />
          ))}
        </View>
      )}
    </ScrollView>
  );
}
