import type { Dispatch } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from '@/components/ui/Text';
import {
  getLineName,
  type HandleName,
  type MarksAction,
} from '@/lib/rules/photoMarks';
import type { Point } from '@/lib/rules/photoMeasure';
import { LINE_COLORS } from './lineColors';

const TOUCH_SIZE = 52;
const LABEL_WIDTH = 120;

interface MeasureHandleProps {
  handle: HandleName;
  /** In frame points. */
  position: Point;
  scale: number;
  isSelected: boolean;
  hasLabel: boolean;
  dispatch: Dispatch<MarksAction>;
}

/** A ring that keeps its offset from the finger, so it can be held by its edge. */
export function MeasureHandle({
  handle,
  position,
  scale,
  isSelected,
  hasLabel,
  dispatch,
}: MeasureHandleProps) {
  const { t } = useTranslation('measure');
  const color = LINE_COLORS[getLineName(handle)];
  const dragGesture = Gesture.Pan()
    .withTestId(`drag-${handle}`)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ absoluteX: x, absoluteY: y }) =>
      dispatch({ type: 'startDrag', handle, pointer: { x, y } })
    )
    .onUpdate(({ absoluteX: x, absoluteY: y }) =>
      dispatch({ type: 'drag', pointer: { x, y }, scale })
    )
    .onFinalize(() => dispatch({ type: 'endDrag' }));

  return (
    <>
      {hasLabel && (
        <View
          aria-hidden
          className="pointer-events-none absolute items-center"
          style={{
            left: position.x - LABEL_WIDTH / 2,
            top: position.y + TOUCH_SIZE / 2 - 2,
            width: LABEL_WIDTH,
          }}
        >
          <View
            className={`rounded-full px-2 py-0.5 ${isSelected ? `bg-${color}` : 'bg-imageLabel'}`}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'onAccent' : 'onHeader'}
              selectable={false}
              maxFontSizeMultiplier={1.3}
            >
              {t(`handles.${handle}`)}
            </Text>
          </View>
        </View>
      )}
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          role="img"
          aria-label={t('handleLabel', { name: t(`handles.${handle}`) })}
          collapsable={false}
          className="absolute items-center justify-center"
          style={{
            left: position.x - TOUCH_SIZE / 2,
            top: position.y - TOUCH_SIZE / 2,
            width: TOUCH_SIZE,
            height: TOUCH_SIZE,
            zIndex: isSelected ? 1 : 0,
          }}
        >
          <View className="rounded-full border border-imageLabel">
            <View
              className={`h-9 w-9 items-center justify-center rounded-full border-[3px] bg-headerControl ${isSelected ? `border-${color}` : 'border-onHeader'}`}
            >
              <View className="h-1.5 w-1.5 rounded-full border border-imageLabel bg-onHeader" />
            </View>
          </View>
        </View>
      </GestureDetector>
    </>
  );
}
