import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GRADIENTS } from '@/lib/theme/tokens';

const RIPPLES = [
  { radius: 28, opacity: 0.14 },
  { radius: 64, opacity: 0.1 },
  { radius: 112, opacity: 0.07 },
  { radius: 176, opacity: 0.05 },
];

type Percentage = `${number}%`;

/** Rings that spread from a point of the parent, which must clip them. */
export function Ripples({ left, top }: { left: Percentage; top: Percentage }) {
  return (
    <View
      className="pointer-events-none absolute h-0 w-0 items-center justify-center"
      style={{ left, top }}
    >
      {RIPPLES.map(({ radius, opacity }) => (
        <View
          key={radius}
          className="absolute rounded-full border border-onHeader"
          style={{ width: radius * 2, height: radius * 2, opacity }}
        />
      ))}
    </View>
  );
}

interface BowlProps extends ViewProps {
  gradient?: keyof typeof GRADIENTS;
}

/** The blue of a show bowl, behind artwork. */
export function Bowl({
  gradient = 'bowl',
  className = '',
  children,
  ...props
}: BowlProps) {
  return (
    <View className={`overflow-hidden ${className}`} {...props}>
      <LinearGradient
        {...GRADIENTS[gradient]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
