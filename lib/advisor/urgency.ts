import {
  containsUrgentPhrase,
  findUrgentSigns,
} from '@/lib/rules/urgentPhrases';

interface Message {
  /** Absent on a question that has no answer yet. */
  role?: 'user' | 'assistant';
  text: string;
  needsVet?: boolean;
}

/**
 * Returns the index of the message that the "Call a vet" card follows, or -1. That is the latest
 * urgent question, or its answer once there is one.
 */
export function findVetCardIndex(messages: readonly Message[]): number {
  return messages.findLastIndex((message, index) =>
    message.role === 'assistant'
      ? message.needsVet ||
        containsUrgentPhrase(messages[index - 1]?.text ?? '')
      : containsUrgentPhrase(message.text)
  );
}

export function mentionsHerpesvirus(messages: readonly Message[]): boolean {
  return messages.some(({ text }) =>
    findUrgentSigns(text).includes('herpesvirus')
  );
}
