import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { removeQuestion } from '@/hooks/useAdvisorChat';
import {
  useSendQuestion,
  type QuestionAttempt,
} from '@/hooks/useAdvisorQuestions';
import { ApiError } from '@/lib/api/errors';
import { PendingAnswer } from './AnswerCard';

const FAILURE_ICONS = {
  network: 'cloud-off-outline',
  modelUnavailable: 'chat-remove-outline',
  modelTimeout: 'timer-sand',
  tooManyRequests: 'timer-sand',
  notFound: 'paperclip-off',
  other: 'alert-circle-outline',
} as const;

function getFailureType(error: unknown): keyof typeof FAILURE_ICONS {
  const isKnown = error instanceof ApiError && error.code in FAILURE_ICONS;
  return isKnown ? (error.code as keyof typeof FAILURE_ICONS) : 'other';
}

interface AttemptStatusProps {
  attempt: QuestionAttempt;
  /** Replaces Remove with Edit. */
  onEdit?(): Promise<void>;
}

/** Stands where the answer will be: progress, or why there is no answer and what to do. */
export function AttemptStatus({
  attempt: { question, isSending, error },
  onEdit,
}: AttemptStatusProps) {
  const { t } = useTranslation(['advisor', 'common']);
  const { retryQuestion } = useSendQuestion();
  if (isSending) return <PendingAnswer />;

  const failureType = getFailureType(error);
  const canRetry =
    failureType !== 'modelUnavailable' && failureType !== 'notFound';
  return (
    <Notice
      icon={FAILURE_ICONS[failureType]}
      hue="slate"
      title={t(`failure.${failureType}.title`)}
      message={t(`failure.${failureType}.message`)}
    >
      <View className="flex-row flex-wrap gap-2">
        {canRetry && (
          <Button
            label={t('common:actions.retry')}
            icon="refresh"
            isCompact
            className="grow"
            onPress={() => retryQuestion(question)}
          />
        )}
        <Button
          label={t(onEdit ? 'common:actions.edit' : 'common:actions.remove')}
          variant="outline"
          isCompact
          className="grow"
          onPress={onEdit ?? (() => removeQuestion(question))}
        />
      </View>
    </Notice>
  );
}
