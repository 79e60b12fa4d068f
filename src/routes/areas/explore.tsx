import type { Area } from './area';

export type ExploreRoutes = {};

export const exploreArea: Area = {
  screens: <></>,
};
