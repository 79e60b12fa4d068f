import type { Area } from './area';

export type TransferRoutes = {};

export const transferArea: Area = {
  screens: <></>,
};
