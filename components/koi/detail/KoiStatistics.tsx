import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useLatestSize } from '@/hooks/useKoi';
import { useIsNarrow } from '@/hooks/useTextSpace';
import { joinParts } from '@/lib/format/text';
import { getAgeYears } from '@/lib/rules/koiSize';
import type { Koi } from '@/lib/sync/recordTypes';

export function KoiStatistics({ koi }: { koi: Koi }) {
  const { t } = useTranslation('koi');
  const formatter = useFormatter();
  const size = useLatestSize(koi.id);
  const ageYears = getAgeYears(koi, new Date());
  const isNarrow = useIsNarrow();
  const sex = koi.sex !== 'unknown' && t(`sex.${koi.sex}`);
  const ageCaption = isNarrow && sex ? sex : joinParts([sex, koi.birthYear]);

  return (
    <Card className="flex-row py-3">
      <Statistic
        reading={size && formatter.splitQuantity('length', size.lengthCm)}
        caption={t(
          size?.isLengthEstimated ? 'size.estimatedLength' : 'fields.length'
        )}
      />
      <View className="my-1.5 w-px bg-border" />
      <Statistic
        reading={size && formatter.splitQuantity('weight', size.weightG)}
        caption={t(
          size?.isWeightEstimated ? 'size.estimatedWeight' : 'fields.weight'
        )}
      />
      <View className="my-1.5 w-px bg-border" />
      <Statistic
        reading={
          ageYears === null
            ? null
            : {
                value: ageYears === 0 ? '<1' : String(ageYears),
                unit: t('size.years', { count: Math.max(1, ageYears) }),
              }
        }
        caption={ageCaption || t('size.age')}
      />
    </Card>
  );
}

interface StatisticProps {
  reading: { value: string; unit: string } | null;
  caption: string;
}

function Statistic({ reading, caption }: StatisticProps) {
  return (
    <FontScaleLimit>
      <View accessible className="flex-1 items-center px-1">
        <Text
          variant="title"
          color={reading ? 'text' : 'textSecondary'}
          className="text-center"
        >
          {reading?.value ?? '–'}
          {reading && (
            <Text variant="small" color="textSecondary" className="font-normal">
              {` ${reading.unit}`}
            </Text>
          )}
        </Text>
        <Text variant="small" color="textSecondary" className="text-center">
          {caption}
        </Text>
      </View>
    </FontScaleLimit>
  );
}
