import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { Photo } from '@/lib/sync/recordTypes';
import { FullPhoto } from './FullPhoto';

const MAX_SCALE = 5;

/** Magnifies around the fingers during a pinch, and returns to fit so that a swipe still pages. */
export function ZoomablePhoto({
  photo,
  label,
}: {
  photo: Photo;
  label: string;
}) {
  const scale = useSharedValue(1);
  const origin = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch()
    .onUpdate((event) => {
      origin.set({ x: event.focalX, y: event.focalY });
      scale.set(Math.min(MAX_SCALE, Math.max(1, event.scale)));
    })
    .onFinalize(() => scale.set(withTiming(1)));

  const zoomStyle = useAnimatedStyle(() => ({
    transformOrigin: [origin.get().x, origin.get().y, 0],
    transform: [{ scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        className="flex-1 overflow-hidden"
      >
        <Animated.View style={[{ flex: 1 }, zoomStyle]}>
          <FullPhoto photo={photo} contentFit="contain" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
