import {
  createViewport,
  MAX_ZOOM,
  panViewport,
  projectToFrame,
  zoomViewport,
} from './photoViewport';

const layout = {
  image: { width: 1600, height: 1200 },
  frame: { width: 400, height: 400 },
};
const fitted = createViewport(layout.image);

test('the fitted image is centred in its frame', () => {
  expect(projectToFrame({ x: 0, y: 0 }, fitted, layout)).toEqual({
    x: 0,
    y: 50,
  });
});

test('zooming keeps the pixel under the fingers in place', () => {
  const pixel = { x: 400, y: 500 };
  const focus = projectToFrame(pixel, fitted, layout);

  const zoomed = zoomViewport(fitted, 4, focus, layout);

  expect(projectToFrame(pixel, zoomed, layout)).toEqual(focus);
});

test.each([
  [0.1, 1],
  [100, MAX_ZOOM],
])('a zoom factor of %d stops at %d', (factor, expected) => {
  expect(zoomViewport(fitted, factor, { x: 0, y: 0 }, layout).zoom).toBe(
    expected
  );
});

test('panning stops at the edge of the image', () => {
  const panned = panViewport(
    { ...fitted, zoom: 2 },
    { x: 9999, y: 9999 },
    layout
  );

  expect(projectToFrame({ x: 0, y: 0 }, panned, layout)).toEqual({
    x: 0,
    y: 0,
  });
});
