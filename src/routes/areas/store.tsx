import type { Area } from './area';

export type StoreRoutes = {};

export const storeArea: Area = {
  screens: <></>,
};
