import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import {
  createThreadId,
  useQuestionAttempts,
  useSendQuestion,
} from '@/hooks/useAdvisorQuestions';
import { useTestRead } from '@/hooks/useAdvisorThreads';
import { useWaterAssessment } from '@/hooks/useWaterAssessment';
import { findVetCardIndex, mentionsHerpesvirus } from '@/lib/advisor/urgency';
import type { AdvisorExchange } from '@/lib/api/services/advisor';
import { WATER_PARAMETERS } from '@/lib/rules/waterStatus';
import type { WaterTest } from '@/lib/sync/recordTypes';
import { AnswerCard } from './AnswerCard';
import { AttemptStatus } from './AttemptStatus';
import { CallVetCard } from './CallVetCard';

/** "Ask advisor to read" on a water test, and then the answer. */
export function WaterTestRead({ test }: { test: WaterTest }) {
  const { t } = useTranslation('advisor');
  const attempt = useQuestionAttempts().findLast(
    ({ question }) => question.waterTestId === test.id
  );

  if (attempt) {
    return (
      <Section title={t('read.title')}>
        <AttemptStatus attempt={attempt} />
      </Section>
    );
  }
  if (!test.advisorReadId)
    return <AskButton test={test} label={t('read.ask')} />;
  return <StoredRead test={test} readId={test.advisorReadId} />;
}

function AskButton({ test, label }: { test: WaterTest; label: string }) {
  const { t } = useTranslation('advisor');
  const { askInThread } = useSendQuestion();
  return (
    <Button
      label={label}
      icon="chat-question"
      onPress={() =>
        askInThread(createThreadId(), {
          text: t('questions.readTest'),
          waterTestId: test.id,
        })
      }
    />
  );
}

function StoredRead({ test, readId }: { test: WaterTest; readId: string }) {
  const { t } = useTranslation('advisor');
  return (
    <Section title={t('read.title')}>
      <QueryContent
        query={useTestRead(readId)}
        skeleton={<SkeletonList count={2} />}
      >
        {(exchange) => <ReadAnswer test={test} exchange={exchange} />}
      </QueryContent>
    </Section>
  );
}

function ReadAnswer({
  test,
  exchange,
}: {
  test: WaterTest;
  exchange: AdvisorExchange;
}) {
  const { t } = useTranslation(['advisor', 'findings']);
  const navigation = useNavigation();
  const validity = useWaterAssessment(test)?.validity ?? 'current';
  const { thread, question, answer } = exchange;
  const wasEdited = WATER_PARAMETERS.some(
    (parameter) => test[parameter] !== question.waterTest?.values[parameter]
  );

  // Advice on other values than those on the screen could mislead, so it is not shown.
  if (wasEdited) {
    return (
      <Notice icon="pencil-outline" message={t('read.outdated')}>
        <AskButton test={test} label={t('read.askAgain')} />
      </Notice>
    );
  }
  return (
    <>
      {validity !== 'current' && (
        <Notice icon="history" message={t(`findings:${validity}`)} />
      )}
      <AnswerCard answer={answer}>
        <Text variant="small" color="textSecondary">
          {t('disclaimer')}
        </Text>
        <Button
          label={t('read.continue')}
          icon="forum-outline"
          variant="tinted"
          isCompact
          onPress={() =>
            navigation.navigate('AdvisorChat', { threadId: thread.id })
          }
        />
      </AnswerCard>
      {findVetCardIndex([question, answer]) >= 0 && (
        <CallVetCard
          isHerpesvirusSuspected={mentionsHerpesvirus([question, answer])}
        />
      )}
    </>
  );
}
