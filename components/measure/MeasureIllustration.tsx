import { View } from 'react-native';
import { Bowl } from '@/components/ui/Bowl';
import { Ripples } from '@/components/ui/Ripples';
import { SwimmingKoi } from '@/components/ui/SwimmingKoi';
import type { ColorToken } from '@/lib/theme/tokens';
import { LINE_COLORS } from './lineColors';

function MarkedLine({
  color,
  className,
}: {
  color: ColorToken;
  className: string;
}) {
  const ring = (
    <View className={`h-5 w-5 rounded-full border-[3px] border-${color}`} />
  );
  return (
    <View className={`absolute flex-row items-center ${className}`}>
      {ring}
      <View className={`h-0.5 flex-1 bg-${color}`} />
      {ring}
    </View>
  );
}

/** A fish and a reference card seen from above, each with its line. */
export function MeasureIllustration({ variety }: { variety: string }) {
  return (
    <Bowl aria-hidden className="h-44 items-center">
      <Ripples left="80%" top="30%" />
      <View className="h-full w-64">
        <SwimmingKoi
          variety={variety}
          length={256}
          heading={90}
          left="50%"
          top="38%"
        />
        <MarkedLine color={LINE_COLORS.fish} className="inset-x-3 top-[57px]" />
        <View className="absolute bottom-4 left-8 h-10 w-16 rounded-md bg-onHeader pt-1.5">
          <View className="h-1.5 bg-header" />
        </View>
        <MarkedLine
          color={LINE_COLORS.reference}
          className="bottom-[22px] left-[22px] w-[84px]"
        />
      </View>
    </Bowl>
  );
}
