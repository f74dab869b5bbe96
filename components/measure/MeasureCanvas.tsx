import type { ImageSource } from 'expo-image';
import { useState, type Dispatch, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MAX_CONFINED_FONT_SCALE } from '@/components/ui/FontScaleLimit';
import { IconButton } from '@/components/ui/IconButton';
import {
  getLineName,
  LINE_HANDLES,
  type HandleName,
  type LineName,
  type Marks,
  type MarksAction,
} from '@/lib/rules/photoMarks';
import { getDistance, type Size } from '@/lib/rules/photoMeasure';
import {
  constrainViewport,
  createViewport,
  getScale,
  MAX_ZOOM,
  panViewport,
  projectToFrame,
  zoomViewport,
} from '@/lib/rules/photoViewport';
import { LINE_COLORS } from './lineColors';
import { Magnifier } from './Magnifier';
import { MeasureHandle } from './MeasureHandle';
import { MeasureLines } from './MeasureLines';
import { PhotoLayer } from './PhotoLayer';

const ZOOM_STEP = 2;
/** The hint at the bottom would cover a handle that is nearer to that edge than this. */
const HINT_CLEARANCE = 110;
/** The labels of two handles overlap within this distance. */
const MIN_LABEL_DISTANCE = 72;

interface MeasureCanvasProps {
  source: ImageSource;
  marks: Marks;
  dispatch: Dispatch<MarksAction>;
  /** Lies over the photo, so that a change of its text never resizes the canvas during a drag. */
  hint: ReactNode;
}

/** The photo with its handles. It is pinched to zoom and dragged to pan. */
export function MeasureCanvas(props: MeasureCanvasProps) {
  const [frame, setFrame] = useState<Size | null>(null);
  return (
    <View
      testID="measure-canvas"
      className="flex-1 overflow-hidden bg-onAccent"
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setFrame(layout)
      }
    >
      {frame && <CanvasContent {...props} frame={frame} />}
    </View>
  );
}

function CanvasContent({
  source,
  marks,
  dispatch,
  hint,
  frame,
}: MeasureCanvasProps & { frame: Size }) {
  const { t } = useTranslation('measure');
  const { image, positions, selectedHandle } = marks;
  const [viewport, setViewport] = useState(() => createViewport(image));
  const layout = { image, frame };
  const scale = getScale(layout, viewport.zoom);
  const activeLine = getLineName(selectedHandle);
  const otherLine: LineName = activeLine === 'fish' ? 'reference' : 'fish';
  const locateHandle = (handle: HandleName) =>
    projectToFrame(positions[handle], viewport, layout);
  const [startHandle, endHandle] = LINE_HANDLES[activeLine];
  const start = locateHandle(startHandle);
  const end = locateHandle(endHandle);
  const hasRoomForLabels = getDistance(start, end) >= MIN_LABEL_DISTANCE;
  const { fontScale } = useWindowDimensions();
  const clearance =
    HINT_CLEARANCE * Math.min(fontScale, MAX_CONFINED_FONT_SCALE);
  // During a drag the magnifier takes the top.
  const isHintAtTop =
    !marks.drag && Math.min(start.y, end.y) > frame.height - clearance;

  // The other line's handles may lie outside a zoomed view.
  const [viewportLine, setViewportLine] = useState(activeLine);
  if (viewportLine !== activeLine) {
    setViewportLine(activeLine);
    setViewport(createViewport(image));
  }

  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX: x, focalY: y }) =>
      setViewport((current) =>
        zoomViewport(current, scaleChange, { x, y }, layout)
      )
    );
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX: x, changeY: y }) =>
      setViewport((current) => panViewport(current, { x, y }, layout))
    );

  function zoomToSelectedHandle(factor: number) {
    const zoom = viewport.zoom * factor;
    setViewport(
      constrainViewport({ zoom, center: positions[selectedHandle] }, layout)
    );
  }

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture)}>
        <View collapsable={false} className="flex-1">
          <PhotoLayer
            source={source}
            image={image}
            center={viewport.center}
            scale={scale}
          />
          <MeasureLines
            lines={
              marks.isMoved[otherLine] ? [otherLine, activeLine] : [activeLine]
            }
            locateHandle={locateHandle}
          />
          <View
            className={`pointer-events-none absolute inset-x-2 ${isHintAtTop ? 'top-14' : 'bottom-2'}`}
          >
            {hint}
          </View>
          {LINE_HANDLES[activeLine].map((handle) => (
            <MeasureHandle
              key={handle}
              handle={handle}
              position={locateHandle(handle)}
              scale={scale}
              isSelected={handle === selectedHandle}
              hasLabel={hasRoomForLabels || handle === selectedHandle}
              dispatch={dispatch}
            />
          ))}
        </View>
      </GestureDetector>
      {marks.drag ? (
        <Magnifier
          source={source}
          image={image}
          center={positions[selectedHandle]}
          scale={scale}
          color={LINE_COLORS[activeLine]}
          side={
            locateHandle(selectedHandle).x < frame.width / 2 ? 'right' : 'left'
          }
        />
      ) : (
        <View className="absolute right-2 top-2 flex-row gap-2">
          <IconButton
            variant="overImage"
            icon="magnify-minus-outline"
            label={t('zoomOut')}
            isDisabled={viewport.zoom <= 1}
            onPress={() => zoomToSelectedHandle(1 / ZOOM_STEP)}
          />
          <IconButton
            variant="overImage"
            icon="magnify-plus-outline"
            label={t('zoomIn')}
            isDisabled={viewport.zoom >= MAX_ZOOM}
            onPress={() => zoomToSelectedHandle(ZOOM_STEP)}
          />
        </View>
      )}
    </>
  );
}
