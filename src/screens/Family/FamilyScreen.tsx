import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  FloatingButton,
  QueryView,
  ScrollContent,
} from '../../components/common';
import { DependantSheet } from '../../components/Family/DependantSheet';
import { EnterCodeSheet } from '../../components/PatientLink/EnterCodeSheet';
import { TabScreen } from '../../components/Workspace/TabScreen';
import {
  useListDependantsQuery,
  useListPatientLinksQuery,
  type Dependant,
  type PatientLink,
} from '../../services/api/generated';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { FamilyMemberCard } from './components/FamilyMemberCard';

export function FamilyScreen() {
  const { t } = useTranslation();
  const dependantsQuery = useListDependantsQuery();
  const linksQuery = useListPatientLinksQuery();
  const dependantSheet = useDisclosure();
  const codeSheet = useDisclosure();

  function renderFamily(dependants: Dependant[], links: PatientLink[]) {
    return (
      <ScrollContent
        onRefresh={() =>
          Promise.all([dependantsQuery.refetch(), linksQuery.refetch()])
        }
      >
        <FamilyMemberCard familyLinks={links} />
        {dependants.map(dependant => (
          <FamilyMemberCard
            key={dependant.id}
            dependant={dependant}
            familyLinks={links}
          />
        ))}
        <Button
          variant="outline"
          icon="key-outline"
          label={t('patientLinks.enterCode')}
          onPress={codeSheet.open}
        />
        {dependants.length === 0 && (
          <EmptyState
            icon="people-outline"
            message={t('patientView.noDependants')}
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <TabScreen title={t('navigation.tabs.Family')}>
      <QueryView query={dependantsQuery}>
        {dependants => (
          <QueryView query={linksQuery}>
            {links => renderFamily(dependants.items, links.items)}
          </QueryView>
        )}
      </QueryView>
      <FloatingButton
        label={t('patientView.addDependant')}
        onPress={dependantSheet.open}
      />
      {dependantSheet.isOpen && (
        <DependantSheet onClose={dependantSheet.close} />
      )}
      {codeSheet.isOpen && <EnterCodeSheet onClose={codeSheet.close} />}
    </TabScreen>
  );
}
