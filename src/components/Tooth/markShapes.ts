// server/src/platform/pdf/toothChart/ has a copy for PDFs.
import type { ToothMark } from '../../services/api/generated';
import type { ToothKind } from './teeth';
import { TOOTH_SHAPES } from './toothShapes';

type Point = [x: number, y: number];

const CROWN_CENTER_Y = 47;

function listSpotCenters(
  width: number,
  surfaces: ToothMark['surfaces'],
): Point[] {
  const middle = width / 2;
  const centers: Record<ToothMark['surfaces'][number], Point> = {
    M: [width - 4.8, CROWN_CENTER_Y + 2],
    O: [middle, 52.5],
    I: [middle, 53.5],
    D: [4.8, CROWN_CENTER_Y + 2],
    B: [middle, CROWN_CENTER_Y],
    L: [middle, 41.5],
  };
  return surfaces.length > 0
    ? surfaces.map(surface => centers[surface])
    : [[middle, CROWN_CENTER_Y]];
}

function buildCircle([x, y]: Point, radius: number): string {
  const arc = `A${radius} ${radius} 0 0 0`;
  return `M${x - radius} ${y}${arc} ${x + radius} ${y}${arc} ${x - radius} ${y}Z`;
}

function buildTriangle([x, y]: Point, radius: number): string {
  return `M${x} ${y - radius}L${x + radius} ${y + radius}H${x - radius}Z`;
}

function buildScrew(x: number): string {
  const threads = [17, 22, 27, 32].map(y => `M${x - 5} ${y}H${x + 5}`);
  return `M${x - 3} 37L${x - 2} 12H${x + 2}L${x + 3} 37Z${threads.join('')}`;
}

/** Returns the path of a mark on an upper right tooth. A missing tooth has none, because its own outline changes. */
export function getMarkShape(
  kind: ToothKind,
  { type, surfaces }: ToothMark,
): { path: string; isFilled: boolean } | undefined {
  const { width, crown, canals } = TOOTH_SHAPES[kind];
  const middle = width / 2;
  const buildSpots = (buildSpot: typeof buildCircle) =>
    listSpotCenters(width, surfaces)
      .map(center => buildSpot(center, surfaces.length > 0 ? 2.5 : 4))
      .join('');

  switch (type) {
    case 'missing':
      return undefined;
    case 'extraction':
      return {
        path: `M2 12L${width - 2} 56M${width - 2} 12L2 56`,
        isFilled: false,
      };
    case 'root_filling':
      return { path: canals, isFilled: false };
    case 'filling':
      return { path: buildSpots(buildCircle), isFilled: true };
    case 'decay':
      return { path: buildSpots(buildTriangle), isFilled: true };
    case 'crown':
      return { path: crown, isFilled: true };
    case 'bridge':
      return { path: `M0 43H${width}V52H0Z`, isFilled: true };
    case 'implant':
      return { path: buildScrew(middle), isFilled: true };
    case 'other':
      return {
        path: `M${middle - 4} 43H${middle + 4}V51H${middle - 4}Z`,
        isFilled: true,
      };
  }
}

/** An implant that is in place also means that the natural tooth is gone. */
export function isToothAbsent(marks: ToothMark[]): boolean {
  return marks.some(
    ({ type, state }) =>
      type === 'missing' || (type === 'implant' && state !== 'planned'),
  );
}
