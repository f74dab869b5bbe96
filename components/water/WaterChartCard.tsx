import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ChartFrame } from '@/components/ui/ChartFrame';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { IconCircle } from '@/components/ui/Icon';
import { QuantityText } from '@/components/ui/QuantityText';
import { Text } from '@/components/ui/Text';
import type { WaterParameter } from '@/lib/rules/waterStatus';
import type { WaterTest } from '@/lib/sync/recordTypes';
import { listChartPoints, type TimeRange } from '@/lib/water/chartData';
import type { ChartMarker } from '@/lib/water/chartMarkers';
import { PARAMETER_STYLES } from '@/lib/water/parameters';
import { LevelLabel } from './LevelLabel';
import { WaterChart } from './WaterChart';

interface WaterChartCardProps {
  parameter: WaterParameter;
  tests: readonly WaterTest[];
  markers: readonly ChartMarker[];
  range: TimeRange;
}

export function WaterChartCard({
  parameter,
  tests,
  markers,
  range,
}: WaterChartCardProps) {
  const { t } = useTranslation('water');
  const points = useMemo(
    () => listChartPoints(tests, parameter),
    [tests, parameter]
  );
  const { icon, hue, quantity } = PARAMETER_STYLES[parameter];
  const latestPoint = points.at(-1);

  return (
    <Card>
      <FontScaleLimit>
        <View
          className={`flex-row items-center gap-2 px-3 pt-3 ${latestPoint ? 'pb-1.5' : 'pb-3'}`}
        >
          <IconCircle name={icon} hue={hue} size={32} />
          <Text role="heading" variant="heading" className="max-w-[60%]">
            {t(`parameters.${parameter}`)}
          </Text>
          {latestPoint ? (
            <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2">
              <QuantityText quantity={quantity} value={latestPoint.value} />
              <LevelLabel
                variant="filled"
                parameter={parameter}
                value={latestPoint.value}
                isShort
              />
            </View>
          ) : (
            <Text
              variant="small"
              color="textSecondary"
              className="flex-1 text-right"
            >
              {t('notMeasured')}
            </Text>
          )}
        </View>
      </FontScaleLimit>
      {latestPoint && (
        <ChartFrame>
          {(width) => (
            <WaterChart
              parameter={parameter}
              points={points}
              markers={markers}
              range={range}
              width={width}
            />
          )}
        </ChartFrame>
      )}
    </Card>
  );
}
