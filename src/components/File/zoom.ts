interface Point {
  x: number;
  y: number;
}

export interface Viewport {
  width: number;
  height: number;
}

/** The image is scaled about the viewport's centre, then moved by `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

const MAX_SCALE = 8;

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Moves the image by `offset`, as far as it still covers the viewport. */
export function panZoom(zoom: Zoom, offset: Point, viewport: Viewport): Zoom {
  const maxX = (viewport.width * (zoom.scale - 1)) / 2;
  const maxY = (viewport.height * (zoom.scale - 1)) / 2;
  return {
    scale: zoom.scale,
    x: clampValue(zoom.x + offset.x, -maxX, maxX),
    y: clampValue(zoom.y + offset.y, -maxY, maxY),
  };
}

/** Scales by `factor`, keeping the part of the image at `focus`, a point of the viewport, where it is. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: Point,
  viewport: Viewport,
): Zoom {
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const shift = 1 - scale / zoom.scale;
  const offset = {
    x: (focus.x - viewport.width / 2 - zoom.x) * shift,
    y: (focus.y - viewport.height / 2 - zoom.y) * shift,
  };
  return panZoom({ ...zoom, scale }, offset, viewport);
}
