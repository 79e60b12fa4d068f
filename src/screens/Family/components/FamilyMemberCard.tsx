import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, ListCard, ListRow } from '../../../components/common';
import { formatRelation } from '../../../components/Family/relations';
import { useAccount } from '../../../contexts/SessionContext';
import type { Dependant, PatientLink } from '../../../services/api/generated';
import { getAge } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { DependantMenu } from './DependantMenu';

interface FamilyMemberCardProps {
  /** Omitted for the user. */
  dependant?: Dependant;
  familyLinks: PatientLink[];
}

export function FamilyMemberCard({
  dependant,
  familyLinks,
}: FamilyMemberCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useAccount();
  const name = dependant?.name ?? displayName;
  const links = familyLinks.filter(
    link => link.dependantId === (dependant?.id ?? null),
  );
  const details = dependant
    ? joinDetails(
        formatRelation(dependant.relation),
        t('patients.age', { count: getAge(dependant.birthDate) }),
      )
    : t('common.you');

  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={details}
        trailing={dependant && <DependantMenu dependant={dependant} />}
      />
      {links.map(({ id, clinic }) => (
        <ListRow
          key={id}
          icon="folder-open-outline"
          title={clinic.name}
          subtitle={t('patientView.recordsHint')}
          hasChevron
          onPress={() => navigation.navigate('MyRecord', { linkId: id })}
        />
      ))}
    </ListCard>
  );
}
