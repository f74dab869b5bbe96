import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { NumberedStep } from '@/components/ui/NumberedStep';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useColors';
import type { AdvisorMessage } from '@/lib/api/services/advisor';

const CARD_CLASSES =
  'gap-2 rounded-bubble rounded-bl border border-border bg-surface p-3';

function AdvisorMark() {
  return (
    <Image
      source={require('@/assets/app-mark.png')}
      alt=""
      accessible={false}
      style={{ width: 24, height: 24 }}
    />
  );
}

interface AnswerCardProps {
  answer: Pick<AdvisorMessage, 'headline' | 'text' | 'steps'>;
  children?: ReactNode;
}

export function AnswerCard({ answer, children }: AnswerCardProps) {
  return (
    <View className={CARD_CLASSES}>
      <View className="flex-row items-start gap-2">
        <AdvisorMark />
        <Text role="heading" variant="heading" className="flex-1">
          {answer.headline}
        </Text>
      </View>
      <Text selectable>{answer.text}</Text>
      {answer.steps.map((step, index) => (
        <NumberedStep key={index} stepNumber={index + 1}>
          <Text selectable>{step}</Text>
        </NumberedStep>
      ))}
      {children}
    </View>
  );
}

export function PendingAnswer() {
  const { t } = useTranslation('advisor');
  const colors = useColors();
  return (
    <View
      accessible
      role="status"
      className={`flex-row items-center ${CARD_CLASSES}`}
    >
      <AdvisorMark />
      <Text color="textSecondary" className="flex-1">
        {t('chat.thinking')}
      </Text>
      <ActivityIndicator color={colors.primary} />
    </View>
  );
}
