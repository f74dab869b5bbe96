/** Questions stay on the phone, per account, until the server has stored them with an answer. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AdvisorQuestion } from '@/lib/api/services/advisor';
import { getAccountStorageKey } from '@/lib/session/account';

export type UnansweredQuestion = AdvisorQuestion & { createdAt: string };

function getStorageKey(questionId: string): string {
  return getAccountStorageKey(`advisorQuestion:${questionId}`);
}

/** Oldest first. */
export async function readUnansweredQuestions(): Promise<UnansweredQuestion[]> {
  const keyPrefix = getStorageKey('');
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(keyPrefix)
  );
  const entries = await AsyncStorage.multiGet(keys);
  return entries
    .flatMap(([, json]): UnansweredQuestion[] =>
      json ? [JSON.parse(json)] : []
    )
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
}

export function storeUnansweredQuestion(
  question: UnansweredQuestion
): Promise<void> {
  return AsyncStorage.setItem(
    getStorageKey(question.id),
    JSON.stringify(question)
  );
}

export function removeUnansweredQuestion(questionId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(questionId));
}
