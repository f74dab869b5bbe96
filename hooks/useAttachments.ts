import type { QuestionDraft } from './useAdvisorQuestions';
import { useRecord } from './useRecords';

/** The records that a question names, as far as they still exist. */
export function useAttachments({ photoId, koiId, waterTestId }: QuestionDraft) {
  const test = useRecord('waterTest', waterTestId);
  const pond = useRecord('pond', test?.pondId);
  return {
    photo: useRecord('photo', photoId),
    koi: useRecord('koi', koiId),
    waterTest: test && pond && { pondName: pond.name, values: test },
  };
}
