import { View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';
import { useColors } from '@/hooks/useColors';
import {
  LINE_HANDLES,
  type HandleName,
  type LineName,
} from '@/lib/rules/photoMarks';
import type { Point } from '@/lib/rules/photoMeasure';
import { LINE_COLORS } from './lineColors';

interface MeasureLinesProps {
  lines: readonly LineName[];
  /** Returns the position of a handle in frame points. */
  locateHandle(handle: HandleName): Point;
}

export function MeasureLines({ lines, locateHandle }: MeasureLinesProps) {
  const colors = useColors();
  return (
    <View className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        {lines.map((line) => {
          const start = locateHandle(LINE_HANDLES[line][0]);
          const end = locateHandle(LINE_HANDLES[line][1]);
          const ends = { x1: start.x, y1: start.y, x2: end.x, y2: end.y };
          return (
            <G key={line} strokeLinecap="round">
              <Line {...ends} stroke={colors.imageLabel} strokeWidth={5} />
              <Line
                {...ends}
                stroke={colors[LINE_COLORS[line]]}
                strokeWidth={2.5}
              />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
