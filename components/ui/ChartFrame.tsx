import { useState, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions, View } from 'react-native';
import { ChartKitProvider } from 'react-native-chart-kit/v2';
import { useColors } from '@/hooks/useColors';

/** Until the first layout: the screen's gutters, and a card's border and padding. */
const INITIAL_HORIZONTAL_INSET = 58;

/** Gives a chart the app's theme and the width of its parent. */
export function ChartFrame({
  children,
}: {
  children(width: number): ReactNode;
}) {
  const colors = useColors();
  const mode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - INITIAL_HORIZONTAL_INSET);
  const theme = {
    background: colors.surface,
    plotBackground: colors.surface,
    grid: colors.border,
    axis: colors.inputBorder,
    text: colors.text,
    mutedText: colors.textSecondary,
    series: [
      colors.link,
      colors.orange,
      colors.teal,
      colors.purple,
      colors.pink,
      colors.slate,
    ],
    typography: { axisLabelSize: 12, fontFamily: 'System' },
  };
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setWidth(layout.width)
      }
    >
      <ChartKitProvider mode={mode} theme={theme}>
        {children(width)}
      </ChartKitProvider>
    </View>
  );
}
