import type { FileServices } from '../../src/services/device/fileServices';

export const fileServices: FileServices = {};
