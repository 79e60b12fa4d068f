import { caseNotifications } from '../../components/LabCase/caseNotifications';
import { priceRequestNotifications } from '../../components/PriceRequest/priceRequestNotifications';
import { CasePricesScreen } from '../../screens/CasePrices/CasePricesScreen';
import { CancelledCasesScreen } from '../../screens/Cases/CancelledCasesScreen';
import { CaseDetailScreen } from '../../screens/Cases/CaseDetailScreen';
import { CaseFormScreen } from '../../screens/Cases/CaseFormScreen';
import { CasesBoardScreen } from '../../screens/Cases/CasesBoardScreen';
import { CaseSearchScreen } from '../../screens/Cases/CaseSearchScreen';
import { EditCaseScreen } from '../../screens/Cases/EditCaseScreen';
import { CustomersScreen } from '../../screens/Customers/CustomersScreen';
import { OpenRequestBadge } from '../../screens/PriceRequests/components/OpenRequestBadge';
import { PriceComparisonScreen } from '../../screens/PriceRequests/PriceComparisonScreen';
import { PriceRequestDetailScreen } from '../../screens/PriceRequests/PriceRequestDetailScreen';
import { PriceRequestFormScreen } from '../../screens/PriceRequests/PriceRequestFormScreen';
import { PriceRequestsScreen } from '../../screens/PriceRequests/PriceRequestsScreen';
import {
  SuppliersScreen,
  type SuppliersSegment,
} from '../../screens/Suppliers/SuppliersScreen';
import type {
  Membership,
  OrganisationType,
} from '../../services/api/generated';
import { Stack } from '../Stack';
import type { Area } from './area';

export type CaseRoutes = {
  Suppliers: { segment?: SuppliersSegment } | undefined;
  CaseDetail: { caseId: string };
  /**
   * Each parameter fills part of the form. `originalCaseId` makes the case a remake, or with `isTryIn` a return
   * after a try-in. `priceRequestId` sets its price, and requires the quote's `providerOrgId`. `planItemId` sets
   * its patient, teeth and dentist.
   */
  CaseForm: {
    providerOrgId?: string;
    patientId?: string;
    planItemId?: string;
    originalCaseId?: string;
    isTryIn?: boolean;
    priceRequestId?: string;
  };
  EditCase: { caseId: string };
  CasePrices: undefined;
  Customers: undefined;
  CaseSearch: undefined;
  CancelledCases: undefined;
  PriceRequestForm: { toOrgId?: string };
  PriceRequestDetail: { requestId: string };
  PriceComparison: { comparisonId: string };
};

function hasOrganisationType(
  membership: Membership | undefined,
  types: OrganisationType[],
): boolean {
  return (
    membership !== undefined && types.includes(membership.organisation.type)
  );
}

export const casesArea = {
  tabs: {
    Cases: {
      component: CasesBoardScreen,
      icon: 'file-tray-stacked-outline',
      selectedIcon: 'file-tray-stacked',
    },
    PriceRequests: {
      component: PriceRequestsScreen,
      icon: 'pricetag-outline',
      selectedIcon: 'pricetag',
      Badge: OpenRequestBadge,
    },
  },
  screens: (
    <>
      <Stack.Screen name="Suppliers" component={SuppliersScreen} />
      <Stack.Screen name="CaseDetail" component={CaseDetailScreen} />
      <Stack.Screen name="CaseForm" component={CaseFormScreen} />
      <Stack.Screen name="EditCase" component={EditCaseScreen} />
      <Stack.Screen name="CasePrices" component={CasePricesScreen} />
      <Stack.Screen name="Customers" component={CustomersScreen} />
      <Stack.Screen name="CaseSearch" component={CaseSearchScreen} />
      <Stack.Screen name="CancelledCases" component={CancelledCasesScreen} />
      <Stack.Screen
        name="PriceRequestForm"
        component={PriceRequestFormScreen}
      />
      <Stack.Screen
        name="PriceRequestDetail"
        component={PriceRequestDetailScreen}
      />
      <Stack.Screen name="PriceComparison" component={PriceComparisonScreen} />
    </>
  ),
  moreEntries: [
    {
      group: 'setup',
      titleKey: 'casePrices.title',
      icon: 'pricetags-outline',
      route: { name: 'CasePrices', params: undefined },
      isVisible: membership =>
        hasOrganisationType(membership, ['lab', 'imaging']),
    },
    {
      group: 'dailyWork',
      titleKey: 'customers.title',
      icon: 'id-card-outline',
      route: { name: 'Customers', params: undefined },
      isVisible: membership =>
        hasOrganisationType(membership, ['lab', 'imaging', 'store']),
    },
    {
      group: 'dailyWork',
      titleKey: 'partners.title',
      icon: 'flask-outline',
      route: { name: 'Suppliers', params: undefined },
      isVisible: membership => membership?.organisation.type === 'clinic',
    },
  ],
  notifications: { ...caseNotifications, ...priceRequestNotifications },
} satisfies Area;
