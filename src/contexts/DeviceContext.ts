import { createContext } from 'react';
import type { DeviceServices } from '../services/device/DeviceServices';
import { useRequiredContext } from './useRequiredContext';

export const DeviceContext = createContext<DeviceServices | undefined>(
  undefined,
);

export function useDevice(): DeviceServices {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
