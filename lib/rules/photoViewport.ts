/** Maps between the pixels of a zoomed image and the points of the frame that shows it. */
import { clampValue } from '@/lib/format/numbers';
import type { Point, Size } from './photoMeasure';

export const MAX_ZOOM = 8;

export interface Layout {
  image: Size;
  frame: Size;
}

export interface Viewport {
  /** 1 fits the whole image into the frame. */
  zoom: number;
  /** The image pixel at the centre of the frame. */
  center: Point;
}

export function createViewport(image: Size): Viewport {
  return { zoom: 1, center: { x: image.width / 2, y: image.height / 2 } };
}

/** Returns the frame points per image pixel. */
export function getScale({ image, frame }: Layout, zoom: number): number {
  return (
    Math.min(frame.width / image.width, frame.height / image.height) * zoom
  );
}

export function projectToFrame(
  pixel: Point,
  { zoom, center }: Viewport,
  layout: Layout
): Point {
  const scale = getScale(layout, zoom);
  return {
    x: layout.frame.width / 2 + (pixel.x - center.x) * scale,
    y: layout.frame.height / 2 + (pixel.y - center.y) * scale,
  };
}

/** Returns the nearest viewport in which the image fills the frame, or is centred if it cannot. */
export function constrainViewport(
  viewport: Viewport,
  layout: Layout
): Viewport {
  const zoom = clampValue(viewport.zoom, 1, MAX_ZOOM);
  const scale = getScale(layout, zoom);
  function constrainAxis(position: number, side: keyof Size) {
    const length = layout.image[side];
    const margin = Math.min(layout.frame[side] / scale, length) / 2;
    return clampValue(position, margin, length - margin);
  }
  const x = constrainAxis(viewport.center.x, 'width');
  const y = constrainAxis(viewport.center.y, 'height');
  return { zoom, center: { x, y } };
}

/** Moves the image by `offset`, in frame points. */
export function panViewport(
  { zoom, center }: Viewport,
  offset: Point,
  layout: Layout
): Viewport {
  const scale = getScale(layout, zoom);
  const x = center.x - offset.x / scale;
  const y = center.y - offset.y / scale;
  return constrainViewport({ zoom, center: { x, y } }, layout);
}

/** Multiplies the zoom by `factor` and keeps the pixel under the frame point `focus` in place. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focus: Point,
  layout: Layout
): Viewport {
  const zoom = clampValue(viewport.zoom * factor, 1, MAX_ZOOM);
  const growth = zoom / viewport.zoom - 1;
  const offset = {
    x: (layout.frame.width / 2 - focus.x) * growth,
    y: (layout.frame.height / 2 - focus.y) * growth,
  };
  return panViewport({ zoom, center: viewport.center }, offset, layout);
}
