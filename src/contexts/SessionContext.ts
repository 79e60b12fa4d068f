// Screens read the session from these contexts instead of the store. The values
// change in the render that unmounts the screens, so a screen never sees them vanish.
import { createContext, useContext } from 'react';
import type {
  Account,
  Membership,
  Organisation,
  Permission,
} from '../services/api/generated';
import { useRequiredContext } from './useRequiredContext';

export const AccountContext = createContext<Account | undefined>(undefined);

export const MembershipContext = createContext<Membership | undefined>(
  undefined,
);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

/** Returns undefined in the patient view. */
export function useMembership(): Membership | undefined {
  return useContext(MembershipContext);
}

export function useOrganisation(): Organisation {
  return useRequiredContext(MembershipContext, 'MembershipContext')
    .organisation;
}

export function usePermission(permission: Permission): boolean {
  return useMembership()?.permissions.includes(permission) ?? false;
}
