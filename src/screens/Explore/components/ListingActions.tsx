import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, Columns } from '../../../components/common';
import { getCaseKind } from '../../../components/LabCase/caseKind';
import { useMembership, usePermission } from '../../../contexts/SessionContext';
import { useOpenWorkspace } from '../../../contexts/WorkspaceContext';
import {
  useListRebookableClinicsQuery,
  type ListingDetail,
} from '../../../services/api/generated';
import { PATIENT_WORKSPACE_ID } from '../../../shared/redux/sessionSlice';

/** What the viewer can do with the organisation, from the active workspace. */
export function ListingActions({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openWorkspace = useOpenWorkspace();
  const ownOrganisation = useMembership()?.organisation;
  const canSendCases = usePermission('records.write');
  const canPurchase = usePermission('operations.manage');
  const { id, type, country } = listing;
  const { data: rebookableClinics } = useListRebookableClinicsQuery(undefined, {
    skip: type !== 'clinic',
  });

  const isPartner =
    ownOrganisation?.type === 'clinic' && ownOrganisation.country === country;
  const takesCases = type === 'lab' || type === 'imaging';
  const hasVisited = rebookableClinics?.items.some(clinic => clinic.id === id);
  const isOpenToViewer =
    listing.acceptsNewPatients && ownOrganisation?.id !== id;

  // The last available action is the main one.
  const actions = [
    {
      isAvailable: isPartner && canPurchase && (takesCases || type === 'store'),
      label: t('priceRequests.ask'),
      onPress: () => navigation.navigate('PriceRequestForm', { toOrgId: id }),
    },
    {
      isAvailable: hasVisited || isOpenToViewer,
      label: hasVisited
        ? t('navigation.tabs.BookAgain')
        : t('patientView.requestVisit'),
      // The request and its answer are shown in the patient view.
      onPress: () =>
        openWorkspace(PATIENT_WORKSPACE_ID, {
          name: 'BookAgainForm',
          params: { clinicId: id },
        }),
    },
    {
      isAvailable: isPartner && canSendCases && takesCases,
      label: t('cases.send', { context: getCaseKind(type) }),
      onPress: () => navigation.navigate('CaseForm', { providerOrgId: id }),
    },
    {
      isAvailable: isPartner && canPurchase && type === 'store',
      label: t('products.browse'),
      onPress: () => navigation.navigate('Catalogue', { storeId: id }),
    },
    {
      isAvailable: type === 'academy',
      label: t('explore.views.courses'),
      onPress: () => navigation.navigate('AcademyCourses', { academyId: id }),
    },
  ].filter(action => action.isAvailable);

  if (actions.length === 0) {
    return null;
  }
  return (
    <ActionBar>
      <Columns>
        {actions.map(({ label, onPress }, index) => (
          <Button
            key={label}
            variant={index === actions.length - 1 ? 'primary' : 'outline'}
            label={label}
            onPress={onPress}
          />
        ))}
      </Columns>
    </ActionBar>
  );
}
