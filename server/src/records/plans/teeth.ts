import { z } from 'zod';

// The first digit is the quadrant: 1 to 4 hold eight permanent teeth, and 5 to 8 five primary teeth.
const FDI_TOOTH_PATTERN = /^([1-4][1-8]|[5-8][1-5])$/;

export const toothSchema = z
  .int()
  .min(11, { abort: true })
  .max(85, { abort: true })
  .refine(tooth => FDI_TOOTH_PATTERN.test(String(tooth)), {
    error: 'must be the FDI number of a permanent or primary tooth',
  })
  .meta({ description: 'A permanent or primary tooth in FDI notation.' });

const SURFACES = ['M', 'O', 'I', 'D', 'B', 'L'] as const;

const toothSurfaceSchema = z.enum(SURFACES).meta({
  id: 'ToothSurface',
  description: 'Mesial, occlusal, incisal, distal, buccal or lingual.',
});

/** Yields each surface once, in the conventional order, as in MOD. */
export const surfacesSchema = z
  .array(toothSurfaceSchema)
  .max(SURFACES.length)
  .overwrite(surfaces =>
    SURFACES.filter(surface => surfaces.includes(surface)),
  );
