import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchAtVisitEnd } from '../../components/Appointment/useRefetchAtVisitEnd';
import { MyRequestRow } from '../../components/BookingRequest/MyRequestRow';
import {
  InlineQueryView,
  ListCard,
  QueryView,
  ScrollContent,
  SectionTitle,
} from '../../components/common';
import { TabScreen } from '../../components/Workspace/TabScreen';
import {
  useListMyAppointmentsQuery,
  useListMyBookingRequestsQuery,
  useListPatientLinksQuery,
  type MyAppointment,
  type MyBookingRequest,
} from '../../services/api/generated';
import { MY_VISIT_QUERIES } from '../../services/offline/myVisitQueries';
import { NoVisitCard } from './components/NoVisitCard';
import { OtherVisits } from './components/OtherVisits';
import { VisitCard } from './components/VisitCard';

interface VisitsProps {
  appointments: MyAppointment[];
  /** Shown first while no visit is booked, and last otherwise. */
  pendingRequests: ReactNode;
  noVisitCard: ReactNode;
}

function Visits({ appointments, pendingRequests, noVisitCard }: VisitsProps) {
  const { t } = useTranslation();
  const nextVisit = appointments.find(({ status }) => status === 'confirmed');
  return (
    <>
      {!nextVisit && pendingRequests}
      {nextVisit ? (
        <VisitCard
          appointment={nextVisit}
          caption={
            nextVisit.dependantId === null
              ? t('patientView.nextVisit')
              : t('patientView.nextFamilyVisit')
          }
        />
      ) : (
        noVisitCard
      )}
      <OtherVisits
        appointments={appointments.filter(
          appointment => appointment !== nextVisit,
        )}
      />
      {nextVisit && pendingRequests}
    </>
  );
}

function PendingRequests({ requests }: { requests: MyBookingRequest[] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('patientView.pendingRequests')} />
      <ListCard>
        {requests.map(request => (
          <MyRequestRow key={request.id} request={request} />
        ))}
      </ListCard>
    </>
  );
}

export function MyVisitScreen() {
  const { t } = useTranslation();
  const appointmentsQuery = useListMyAppointmentsQuery(
    MY_VISIT_QUERIES.appointments,
  );
  const requestsQuery = useListMyBookingRequestsQuery(
    MY_VISIT_QUERIES.requests,
  );
  const linksQuery = useListPatientLinksQuery();
  useRefetchAtVisitEnd(
    appointmentsQuery,
    appointmentsQuery.currentData?.items ?? [],
  );

  return (
    <TabScreen title={t('navigation.tabs.MyVisit')}>
      <QueryView query={appointmentsQuery}>
        {appointments => (
          <ScrollContent
            onRefresh={() =>
              Promise.all([
                appointmentsQuery.refetch(),
                requestsQuery.refetch(),
              ])
            }
          >
            <Visits
              appointments={appointments.items}
              noVisitCard={<NoVisitCard linksQuery={linksQuery} />}
              pendingRequests={
                <InlineQueryView
                  query={requestsQuery}
                  errorMessage={t('patientView.requestsNotLoaded')}
                >
                  {({ items }) =>
                    items.length > 0 && <PendingRequests requests={items} />
                  }
                </InlineQueryView>
              }
            />
          </ScrollContent>
        )}
      </QueryView>
    </TabScreen>
  );
}
