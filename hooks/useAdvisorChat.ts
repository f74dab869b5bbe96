import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnansweredQuestion } from '@/lib/advisor/unansweredQuestions';
import type { PickedPhoto } from '@/lib/services/types';
import { deleteRecord, preparePhoto, saveWrites } from '@/lib/sync/writes';
import {
  discardQuestion,
  useQuestionAttempts,
  useSendQuestion,
  type QuestionDraft,
} from './useAdvisorQuestions';
import { useAdvisorConversation } from './useAdvisorThreads';
import { useDiscardGuard } from './useDiscardGuard';

export type AdvisorChat = ReturnType<typeof useAdvisorChat>;

const EMPTY_DRAFT: QuestionDraft = { text: '' };

/** A photo is attached only to one question, so it goes when that question is given up. */
async function deleteAttachedPhoto({ photoId }: QuestionDraft): Promise<void> {
  if (photoId) await deleteRecord('photo', photoId);
}

export async function removeQuestion(
  question: UnansweredQuestion
): Promise<void> {
  await discardQuestion(question.id);
  await deleteAttachedPhoto(question);
}

/** The stored messages of a thread, and the questions in it that still have no answer. */
function useThreadMessages(threadId: string) {
  const query = useAdvisorConversation(threadId);
  const messages = query.data?.messages ?? [];
  const attempts = useQuestionAttempts().filter(
    ({ question }) => question.threadId === threadId
  );
  const isStored = (questionId: string) =>
    messages.some(({ id }) => id === questionId);

  // The server has answered this one, but the response never reached the phone.
  const answeredId = attempts.find(({ question }) => isStored(question.id))
    ?.question.id;
  useEffect(() => {
    if (answeredId) void discardQuestion(answeredId);
  }, [answeredId]);

  return {
    query,
    messages,
    attempts: attempts.filter(({ question }) => !isStored(question.id)),
  };
}

export function useAdvisorChat(threadId: string) {
  const { t } = useTranslation('advisor');
  const thread = useThreadMessages(threadId);
  const { askInThread } = useSendQuestion();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const hasText = draft.text.trim() !== '';
  useDiscardGuard(
    hasText || Boolean(draft.photoId),
    () => void deleteAttachedPhoto(draft)
  );

  function changeDraft(changes: Partial<QuestionDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  /** Sends `text` with the draft's attachments, and empties the draft. */
  function sendText(text: string): void {
    askInThread(threadId, { ...draft, text });
    setDraft(EMPTY_DRAFT);
  }

  return {
    ...thread,
    draft,
    changeDraft,
    sendText,
    canSuggest: !hasText && thread.attempts.length === 0,
    canSend: hasText || Boolean(draft.photoId || draft.waterTestId),

    sendDraft(): void {
      const defaultText = t(
        draft.waterTestId ? 'questions.readTest' : 'questions.lookAtPhoto'
      );
      sendText(hasText ? draft.text.trim() : defaultText);
    },

    async setPhoto(photo: PickedPhoto | null): Promise<void> {
      const prepared = photo && (await preparePhoto(photo.uri, {}));
      if (prepared) await saveWrites(prepared.writes);
      changeDraft({ photoId: prepared?.photoId });
      await deleteAttachedPhoto(draft);
    },

    /** Moves a failed question back into the draft, which must hold no text or photo. */
    editQuestion:
      hasText || draft.photoId
        ? undefined
        : async ({
            id,
            text,
            photoId,
            koiId,
            waterTestId,
          }: UnansweredQuestion) => {
            setDraft({ text, photoId, koiId, waterTestId });
            await discardQuestion(id);
          },
  };
}
