import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VarietyPortrait } from '@/components/koi/VarietyPortrait';
import { ListCard } from '@/components/ui/Card';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useVarietyName } from '@/hooks/useVarietyName';
import type { PairingAnalysis } from '@/lib/api/services/pairings';

/** The likely varieties and traits, and how sure the estimate is. */
export function OffspringForecast({ analysis }: { analysis: PairingAnalysis }) {
  const { t } = useTranslation('breeding');
  const { formatNumber } = useFormatter();
  const getVarietyName = useVarietyName();
  const { varieties, traits, confidence } = analysis;
  const formatPercent = (pct: number) =>
    t('percent', { value: formatNumber(pct, { maxDigits: 1 }) });

  return (
    <>
      <FontScaleLimit>
        <ListCard>
          {varieties.map(({ variety, pct }) => (
            <View
              key={variety}
              accessible
              className="flex-row items-center gap-3 px-3 py-2"
            >
              <VarietyPortrait
                variety={variety}
                pose="wide"
                className="h-11 w-20 rounded-field"
              />
              <View className="flex-1 gap-1.5">
                <View className="flex-row justify-between gap-2">
                  <Text variant="strong" className="shrink">
                    {variety === 'other'
                      ? t('result.mixedOffspring')
                      : getVarietyName(variety)}
                  </Text>
                  <Text variant="bold" className="shrink-0">
                    {confidence === 'rough'
                      ? `≈\u00a0${formatPercent(pct)}`
                      : formatPercent(pct)}
                  </Text>
                </View>
                <View className="h-1.5 rounded-full bg-surfaceMuted">
                  <View
                    className="h-full rounded-full bg-link"
                    style={{ width: `${pct}%` }}
                  />
                </View>
              </View>
            </View>
          ))}
          {traits.map(({ trait, pct }) => (
            <ListRow
              key={trait}
              icon="dna"
              hue="teal"
              title={t(`traits.${trait}`)}
              subtitle={
                pct === null
                  ? t('traits.noRatio')
                  : t(
                      trait === 'doitsu'
                        ? 'traits.recessive'
                        : 'traits.dominant'
                    )
              }
              trailing={
                pct !== null && <Text variant="bold">{formatPercent(pct)}</Text>
              }
            />
          ))}
        </ListCard>
      </FontScaleLimit>
      <Notice
        title={t(`confidence.${confidence}.title`)}
        message={t(`confidence.${confidence}.message`)}
      />
    </>
  );
}
