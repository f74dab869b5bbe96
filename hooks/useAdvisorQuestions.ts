import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import {
  readUnansweredQuestions,
  removeUnansweredQuestion,
  storeUnansweredQuestion,
  type UnansweredQuestion,
} from '@/lib/advisor/unansweredQuestions';
import { queryClient } from '@/lib/api/queryClient';
import { askAdvisor, type AdvisorQuestion } from '@/lib/api/services/advisor';
import { useSessionStore } from '@/lib/store/session';
import { useSettingsStore } from '@/lib/store/settings';
import { syncNow } from '@/lib/sync/accountSync';
import { cacheExchange, cacheNewThread } from './useAdvisorThreads';
import { useProfile } from './useSession';

export type QuestionDraft = Pick<
  AdvisorQuestion,
  'text' | 'photoId' | 'koiId' | 'waterTestId'
>;

/** With neither `isSending` nor `error`, the app was closed before an answer arrived. */
export interface QuestionAttempt {
  question: UnansweredQuestion;
  isSending: boolean;
  error: unknown;
}

const UNANSWERED_KEY = ['advisor', 'unanswered'];
const SEND_KEY = ['advisor', 'send'];

function reloadUnansweredQuestions(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: UNANSWERED_KEY });
}

export async function discardQuestion(questionId: string): Promise<void> {
  await removeUnansweredQuestion(questionId);
  await reloadUnansweredQuestions();
}

async function sendQuestion(question: UnansweredQuestion): Promise<void> {
  const { createdAt, ...body } = question;
  const accountId = useSessionStore.getState().profile?.id;
  // Shown before it is stored, so that a full disk cannot make it vanish from the screen.
  queryClient.setQueryData<UnansweredQuestion[]>(
    [...UNANSWERED_KEY, accountId],
    (questions = []) =>
      questions.some(({ id }) => id === question.id)
        ? questions
        : [...questions, question]
  );
  await storeUnansweredQuestion(question);
  await reloadUnansweredQuestions();
  if (body.photoId || body.koiId || body.waterTestId) await syncNow();
  const exchange = await askAdvisor(body);
  // The pull brings the test's `advisorReadId`. If it fails, sync retries by itself.
  if (body.waterTestId) await syncNow().catch(() => undefined);
  if (useSessionStore.getState().profile?.id !== accountId) return;
  await cacheExchange(exchange);
  await discardQuestion(question.id);
}

/** The state of a sent question appears in `useQuestionAttempts`, on whichever screen is open. */
export function useSendQuestion() {
  const language = useSettingsStore((state) => state.preferences.language);
  const { mutate } = useMutation({
    mutationKey: SEND_KEY,
    mutationFn: sendQuestion,
  });

  function askInThread(threadId: string, draft: QuestionDraft): void {
    const createdAt = new Date().toISOString();
    mutate({ ...draft, id: randomUUID(), threadId, language, createdAt });
  }

  return {
    askInThread,
    retryQuestion: (question: UnansweredQuestion) => mutate(question),
  };
}

export function createThreadId(): string {
  const threadId = randomUUID();
  cacheNewThread(threadId);
  return threadId;
}

/** The questions of all threads that have no answer yet, oldest first. */
export function useQuestionAttempts(): QuestionAttempt[] {
  const profileId = useProfile()?.id;
  const { data: questions = [] } = useQuery({
    queryKey: [...UNANSWERED_KEY, profileId],
    queryFn: readUnansweredQuestions,
    staleTime: Infinity,
  });
  const mutations = useMutationState({
    filters: { mutationKey: SEND_KEY },
    select: ({ state }) => ({
      questionId: (state.variables as UnansweredQuestion | undefined)?.id,
      isSending: state.status === 'pending',
      error: state.error,
    }),
  });
  return questions.map((question) => {
    const latest = mutations.findLast(
      ({ questionId }) => questionId === question.id
    );
    return {
      question,
      isSending: latest?.isSending ?? false,
      error: latest?.error ?? null,
    };
  });
}
