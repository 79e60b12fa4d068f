import { useOrganisation } from '../../contexts/SessionContext';
import { useListMembersQuery, type Member } from '../../services/api/generated';
import { shortenName } from '../../utils/text';
import type { Option } from '../common';

export type Dentist = Pick<Member, 'userId' | 'displayName'>;

export function getDentistOptions(dentists: Dentist[]): Option<string>[] {
  const names = dentists.map(dentist => dentist.displayName);
  return dentists.map(({ userId, displayName }) => ({
    value: userId,
    label: shortenName(displayName, names),
  }));
}

/** Returns the members who can be booked, or undefined until they have loaded. */
export function useDentists(): Dentist[] | undefined {
  const { data } = useListMembersQuery({
    organisationId: useOrganisation().id,
  });
  return data?.items.filter(member => member.treatsPatients);
}
