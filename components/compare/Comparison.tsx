import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenKoiForm } from '@/hooks/useKoi';
import { useKoiComparison, type ComparedKoi } from '@/hooks/useKoiComparison';
import {
  canPlotSeries,
  MAX_COMPARED_KOI,
  MIN_COMPARED_KOI,
  type ComparisonAxis,
} from '@/lib/rules/growthComparison';
import { showToast } from '@/lib/store/toast';
import { ComparisonChart } from './ComparisonChart';
import { GrowthTable } from './GrowthTable';
import { KoiSelector } from './KoiSelector';

export function Comparison({
  pondId,
  axis,
}: {
  pondId: string | undefined;
  axis: ComparisonAxis;
}) {
  const { t } = useTranslation('compare');
  const openKoiForm = useOpenKoiForm();
  const { pondKoi, compared, toggleKoi } = useKoiComparison(pondId);

  function toggleWithinLimit(koiId: string) {
    if (!toggleKoi(koiId))
      showToast(t('tooMany', { max: MAX_COMPARED_KOI }), 'info');
  }

  if (pondKoi.length < MIN_COMPARED_KOI) {
    return (
      <EmptyState
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('empty.add'),
          icon: 'plus',
          onPress: () => openKoiForm({ pondId }),
        }}
      />
    );
  }
  return (
    <>
      <Section
        title={t('selector')}
        detail={t('selectedCount', {
          selected: compared.length,
          max: MAX_COMPARED_KOI,
        })}
      >
        <KoiSelector
          pondKoi={pondKoi}
          compared={compared}
          onToggle={toggleWithinLimit}
        />
      </Section>
      {compared.length < MIN_COMPARED_KOI ? (
        <EmptyState
          icon="chart-multiple"
          title={t('choose.title')}
          message={t('choose.message')}
        />
      ) : (
        <ComparisonResults compared={compared} axis={axis} />
      )}
    </>
  );
}

function ComparisonResults({
  compared,
  axis,
}: {
  compared: readonly ComparedKoi[];
  axis: ComparisonAxis;
}) {
  const { t } = useTranslation('compare');
  const formatter = useFormatter();
  const plotted = compared.filter((series) => canPlotSeries(series, axis));
  const unmeasured = compared.filter(({ points }) => points.length === 0);
  const withoutBirthYear = compared.filter(
    (series) => !plotted.includes(series) && !unmeasured.includes(series)
  );
  const joinNames = (list: readonly ComparedKoi[]) =>
    list.map(({ koi }) => koi.name).join(', ');
  return (
    <>
      {plotted.length > 0 && <ComparisonChart plotted={plotted} axis={axis} />}
      {unmeasured.length > 0 && (
        <Notice
          icon="ruler"
          message={t('unmeasured', { names: joinNames(unmeasured) })}
        />
      )}
      {withoutBirthYear.length > 0 && (
        <Notice
          icon="calendar-question"
          message={t('ageless', { names: joinNames(withoutBirthYear) })}
        />
      )}
      <Section
        title={t('table.title')}
        detail={t('table.unit', { unit: formatter.getUnitSymbol('length') })}
      >
        <GrowthTable compared={compared} />
      </Section>
    </>
  );
}
