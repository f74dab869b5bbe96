import { G, Rect, Text as SvgText } from 'react-native-svg';
import { useColors } from '@/hooks/useColors';

const HEIGHT = 26;
const PADDING = 10;
const POINT_GAP = 10;
const NARROW_CHARACTER_WIDTH = 6.8;
const WIDE_CHARACTER_WIDTH = 13;

interface ChartTooltipProps {
  text: string;
  /** The selected point, in the chart's coordinates. */
  x: number;
  y: number;
  chartWidth: number;
}

/** A label above a selected point, for a chart's `renderActiveDot` or `renderTooltip`. */
export function ChartTooltip({ text, x, y, chartWidth }: ChartTooltipProps) {
  const colors = useColors();
  const width = [...text].reduce(
    (sum, character) =>
      sum +
      (character > '\u2fff' ? WIDE_CHARACTER_WIDTH : NARROW_CHARACTER_WIDTH),
    2 * PADDING
  );
  const left = Math.min(Math.max(x - width / 2, 0), chartWidth - width);
  const top = y < HEIGHT + POINT_GAP ? y + POINT_GAP : y - HEIGHT - POINT_GAP;
  return (
    <G>
      <Rect
        x={left}
        y={top}
        width={width}
        height={HEIGHT}
        rx={8}
        fill={colors.text}
      />
      <SvgText
        x={left + width / 2}
        y={top + 17.5}
        textAnchor="middle"
        fontFamily="System"
        fontSize={13}
        fontWeight="500"
        fill={colors.surface}
      >
        {text}
      </SvgText>
    </G>
  );
}
