import { useTranslation } from 'react-i18next';
import {
  ListCard,
  ListRow,
  OptionSheet,
  type IconName,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useUpdateLabCaseMutation,
  type LabCase,
  type Member,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { formatUserName } from '../../../utils/userNames';

interface MemberRowProps {
  icon: IconName;
  label: string;
  userId: string | null;
  name: string | null;
  /** The members to choose from, or false when the user may not choose. */
  candidates: Member[] | false;
  onChange(userId: string | null): void;
}

function MemberRow({
  icon,
  label,
  userId,
  name,
  candidates,
  onChange,
}: MemberRowProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        value={name === null ? t('cases.unassigned') : formatUserName(name)}
        valueColor={name === null ? 'textSecondary' : 'text'}
        hasChevron={candidates !== false}
        onPress={candidates ? sheet.open : undefined}
      />
      {sheet.isOpen && candidates && (
        <OptionSheet
          title={label}
          options={[
            ...candidates.map(member => ({
              value: member.userId,
              label: member.displayName,
            })),
            { value: '', label: t('cases.unassigned') },
          ]}
          value={userId ?? ''}
          onChange={value => onChange(value || null)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

interface CaseMembersProps {
  labCase: LabCase;
  /** Empty while they load. */
  members: Member[];
}

/** The case's dentist and technician. A row is left out where the organisation has only one candidate. */
export function CaseMembers({ labCase, members }: CaseMembersProps) {
  const { t } = useTranslation();
  const runAction = useAction();
  const { id: organisationId, type } = useOrganisation();
  const [updateLabCase] = useUpdateLabCaseMutation();
  const {
    id,
    version,
    allowedActions,
    dentistUserId,
    dentistName,
    technicianUserId,
    technicianName,
  } = labCase;
  const dentists = members.filter(member => member.treatsPatients);
  const hasOtherDentist =
    dentistUserId !== null && dentistUserId !== dentists[0]?.userId;
  const showsDentist = dentists.length > 1 || hasOtherDentist;
  const showsTechnician = type !== 'clinic' && members.length > 1;
  if (members.length === 0 || (!showsDentist && !showsTechnician)) {
    return null;
  }

  function saveChange(
    change: Partial<Pick<LabCase, 'dentistUserId' | 'technicianUserId'>>,
  ) {
    return runAction({
      run: () =>
        updateLabCase({
          organisationId,
          id,
          body: { ...change, version },
        }).unwrap(),
      successMessage: t('common.saved'),
    });
  }

  return (
    <ListCard>
      {showsDentist && (
        <MemberRow
          icon="medkit-outline"
          label={t('cases.dentist')}
          userId={dentistUserId}
          name={dentistName}
          candidates={allowedActions.includes('setDentist') && dentists}
          onChange={userId => saveChange({ dentistUserId: userId })}
        />
      )}
      {showsTechnician && (
        <MemberRow
          icon="construct-outline"
          label={t('cases.technician')}
          userId={technicianUserId}
          name={technicianName}
          candidates={allowedActions.includes('setTechnician') && members}
          onChange={userId => saveChange({ technicianUserId: userId })}
        />
      )}
    </ListCard>
  );
}
