import type { FileServices } from '../fileServices';

export const fileServices: FileServices = {};
