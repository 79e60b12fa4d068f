import type { Area } from './area';

export type CaseRoutes = {};

export const casesArea: Area = {
  screens: <></>,
};
