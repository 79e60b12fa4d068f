import type { Account, Membership, Role } from '../../services/api/generated';
import type { TabName } from '../types';

const CLINIC_TAB_NAMES: Record<Role, TabName[]> = {
  owner: ['Today', 'Schedule', 'Patients', 'Money', 'More'],
  frontdesk: ['Today', 'Schedule', 'Patients', 'Money', 'More'],
  dentist: ['MyBookings', 'Schedule', 'Patients', 'PublicPage', 'More'],
  staff: ['Schedule', 'Patients', 'More'],
};

/** `membership` is undefined in the patient view. */
export function listTabNames(
  membership: Membership | undefined,
  { hasEarnings }: Account,
): TabName[] {
  switch (membership?.organisation.type) {
    case 'clinic':
      return CLINIC_TAB_NAMES[membership.role].map(name =>
        name === 'PublicPage' && hasEarnings ? 'Earnings' : name,
      );
    case 'lab':
    case 'imaging':
      return ['Cases', 'PriceRequests', 'Accounts', 'More'];
    case 'store':
      return ['Orders', 'Products', 'GroupBuys', 'PriceRequests', 'More'];
    case 'academy':
      return ['Courses', 'Enrolments', 'Explore', 'More'];
    case undefined:
      return ['MyVisit', 'BookAgain', 'Family', 'Explore', 'More'];
  }
}
