import { findVetCardIndex } from './urgency';

const URGENT = { role: 'user', text: 'gasping' };
const ROUTINE = { role: 'user', text: 'How much food?' };
const ANSWER = {
  role: 'assistant',
  text: 'Remove dead leaves.',
  needsVet: false,
};

test.each([
  ['no card for an urgent word in an answer', [ROUTINE, ANSWER], -1],
  [
    'the card after an unanswered question',
    [ROUTINE, ANSWER, { text: 'gasping' }],
    2,
  ],
  ['the card after the answer, whatever the model says', [URGENT, ANSWER], 1],
  [
    'the card when the model asks for it',
    [ROUTINE, { ...ANSWER, needsVet: true }],
    1,
  ],
  [
    'the card still after a routine follow-up',
    [URGENT, ANSWER, ROUTINE, ANSWER],
    1,
  ],
  ['the card at the latest emergency', [URGENT, ANSWER, URGENT, ANSWER], 3],
])('findVetCardIndex puts %s', (_description, messages, expectedIndex) => {
  expect(findVetCardIndex(messages)).toBe(expectedIndex);
});
