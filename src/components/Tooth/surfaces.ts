import type { ToothMarkType, ToothSurface } from '../../services/api/generated';

/** A key starts with a letter, because react-hook-form reads a numeric one as an array index. */
export type SurfacesByTooth = Partial<Record<`tooth${number}`, ToothSurface[]>>;

export function hasSurfaces(type: ToothMarkType | null | undefined): boolean {
  return type === 'filling' || type === 'decay';
}
