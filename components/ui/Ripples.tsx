import { View } from 'react-native';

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
