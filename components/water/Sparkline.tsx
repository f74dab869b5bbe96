import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { useColors } from '@/hooks/useColors';
import type { Hue } from '@/lib/theme/tokens';

const HEIGHT = 28;
const PADDING = 4;
/** The height spans at least this share of the largest value, so that a steady value looks steady. */
const MIN_RELATIVE_SPAN = 0.25;

interface SparklineProps {
  /** Oldest first, at least two. */
  values: readonly number[];
  hue: Hue;
  width: number;
}

export function Sparkline({ values, hue, width }: SparklineProps) {
  const color = useColors()[hue];
  const min = Math.min(...values);
  const max = Math.max(...values);
  const span = Math.max(max - min, Math.abs(max) * MIN_RELATIVE_SPAN);
  const getY = (value: number) =>
    HEIGHT -
    2 * PADDING -
    (0.5 + (value - (min + max) / 2) / (span || 1)) * (HEIGHT - 3 * PADDING);
  const endX = width - PADDING;
  const line = values
    .map(
      (value, index) => `${(index / (values.length - 1)) * endX},${getY(value)}`
    )
    .join(' ');

  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      <Polygon
        points={`0,${HEIGHT} ${line} ${endX},${HEIGHT}`}
        fill={color}
        fillOpacity={0.12}
      />
      <Polyline
        points={line}
        fill="none"
        stroke={color}
        strokeWidth={1.75}
        strokeLinejoin="round"
      />
      <Circle cx={endX} cy={getY(values.at(-1) ?? min)} r={2.75} fill={color} />
    </Svg>
  );
}
