import type { Area } from './area';

export type AcademyRoutes = {};

export const academyArea: Area = {
  screens: <></>,
};
