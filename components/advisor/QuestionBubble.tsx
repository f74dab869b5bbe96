import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KoiPortrait } from '@/components/koi/KoiPortrait';
import { ListRow } from '@/components/ui/ListRow';
import { PhotoTile } from '@/components/ui/PhotoTile';
import { Text } from '@/components/ui/Text';
import type { QuestionDraft } from '@/hooks/useAdvisorQuestions';
import { useAttachments } from '@/hooks/useAttachments';
import { useVarietyName } from '@/hooks/useVarietyName';
import type { AdvisorMessage } from '@/lib/api/services/advisor';
import { AttachedTest } from './AttachedTest';

interface QuestionBubbleProps {
  question: QuestionDraft & Partial<Pick<AdvisorMessage, 'waterTest'>>;
}

export function QuestionBubble({ question }: QuestionBubbleProps) {
  const { t } = useTranslation('advisor');
  const getVarietyName = useVarietyName();
  const { photo, koi, waterTest: localTest } = useAttachments(question);
  // A stored question shows the values that the advisor read, not those of a later edit.
  const waterTest = question.waterTest ?? localTest;
  const hasAttachment = Boolean(photo || koi || waterTest);

  return (
    <View
      className={`ml-8 gap-1 rounded-bubble rounded-br bg-primary p-1 ${hasAttachment ? '' : 'self-end'}`}
    >
      {photo && (
        <PhotoTile
          photo={photo}
          size="full"
          label={t('attach.photo')}
          className="aspect-[4/3] w-full"
        />
      )}
      {koi && (
        <View className="rounded-control bg-surface">
          <ListRow
            leading={
              <KoiPortrait koi={koi} className="h-11 w-11 rounded-field" />
            }
            title={koi.name}
            subtitle={getVarietyName(koi.variety)}
          />
        </View>
      )}
      {waterTest && <AttachedTest {...waterTest} />}
      <Text selectable color="onPrimary" className="px-2.5 py-1.5">
        {question.text}
      </Text>
    </View>
  );
}
