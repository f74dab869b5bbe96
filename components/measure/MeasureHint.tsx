import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { ImageLabel } from '@/components/ui/ImageLabel';
import { Notice } from '@/components/ui/Notice';
import type { PhotoMeasure } from '@/hooks/usePhotoMeasure';
import { getLineLengthPx } from '@/lib/rules/photoMarks';
import { MIN_REFERENCE_PX, classifyReference } from '@/lib/rules/photoMeasure';

type MeasureHintProps = Pick<PhotoMeasure, 'marks' | 'result'>;

export function MeasureHint(props: MeasureHintProps) {
  return (
    <View aria-live="polite">
      <FontScaleLimit>
        <HintContent {...props} />
      </FontScaleLimit>
    </View>
  );
}

function HintContent({ marks, result: { problem } }: MeasureHintProps) {
  const { t } = useTranslation('measure');
  const refPx = getLineLengthPx(marks, 'reference');
  if (problem === 'referenceTooShort' || problem === 'implausibleLength') {
    const values = { pixels: Math.floor(refPx), min: MIN_REFERENCE_PX };
    return (
      <Notice
        hue="red"
        icon="alert-octagon"
        message={t(`problems.${problem}`, values)}
      />
    );
  }
  if (problem)
    return (
      <ImageLabel
        icon="gesture-tap-hold"
        label={t(`problems.${problem}`)}
        className="max-w-full self-center py-1"
      />
    );
  return (
    classifyReference(refPx) === 'imprecise' && (
      <Notice hue="amber" icon="alert" message={t('imprecise')} />
    )
  );
}
