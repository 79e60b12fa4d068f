import { INITIAL_ZOOM, panZoom, scaleZoom } from '../src/components/File/zoom';

const VIEWPORT = { width: 400, height: 600 };

it('keeps the point under the fingers in place', () => {
  const zoom = scaleZoom(INITIAL_ZOOM, 2, { x: 300, y: 100 }, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: -100, y: 200 });
});

it('stops a drag at the edge of the image', () => {
  const zoom = panZoom({ scale: 2, x: 0, y: 0 }, { x: 900, y: -900 }, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: 200, y: -300 });
});

it('returns to the whole image when pinched far in', () => {
  const zoom = scaleZoom(
    { scale: 3, x: 150, y: 80 },
    0.1,
    { x: 390, y: 590 },
    VIEWPORT,
  );

  expect(zoom).toEqual(INITIAL_ZOOM);
});
