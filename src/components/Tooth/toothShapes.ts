// server/src/platform/pdf/toothChart/ has a copy for PDFs.
import type { ToothKind } from './teeth';

export const TOOTH_HEIGHT = 60;

interface ToothShape {
  width: number;
  root: string;
  crown: string;
  grooves: string;
  canals: string;
}

/** SVG paths of the upper right quadrant. The other quadrants are its mirror images. */
export const TOOTH_SHAPES: Record<ToothKind, ToothShape> = {
  incisor: {
    width: 18,
    root: 'M5 38C4.6 28 5.8 14 7.6 7C8.1 5.2 9.3 5.2 9.8 7C11.8 14 13.4 28 13 38Z',
    crown:
      'M4.8 38C6.4 33.8 11.6 33.8 13.2 38C15.2 42.5 16.4 49 16.3 55C16.3 56.4 15.5 57 14.2 57H3.8C2.5 57 1.7 56.4 1.7 55C1.6 49 2.8 42.5 4.8 38Z',
    grooves: 'M6.6 54V49M11.4 54V49',
    canals: 'M9 40L8.7 10',
  },
  canine: {
    width: 19,
    root: 'M5 38C4.8 26 5.8 10 7.4 2.6C7.9 .8 9.2 .8 9.8 2.6C12.2 10 14.3 26 14 38Z',
    crown:
      'M4.8 38C6.8 34 12.2 34 14.2 38C16.4 42 17.6 47 17.2 50.5C17 52.4 12.8 56 10.4 58.4C9.9 58.9 9.1 58.9 8.6 58.4C6.2 56 2 52.4 1.8 50.5C1.4 47 2.6 42 4.8 38Z',
    grooves: 'M9.5 54.5V46',
    canals: 'M9.5 40L8.7 6',
  },
  premolar: {
    width: 20,
    root: 'M5.2 40C5 30 6 16 8 9C8.6 7.2 9.9 7.2 10.5 9C13 16 15 30 14.8 40Z',
    crown:
      'M5 39.5C7.6 37 12.4 37 15 39.5C17.4 42.5 18.8 46.5 18.2 50.5C17.8 53.5 15.8 57 14 57C12.4 57 11.4 54.6 10 54.6C8.6 54.6 7.6 57 6 57C4.2 57 2.2 53.5 1.8 50.5C1.2 46.5 2.6 42.5 5 39.5Z',
    grooves: 'M10 54.6V49',
    canals: 'M10 41L9.3 12',
  },
  molar: {
    width: 27,
    root: 'M4.6 41C3.6 32 2.8 20 4.6 13C5.2 10.8 7 10.8 7.8 13C9.6 18 10.6 29 13.5 29C16.4 29 16.8 18 18.4 13C19.2 10.8 21 10.8 21.7 13C23.8 20 23.4 32 22.4 41Z',
    crown:
      'M4.4 40C9 37.6 18 37.6 22.6 40C25 43 26 47.5 25.4 51.5C25 54.4 23.2 57 21.2 57C19.6 57 18.8 55 17.4 55C16 55 15.2 57 13.5 57C11.8 57 11 55 9.6 55C8.2 55 7.4 57 5.8 57C3.8 57 2 54.4 1.6 51.5C1 47.5 2 43 4.4 40Z',
    grooves: 'M9.6 55Q9.4 51 10.6 48M17.4 55Q17.6 51 16.4 48',
    canals: 'M9.5 41Q6.6 28 6.2 15M17.5 41Q20 28 20.1 15',
  },
};

/** The third root of an upper molar, behind the other two. */
export const PALATAL_ROOT =
  'M9 32C9.4 22 10.8 13 12.2 9C12.8 7.4 14 7.4 14.6 9C16 13 17.6 22 18 32Z';
