import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Comparison } from '@/components/compare/Comparison';
import { IconButton } from '@/components/ui/IconButton';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useComparedPond } from '@/hooks/useKoiComparison';
import { useHasPulled } from '@/hooks/useRecords';
import { useProfile } from '@/hooks/useSession';
import type { ScreenProps } from '@/lib/navigation/routes';
import {
  MIN_COMPARED_KOI,
  type ComparisonAxis,
} from '@/lib/rules/growthComparison';

export function KoiCompareScreen({ route }: ScreenProps<'KoiCompare'>) {
  const { t } = useTranslation('compare');
  const profile = useProfile();
  const hasPulled = useHasPulled();
  const { ponds, pond, setPondId, countKoi } = useComparedPond(
    route.params?.pondId
  );
  const [axis, setAxis] = useState<ComparisonAxis>('date');
  const [isPondSheetOpen, setIsPondSheetOpen] = useState(false);

  if (!profile || !hasPulled) return <MissingRecordScreen title={t('title')} />;
  return (
    <Screen
      overline={pond?.name}
      title={t('title')}
      actions={
        ponds.length > 1 && (
          <IconButton
            icon="waves"
            label={t('choosePond')}
            onPress={() => setIsPondSheetOpen(true)}
          />
        )
      }
      headerContent={
        pond &&
        countKoi(pond.id) >= MIN_COMPARED_KOI && (
          <SegmentedControl<ComparisonAxis>
            variant="header"
            label={t('axis.label')}
            options={[
              { value: 'date', label: t('axis.date') },
              { value: 'age', label: t('axis.age') },
            ]}
            value={axis}
            onChange={setAxis}
          />
        )
      }
    >
      <ScreenScroll>
        <Comparison pondId={pond?.id} axis={axis} />
      </ScreenScroll>
      <PickerSheet<string>
        isOpen={isPondSheetOpen}
        title={t('choosePond')}
        onClose={() => setIsPondSheetOpen(false)}
        options={ponds.map(({ id, name }) => ({
          value: id,
          label: name,
          description: t('koiCount', { count: countKoi(id) }),
          icon: 'waves',
          hue: 'cyan',
        }))}
        value={pond?.id}
        onChange={setPondId}
      />
    </Screen>
  );
}
