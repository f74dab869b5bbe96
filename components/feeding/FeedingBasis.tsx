import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import type { PondTemperature } from '@/hooks/usePondReadings';
import type { PondStock } from '@/hooks/usePondStock';
import { isTemperatureStale } from '@/lib/rules/feeding';

interface FeedingBasisProps {
  temperature: PondTemperature | null;
  stock: PondStock;
}

/** The temperature and weight that the plan takes from the pond. */
export function FeedingBasis({ temperature, stock }: FeedingBasisProps) {
  const { t } = useTranslation('feeding');
  const { formatQuantity, formatAge } = useFormatter();
  const now = useNow();
  const { koi, totalWeightG, unmeasuredNames } = stock;
  const isStale = temperature && isTemperatureStale(temperature.takenAt, now);

  return (
    <>
      {(temperature || totalWeightG > 0) && (
        <Section title={t('plan.basis')}>
          <ListCard>
            {temperature && (
              <ListRow
                icon="thermometer"
                hue="pink"
                title={formatQuantity('temperature', temperature.value)}
                subtitle={
                  temperature.isLive
                    ? t('plan.liveTemperature')
                    : t('plan.testTemperature', {
                        age: formatAge(temperature.takenAt),
                      })
                }
              />
            )}
            {totalWeightG > 0 && (
              <ListRow
                icon="fish"
                title={formatQuantity('weight', totalWeightG)}
                subtitle={t('plan.koiWeight', {
                  count: koi.length - unmeasuredNames.length,
                })}
              />
            )}
          </ListCard>
        </Section>
      )}
      {isStale && (
        <Notice hue="amber" icon="alert" message={t('plan.staleTemperature')} />
      )}
      {unmeasuredNames.length > 0 && (
        <Notice
          icon="ruler"
          message={t('plan.unmeasured', { names: unmeasuredNames.join(', ') })}
        />
      )}
    </>
  );
}
