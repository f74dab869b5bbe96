import { randomUUID } from 'node:crypto';

export const THREAD_ID = randomUUID();
export const HEADLINE = 'Your pH is crashing';

/** Returns the server's response to the question `body`. */
export function buildExchange(body = {}, answerValues = {}) {
  const threadId = body.threadId ?? THREAD_ID;
  const createdAt = new Date().toISOString();
  const message = {
    threadId,
    createdAt,
    photoId: null,
    koiId: null,
    waterTestId: null,
    waterTest: null,
    headline: null,
    steps: [],
    followUpQuestions: [],
    needsVet: false,
  };
  return {
    thread: {
      id: threadId,
      title: 'Low KH',
      preview: HEADLINE,
      updatedAt: createdAt,
    },
    question: {
      ...message,
      id: randomUUID(),
      role: 'user',
      text: 'Is my water fine?',
      ...body,
    },
    answer: {
      ...message,
      id: randomUUID(),
      role: 'assistant',
      headline: HEADLINE,
      text: 'KH is too low to hold it.',
      steps: ['Add air.'],
      followUpQuestions: ['When do I retest?'],
      ...answerValues,
    },
  };
}

export function listSentQuestions(requests) {
  return requests
    .filter(({ route }) => route === 'POST /advisor/messages')
    .map(({ body }) => body);
}
