import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CALCULATOR_ICONS } from '@/components/calculators/calculatorIcons';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SelectField } from '@/components/ui/SelectField';
import { usePonds } from '@/hooks/usePonds';
import type { ScreenProps } from '@/lib/navigation/routes';
import { CALCULATORS } from '@/lib/rules/calculators';

export function CalculatorListScreen({
  route,
  navigation,
}: ScreenProps<'Calculators'>) {
  const { t } = useTranslation(['calculators', 'feeding']);
  const ponds = usePonds().activePonds;
  const [chosenPondId, setPondId] = useState<string | null | undefined>(
    route.params?.pondId
  );
  const pondId =
    chosenPondId === null ? undefined : (chosenPondId ?? ponds[0]?.id);
  const pondOptions = [
    ...ponds.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t('noPond') },
  ];

  return (
    <Screen overline={t('overline')} title={t('title')}>
      <ScreenScroll>
        {ponds.length > 0 && (
          <SelectField
            label={t('pond')}
            options={pondOptions}
            value={pondId ?? null}
            onChange={(id) => setPondId(id)}
          />
        )}
        <ListCard>
          <ListRow
            icon="grain"
            hue="orange"
            title={t(pondId ? 'feeding:planTitle' : 'feeding:calculatorTitle')}
            subtitle={t('feeding.description')}
            onPress={() =>
              pondId
                ? navigation.navigate('FeedingPlan', { pondId })
                : navigation.navigate('FeedingCalculator')
            }
          />
          {CALCULATORS.map((calculator) => (
            <ListRow
              key={calculator}
              {...CALCULATOR_ICONS[calculator]}
              title={t(`${calculator}.title`)}
              subtitle={t(`${calculator}.description`)}
              onPress={() =>
                navigation.navigate('Calculator', { calculator, pondId })
              }
            />
          ))}
        </ListCard>
      </ScreenScroll>
    </Screen>
  );
}
