import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuantityText } from '@/components/ui/QuantityText';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/useTextSpace';
import { classifyFreeAmmonia, FREE_AMMONIA_COLORS } from '@/lib/rules/ammonia';

/** Three decimals are shown, and a trace must not read as zero. */
const MIN_SHOWN_MG_L = 0.001;

/** The toxic share of the total ammonia above it. Null when pH or temperature is unknown. */
export function FreeAmmoniaRow({
  freeAmmoniaMgL,
}: {
  freeAmmoniaMgL: number | null;
}) {
  const { t } = useTranslation('water');
  const hasLargeText = useHasLargeText();
  const risk =
    freeAmmoniaMgL === null ? null : classifyFreeAmmonia(freeAmmoniaMgL);
  const isTrace =
    freeAmmoniaMgL !== null &&
    freeAmmoniaMgL > 0 &&
    freeAmmoniaMgL < MIN_SHOWN_MG_L;
  return (
    <View
      accessible
      className={`min-h-[52px] gap-x-2.5 bg-surfaceMuted py-1.5 pr-3 ${hasLargeText ? 'pl-3' : 'flex-row items-center pl-[58px]'}`}
    >
      <View className="flex-auto">
        <Text variant="strong">{t('freeAmmonia.title')}</Text>
        {risk ? (
          <StatusPill
            variant="plain"
            status={FREE_AMMONIA_COLORS[risk]}
            label={t(`freeAmmonia.${risk}`)}
          />
        ) : (
          <Text variant="small" color="textSecondary">
            {t('freeAmmonia.unknown')}
          </Text>
        )}
      </View>
      {freeAmmoniaMgL !== null && (
        <Text variant="heading">
          {isTrace && '< '}
          <QuantityText
            quantity="concentration"
            value={isTrace ? MIN_SHOWN_MG_L : freeAmmoniaMgL}
          />
        </Text>
      )}
    </View>
  );
}
