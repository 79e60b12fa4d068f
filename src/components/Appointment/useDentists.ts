import { useOrganisation } from '../../contexts/SessionContext';
import { useListMembersQuery, type Member } from '../../services/api/generated';
import type { QueryResult } from '../../services/api/queryStatus';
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

/** Loads the members who can be booked. `includesLeaving` adds those who have asked to delete their account. */
export function useDentists({
  includesLeaving = false,
  skip = false,
} = {}): QueryResult<Dentist[]> {
  const { data, error, refetch } = useListMembersQuery(
    { organisationId: useOrganisation().id },
    { skip },
  );
  return {
    currentData: data?.items.filter(
      member => member.treatsPatients && (includesLeaving || !member.isLeaving),
    ),
    error,
    refetch,
  };
}
