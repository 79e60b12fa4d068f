import { useAccount } from '../../contexts/SessionContext';

/** Returns whether the user treats patients at any clinic. */
export function useTreatsPatients(): boolean {
  return useAccount().memberships.some(membership => membership.treatsPatients);
}
