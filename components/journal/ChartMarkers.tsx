import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useColors';
import {
  MARKER_KINDS,
  type ChartMarker,
  type MarkerKind,
} from '@/lib/water/chartMarkers';

const SYMBOL_SIZE = 12;

/** Paths around the origin. The kinds differ in shape as well as in colour. */
const SYMBOLS = {
  treatment: {
    color: 'pink',
    path: 'M-1.8-5h3.6v3.2h3.2v3.6h-3.2v3.2h-3.6v-3.2h-3.2v-3.6h3.2z',
  },
  waterChange: {
    color: 'cyan',
    path: 'M0-6C2-3 4-.8 4 1.6a4 4 0 0 1-8 0C-4-.8-2-3 0-6z',
  },
  equipment: { color: 'slate', path: 'M0-5l5 5-5 5-5-5z' },
} as const;

interface MarkerProps {
  kind: MarkerKind;
  /** The marker's position on the time axis, in the chart's coordinates. */
  x: number;
  y: number;
}

/** A journal entry on a chart: its symbol above the plot, and a line down to the time axis. */
export function ChartEventMarker({ kind, x, y }: MarkerProps) {
  const { color, path } = SYMBOLS[kind];
  const fill = useColors()[color];
  return (
    <G testID={`chart-marker-${kind}`}>
      <Line
        x1={x}
        x2={x}
        y1={SYMBOL_SIZE + 3}
        y2={y}
        stroke={fill}
        strokeOpacity={0.45}
        strokeDasharray="2 3"
      />
      <Path
        d={path}
        fill={fill}
        transform={`translate(${x} ${SYMBOL_SIZE / 2 + 2})`}
      />
    </G>
  );
}

export function ChartMarkerLegend({
  markers,
}: {
  markers: readonly ChartMarker[];
}) {
  const { t } = useTranslation('journal');
  const colors = useColors();
  const kinds = MARKER_KINDS.filter((kind) =>
    markers.some((marker) => marker.kind === kind)
  );
  if (kinds.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {kinds.map((kind) => (
        <View key={kind} className="flex-row items-center gap-1.5">
          <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE} viewBox="-6 -6 12 12">
            <Path d={SYMBOLS[kind].path} fill={colors[SYMBOLS[kind].color]} />
          </Svg>
          <Text variant="small" color="textSecondary">
            {t(`markers.${kind}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
