import { useTranslation } from 'react-i18next';

const SUGGESTIONS = [
  { topic: 'symptoms', icon: 'fish', hue: 'blue' },
  { topic: 'water', icon: 'shield-half-full', hue: 'cyan' },
  { topic: 'feeding', icon: 'grain', hue: 'orange' },
  { topic: 'season', icon: 'snowflake', hue: 'indigo' },
] as const;

/** Questions with which to start a conversation. */
export function useSuggestedQuestions() {
  const { t } = useTranslation('advisor');
  return SUGGESTIONS.map(({ topic, ...style }) => ({
    ...style,
    text: t(`questions.${topic}`),
  }));
}
