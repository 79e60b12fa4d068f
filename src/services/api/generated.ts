import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'devices',
  'account',
  'invitations',
  'organisations',
  'commissions',
  'members',
  'dentistProfile',
  'patientLinks',
  'appointments',
  'bookingRequests',
  'enrolments',
  'notifications',
  'patients',
  'healthFiles',
  'invoices',
  'expenses',
  'imports',
  'labCases',
  'planItems',
  'availability',
  'visitNotes',
  'consentTemplates',
  'priceList',
  'dependants',
  'workingHours',
  'followUps',
  'patientAccounts',
  'customers',
  'priceRequests',
  'casePrices',
  'priceComparisons',
  'orders',
  'products',
  'groupBuys',
  'partnerAccounts',
  'courses',
  'earnings',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: [],
      }),
      uploadOrganisationFile: build.mutation<
        UploadOrganisationFileApiResponse,
        UploadOrganisationFileApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/files`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'File-Name': queryArg['File-Name'],
            'File-Size': queryArg['File-Size'],
          },
        }),
        invalidatesTags: [],
      }),
      downloadOrganisationFile: build.query<
        DownloadOrganisationFileApiResponse,
        DownloadOrganisationFileApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/files/${queryArg.id}`,
          params: {
            variant: queryArg.variant,
          },
        }),
        providesTags: [],
      }),
      uploadMyFile: build.mutation<UploadMyFileApiResponse, UploadMyFileApiArg>(
        {
          query: queryArg => ({
            url: `/me/files`,
            method: 'POST',
            body: queryArg.body,
            headers: {
              'File-Name': queryArg['File-Name'],
              'File-Size': queryArg['File-Size'],
            },
          }),
          invalidatesTags: [],
        },
      ),
      downloadMyFile: build.query<
        DownloadMyFileApiResponse,
        DownloadMyFileApiArg
      >({
        query: queryArg => ({
          url: `/me/files/${queryArg.id}`,
          params: {
            variant: queryArg.variant,
          },
        }),
        providesTags: [],
      }),
      listChannels: build.query<ListChannelsApiResponse, ListChannelsApiArg>({
        query: () => ({ url: `/auth/channels` }),
        providesTags: [],
      }),
      sendCode: build.mutation<SendCodeApiResponse, SendCodeApiArg>({
        query: queryArg => ({
          url: `/auth/code`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: queryArg => ({
          url: `/auth/sign-out`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['devices'],
      }),
      changeDestination: build.mutation<
        ChangeDestinationApiResponse,
        ChangeDestinationApiArg
      >({
        query: queryArg => ({
          url: `/me/destination`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['account', 'invitations'],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['account', 'organisations', 'commissions'],
      }),
      updateAccount: build.mutation<
        UpdateAccountApiResponse,
        UpdateAccountApiArg
      >({
        query: queryArg => ({
          url: `/me`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: [
          'account',
          'members',
          'dentistProfile',
          'patientLinks',
          'appointments',
          'bookingRequests',
          'enrolments',
        ],
      }),
      createOrganisation: build.mutation<
        CreateOrganisationApiResponse,
        CreateOrganisationApiArg
      >({
        query: queryArg => ({
          url: `/organisations`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['organisations', 'account'],
      }),
      setOrganisationCoverPhoto: build.mutation<
        SetOrganisationCoverPhotoApiResponse,
        SetOrganisationCoverPhotoApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/cover-photo`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['organisations'],
      }),
      removeOrganisationPhoto: build.mutation<
        RemoveOrganisationPhotoApiResponse,
        RemoveOrganisationPhotoApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/photos/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['organisations'],
      }),
      downloadOrganisationPhoto: build.query<
        DownloadOrganisationPhotoApiResponse,
        DownloadOrganisationPhotoApiArg
      >({
        query: queryArg => ({
          url: `/organisation-photos/${queryArg.id}`,
          params: {
            variant: queryArg.variant,
          },
        }),
        providesTags: [],
      }),
      listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/members`,
        }),
        providesTags: ['members'],
      }),
      listInvitations: build.query<
        ListInvitationsApiResponse,
        ListInvitationsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/invitations`,
        }),
        providesTags: ['invitations', 'organisations'],
      }),
      createInvitation: build.mutation<
        CreateInvitationApiResponse,
        CreateInvitationApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/invitations`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['invitations'],
      }),
      revokeInvitation: build.mutation<
        RevokeInvitationApiResponse,
        RevokeInvitationApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/invitations/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['invitations'],
      }),
      listMyInvitations: build.query<
        ListMyInvitationsApiResponse,
        ListMyInvitationsApiArg
      >({
        query: () => ({ url: `/me/invitations` }),
        providesTags: ['invitations', 'organisations'],
      }),
      acceptInvitation: build.mutation<
        AcceptInvitationApiResponse,
        AcceptInvitationApiArg
      >({
        query: queryArg => ({
          url: `/me/invitations/${queryArg.id}/accept`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['invitations', 'members', 'account'],
      }),
      declineInvitation: build.mutation<
        DeclineInvitationApiResponse,
        DeclineInvitationApiArg
      >({
        query: queryArg => ({
          url: `/me/invitations/${queryArg.id}/decline`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['invitations'],
      }),
      pollNotifications: build.query<
        PollNotificationsApiResponse,
        PollNotificationsApiArg
      >({
        query: queryArg => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            changeCursor: queryArg.changeCursor,
            waitSeconds: queryArg.waitSeconds,
            unreadCount: queryArg.unreadCount,
          },
        }),
        providesTags: [],
      }),
      listInbox: build.query<ListInboxApiResponse, ListInboxApiArg>({
        query: queryArg => ({
          url: `/me/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['notifications'],
      }),
      markAllNotificationsRead: build.mutation<
        MarkAllNotificationsReadApiResponse,
        MarkAllNotificationsReadApiArg
      >({
        query: queryArg => ({
          url: `/me/notifications/read`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['notifications'],
      }),
      markNotificationRead: build.mutation<
        MarkNotificationReadApiResponse,
        MarkNotificationReadApiArg
      >({
        query: queryArg => ({
          url: `/me/notifications/${queryArg.id}/read`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['notifications'],
      }),
      registerDevice: build.mutation<
        RegisterDeviceApiResponse,
        RegisterDeviceApiArg
      >({
        query: queryArg => ({
          url: `/me/devices`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['devices'],
      }),
      listDevices: build.query<ListDevicesApiResponse, ListDevicesApiArg>({
        query: queryArg => ({
          url: `/me/devices`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['devices'],
      }),
      signOutDevice: build.mutation<
        SignOutDeviceApiResponse,
        SignOutDeviceApiArg
      >({
        query: queryArg => ({
          url: `/me/devices/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['devices'],
      }),
      listAuditEntries: build.query<
        ListAuditEntriesApiResponse,
        ListAuditEntriesApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/audit-log`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            category: queryArg.category,
          },
        }),
        providesTags: [
          'members',
          'invitations',
          'patients',
          'healthFiles',
          'patientLinks',
          'invoices',
          'expenses',
          'imports',
        ],
      }),
      listPatients: build.query<ListPatientsApiResponse, ListPatientsApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
            status: queryArg.status,
          },
        }),
        providesTags: ['patients', 'invoices'],
      }),
      createPatient: build.mutation<
        CreatePatientApiResponse,
        CreatePatientApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['patients'],
      }),
      listPatientDuplicates: build.query<
        ListPatientDuplicatesApiResponse,
        ListPatientDuplicatesApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patient-duplicates`,
          params: {
            name: queryArg.name,
            phone: queryArg.phone,
            birthDate: queryArg.birthDate,
          },
        }),
        providesTags: ['patients'],
      }),
      getNextFileNumber: build.query<
        GetNextFileNumberApiResponse,
        GetNextFileNumberApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/next-file-number`,
        }),
        providesTags: ['patients'],
      }),
      getPatient: build.query<GetPatientApiResponse, GetPatientApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}`,
        }),
        providesTags: ['patients', 'healthFiles', 'invoices'],
      }),
      updatePatient: build.mutation<
        UpdatePatientApiResponse,
        UpdatePatientApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['patients', 'labCases'],
      }),
      deletePatient: build.mutation<
        DeletePatientApiResponse,
        DeletePatientApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: [
          'patients',
          'healthFiles',
          'planItems',
          'patientLinks',
          'appointments',
          'availability',
          'visitNotes',
          'bookingRequests',
          'imports',
          'invoices',
          'labCases',
        ],
      }),
      getPatientDirectory: build.query<
        GetPatientDirectoryApiResponse,
        GetPatientDirectoryApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patient-directory`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['patients', 'invoices'],
      }),
      listPlanItems: build.query<ListPlanItemsApiResponse, ListPlanItemsApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/plan-items`,
          }),
          providesTags: ['planItems', 'labCases', 'members'],
        },
      ),
      createPlanItem: build.mutation<
        CreatePlanItemApiResponse,
        CreatePlanItemApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/plan-items`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['planItems'],
      }),
      createPlanItems: build.mutation<
        CreatePlanItemsApiResponse,
        CreatePlanItemsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/plan-items/batch`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['planItems'],
      }),
      updatePlanItem: build.mutation<
        UpdatePlanItemApiResponse,
        UpdatePlanItemApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/plan-items/${queryArg.itemId}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['planItems', 'invoices'],
      }),
      deletePlanItem: build.mutation<
        DeletePlanItemApiResponse,
        DeletePlanItemApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/plan-items/${queryArg.itemId}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['planItems', 'invoices', 'labCases'],
      }),
      getToothChart: build.query<GetToothChartApiResponse, GetToothChartApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/tooth-chart`,
          }),
          providesTags: ['planItems'],
        },
      ),
      listToothFindings: build.query<
        ListToothFindingsApiResponse,
        ListToothFindingsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/tooth-findings`,
        }),
        providesTags: ['planItems'],
      }),
      createToothFinding: build.mutation<
        CreateToothFindingApiResponse,
        CreateToothFindingApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/tooth-findings`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['planItems'],
      }),
      createToothFindings: build.mutation<
        CreateToothFindingsApiResponse,
        CreateToothFindingsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/tooth-findings/batch`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['planItems'],
      }),
      updateToothFinding: build.mutation<
        UpdateToothFindingApiResponse,
        UpdateToothFindingApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/tooth-findings/${queryArg.findingId}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['planItems'],
      }),
      deleteToothFinding: build.mutation<
        DeleteToothFindingApiResponse,
        DeleteToothFindingApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/tooth-findings/${queryArg.findingId}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['planItems'],
      }),
      listEstimates: build.query<ListEstimatesApiResponse, ListEstimatesApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/estimates`,
          }),
          providesTags: ['planItems'],
        },
      ),
      createEstimate: build.mutation<
        CreateEstimateApiResponse,
        CreateEstimateApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/estimates`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['planItems'],
      }),
      updateEstimate: build.mutation<
        UpdateEstimateApiResponse,
        UpdateEstimateApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/estimates/${queryArg.estimateId}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['planItems'],
      }),
      deleteEstimate: build.mutation<
        DeleteEstimateApiResponse,
        DeleteEstimateApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/estimates/${queryArg.estimateId}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['planItems'],
      }),
      acceptEstimate: build.mutation<
        AcceptEstimateApiResponse,
        AcceptEstimateApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/estimates/${queryArg.estimateId}/accept`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['planItems'],
      }),
      downloadEstimatePdf: build.query<
        DownloadEstimatePdfApiResponse,
        DownloadEstimatePdfApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/estimates/${queryArg.estimateId}/pdf`,
          params: {
            locale: queryArg.locale,
          },
        }),
        providesTags: [],
      }),
      listConsentTemplates: build.query<
        ListConsentTemplatesApiResponse,
        ListConsentTemplatesApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/consent-templates`,
        }),
        providesTags: ['consentTemplates'],
      }),
      createConsentTemplate: build.mutation<
        CreateConsentTemplateApiResponse,
        CreateConsentTemplateApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/consent-templates`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['consentTemplates'],
      }),
      updateConsentTemplate: build.mutation<
        UpdateConsentTemplateApiResponse,
        UpdateConsentTemplateApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/consent-templates/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['consentTemplates'],
      }),
      deleteConsentTemplate: build.mutation<
        DeleteConsentTemplateApiResponse,
        DeleteConsentTemplateApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/consent-templates/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['consentTemplates'],
      }),
      listConsents: build.query<ListConsentsApiResponse, ListConsentsApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/consents`,
        }),
        providesTags: ['healthFiles'],
      }),
      createConsent: build.mutation<
        CreateConsentApiResponse,
        CreateConsentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/consents`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['healthFiles'],
      }),
      getConsent: build.query<GetConsentApiResponse, GetConsentApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/consents/${queryArg.consentId}`,
        }),
        providesTags: ['healthFiles'],
      }),
      deleteConsent: build.mutation<
        DeleteConsentApiResponse,
        DeleteConsentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/consents/${queryArg.consentId}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['healthFiles'],
      }),
      downloadConsentPdf: build.query<
        DownloadConsentPdfApiResponse,
        DownloadConsentPdfApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/consents/${queryArg.consentId}/pdf`,
        }),
        providesTags: [],
      }),
      getHealthFile: build.query<GetHealthFileApiResponse, GetHealthFileApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/health-file`,
          }),
          providesTags: ['healthFiles'],
        },
      ),
      updateHealthFile: build.mutation<
        UpdateHealthFileApiResponse,
        UpdateHealthFileApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/health-file`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['healthFiles'],
      }),
      recordHealthFileRead: build.mutation<
        RecordHealthFileReadApiResponse,
        RecordHealthFileReadApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/health-file/reads`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: [],
      }),
      createHealthFileAttachment: build.mutation<
        CreateHealthFileAttachmentApiResponse,
        CreateHealthFileAttachmentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/health-file/files`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['healthFiles'],
      }),
      downloadHealthFileAttachment: build.query<
        DownloadHealthFileAttachmentApiResponse,
        DownloadHealthFileAttachmentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/health-file/files/${queryArg.fileId}`,
          params: {
            variant: queryArg.variant,
          },
        }),
        providesTags: [],
      }),
      deleteHealthFileAttachment: build.mutation<
        DeleteHealthFileAttachmentApiResponse,
        DeleteHealthFileAttachmentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/health-file/files/${queryArg.fileId}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['healthFiles', 'labCases'],
      }),
      listPriceListItems: build.query<
        ListPriceListItemsApiResponse,
        ListPriceListItemsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/price-list-items`,
        }),
        providesTags: ['priceList'],
      }),
      createPriceListItem: build.mutation<
        CreatePriceListItemApiResponse,
        CreatePriceListItemApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/price-list-items`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['priceList'],
      }),
      listFrequentPriceListItems: build.query<
        ListFrequentPriceListItemsApiResponse,
        ListFrequentPriceListItemsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/price-list-items/frequent`,
        }),
        providesTags: ['priceList', 'planItems'],
      }),
      updatePriceListItem: build.mutation<
        UpdatePriceListItemApiResponse,
        UpdatePriceListItemApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/price-list-items/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['priceList', 'planItems'],
      }),
      deletePriceListItem: build.mutation<
        DeletePriceListItemApiResponse,
        DeletePriceListItemApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/price-list-items/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['priceList'],
      }),
      listDependants: build.query<
        ListDependantsApiResponse,
        ListDependantsApiArg
      >({
        query: () => ({ url: `/me/dependants` }),
        providesTags: ['dependants', 'patientLinks'],
      }),
      createDependant: build.mutation<
        CreateDependantApiResponse,
        CreateDependantApiArg
      >({
        query: queryArg => ({
          url: `/me/dependants`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['dependants'],
      }),
      getDependant: build.query<GetDependantApiResponse, GetDependantApiArg>({
        query: queryArg => ({ url: `/me/dependants/${queryArg.id}` }),
        providesTags: ['dependants', 'patientLinks'],
      }),
      updateDependant: build.mutation<
        UpdateDependantApiResponse,
        UpdateDependantApiArg
      >({
        query: queryArg => ({
          url: `/me/dependants/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: [
          'dependants',
          'patientLinks',
          'bookingRequests',
          'appointments',
        ],
      }),
      deleteDependant: build.mutation<
        DeleteDependantApiResponse,
        DeleteDependantApiArg
      >({
        query: queryArg => ({
          url: `/me/dependants/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: [
          'dependants',
          'patientLinks',
          'bookingRequests',
          'appointments',
        ],
      }),
      createPatientLinkCode: build.mutation<
        CreatePatientLinkCodeApiResponse,
        CreatePatientLinkCodeApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/link-codes`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['patientLinks'],
      }),
      revokePatientLinkCodes: build.mutation<
        RevokePatientLinkCodesApiResponse,
        RevokePatientLinkCodesApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/link-codes`,
          method: 'DELETE',
        }),
        invalidatesTags: ['patientLinks'],
      }),
      listLinkedAccounts: build.query<
        ListLinkedAccountsApiResponse,
        ListLinkedAccountsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/links`,
        }),
        providesTags: ['patientLinks'],
      }),
      listPatientLinks: build.query<
        ListPatientLinksApiResponse,
        ListPatientLinksApiArg
      >({
        query: () => ({ url: `/me/patient-links` }),
        providesTags: ['patientLinks', 'patients', 'organisations', 'account'],
      }),
      createPatientLink: build.mutation<
        CreatePatientLinkApiResponse,
        CreatePatientLinkApiArg
      >({
        query: queryArg => ({
          url: `/me/patient-links`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['patientLinks', 'appointments', 'bookingRequests'],
      }),
      previewPatientLink: build.mutation<
        PreviewPatientLinkApiResponse,
        PreviewPatientLinkApiArg
      >({
        query: queryArg => ({
          url: `/me/patient-links/preview`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: [],
      }),
      getDaySchedule: build.query<
        GetDayScheduleApiResponse,
        GetDayScheduleApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/appointments`,
          params: {
            date: queryArg.date,
            dentistUserId: queryArg.dentistUserId,
          },
        }),
        providesTags: [
          'appointments',
          'patients',
          'members',
          'availability',
          'workingHours',
          'organisations',
        ],
      }),
      createAppointment: build.mutation<
        CreateAppointmentApiResponse,
        CreateAppointmentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/appointments`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['appointments', 'availability'],
      }),
      listUnassignedAppointments: build.query<
        ListUnassignedAppointmentsApiResponse,
        ListUnassignedAppointmentsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/unassigned-appointments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['appointments', 'patients', 'members'],
      }),
      listMyBookings: build.query<
        ListMyBookingsApiResponse,
        ListMyBookingsApiArg
      >({
        query: queryArg => ({
          url: `/me/bookings`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: [
          'appointments',
          'patients',
          'healthFiles',
          'organisations',
          'account',
        ],
      }),
      createWalkIn: build.mutation<CreateWalkInApiResponse, CreateWalkInApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/walk-ins`,
            method: 'POST',
            body: queryArg.body,
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
            },
          }),
          invalidatesTags: ['appointments'],
        },
      ),
      getAppointment: build.query<
        GetAppointmentApiResponse,
        GetAppointmentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/appointments/${queryArg.id}`,
        }),
        providesTags: ['appointments', 'patients', 'members', 'visitNotes'],
      }),
      updateAppointment: build.mutation<
        UpdateAppointmentApiResponse,
        UpdateAppointmentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/appointments/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['appointments', 'availability'],
      }),
      deleteAppointment: build.mutation<
        DeleteAppointmentApiResponse,
        DeleteAppointmentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/appointments/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: [
          'appointments',
          'availability',
          'visitNotes',
          'bookingRequests',
        ],
      }),
      previewAppointmentSeries: build.query<
        PreviewAppointmentSeriesApiResponse,
        PreviewAppointmentSeriesApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/appointment-series/preview`,
          params: {
            patientId: queryArg.patientId,
            dentistUserId: queryArg.dentistUserId,
            start: queryArg.start,
            durationMin: queryArg.durationMin,
            unit: queryArg.unit,
            interval: queryArg.interval,
            count: queryArg.count,
          },
        }),
        providesTags: [
          'appointments',
          'availability',
          'members',
          'workingHours',
          'organisations',
        ],
      }),
      createAppointmentSeries: build.mutation<
        CreateAppointmentSeriesApiResponse,
        CreateAppointmentSeriesApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/appointment-series`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['appointments', 'availability'],
      }),
      cancelAppointmentSeries: build.mutation<
        CancelAppointmentSeriesApiResponse,
        CancelAppointmentSeriesApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/appointments/${queryArg.id}/cancel-series`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['appointments', 'availability'],
      }),
      listAvailableSlots: build.query<
        ListAvailableSlotsApiResponse,
        ListAvailableSlotsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/available-slots`,
          params: {
            date: queryArg.date,
            durationMin: queryArg.durationMin,
            dentistUserId: queryArg.dentistUserId,
            appointmentId: queryArg.appointmentId,
          },
        }),
        providesTags: [
          'availability',
          'members',
          'workingHours',
          'organisations',
        ],
      }),
      listBookingWarnings: build.query<
        ListBookingWarningsApiResponse,
        ListBookingWarningsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/booking-warnings`,
          params: {
            patientId: queryArg.patientId,
            dentistUserId: queryArg.dentistUserId,
            start: queryArg.start,
            durationMin: queryArg.durationMin,
            appointmentId: queryArg.appointmentId,
          },
        }),
        providesTags: [
          'appointments',
          'members',
          'workingHours',
          'organisations',
        ],
      }),
      listVisits: build.query<ListVisitsApiResponse, ListVisitsApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/visits`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['appointments', 'visitNotes', 'members', 'patients'],
      }),
      getVisitNote: build.query<GetVisitNoteApiResponse, GetVisitNoteApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/appointments/${queryArg.id}/note`,
        }),
        providesTags: ['visitNotes', 'members'],
      }),
      saveVisitNote: build.mutation<
        SaveVisitNoteApiResponse,
        SaveVisitNoteApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/appointments/${queryArg.id}/note`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['visitNotes'],
      }),
      getWorkingHours: build.query<
        GetWorkingHoursApiResponse,
        GetWorkingHoursApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/working-hours`,
        }),
        providesTags: ['workingHours', 'members', 'appointments'],
      }),
      setOrganisationHours: build.mutation<
        SetOrganisationHoursApiResponse,
        SetOrganisationHoursApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/working-hours`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['workingHours'],
      }),
      setDentistHours: build.mutation<
        SetDentistHoursApiResponse,
        SetDentistHoursApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/members/${queryArg.userId}/working-hours`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['workingHours'],
      }),
      deleteDentistHours: build.mutation<
        DeleteDentistHoursApiResponse,
        DeleteDentistHoursApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/members/${queryArg.userId}/working-hours`,
          method: 'DELETE',
        }),
        invalidatesTags: ['workingHours'],
      }),
      createDaysOff: build.mutation<
        CreateDaysOffApiResponse,
        CreateDaysOffApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/days-off`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['workingHours'],
      }),
      updateDaysOff: build.mutation<
        UpdateDaysOffApiResponse,
        UpdateDaysOffApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/days-off/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['workingHours'],
      }),
      deleteDaysOff: build.mutation<
        DeleteDaysOffApiResponse,
        DeleteDaysOffApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/days-off/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['workingHours'],
      }),
      listFollowUps: build.query<ListFollowUpsApiResponse, ListFollowUpsApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/follow-ups`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              kind: queryArg.kind,
              status: queryArg.status,
            },
          }),
          providesTags: [
            'followUps',
            'appointments',
            'patients',
            'members',
            'workingHours',
            'planItems',
          ],
        },
      ),
      setFollowUpStatus: build.mutation<
        SetFollowUpStatusApiResponse,
        SetFollowUpStatusApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/follow-ups/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['appointments', 'followUps'],
      }),
      listMyAppointments: build.query<
        ListMyAppointmentsApiResponse,
        ListMyAppointmentsApiArg
      >({
        query: queryArg => ({
          url: `/me/appointments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: [
          'appointments',
          'bookingRequests',
          'organisations',
          'account',
        ],
      }),
      getMyAppointment: build.query<
        GetMyAppointmentApiResponse,
        GetMyAppointmentApiArg
      >({
        query: queryArg => ({ url: `/me/appointments/${queryArg.id}` }),
        providesTags: [
          'appointments',
          'bookingRequests',
          'organisations',
          'account',
        ],
      }),
      confirmMyAppointment: build.mutation<
        ConfirmMyAppointmentApiResponse,
        ConfirmMyAppointmentApiArg
      >({
        query: queryArg => ({
          url: `/me/appointments/${queryArg.id}/confirm`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['appointments'],
      }),
      cancelMyAppointment: build.mutation<
        CancelMyAppointmentApiResponse,
        CancelMyAppointmentApiArg
      >({
        query: queryArg => ({
          url: `/me/appointments/${queryArg.id}/cancel`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['appointments', 'availability'],
      }),
      listRebookableClinics: build.query<
        ListRebookableClinicsApiResponse,
        ListRebookableClinicsApiArg
      >({
        query: () => ({ url: `/me/rebookable-clinics` }),
        providesTags: ['patientLinks', 'appointments', 'organisations'],
      }),
      getBookableClinic: build.query<
        GetBookableClinicApiResponse,
        GetBookableClinicApiArg
      >({
        query: queryArg => ({ url: `/me/rebookable-clinics/${queryArg.id}` }),
        providesTags: ['patientLinks', 'appointments', 'organisations'],
      }),
      listClinicFreeTimes: build.query<
        ListClinicFreeTimesApiResponse,
        ListClinicFreeTimesApiArg
      >({
        query: queryArg => ({
          url: `/me/rebookable-clinics/${queryArg.id}/free-times`,
          params: {
            date: queryArg.date,
            dentistUserId: queryArg.dentistUserId,
            durationMin: queryArg.durationMin,
            personCount: queryArg.personCount,
            movedAppointmentId: queryArg.movedAppointmentId,
          },
        }),
        providesTags: ['appointments'],
      }),
      listMyBookingRequests: build.query<
        ListMyBookingRequestsApiResponse,
        ListMyBookingRequestsApiArg
      >({
        query: queryArg => ({
          url: `/me/booking-requests`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
          },
        }),
        providesTags: [
          'bookingRequests',
          'appointments',
          'organisations',
          'account',
        ],
      }),
      createBookingRequest: build.mutation<
        CreateBookingRequestApiResponse,
        CreateBookingRequestApiArg
      >({
        query: queryArg => ({
          url: `/me/booking-requests`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['bookingRequests'],
      }),
      createMoveRequest: build.mutation<
        CreateMoveRequestApiResponse,
        CreateMoveRequestApiArg
      >({
        query: queryArg => ({
          url: `/me/appointments/${queryArg.id}/move-requests`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['appointments', 'bookingRequests'],
      }),
      getMyBookingRequest: build.query<
        GetMyBookingRequestApiResponse,
        GetMyBookingRequestApiArg
      >({
        query: queryArg => ({ url: `/me/booking-requests/${queryArg.id}` }),
        providesTags: [
          'bookingRequests',
          'appointments',
          'organisations',
          'account',
        ],
      }),
      updateBookingRequest: build.mutation<
        UpdateBookingRequestApiResponse,
        UpdateBookingRequestApiArg
      >({
        query: queryArg => ({
          url: `/me/booking-requests/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['bookingRequests'],
      }),
      cancelBookingRequest: build.mutation<
        CancelBookingRequestApiResponse,
        CancelBookingRequestApiArg
      >({
        query: queryArg => ({
          url: `/me/booking-requests/${queryArg.id}/cancel`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['bookingRequests'],
      }),
      listBookingRequests: build.query<
        ListBookingRequestsApiResponse,
        ListBookingRequestsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/booking-requests`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            state: queryArg.state,
          },
        }),
        providesTags: [
          'bookingRequests',
          'patients',
          'appointments',
          'availability',
          'workingHours',
          'members',
        ],
      }),
      getBookingRequest: build.query<
        GetBookingRequestApiResponse,
        GetBookingRequestApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/booking-requests/${queryArg.id}`,
        }),
        providesTags: [
          'bookingRequests',
          'patients',
          'appointments',
          'availability',
          'workingHours',
          'members',
        ],
      }),
      acceptBookingRequest: build.mutation<
        AcceptBookingRequestApiResponse,
        AcceptBookingRequestApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/booking-requests/${queryArg.id}/accept`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: [
          'bookingRequests',
          'appointments',
          'availability',
          'patients',
          'patientLinks',
        ],
      }),
      declineBookingRequest: build.mutation<
        DeclineBookingRequestApiResponse,
        DeclineBookingRequestApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/booking-requests/${queryArg.id}/decline`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['bookingRequests'],
      }),
      unlinkAccount: build.mutation<
        UnlinkAccountApiResponse,
        UnlinkAccountApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/links/${queryArg.linkId}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['patientLinks', 'appointments', 'bookingRequests'],
      }),
      endPatientLink: build.mutation<
        EndPatientLinkApiResponse,
        EndPatientLinkApiArg
      >({
        query: queryArg => ({
          url: `/me/patient-links/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['patientLinks', 'appointments', 'bookingRequests'],
      }),
      getMyRecord: build.query<GetMyRecordApiResponse, GetMyRecordApiArg>({
        query: queryArg => ({ url: `/me/patient-links/${queryArg.id}` }),
        providesTags: [
          'patientLinks',
          'patients',
          'invoices',
          'organisations',
          'account',
        ],
      }),
      listInvoices: build.query<ListInvoicesApiResponse, ListInvoicesApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/invoices`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
            status: queryArg.status,
            patientId: queryArg.patientId,
          },
        }),
        providesTags: ['invoices', 'patients'],
      }),
      createInvoice: build.mutation<
        CreateInvoiceApiResponse,
        CreateInvoiceApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/invoices`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['invoices', 'planItems'],
      }),
      getInvoice: build.query<GetInvoiceApiResponse, GetInvoiceApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/invoices/${queryArg.id}`,
        }),
        providesTags: ['invoices', 'patients', 'members'],
      }),
      updateInvoice: build.mutation<
        UpdateInvoiceApiResponse,
        UpdateInvoiceApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/invoices/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['invoices', 'planItems'],
      }),
      deleteInvoice: build.mutation<
        DeleteInvoiceApiResponse,
        DeleteInvoiceApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/invoices/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['invoices', 'planItems'],
      }),
      replaceInstalments: build.mutation<
        ReplaceInstalmentsApiResponse,
        ReplaceInstalmentsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/invoices/${queryArg.id}/instalments`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['invoices'],
      }),
      issueInvoice: build.mutation<IssueInvoiceApiResponse, IssueInvoiceApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/invoices/${queryArg.id}/issue`,
            method: 'POST',
            body: queryArg.body,
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
            },
          }),
          invalidatesTags: ['invoices', 'planItems'],
        },
      ),
      downloadInvoicePdf: build.query<
        DownloadInvoicePdfApiResponse,
        DownloadInvoicePdfApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/invoices/${queryArg.id}/pdf`,
          params: {
            locale: queryArg.locale,
          },
        }),
        providesTags: [],
      }),
      listWriteOffs: build.query<ListWriteOffsApiResponse, ListWriteOffsApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/invoices/${queryArg.id}/write-offs`,
          }),
          providesTags: ['invoices'],
        },
      ),
      createWriteOff: build.mutation<
        CreateWriteOffApiResponse,
        CreateWriteOffApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/invoices/${queryArg.id}/write-offs`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['invoices'],
      }),
      updateWriteOff: build.mutation<
        UpdateWriteOffApiResponse,
        UpdateWriteOffApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/invoices/${queryArg.id}/write-offs/${queryArg.writeOffId}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['invoices'],
      }),
      deleteWriteOff: build.mutation<
        DeleteWriteOffApiResponse,
        DeleteWriteOffApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/invoices/${queryArg.id}/write-offs/${queryArg.writeOffId}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['invoices'],
      }),
      listInvoicePayments: build.query<
        ListInvoicePaymentsApiResponse,
        ListInvoicePaymentsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/invoices/${queryArg.id}/payments`,
        }),
        providesTags: ['invoices'],
      }),
      createPayment: build.mutation<
        CreatePaymentApiResponse,
        CreatePaymentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/invoices/${queryArg.id}/payments`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['invoices'],
      }),
      updatePayment: build.mutation<
        UpdatePaymentApiResponse,
        UpdatePaymentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/invoices/${queryArg.id}/payments/${queryArg.paymentId}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['invoices'],
      }),
      deletePayment: build.mutation<
        DeletePaymentApiResponse,
        DeletePaymentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/invoices/${queryArg.id}/payments/${queryArg.paymentId}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['invoices'],
      }),
      createRefund: build.mutation<CreateRefundApiResponse, CreateRefundApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/invoices/${queryArg.id}/refunds`,
            method: 'POST',
            body: queryArg.body,
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
            },
          }),
          invalidatesTags: ['invoices'],
        },
      ),
      updateRefund: build.mutation<UpdateRefundApiResponse, UpdateRefundApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/invoices/${queryArg.id}/refunds/${queryArg.paymentId}`,
            method: 'PATCH',
            body: queryArg.body,
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
            },
          }),
          invalidatesTags: ['invoices'],
        },
      ),
      deleteRefund: build.mutation<DeleteRefundApiResponse, DeleteRefundApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/invoices/${queryArg.id}/refunds/${queryArg.paymentId}`,
            method: 'DELETE',
          }),
          invalidatesTags: ['invoices'],
        },
      ),
      takeAppointmentPayment: build.mutation<
        TakeAppointmentPaymentApiResponse,
        TakeAppointmentPaymentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/appointments/${queryArg.id}/payment`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['appointments', 'invoices', 'planItems'],
      }),
      applyDeposit: build.mutation<ApplyDepositApiResponse, ApplyDepositApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/invoices/${queryArg.id}/apply-deposit`,
            method: 'POST',
            body: queryArg.body,
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
            },
          }),
          invalidatesTags: ['invoices'],
        },
      ),
      voidInvoice: build.mutation<VoidInvoiceApiResponse, VoidInvoiceApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/invoices/${queryArg.id}/void`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['invoices', 'planItems', 'appointments'],
      }),
      getPayment: build.query<GetPaymentApiResponse, GetPaymentApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/payments/${queryArg.id}`,
        }),
        providesTags: ['invoices'],
      }),
      createPatientPayment: build.mutation<
        CreatePatientPaymentApiResponse,
        CreatePatientPaymentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/payments`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['patientAccounts', 'invoices'],
      }),
      createPatientRefund: build.mutation<
        CreatePatientRefundApiResponse,
        CreatePatientRefundApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/refunds`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['patientAccounts', 'invoices'],
      }),
      updatePatientPayment: build.mutation<
        UpdatePatientPaymentApiResponse,
        UpdatePatientPaymentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/payments/${queryArg.paymentId}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['patientAccounts', 'invoices'],
      }),
      deletePatientPayment: build.mutation<
        DeletePatientPaymentApiResponse,
        DeletePatientPaymentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/payments/${queryArg.paymentId}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['patientAccounts', 'invoices'],
      }),
      updatePatientRefund: build.mutation<
        UpdatePatientRefundApiResponse,
        UpdatePatientRefundApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/refunds/${queryArg.paymentId}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['patientAccounts', 'invoices'],
      }),
      deletePatientRefund: build.mutation<
        DeletePatientRefundApiResponse,
        DeletePatientRefundApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/refunds/${queryArg.paymentId}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['patientAccounts', 'invoices'],
      }),
      getPatientAccount: build.query<
        GetPatientAccountApiResponse,
        GetPatientAccountApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/account`,
        }),
        providesTags: ['patientAccounts', 'invoices'],
      }),
      listDebtors: build.query<ListDebtorsApiResponse, ListDebtorsApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/debtors`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            sort: queryArg.sort,
          },
        }),
        providesTags: ['patientAccounts', 'invoices', 'patients'],
      }),
      getPatientStatement: build.query<
        GetPatientStatementApiResponse,
        GetPatientStatementApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/statement`,
        }),
        providesTags: ['patientAccounts', 'invoices'],
      }),
      downloadStatementPdf: build.query<
        DownloadStatementPdfApiResponse,
        DownloadStatementPdfApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/statement/pdf`,
          params: {
            locale: queryArg.locale,
          },
        }),
        providesTags: [],
      }),
      downloadReceiptPdf: build.query<
        DownloadReceiptPdfApiResponse,
        DownloadReceiptPdfApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/payments/${queryArg.id}/receipt`,
          params: {
            locale: queryArg.locale,
          },
        }),
        providesTags: [],
      }),
      getAppointmentCheckout: build.query<
        GetAppointmentCheckoutApiResponse,
        GetAppointmentCheckoutApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/appointments/${queryArg.id}/checkout`,
        }),
        providesTags: [
          'appointments',
          'members',
          'patients',
          'patientAccounts',
          'invoices',
          'planItems',
          'priceList',
          'visitNotes',
        ],
      }),
      getPatientCheckout: build.query<
        GetPatientCheckoutApiResponse,
        GetPatientCheckoutApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/checkout`,
        }),
        providesTags: ['patients', 'patientAccounts', 'invoices'],
      }),
      createCheckout: build.mutation<
        CreateCheckoutApiResponse,
        CreateCheckoutApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/checkout`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: [
          'patientAccounts',
          'invoices',
          'planItems',
          'appointments',
        ],
      }),
      listDueInstalments: build.query<
        ListDueInstalmentsApiResponse,
        ListDueInstalmentsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/instalments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
          },
        }),
        providesTags: ['invoices', 'patients'],
      }),
      listExpenses: build.query<ListExpensesApiResponse, ListExpensesApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/expenses`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            category: queryArg.category,
          },
        }),
        providesTags: ['expenses', 'organisations', 'members'],
      }),
      createExpense: build.mutation<
        CreateExpenseApiResponse,
        CreateExpenseApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/expenses`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['expenses'],
      }),
      listExpenseCategories: build.query<
        ListExpenseCategoriesApiResponse,
        ListExpenseCategoriesApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/expense-categories`,
        }),
        providesTags: ['expenses'],
      }),
      getExpense: build.query<GetExpenseApiResponse, GetExpenseApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/expenses/${queryArg.id}`,
        }),
        providesTags: ['expenses', 'organisations', 'members'],
      }),
      updateExpense: build.mutation<
        UpdateExpenseApiResponse,
        UpdateExpenseApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/expenses/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['expenses'],
      }),
      deleteExpense: build.mutation<
        DeleteExpenseApiResponse,
        DeleteExpenseApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/expenses/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['expenses'],
      }),
      listPartners: build.query<ListPartnersApiResponse, ListPartnersApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/partners`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            type: queryArg['type'],
            query: queryArg.query,
          },
        }),
        providesTags: ['organisations'],
      }),
      getPartner: build.query<GetPartnerApiResponse, GetPartnerApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/partners/${queryArg.id}`,
        }),
        providesTags: ['organisations'],
      }),
      listCustomers: build.query<ListCustomersApiResponse, ListCustomersApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/customers`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              query: queryArg.query,
            },
          }),
          providesTags: ['customers'],
        },
      ),
      createCustomer: build.mutation<
        CreateCustomerApiResponse,
        CreateCustomerApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/customers`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['customers'],
      }),
      updateCustomer: build.mutation<
        UpdateCustomerApiResponse,
        UpdateCustomerApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/customers/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['customers'],
      }),
      deleteCustomer: build.mutation<
        DeleteCustomerApiResponse,
        DeleteCustomerApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/customers/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['customers'],
      }),
      listCaseSenders: build.query<
        ListCaseSendersApiResponse,
        ListCaseSendersApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/case-senders`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
          },
        }),
        providesTags: [
          'labCases',
          'priceRequests',
          'customers',
          'organisations',
        ],
      }),
      listCasePrices: build.query<
        ListCasePricesApiResponse,
        ListCasePricesApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/case-prices`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['casePrices', 'customers', 'organisations'],
      }),
      createCasePrice: build.mutation<
        CreateCasePriceApiResponse,
        CreateCasePriceApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/case-prices`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['casePrices'],
      }),
      updateCasePrice: build.mutation<
        UpdateCasePriceApiResponse,
        UpdateCasePriceApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/case-prices/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['casePrices'],
      }),
      deleteCasePrice: build.mutation<
        DeleteCasePriceApiResponse,
        DeleteCasePriceApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/case-prices/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['casePrices'],
      }),
      listLabCases: build.query<ListLabCasesApiResponse, ListLabCasesApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/lab-cases`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            partnerId: queryArg.partnerId,
            dueBy: queryArg.dueBy,
            technicianUserId: queryArg.technicianUserId,
            status: queryArg.status,
            kind: queryArg.kind,
            patientId: queryArg.patientId,
            externalProviderName: queryArg.externalProviderName,
            deliveredMonth: queryArg.deliveredMonth,
            query: queryArg.query,
          },
        }),
        providesTags: ['labCases', 'organisations', 'members', 'customers'],
      }),
      createLabCase: build.mutation<
        CreateLabCaseApiResponse,
        CreateLabCaseApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/lab-cases`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['labCases'],
      }),
      getLabCase: build.query<GetLabCaseApiResponse, GetLabCaseApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/lab-cases/${queryArg.id}`,
        }),
        providesTags: ['labCases', 'organisations', 'members', 'customers'],
      }),
      updateLabCase: build.mutation<
        UpdateLabCaseApiResponse,
        UpdateLabCaseApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/lab-cases/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['labCases'],
      }),
      withdrawLabCase: build.mutation<
        WithdrawLabCaseApiResponse,
        WithdrawLabCaseApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/lab-cases/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['labCases'],
      }),
      moveLabCases: build.mutation<MoveLabCasesApiResponse, MoveLabCasesApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/lab-case-moves`,
            method: 'POST',
            body: queryArg.body,
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
            },
          }),
          invalidatesTags: ['labCases'],
        },
      ),
      getLabCaseCounts: build.query<
        GetLabCaseCountsApiResponse,
        GetLabCaseCountsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/lab-case-counts`,
          params: {
            partnerId: queryArg.partnerId,
            dueBy: queryArg.dueBy,
            technicianUserId: queryArg.technicianUserId,
          },
        }),
        providesTags: ['labCases'],
      }),
      listExternalProviders: build.query<
        ListExternalProvidersApiResponse,
        ListExternalProvidersApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/external-providers`,
          params: {
            kind: queryArg.kind,
          },
        }),
        providesTags: ['labCases'],
      }),
      getLabCaseDefaults: build.query<
        GetLabCaseDefaultsApiResponse,
        GetLabCaseDefaultsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/lab-case-defaults`,
          params: {
            planItemId: queryArg.planItemId,
          },
        }),
        providesTags: ['labCases', 'planItems', 'patients', 'organisations'],
      }),
      previewLabCasePrice: build.query<
        PreviewLabCasePriceApiResponse,
        PreviewLabCasePriceApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/lab-case-price`,
          params: {
            partnerId: queryArg.partnerId,
            priceRequestId: queryArg.priceRequestId,
            workType: queryArg.workType,
            material: queryArg.material,
            studyType: queryArg.studyType,
            toothCount: queryArg.toothCount,
          },
        }),
        providesTags: ['labCases', 'casePrices', 'customers', 'organisations'],
      }),
      createLabCaseComment: build.mutation<
        CreateLabCaseCommentApiResponse,
        CreateLabCaseCommentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/lab-cases/${queryArg.id}/comments`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['labCases'],
      }),
      updateLabCaseComment: build.mutation<
        UpdateLabCaseCommentApiResponse,
        UpdateLabCaseCommentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/lab-cases/${queryArg.id}/comments/${queryArg.commentId}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['labCases'],
      }),
      deleteLabCaseComment: build.mutation<
        DeleteLabCaseCommentApiResponse,
        DeleteLabCaseCommentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/lab-cases/${queryArg.id}/comments/${queryArg.commentId}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['labCases'],
      }),
      getLabCaseFile: build.query<
        GetLabCaseFileApiResponse,
        GetLabCaseFileApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/lab-cases/${queryArg.id}/files/${queryArg.fileId}`,
          params: {
            variant: queryArg.variant,
          },
        }),
        providesTags: [],
      }),
      addLabCaseResult: build.mutation<
        AddLabCaseResultApiResponse,
        AddLabCaseResultApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/lab-cases/${queryArg.id}/results`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['labCases'],
      }),
      removeLabCaseResult: build.mutation<
        RemoveLabCaseResultApiResponse,
        RemoveLabCaseResultApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/lab-cases/${queryArg.id}/results/${queryArg.fileId}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['labCases'],
      }),
      saveLabCaseResults: build.mutation<
        SaveLabCaseResultsApiResponse,
        SaveLabCaseResultsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/lab-cases/${queryArg.id}/save-results`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['labCases', 'healthFiles'],
      }),
      listPriceRequests: build.query<
        ListPriceRequestsApiResponse,
        ListPriceRequestsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/price-requests`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
          },
        }),
        providesTags: ['priceRequests', 'organisations'],
      }),
      createPriceRequest: build.mutation<
        CreatePriceRequestApiResponse,
        CreatePriceRequestApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/price-requests`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['priceRequests', 'priceComparisons'],
      }),
      getPriceRequest: build.query<
        GetPriceRequestApiResponse,
        GetPriceRequestApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/price-requests/${queryArg.id}`,
        }),
        providesTags: ['priceRequests', 'organisations'],
      }),
      quotePriceRequest: build.mutation<
        QuotePriceRequestApiResponse,
        QuotePriceRequestApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/price-requests/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['priceRequests', 'priceComparisons'],
      }),
      withdrawPriceRequest: build.mutation<
        WithdrawPriceRequestApiResponse,
        WithdrawPriceRequestApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/price-requests/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['priceRequests', 'priceComparisons'],
      }),
      acceptPriceRequest: build.mutation<
        AcceptPriceRequestApiResponse,
        AcceptPriceRequestApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/price-requests/${queryArg.id}/accept`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['priceRequests', 'priceComparisons', 'orders'],
      }),
      declinePriceRequest: build.mutation<
        DeclinePriceRequestApiResponse,
        DeclinePriceRequestApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/price-requests/${queryArg.id}/decline`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['priceRequests', 'priceComparisons'],
      }),
      listPriceComparisons: build.query<
        ListPriceComparisonsApiResponse,
        ListPriceComparisonsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/price-comparisons`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['priceComparisons', 'organisations'],
      }),
      createPriceComparison: build.mutation<
        CreatePriceComparisonApiResponse,
        CreatePriceComparisonApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/price-comparisons`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['priceComparisons', 'priceRequests'],
      }),
      getPriceComparison: build.query<
        GetPriceComparisonApiResponse,
        GetPriceComparisonApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/price-comparisons/${queryArg.id}`,
        }),
        providesTags: ['priceComparisons', 'organisations'],
      }),
      updatePriceComparison: build.mutation<
        UpdatePriceComparisonApiResponse,
        UpdatePriceComparisonApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/price-comparisons/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['priceComparisons', 'priceRequests'],
      }),
      deletePriceComparison: build.mutation<
        DeletePriceComparisonApiResponse,
        DeletePriceComparisonApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/price-comparisons/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['priceComparisons', 'priceRequests'],
      }),
      listProducts: build.query<ListProductsApiResponse, ListProductsApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/products`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
            category: queryArg.category,
            stockLevel: queryArg.stockLevel,
          },
        }),
        providesTags: ['products'],
      }),
      createProduct: build.mutation<
        CreateProductApiResponse,
        CreateProductApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/products`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['products'],
      }),
      getProduct: build.query<GetProductApiResponse, GetProductApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/products/${queryArg.id}`,
        }),
        providesTags: ['products'],
      }),
      updateProduct: build.mutation<
        UpdateProductApiResponse,
        UpdateProductApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/products/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['products', 'orders', 'groupBuys'],
      }),
      deleteProduct: build.mutation<
        DeleteProductApiResponse,
        DeleteProductApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/products/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['products', 'orders', 'groupBuys'],
      }),
      restockProduct: build.mutation<
        RestockProductApiResponse,
        RestockProductApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/products/${queryArg.id}/restock`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['products', 'orders', 'groupBuys'],
      }),
      listCatalogueProducts: build.query<
        ListCatalogueProductsApiResponse,
        ListCatalogueProductsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/partners/${queryArg.id}/products`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
            category: queryArg.category,
            ids: queryArg.ids,
          },
        }),
        providesTags: ['orders', 'organisations'],
      }),
      listProductCategories: build.query<
        ListProductCategoriesApiResponse,
        ListProductCategoriesApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/product-categories`,
        }),
        providesTags: ['products'],
      }),
      listCatalogueCategories: build.query<
        ListCatalogueCategoriesApiResponse,
        ListCatalogueCategoriesApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/partners/${queryArg.id}/product-categories`,
        }),
        providesTags: ['organisations'],
      }),
      downloadProductPhoto: build.query<
        DownloadProductPhotoApiResponse,
        DownloadProductPhotoApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/product-photos/${queryArg.id}`,
          params: {
            variant: queryArg.variant,
          },
        }),
        providesTags: [],
      }),
      listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/orders`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
            cartKey: queryArg.cartKey,
          },
        }),
        providesTags: ['orders', 'organisations', 'customers'],
      }),
      createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/orders`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['orders'],
      }),
      getOrderCounts: build.query<
        GetOrderCountsApiResponse,
        GetOrderCountsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/order-counts`,
        }),
        providesTags: ['orders'],
      }),
      getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/orders/${queryArg.id}`,
        }),
        providesTags: ['orders', 'organisations', 'customers'],
      }),
      changeOrderStatus: build.mutation<
        ChangeOrderStatusApiResponse,
        ChangeOrderStatusApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/orders/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['orders', 'products'],
      }),
      listGroupBuys: build.query<ListGroupBuysApiResponse, ListGroupBuysApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/group-buys`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              phase: queryArg.phase,
            },
          }),
          providesTags: ['groupBuys', 'organisations'],
        },
      ),
      createGroupBuy: build.mutation<
        CreateGroupBuyApiResponse,
        CreateGroupBuyApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/group-buys`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['groupBuys'],
      }),
      getGroupBuy: build.query<GetGroupBuyApiResponse, GetGroupBuyApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/group-buys/${queryArg.id}`,
        }),
        providesTags: ['groupBuys', 'organisations'],
      }),
      updateGroupBuy: build.mutation<
        UpdateGroupBuyApiResponse,
        UpdateGroupBuyApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/group-buys/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['groupBuys'],
      }),
      deleteGroupBuy: build.mutation<
        DeleteGroupBuyApiResponse,
        DeleteGroupBuyApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/group-buys/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['groupBuys'],
      }),
      closeGroupBuy: build.mutation<
        CloseGroupBuyApiResponse,
        CloseGroupBuyApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/group-buys/${queryArg.id}/close`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['groupBuys', 'orders'],
      }),
      listGroupBuyJoins: build.query<
        ListGroupBuyJoinsApiResponse,
        ListGroupBuyJoinsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/group-buys/${queryArg.id}/joins`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['groupBuys', 'organisations'],
      }),
      joinGroupBuy: build.mutation<JoinGroupBuyApiResponse, JoinGroupBuyApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/group-buys/${queryArg.id}/joins`,
            method: 'POST',
            body: queryArg.body,
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
            },
          }),
          invalidatesTags: ['groupBuys'],
        },
      ),
      withdrawFromGroupBuy: build.mutation<
        WithdrawFromGroupBuyApiResponse,
        WithdrawFromGroupBuyApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/group-buys/${queryArg.id}/joins`,
          method: 'DELETE',
        }),
        invalidatesTags: ['groupBuys'],
      }),
      listPartnerAccounts: build.query<
        ListPartnerAccountsApiResponse,
        ListPartnerAccountsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/partner-accounts`,
        }),
        providesTags: [
          'partnerAccounts',
          'labCases',
          'orders',
          'organisations',
          'customers',
        ],
      }),
      getPartnerAccount: build.query<
        GetPartnerAccountApiResponse,
        GetPartnerAccountApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/partner-accounts/${queryArg.partnerId}`,
        }),
        providesTags: [
          'partnerAccounts',
          'labCases',
          'orders',
          'organisations',
          'customers',
        ],
      }),
      getPartnerStatement: build.query<
        GetPartnerStatementApiResponse,
        GetPartnerStatementApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/partner-accounts/${queryArg.partnerId}/statement`,
          params: {
            month: queryArg.month,
          },
        }),
        providesTags: [
          'partnerAccounts',
          'labCases',
          'orders',
          'organisations',
          'customers',
        ],
      }),
      downloadPartnerStatementPdf: build.query<
        DownloadPartnerStatementPdfApiResponse,
        DownloadPartnerStatementPdfApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/partner-accounts/${queryArg.partnerId}/statement/pdf`,
          params: {
            month: queryArg.month,
            locale: queryArg.locale,
          },
        }),
        providesTags: [],
      }),
      listPartnerPayments: build.query<
        ListPartnerPaymentsApiResponse,
        ListPartnerPaymentsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/partner-accounts/${queryArg.partnerId}/payments`,
          params: {
            month: queryArg.month,
          },
        }),
        providesTags: ['partnerAccounts'],
      }),
      createPartnerPayment: build.mutation<
        CreatePartnerPaymentApiResponse,
        CreatePartnerPaymentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/partner-accounts/${queryArg.partnerId}/payments`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['partnerAccounts', 'expenses'],
      }),
      updatePartnerPayment: build.mutation<
        UpdatePartnerPaymentApiResponse,
        UpdatePartnerPaymentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/partner-accounts/${queryArg.partnerId}/payments/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['partnerAccounts', 'expenses'],
      }),
      deletePartnerPayment: build.mutation<
        DeletePartnerPaymentApiResponse,
        DeletePartnerPaymentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/partner-accounts/${queryArg.partnerId}/payments/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['partnerAccounts', 'expenses'],
      }),
      confirmPartnerPayment: build.mutation<
        ConfirmPartnerPaymentApiResponse,
        ConfirmPartnerPaymentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/partner-accounts/${queryArg.partnerId}/payments/${queryArg.id}/confirm`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['partnerAccounts', 'expenses'],
      }),
      disputePartnerPayment: build.mutation<
        DisputePartnerPaymentApiResponse,
        DisputePartnerPaymentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/partner-accounts/${queryArg.partnerId}/payments/${queryArg.id}/dispute`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['partnerAccounts'],
      }),
      listAccountAdjustments: build.query<
        ListAccountAdjustmentsApiResponse,
        ListAccountAdjustmentsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/partner-accounts/${queryArg.partnerId}/adjustments`,
          params: {
            month: queryArg.month,
          },
        }),
        providesTags: ['partnerAccounts'],
      }),
      createAccountAdjustment: build.mutation<
        CreateAccountAdjustmentApiResponse,
        CreateAccountAdjustmentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/partner-accounts/${queryArg.partnerId}/adjustments`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['partnerAccounts'],
      }),
      updateAccountAdjustment: build.mutation<
        UpdateAccountAdjustmentApiResponse,
        UpdateAccountAdjustmentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/partner-accounts/${queryArg.partnerId}/adjustments/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['partnerAccounts'],
      }),
      deleteAccountAdjustment: build.mutation<
        DeleteAccountAdjustmentApiResponse,
        DeleteAccountAdjustmentApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/partner-accounts/${queryArg.partnerId}/adjustments/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['partnerAccounts'],
      }),
      listExploreListings: build.query<
        ListExploreListingsApiResponse,
        ListExploreListingsApiArg
      >({
        query: queryArg => ({
          url: `/explore/organisations`,
          params: {
            country: queryArg.country,
            type: queryArg['type'],
            query: queryArg.query,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            south: queryArg.south,
            north: queryArg.north,
            west: queryArg.west,
            east: queryArg.east,
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ['organisations', 'workingHours'],
      }),
      getExploreListing: build.query<
        GetExploreListingApiResponse,
        GetExploreListingApiArg
      >({
        query: queryArg => ({ url: `/explore/organisations/${queryArg.id}` }),
        providesTags: [
          'organisations',
          'workingHours',
          'members',
          'dentistProfile',
        ],
      }),
      listExploreClusters: build.query<
        ListExploreClustersApiResponse,
        ListExploreClustersApiArg
      >({
        query: queryArg => ({
          url: `/explore/clusters`,
          params: {
            country: queryArg.country,
            type: queryArg['type'],
            query: queryArg.query,
            south: queryArg.south,
            north: queryArg.north,
            west: queryArg.west,
            east: queryArg.east,
          },
        }),
        providesTags: ['organisations'],
      }),
      getExploreBounds: build.query<
        GetExploreBoundsApiResponse,
        GetExploreBoundsApiArg
      >({
        query: queryArg => ({
          url: `/explore/bounds`,
          params: {
            country: queryArg.country,
            type: queryArg['type'],
            query: queryArg.query,
          },
        }),
        providesTags: ['organisations'],
      }),
      getDentistProfile: build.query<
        GetDentistProfileApiResponse,
        GetDentistProfileApiArg
      >({
        query: () => ({ url: `/me/dentist-profile` }),
        providesTags: ['dentistProfile'],
      }),
      saveDentistProfile: build.mutation<
        SaveDentistProfileApiResponse,
        SaveDentistProfileApiArg
      >({
        query: queryArg => ({
          url: `/me/dentist-profile`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['dentistProfile'],
      }),
      deleteDentistProfile: build.mutation<
        DeleteDentistProfileApiResponse,
        DeleteDentistProfileApiArg
      >({
        query: () => ({ url: `/me/dentist-profile`, method: 'DELETE' }),
        invalidatesTags: ['dentistProfile'],
      }),
      listProfileCases: build.query<
        ListProfileCasesApiResponse,
        ListProfileCasesApiArg
      >({
        query: () => ({ url: `/me/profile-cases` }),
        providesTags: ['dentistProfile'],
      }),
      createProfileCase: build.mutation<
        CreateProfileCaseApiResponse,
        CreateProfileCaseApiArg
      >({
        query: queryArg => ({
          url: `/me/profile-cases`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['dentistProfile'],
      }),
      getProfileCase: build.query<
        GetProfileCaseApiResponse,
        GetProfileCaseApiArg
      >({
        query: queryArg => ({ url: `/me/profile-cases/${queryArg.id}` }),
        providesTags: ['dentistProfile'],
      }),
      updateProfileCase: build.mutation<
        UpdateProfileCaseApiResponse,
        UpdateProfileCaseApiArg
      >({
        query: queryArg => ({
          url: `/me/profile-cases/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['dentistProfile'],
      }),
      deleteProfileCase: build.mutation<
        DeleteProfileCaseApiResponse,
        DeleteProfileCaseApiArg
      >({
        query: queryArg => ({
          url: `/me/profile-cases/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['dentistProfile'],
      }),
      getPublicPage: build.query<GetPublicPageApiResponse, GetPublicPageApiArg>(
        {
          query: queryArg => ({
            url: `/d/${queryArg.slug}`,
            params: {
              lang: queryArg.lang,
            },
          }),
          providesTags: [],
        },
      ),
      getPublicPagePhoto: build.query<
        GetPublicPagePhotoApiResponse,
        GetPublicPagePhotoApiArg
      >({
        query: queryArg => ({
          url: `/d/${queryArg.slug}/photos/${queryArg.fileId}`,
          params: {
            variant: queryArg.variant,
          },
        }),
        providesTags: [],
      }),
      getPagePreviewLink: build.query<
        GetPagePreviewLinkApiResponse,
        GetPagePreviewLinkApiArg
      >({
        query: () => ({ url: `/me/dentist-profile/preview` }),
        providesTags: [],
      }),
      getPagePreview: build.query<
        GetPagePreviewApiResponse,
        GetPagePreviewApiArg
      >({
        query: queryArg => ({
          url: `/page-previews/${queryArg.token}`,
          params: {
            lang: queryArg.lang,
          },
        }),
        providesTags: [],
      }),
      getPagePreviewPhoto: build.query<
        GetPagePreviewPhotoApiResponse,
        GetPagePreviewPhotoApiArg
      >({
        query: queryArg => ({
          url: `/page-previews/${queryArg.token}/photos/${queryArg.fileId}`,
          params: {
            variant: queryArg.variant,
          },
        }),
        providesTags: [],
      }),
      getPublicPageAsset: build.query<
        GetPublicPageAssetApiResponse,
        GetPublicPageAssetApiArg
      >({
        query: queryArg => ({ url: `/assets/${queryArg.name}` }),
        providesTags: [],
      }),
      getSitemap: build.query<GetSitemapApiResponse, GetSitemapApiArg>({
        query: queryArg => ({
          url: `/sitemap.xml`,
          params: {
            part: queryArg.part,
          },
        }),
        providesTags: [],
      }),
      getRobots: build.query<GetRobotsApiResponse, GetRobotsApiArg>({
        query: () => ({ url: `/robots.txt` }),
        providesTags: [],
      }),
      getPrivacyPage: build.query<
        GetPrivacyPageApiResponse,
        GetPrivacyPageApiArg
      >({
        query: queryArg => ({
          url: `/privacy`,
          params: {
            lang: queryArg.lang,
          },
        }),
        providesTags: [],
      }),
      getAccountDeletionPage: build.query<
        GetAccountDeletionPageApiResponse,
        GetAccountDeletionPageApiArg
      >({
        query: queryArg => ({
          url: `/account-deletion`,
          params: {
            lang: queryArg.lang,
          },
        }),
        providesTags: [],
      }),
      listCourses: build.query<ListCoursesApiResponse, ListCoursesApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/courses`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            period: queryArg.period,
          },
        }),
        providesTags: ['courses', 'organisations'],
      }),
      createCourse: build.mutation<CreateCourseApiResponse, CreateCourseApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/courses`,
            method: 'POST',
            body: queryArg.body,
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
            },
          }),
          invalidatesTags: ['courses'],
        },
      ),
      getCourse: build.query<GetCourseApiResponse, GetCourseApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/courses/${queryArg.id}`,
        }),
        providesTags: ['courses', 'organisations'],
      }),
      updateCourse: build.mutation<UpdateCourseApiResponse, UpdateCourseApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/courses/${queryArg.id}`,
            method: 'PATCH',
            body: queryArg.body,
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
            },
          }),
          invalidatesTags: ['courses', 'enrolments'],
        },
      ),
      deleteCourse: build.mutation<DeleteCourseApiResponse, DeleteCourseApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/courses/${queryArg.id}`,
            method: 'DELETE',
          }),
          invalidatesTags: ['courses', 'enrolments'],
        },
      ),
      listOpenCourses: build.query<
        ListOpenCoursesApiResponse,
        ListOpenCoursesApiArg
      >({
        query: queryArg => ({
          url: `/explore/courses`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            academyId: queryArg.academyId,
            country: queryArg.country,
          },
        }),
        providesTags: ['courses', 'enrolments', 'organisations'],
      }),
      getCourseListing: build.query<
        GetCourseListingApiResponse,
        GetCourseListingApiArg
      >({
        query: queryArg => ({ url: `/explore/courses/${queryArg.id}` }),
        providesTags: ['courses', 'enrolments', 'organisations'],
      }),
      listCourseParticipants: build.query<
        ListCourseParticipantsApiResponse,
        ListCourseParticipantsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/courses/${queryArg.id}/enrolments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
          },
        }),
        providesTags: ['enrolments'],
      }),
      addCourseParticipant: build.mutation<
        AddCourseParticipantApiResponse,
        AddCourseParticipantApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/courses/${queryArg.id}/enrolments`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['courses', 'enrolments'],
      }),
      downloadCourseParticipants: build.query<
        DownloadCourseParticipantsApiResponse,
        DownloadCourseParticipantsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/courses/${queryArg.id}/enrolments/xlsx`,
          params: {
            locale: queryArg.locale,
          },
        }),
        providesTags: [],
      }),
      updateCourseParticipant: build.mutation<
        UpdateCourseParticipantApiResponse,
        UpdateCourseParticipantApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/courses/${queryArg.id}/enrolments/${queryArg.enrolmentId}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['courses', 'enrolments'],
      }),
      deleteCourseParticipant: build.mutation<
        DeleteCourseParticipantApiResponse,
        DeleteCourseParticipantApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/courses/${queryArg.id}/enrolments/${queryArg.enrolmentId}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['courses', 'enrolments'],
      }),
      listMyEnrolments: build.query<
        ListMyEnrolmentsApiResponse,
        ListMyEnrolmentsApiArg
      >({
        query: queryArg => ({
          url: `/me/enrolments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            period: queryArg.period,
          },
        }),
        providesTags: ['courses', 'enrolments', 'organisations'],
      }),
      createEnrolment: build.mutation<
        CreateEnrolmentApiResponse,
        CreateEnrolmentApiArg
      >({
        query: queryArg => ({
          url: `/me/enrolments`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['enrolments', 'courses'],
      }),
      getMyEnrolment: build.query<
        GetMyEnrolmentApiResponse,
        GetMyEnrolmentApiArg
      >({
        query: queryArg => ({ url: `/me/enrolments/${queryArg.id}` }),
        providesTags: ['courses', 'enrolments', 'organisations'],
      }),
      cancelMyEnrolment: build.mutation<
        CancelMyEnrolmentApiResponse,
        CancelMyEnrolmentApiArg
      >({
        query: queryArg => ({
          url: `/me/enrolments/${queryArg.id}/cancel`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['enrolments', 'courses'],
      }),
      getToday: build.query<GetTodayApiResponse, GetTodayApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/today`,
        }),
        providesTags: [
          'appointments',
          'patients',
          'members',
          'bookingRequests',
          'invoices',
          'patientAccounts',
          'healthFiles',
          'organisations',
        ],
      }),
      getAppointmentOverview: build.query<
        GetAppointmentOverviewApiResponse,
        GetAppointmentOverviewApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/appointments/${queryArg.id}/overview`,
        }),
        providesTags: [
          'appointments',
          'patients',
          'members',
          'organisations',
          'healthFiles',
          'visitNotes',
          'planItems',
          'labCases',
          'invoices',
          'patientAccounts',
        ],
      }),
      getMonthlyReport: build.query<
        GetMonthlyReportApiResponse,
        GetMonthlyReportApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/reports/monthly`,
          params: {
            month: queryArg.month,
          },
        }),
        providesTags: ['invoices', 'expenses', 'members', 'planItems'],
      }),
      downloadMonthlyReport: build.query<
        DownloadMonthlyReportApiResponse,
        DownloadMonthlyReportApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/reports/monthly/xlsx`,
          params: {
            month: queryArg.month,
            locale: queryArg.locale,
          },
        }),
        providesTags: [],
      }),
      getDailyReport: build.query<
        GetDailyReportApiResponse,
        GetDailyReportApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/reports/daily`,
          params: {
            date: queryArg.date,
          },
        }),
        providesTags: ['invoices', 'expenses', 'members'],
      }),
      listDayPayments: build.query<
        ListDayPaymentsApiResponse,
        ListDayPaymentsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/payments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            date: queryArg.date,
          },
        }),
        providesTags: ['invoices', 'patients', 'members'],
      }),
      getCommissionReport: build.query<
        GetCommissionReportApiResponse,
        GetCommissionReportApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/commissions`,
          params: {
            month: queryArg.month,
          },
        }),
        providesTags: [
          'commissions',
          'invoices',
          'planItems',
          'labCases',
          'members',
          'organisations',
        ],
      }),
      getDentistCommission: build.query<
        GetDentistCommissionApiResponse,
        GetDentistCommissionApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/commissions/${queryArg.userId}`,
          params: {
            month: queryArg.month,
          },
        }),
        providesTags: [
          'commissions',
          'invoices',
          'patients',
          'planItems',
          'labCases',
          'members',
          'organisations',
        ],
      }),
      listCommissionTerms: build.query<
        ListCommissionTermsApiResponse,
        ListCommissionTermsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/members/${queryArg.userId}/commission-terms`,
        }),
        providesTags: ['commissions', 'members'],
      }),
      setCommissionTerms: build.mutation<
        SetCommissionTermsApiResponse,
        SetCommissionTermsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/members/${queryArg.userId}/commission-terms`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['commissions', 'earnings', 'account'],
      }),
      setLabCaseCost: build.mutation<
        SetLabCaseCostApiResponse,
        SetLabCaseCostApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/lab-cases/${queryArg.id}/cost`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['commissions', 'earnings'],
      }),
      listMyEarnings: build.query<
        ListMyEarningsApiResponse,
        ListMyEarningsApiArg
      >({
        query: queryArg => ({
          url: `/me/earnings`,
          params: {
            month: queryArg.month,
          },
        }),
        providesTags: [
          'earnings',
          'account',
          'planItems',
          'labCases',
          'members',
          'organisations',
        ],
      }),
      getMyClinicEarnings: build.query<
        GetMyClinicEarningsApiResponse,
        GetMyClinicEarningsApiArg
      >({
        query: queryArg => ({
          url: `/me/earnings/${queryArg.id}`,
          params: {
            month: queryArg.month,
          },
        }),
        providesTags: [
          'earnings',
          'account',
          'patients',
          'planItems',
          'labCases',
          'members',
          'organisations',
        ],
      }),
      listPayouts: build.query<ListPayoutsApiResponse, ListPayoutsApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/members/${queryArg.userId}/payouts`,
        }),
        providesTags: ['commissions', 'members'],
      }),
      createPayout: build.mutation<CreatePayoutApiResponse, CreatePayoutApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/members/${queryArg.userId}/payouts`,
            method: 'POST',
            body: queryArg.body,
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
            },
          }),
          invalidatesTags: ['commissions', 'earnings', 'expenses', 'account'],
        },
      ),
      updatePayout: build.mutation<UpdatePayoutApiResponse, UpdatePayoutApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/members/${queryArg.userId}/payouts/${queryArg.id}`,
            method: 'PATCH',
            body: queryArg.body,
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
            },
          }),
          invalidatesTags: ['commissions', 'earnings', 'expenses', 'account'],
        },
      ),
      deletePayout: build.mutation<DeletePayoutApiResponse, DeletePayoutApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/members/${queryArg.userId}/payouts/${queryArg.id}`,
            method: 'DELETE',
          }),
          invalidatesTags: ['commissions', 'earnings', 'expenses', 'account'],
        },
      ),
      listMyPlanItems: build.query<
        ListMyPlanItemsApiResponse,
        ListMyPlanItemsApiArg
      >({
        query: queryArg => ({
          url: `/me/patient-links/${queryArg.id}/plan-items`,
        }),
        providesTags: ['patientLinks', 'planItems'],
      }),
      listMyInvoices: build.query<
        ListMyInvoicesApiResponse,
        ListMyInvoicesApiArg
      >({
        query: queryArg => ({
          url: `/me/patient-links/${queryArg.id}/invoices`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['patientLinks', 'invoices'],
      }),
      downloadMyInvoicePdf: build.query<
        DownloadMyInvoicePdfApiResponse,
        DownloadMyInvoicePdfApiArg
      >({
        query: queryArg => ({
          url: `/me/patient-links/${queryArg.id}/invoices/${queryArg.invoiceId}/pdf`,
          params: {
            locale: queryArg.locale,
          },
        }),
        providesTags: [],
      }),
      getMyHealthFile: build.query<
        GetMyHealthFileApiResponse,
        GetMyHealthFileApiArg
      >({
        query: queryArg => ({
          url: `/me/patient-links/${queryArg.id}/health-file`,
        }),
        providesTags: ['patientLinks', 'healthFiles'],
      }),
      downloadMyHealthFileAttachment: build.query<
        DownloadMyHealthFileAttachmentApiResponse,
        DownloadMyHealthFileAttachmentApiArg
      >({
        query: queryArg => ({
          url: `/me/patient-links/${queryArg.id}/health-file/files/${queryArg.fileId}`,
          params: {
            variant: queryArg.variant,
          },
        }),
        providesTags: [],
      }),
      getMyToothChart: build.query<
        GetMyToothChartApiResponse,
        GetMyToothChartApiArg
      >({
        query: queryArg => ({
          url: `/me/patient-links/${queryArg.id}/tooth-chart`,
        }),
        providesTags: ['patientLinks', 'planItems'],
      }),
      listMyEstimates: build.query<
        ListMyEstimatesApiResponse,
        ListMyEstimatesApiArg
      >({
        query: queryArg => ({
          url: `/me/patient-links/${queryArg.id}/estimates`,
        }),
        providesTags: ['patientLinks', 'planItems'],
      }),
      downloadMyEstimatePdf: build.query<
        DownloadMyEstimatePdfApiResponse,
        DownloadMyEstimatePdfApiArg
      >({
        query: queryArg => ({
          url: `/me/patient-links/${queryArg.id}/estimates/${queryArg.estimateId}/pdf`,
          params: {
            locale: queryArg.locale,
          },
        }),
        providesTags: [],
      }),
      listMyConsents: build.query<
        ListMyConsentsApiResponse,
        ListMyConsentsApiArg
      >({
        query: queryArg => ({
          url: `/me/patient-links/${queryArg.id}/consents`,
        }),
        providesTags: ['patientLinks', 'healthFiles'],
      }),
      downloadMyConsentPdf: build.query<
        DownloadMyConsentPdfApiResponse,
        DownloadMyConsentPdfApiArg
      >({
        query: queryArg => ({
          url: `/me/patient-links/${queryArg.id}/consents/${queryArg.consentId}/pdf`,
        }),
        providesTags: [],
      }),
      getOfflineDays: build.query<
        GetOfflineDaysApiResponse,
        GetOfflineDaysApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/offline-days`,
          params: {
            startDate: queryArg.startDate,
            digests: queryArg.digests,
          },
        }),
        providesTags: [
          'appointments',
          'patients',
          'members',
          'availability',
          'workingHours',
          'organisations',
        ],
      }),
      getOfflinePatients: build.query<
        GetOfflinePatientsApiResponse,
        GetOfflinePatientsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/offline-patients`,
          params: {
            startDate: queryArg.startDate,
            digests: queryArg.digests,
            openedPatientIds: queryArg.openedPatientIds,
            changedIds: queryArg.changedIds,
          },
        }),
        providesTags: [
          'patients',
          'healthFiles',
          'planItems',
          'labCases',
          'appointments',
          'visitNotes',
          'invoices',
          'patientAccounts',
          'members',
          'organisations',
        ],
      }),
      getMyPatientAccount: build.query<
        GetMyPatientAccountApiResponse,
        GetMyPatientAccountApiArg
      >({
        query: queryArg => ({
          url: `/me/patient-links/${queryArg.id}/account`,
        }),
        providesTags: ['patientLinks', 'patientAccounts', 'invoices'],
      }),
      getMyStatement: build.query<
        GetMyStatementApiResponse,
        GetMyStatementApiArg
      >({
        query: queryArg => ({
          url: `/me/patient-links/${queryArg.id}/statement`,
        }),
        providesTags: ['patientLinks', 'patientAccounts', 'invoices'],
      }),
      downloadMyStatementPdf: build.query<
        DownloadMyStatementPdfApiResponse,
        DownloadMyStatementPdfApiArg
      >({
        query: queryArg => ({
          url: `/me/patient-links/${queryArg.id}/statement/pdf`,
          params: {
            locale: queryArg.locale,
          },
        }),
        providesTags: [],
      }),
      downloadMyReceiptPdf: build.query<
        DownloadMyReceiptPdfApiResponse,
        DownloadMyReceiptPdfApiArg
      >({
        query: queryArg => ({
          url: `/me/patient-links/${queryArg.id}/payments/${queryArg.paymentId}/receipt`,
          params: {
            locale: queryArg.locale,
          },
        }),
        providesTags: [],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: queryArg => ({
          url: `/auth/verify`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      updateMember: build.mutation<UpdateMemberApiResponse, UpdateMemberApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/members/${queryArg.userId}`,
            method: 'PATCH',
            body: queryArg.body,
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
            },
          }),
          invalidatesTags: [
            'members',
            'account',
            'appointments',
            'availability',
            'workingHours',
          ],
        },
      ),
      removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/members/${queryArg.userId}`,
            method: 'DELETE',
          }),
          invalidatesTags: [
            'members',
            'account',
            'appointments',
            'availability',
            'workingHours',
          ],
        },
      ),
      leaveOrganisation: build.mutation<
        LeaveOrganisationApiResponse,
        LeaveOrganisationApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/leave`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: [
          'members',
          'account',
          'appointments',
          'availability',
          'workingHours',
        ],
      }),
      getOrganisation: build.query<
        GetOrganisationApiResponse,
        GetOrganisationApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}`,
        }),
        providesTags: ['organisations'],
      }),
      updateOrganisation: build.mutation<
        UpdateOrganisationApiResponse,
        UpdateOrganisationApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['organisations'],
      }),
      addOrganisationPhoto: build.mutation<
        AddOrganisationPhotoApiResponse,
        AddOrganisationPhotoApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/photos`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['organisations'],
      }),
      mergePatients: build.mutation<
        MergePatientsApiResponse,
        MergePatientsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/patients/${queryArg.id}/merge`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: [
          'patients',
          'healthFiles',
          'planItems',
          'patientLinks',
          'appointments',
          'visitNotes',
          'followUps',
          'bookingRequests',
          'invoices',
          'patientAccounts',
          'labCases',
        ],
      }),
      previewAccountDeletion: build.query<
        PreviewAccountDeletionApiResponse,
        PreviewAccountDeletionApiArg
      >({
        query: () => ({ url: `/me/deletion` }),
        providesTags: [
          'account',
          'organisations',
          'members',
          'appointments',
          'bookingRequests',
          'labCases',
          'priceRequests',
          'orders',
          'groupBuys',
          'enrolments',
        ],
      }),
      requestAccountDeletion: build.mutation<
        RequestAccountDeletionApiResponse,
        RequestAccountDeletionApiArg
      >({
        query: queryArg => ({
          url: `/me/deletion`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['account'],
      }),
      previewOrganisationDeletion: build.query<
        PreviewOrganisationDeletionApiResponse,
        PreviewOrganisationDeletionApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/deletion`,
        }),
        providesTags: [
          'appointments',
          'bookingRequests',
          'labCases',
          'priceRequests',
          'orders',
          'groupBuys',
          'enrolments',
        ],
      }),
      requestOrganisationDeletion: build.mutation<
        RequestOrganisationDeletionApiResponse,
        RequestOrganisationDeletionApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/deletion`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['organisations', 'account'],
      }),
      listDeletedOrganisations: build.query<
        ListDeletedOrganisationsApiResponse,
        ListDeletedOrganisationsApiArg
      >({
        query: () => ({ url: `/me/deleted-organisations` }),
        providesTags: ['account', 'organisations'],
      }),
      restoreOrganisation: build.mutation<
        RestoreOrganisationApiResponse,
        RestoreOrganisationApiArg
      >({
        query: queryArg => ({
          url: `/me/deleted-organisations/${queryArg.id}/restore`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['organisations', 'account'],
      }),
      listImports: build.query<ListImportsApiResponse, ListImportsApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/imports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['imports'],
      }),
      createImport: build.mutation<CreateImportApiResponse, CreateImportApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/imports`,
            method: 'POST',
            body: queryArg.body,
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
            },
          }),
          invalidatesTags: ['imports'],
        },
      ),
      getImport: build.query<GetImportApiResponse, GetImportApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/imports/${queryArg.id}`,
        }),
        providesTags: ['imports'],
      }),
      updateImport: build.mutation<UpdateImportApiResponse, UpdateImportApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/imports/${queryArg.id}`,
            method: 'PATCH',
            body: queryArg.importOptions,
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
            },
          }),
          invalidatesTags: ['imports'],
        },
      ),
      deleteImport: build.mutation<DeleteImportApiResponse, DeleteImportApiArg>(
        {
          query: queryArg => ({
            url: `/organisations/${queryArg.organisationId}/imports/${queryArg.id}`,
            method: 'DELETE',
          }),
          invalidatesTags: ['imports'],
        },
      ),
      startImport: build.mutation<StartImportApiResponse, StartImportApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/imports/${queryArg.id}/start`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['imports'],
      }),
      downloadImportProblems: build.query<
        DownloadImportProblemsApiResponse,
        DownloadImportProblemsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/imports/${queryArg.id}/problems`,
          params: {
            locale: queryArg.locale,
          },
        }),
        providesTags: [],
      }),
      getOrganisationExportSummary: build.query<
        GetOrganisationExportSummaryApiResponse,
        GetOrganisationExportSummaryApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/export/summary`,
        }),
        providesTags: [],
      }),
      downloadOrganisationExport: build.query<
        DownloadOrganisationExportApiResponse,
        DownloadOrganisationExportApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${queryArg.organisationId}/export`,
        }),
        providesTags: [],
      }),
      getMyExportSummary: build.query<
        GetMyExportSummaryApiResponse,
        GetMyExportSummaryApiArg
      >({
        query: () => ({ url: `/me/export/summary` }),
        providesTags: [],
      }),
      downloadMyExport: build.query<
        DownloadMyExportApiResponse,
        DownloadMyExportApiArg
      >({
        query: () => ({ url: `/me/export` }),
        providesTags: [],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 Success */ {
  status: 'ok';
};
export type GetHealthApiArg = void;
export type UploadOrganisationFileApiResponse =
  /** status 201 Success */ FileSummary;
export type UploadOrganisationFileApiArg = {
  organisationId: string;
  /** The percent-encoded name of an `application/octet-stream` body. */
  'File-Name'?: string;
  /** The size in bytes, which a chunked body cannot declare otherwise. A shorter body is refused. */
  'File-Size'?: string;
  body: {
    file: Blob;
  };
};
export type DownloadOrganisationFileApiResponse =
  /** status 200 Success */ Blob;
export type DownloadOrganisationFileApiArg = {
  organisationId: string;
  id: string;
  variant?: FileVariant;
};
export type UploadMyFileApiResponse = /** status 201 Success */ FileSummary;
export type UploadMyFileApiArg = {
  /** The percent-encoded name of an `application/octet-stream` body. */
  'File-Name'?: string;
  /** The size in bytes, which a chunked body cannot declare otherwise. A shorter body is refused. */
  'File-Size'?: string;
  body: {
    file: Blob;
  };
};
export type DownloadMyFileApiResponse = /** status 200 Success */ Blob;
export type DownloadMyFileApiArg = {
  id: string;
  variant?: FileVariant;
};
export type ListChannelsApiResponse = /** status 200 Success */ {
  channels: Channel[];
};
export type ListChannelsApiArg = void;
export type SendCodeApiResponse = /** status 200 Success */ {
  destination: string;
};
export type SendCodeApiArg = {
  body: {
    channel: Channel;
    destination: string;
    /** The country in which a national phone number is read. */
    country?: string;
    locale?: Locale;
  };
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = {
  'Idempotency-Key'?: string;
};
export type ChangeDestinationApiResponse = /** status 200 Success */ Account;
export type ChangeDestinationApiArg = {
  'Idempotency-Key'?: string;
  body: {
    destination: string;
    code: string;
    /** The country in which a national phone number is read. */
    country?: string;
  };
};
export type GetAccountApiResponse = /** status 200 Success */ Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 Success */ Account;
export type UpdateAccountApiArg = {
  'Idempotency-Key'?: string;
  body: {
    displayName?: string;
    locale?: Locale;
    country?: string;
    lockEnabled?: boolean;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type CreateOrganisationApiResponse =
  /** status 201 Success */ Organisation;
export type CreateOrganisationApiArg = {
  'Idempotency-Key'?: string;
  body: {
    type: OrganisationType;
    name: string;
    country: string;
    city: string;
    address: string;
    lat?: number | null;
    lng?: number | null;
    phone?: string | null;
    timeZone: string;
    currency: string;
    published?: boolean;
    /** Whether the owner of a clinic can be booked; true by default. */
    treatsPatients?: boolean;
  };
};
export type SetOrganisationCoverPhotoApiResponse = unknown;
export type SetOrganisationCoverPhotoApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    fileId: string;
  };
};
export type RemoveOrganisationPhotoApiResponse = unknown;
export type RemoveOrganisationPhotoApiArg = {
  organisationId: string;
  id: string;
};
export type DownloadOrganisationPhotoApiResponse =
  /** status 200 Success */ Blob;
export type DownloadOrganisationPhotoApiArg = {
  id: string;
  variant?: 'photo' | 'thumbnail';
};
export type ListMembersApiResponse = /** status 200 Success */ {
  items: Member[];
  nextCursor: string | null;
};
export type ListMembersApiArg = {
  organisationId: string;
};
export type ListInvitationsApiResponse = /** status 200 Success */ {
  items: Invitation[];
  nextCursor: string | null;
};
export type ListInvitationsApiArg = {
  organisationId: string;
};
export type CreateInvitationApiResponse = /** status 201 Success */ Invitation;
export type CreateInvitationApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    destination: string;
    role: Role;
  };
};
export type RevokeInvitationApiResponse = unknown;
export type RevokeInvitationApiArg = {
  organisationId: string;
  id: string;
};
export type ListMyInvitationsApiResponse = /** status 200 Success */ {
  items: Invitation[];
  nextCursor: string | null;
};
export type ListMyInvitationsApiArg = void;
export type AcceptInvitationApiResponse = /** status 200 Success */ Account;
export type AcceptInvitationApiArg = {
  id: string;
  'Idempotency-Key'?: string;
};
export type DeclineInvitationApiResponse = unknown;
export type DeclineInvitationApiArg = {
  id: string;
  'Idempotency-Key'?: string;
};
export type PollNotificationsApiResponse =
  /** status 200 Success */ NotificationBatch;
export type PollNotificationsApiArg = {
  /** Without it, the poll starts at the oldest notification. */
  cursor?: string;
  /** With it, the poll also ends when data that the user may read changes. */
  changeCursor?: string;
  waitSeconds?: number;
  /** The count that the client shows. The poll ends when the true count differs. */
  unreadCount?: number;
};
export type ListInboxApiResponse = /** status 200 Success */ {
  items: UserNotification[];
  nextCursor: string | null;
};
export type ListInboxApiArg = {
  cursor?: string;
  limit?: number;
};
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = {
  'Idempotency-Key'?: string;
};
export type MarkNotificationReadApiResponse =
  /** status 200 Success */ UserNotification;
export type MarkNotificationReadApiArg = {
  id: string;
  'Idempotency-Key'?: string;
};
export type RegisterDeviceApiResponse =
  /** status 201 Success */ DeviceRegistration;
export type RegisterDeviceApiArg = {
  'Idempotency-Key'?: string;
  body: {
    /** Identifies one installation of the app. */
    pushToken: string;
    platform: DevicePlatform;
    name?: string;
  };
};
export type ListDevicesApiResponse = /** status 200 Success */ {
  items: Device[];
  nextCursor: string | null;
};
export type ListDevicesApiArg = {
  cursor?: string;
  limit?: number;
};
export type SignOutDeviceApiResponse = unknown;
export type SignOutDeviceApiArg = {
  id: string;
};
export type ListAuditEntriesApiResponse = /** status 200 Success */ {
  items: AuditEntry[];
  nextCursor: string | null;
};
export type ListAuditEntriesApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
  category?: AuditCategory;
};
export type ListPatientsApiResponse = /** status 200 Success */ {
  items: ListedPatient[];
  nextCursor: string | null;
};
export type ListPatientsApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
  query?: string;
  status?: 'active' | 'archived';
};
export type CreatePatientApiResponse = /** status 201 Success */ PatientRecord;
export type CreatePatientApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    name: string;
    phone?: string | null;
    birthDate?: string | null;
    /** In place of birthDate. It increases each year. */
    age?: number | null;
    fileNumber?: string | null;
    sex?: Sex | null;
    address?: string | null;
    nationalId?: string | null;
    note?: string | null;
  };
};
export type ListPatientDuplicatesApiResponse = /** status 200 Success */ {
  items: Patient[];
  nextCursor: string | null;
};
export type ListPatientDuplicatesApiArg = {
  organisationId: string;
  name: string;
  phone?: string;
  birthDate?: string;
};
export type GetNextFileNumberApiResponse = /** status 200 Success */ {
  /** Null until the clinic has numbered a file. */
  fileNumber: string | null;
};
export type GetNextFileNumberApiArg = {
  organisationId: string;
};
export type GetPatientApiResponse = /** status 200 Success */ PatientDetail;
export type GetPatientApiArg = {
  organisationId: string;
  id: string;
};
export type UpdatePatientApiResponse = /** status 200 Success */ PatientRecord;
export type UpdatePatientApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    name?: string;
    phone?: string | null;
    birthDate?: string | null;
    /** In place of birthDate. It increases each year. */
    age?: number | null;
    fileNumber?: string | null;
    sex?: Sex | null;
    address?: string | null;
    nationalId?: string | null;
    note?: string | null;
    archived?: boolean;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeletePatientApiResponse = unknown;
export type DeletePatientApiArg = {
  organisationId: string;
  id: string;
};
export type GetPatientDirectoryApiResponse =
  /** status 200 Success */ DirectoryPage;
export type GetPatientDirectoryApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
};
export type ListPlanItemsApiResponse = /** status 200 Success */ {
  items: PlanItem[];
  nextCursor: string | null;
};
export type ListPlanItemsApiArg = {
  organisationId: string;
  id: string;
};
export type CreatePlanItemApiResponse = /** status 201 Success */ PlanItem;
export type CreatePlanItemApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    procedure: string;
    price: string;
    /** By default, that of the procedure on the price list. */
    mark?: ProcedureMark | null;
    tooth?: number | null;
    surfaces?: ToothSurface[];
    phase?: number;
    dentistUserId?: string | null;
    status?: PlanItemStatus;
  };
};
export type CreatePlanItemsApiResponse = /** status 201 Success */ {
  items: PlanItem[];
  nextCursor: string | null;
};
export type CreatePlanItemsApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    items: {
      procedure: string;
      price: string;
      /** By default, that of the procedure on the price list. */
      mark?: ProcedureMark | null;
      tooth?: number | null;
      surfaces?: ToothSurface[];
      phase?: number;
      dentistUserId?: string | null;
      status?: PlanItemStatus;
    }[];
  };
};
export type UpdatePlanItemApiResponse = /** status 200 Success */ PlanItem;
export type UpdatePlanItemApiArg = {
  organisationId: string;
  id: string;
  itemId: string;
  'Idempotency-Key'?: string;
  body: {
    procedure?: string;
    price?: string;
    /** By default, that of the procedure on the price list. */
    mark?: ProcedureMark | null;
    tooth?: number | null;
    surfaces?: ToothSurface[];
    phase?: number;
    dentistUserId?: string | null;
    status?: PlanItemStatus;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeletePlanItemApiResponse = unknown;
export type DeletePlanItemApiArg = {
  organisationId: string;
  id: string;
  itemId: string;
};
export type GetToothChartApiResponse = /** status 200 Success */ ToothChart;
export type GetToothChartApiArg = {
  organisationId: string;
  id: string;
};
export type ListToothFindingsApiResponse = /** status 200 Success */ {
  items: ToothFinding[];
  nextCursor: string | null;
};
export type ListToothFindingsApiArg = {
  organisationId: string;
  id: string;
};
export type CreateToothFindingApiResponse =
  /** status 201 Success */ ToothFinding;
export type CreateToothFindingApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    /** A permanent or primary tooth in FDI notation. */
    tooth: number;
    type: ToothFindingType;
    /** Only for a filling or decay. */
    surfaces?: ToothSurface[];
    /** The clinic's current date by default. */
    date?: string;
  };
};
export type CreateToothFindingsApiResponse = /** status 201 Success */ {
  items: ToothFinding[];
  nextCursor: string | null;
};
export type CreateToothFindingsApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    items: {
      /** A permanent or primary tooth in FDI notation. */
      tooth: number;
      type: ToothFindingType;
      /** Only for a filling or decay. */
      surfaces?: ToothSurface[];
      /** The clinic's current date by default. */
      date?: string;
    }[];
  };
};
export type UpdateToothFindingApiResponse =
  /** status 200 Success */ ToothFinding;
export type UpdateToothFindingApiArg = {
  organisationId: string;
  id: string;
  findingId: string;
  'Idempotency-Key'?: string;
  body: {
    /** A permanent or primary tooth in FDI notation. */
    tooth?: number;
    type?: ToothFindingType;
    /** Only for a filling or decay. */
    surfaces?: ToothSurface[];
    /** The clinic's current date by default. */
    date?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeleteToothFindingApiResponse = unknown;
export type DeleteToothFindingApiArg = {
  organisationId: string;
  id: string;
  findingId: string;
};
export type ListEstimatesApiResponse = /** status 200 Success */ {
  items: Estimate[];
  nextCursor: string | null;
};
export type ListEstimatesApiArg = {
  organisationId: string;
  id: string;
};
export type CreateEstimateApiResponse = /** status 201 Success */ Estimate;
export type CreateEstimateApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    planItemIds: string[];
    discount?: string;
    /** In place of discount. The amount is rounded half up. */
    discountPercent?: string;
  };
};
export type UpdateEstimateApiResponse = /** status 200 Success */ Estimate;
export type UpdateEstimateApiArg = {
  organisationId: string;
  id: string;
  estimateId: string;
  'Idempotency-Key'?: string;
  body: {
    planItemIds?: string[];
    discount?: string;
    /** In place of discount. The amount is rounded half up. */
    discountPercent?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeleteEstimateApiResponse = unknown;
export type DeleteEstimateApiArg = {
  organisationId: string;
  id: string;
  estimateId: string;
};
export type AcceptEstimateApiResponse = /** status 200 Success */ Estimate;
export type AcceptEstimateApiArg = {
  organisationId: string;
  id: string;
  estimateId: string;
  'Idempotency-Key'?: string;
  body: {
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DownloadEstimatePdfApiResponse = /** status 200 Success */ Blob;
export type DownloadEstimatePdfApiArg = {
  organisationId: string;
  id: string;
  estimateId: string;
  locale?: Locale;
};
export type ListConsentTemplatesApiResponse = /** status 200 Success */ {
  items: ConsentTemplate[];
  nextCursor: string | null;
};
export type ListConsentTemplatesApiArg = {
  organisationId: string;
};
export type CreateConsentTemplateApiResponse =
  /** status 201 Success */ ConsentTemplate;
export type CreateConsentTemplateApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    title: string;
    text: string;
  };
};
export type UpdateConsentTemplateApiResponse =
  /** status 200 Success */ ConsentTemplate;
export type UpdateConsentTemplateApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    title?: string;
    text?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeleteConsentTemplateApiResponse = unknown;
export type DeleteConsentTemplateApiArg = {
  organisationId: string;
  id: string;
};
export type ListConsentsApiResponse = /** status 200 Success */ {
  items: Consent[];
  nextCursor: string | null;
};
export type ListConsentsApiArg = {
  organisationId: string;
  id: string;
};
export type CreateConsentApiResponse = /** status 201 Success */ Consent;
export type CreateConsentApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    templateId: string;
    /** The version of the template that the signer read. A stale one gets 409 `stale_version`. */
    version?: number;
    signerName: string;
    signerRole: SignerRole;
    /** SVG path data in a box of 600 by 300, with integer coordinates and only the commands M and L. */
    signature: string;
    /** The language of the PDF's labels. */
    locale?: Locale;
  };
};
export type GetConsentApiResponse = /** status 200 Success */ ConsentDetail;
export type GetConsentApiArg = {
  organisationId: string;
  id: string;
  consentId: string;
};
export type DeleteConsentApiResponse = unknown;
export type DeleteConsentApiArg = {
  organisationId: string;
  id: string;
  consentId: string;
};
export type DownloadConsentPdfApiResponse = /** status 200 Success */ Blob;
export type DownloadConsentPdfApiArg = {
  organisationId: string;
  id: string;
  consentId: string;
};
export type GetHealthFileApiResponse = /** status 200 Success */ HealthFile;
export type GetHealthFileApiArg = {
  organisationId: string;
  id: string;
};
export type UpdateHealthFileApiResponse = /** status 200 Success */ HealthFile;
export type UpdateHealthFileApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    /** The version that was edited. A stale one gets 409. */
    version: number;
    allergies?: string[] | null;
    conditions?: string[];
    medications?: string[];
  };
};
export type RecordHealthFileReadApiResponse = unknown;
export type RecordHealthFileReadApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    readAt: string;
  };
};
export type CreateHealthFileAttachmentApiResponse =
  /** status 201 Success */ HealthFile;
export type CreateHealthFileAttachmentApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    fileId: string;
  };
};
export type DownloadHealthFileAttachmentApiResponse =
  /** status 200 Success */ Blob;
export type DownloadHealthFileAttachmentApiArg = {
  organisationId: string;
  id: string;
  fileId: string;
  variant?: FileVariant;
};
export type DeleteHealthFileAttachmentApiResponse = unknown;
export type DeleteHealthFileAttachmentApiArg = {
  organisationId: string;
  id: string;
  fileId: string;
};
export type ListPriceListItemsApiResponse = /** status 200 Success */ {
  items: PriceListItem[];
  nextCursor: string | null;
};
export type ListPriceListItemsApiArg = {
  organisationId: string;
};
export type CreatePriceListItemApiResponse =
  /** status 201 Success */ PriceListItem;
export type CreatePriceListItemApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    procedure: string;
    price: string;
    mark?: ProcedureMark | null;
  };
};
export type ListFrequentPriceListItemsApiResponse = /** status 200 Success */ {
  items: PriceListItem[];
  nextCursor: string | null;
};
export type ListFrequentPriceListItemsApiArg = {
  organisationId: string;
};
export type UpdatePriceListItemApiResponse =
  /** status 200 Success */ PriceListItem;
export type UpdatePriceListItemApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    procedure?: string;
    price?: string;
    mark?: ProcedureMark | null;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeletePriceListItemApiResponse = unknown;
export type DeletePriceListItemApiArg = {
  organisationId: string;
  id: string;
};
export type ListDependantsApiResponse = /** status 200 Success */ {
  items: Dependant[];
  nextCursor: string | null;
};
export type ListDependantsApiArg = void;
export type CreateDependantApiResponse = /** status 201 Success */ Dependant;
export type CreateDependantApiArg = {
  'Idempotency-Key'?: string;
  body: {
    name: string;
    birthDate: string;
    relation: string;
  };
};
export type GetDependantApiResponse = /** status 200 Success */ Dependant;
export type GetDependantApiArg = {
  id: string;
};
export type UpdateDependantApiResponse = /** status 200 Success */ Dependant;
export type UpdateDependantApiArg = {
  id: string;
  'Idempotency-Key'?: string;
  body: {
    name?: string;
    birthDate?: string;
    relation?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeleteDependantApiResponse = unknown;
export type DeleteDependantApiArg = {
  id: string;
};
export type CreatePatientLinkCodeApiResponse =
  /** status 201 Success */ PatientLinkCode;
export type CreatePatientLinkCodeApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
};
export type RevokePatientLinkCodesApiResponse = unknown;
export type RevokePatientLinkCodesApiArg = {
  organisationId: string;
  id: string;
};
export type ListLinkedAccountsApiResponse =
  /** status 200 Success */ LinkedAccountList;
export type ListLinkedAccountsApiArg = {
  organisationId: string;
  id: string;
};
export type ListPatientLinksApiResponse = /** status 200 Success */ {
  items: PatientLink[];
  nextCursor: string | null;
};
export type ListPatientLinksApiArg = void;
export type CreatePatientLinkApiResponse =
  /** status 201 Success */ PatientLink;
export type CreatePatientLinkApiArg = {
  'Idempotency-Key'?: string;
  body: {
    code: string;
    birthDate: string;
    dependantId?: string | null;
    /** Without dependantId: adds the record's patient as a dependant with this relation, and links that dependant. */
    relation?: string;
  };
};
export type PreviewPatientLinkApiResponse =
  /** status 200 Success */ PatientLinkPreview;
export type PreviewPatientLinkApiArg = {
  'Idempotency-Key'?: string;
  body: {
    code: string;
    birthDate: string;
  };
};
export type GetDayScheduleApiResponse = /** status 200 Success */ DaySchedule;
export type GetDayScheduleApiArg = {
  organisationId: string;
  date: string;
  dentistUserId?: string;
};
export type CreateAppointmentApiResponse =
  /** status 201 Success */ AppointmentDetail;
export type CreateAppointmentApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    dentistUserId: string;
    start: string;
    durationMin: number;
    patientId: string;
    reason?: string;
    prepNotes?: string;
  };
};
export type ListUnassignedAppointmentsApiResponse = /** status 200 Success */ {
  items: Appointment[];
  nextCursor: string | null;
};
export type ListUnassignedAppointmentsApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
};
export type ListMyBookingsApiResponse = /** status 200 Success */ {
  items: Booking[];
  nextCursor: string | null;
};
export type ListMyBookingsApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateWalkInApiResponse =
  /** status 201 Success */ AppointmentDetail;
export type CreateWalkInApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    patientId: string;
    reason?: string;
    /** Without it, the patient waits for any dentist. */
    dentistUserId?: string | null;
  };
};
export type GetAppointmentApiResponse =
  /** status 200 Success */ AppointmentDetail;
export type GetAppointmentApiArg = {
  organisationId: string;
  id: string;
};
export type UpdateAppointmentApiResponse =
  /** status 200 Success */ AppointmentDetail;
export type UpdateAppointmentApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    /** Null makes a walk-in wait for any dentist. */
    dentistUserId?: string | null;
    start?: string;
    durationMin?: number;
    reason?: string;
    prepNotes?: string;
    status?: AppointmentStatus;
    /** Records a confirmation given outside the app. */
    patientConfirmed?: boolean;
    /** Sets or clears arrivedAt. */
    arrived?: boolean;
    /** Sets or clears seatedAt. Setting it implies arrived. */
    seated?: boolean;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeleteAppointmentApiResponse = unknown;
export type DeleteAppointmentApiArg = {
  organisationId: string;
  id: string;
};
export type PreviewAppointmentSeriesApiResponse = /** status 200 Success */ {
  items: SeriesVisit[];
  nextCursor: string | null;
};
export type PreviewAppointmentSeriesApiArg = {
  organisationId: string;
  patientId: string;
  dentistUserId: string;
  start: string;
  durationMin: number;
  unit: SeriesUnit;
  /** The number of units from one visit to the next. */
  interval?: number;
  count: number;
};
export type CreateAppointmentSeriesApiResponse =
  /** status 201 Success */ AppointmentSeries;
export type CreateAppointmentSeriesApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    dentistUserId: string;
    durationMin: number;
    patientId: string;
    reason?: string;
    prepNotes?: string;
    starts: string[];
  };
};
export type CancelAppointmentSeriesApiResponse =
  /** status 200 Success */ AppointmentDetail;
export type CancelAppointmentSeriesApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type ListAvailableSlotsApiResponse = /** status 200 Success */ {
  items: AvailableSlot[];
  nextCursor: string | null;
};
export type ListAvailableSlotsApiArg = {
  organisationId: string;
  date: string;
  durationMin?: number;
  dentistUserId?: string;
  /** The appointment being moved, whose own time counts as free. */
  appointmentId?: string;
};
export type ListBookingWarningsApiResponse = /** status 200 Success */ {
  items: BookingWarning[];
  nextCursor: string | null;
};
export type ListBookingWarningsApiArg = {
  organisationId: string;
  patientId: string;
  dentistUserId: string;
  start: string;
  durationMin: number;
  /** The appointment being moved, whose own time counts as free. */
  appointmentId?: string;
};
export type ListVisitsApiResponse = /** status 200 Success */ {
  items: Visit[];
  nextCursor: string | null;
};
export type ListVisitsApiArg = {
  organisationId: string;
  id: string;
  cursor?: string;
  limit?: number;
};
export type GetVisitNoteApiResponse = /** status 200 Success */ VisitNote;
export type GetVisitNoteApiArg = {
  organisationId: string;
  id: string;
};
export type SaveVisitNoteApiResponse = /** status 200 Success */ VisitNote;
export type SaveVisitNoteApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    text: string;
    /** The version that was edited. A stale one gets 409. */
    version: number;
  };
};
export type GetWorkingHoursApiResponse = /** status 200 Success */ WorkingHours;
export type GetWorkingHoursApiArg = {
  organisationId: string;
};
export type SetOrganisationHoursApiResponse = unknown;
export type SetOrganisationHoursApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    shifts: Shift[];
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type SetDentistHoursApiResponse = unknown;
export type SetDentistHoursApiArg = {
  organisationId: string;
  userId: string;
  'Idempotency-Key'?: string;
  body: {
    shifts: Shift[];
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeleteDentistHoursApiResponse = unknown;
export type DeleteDentistHoursApiArg = {
  organisationId: string;
  userId: string;
};
export type CreateDaysOffApiResponse = /** status 201 Success */ DaysOff;
export type CreateDaysOffApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    /** Null closes the whole clinic. */
    dentistUserId: string | null;
    startDate: string;
    /** Inclusive. */
    endDate: string;
    note: string;
  };
};
export type UpdateDaysOffApiResponse = /** status 200 Success */ DaysOff;
export type UpdateDaysOffApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    /** Null closes the whole clinic. */
    dentistUserId: string | null;
    startDate: string;
    /** Inclusive. */
    endDate: string;
    note: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeleteDaysOffApiResponse = unknown;
export type DeleteDaysOffApiArg = {
  organisationId: string;
  id: string;
};
export type ListFollowUpsApiResponse = /** status 200 Success */ {
  items: FollowUp[];
  nextCursor: string | null;
};
export type ListFollowUpsApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
  /** Tomorrow's unconfirmed visit or, with nothing booked, a missed visit, planned work or a last visit of over six months ago. */
  kind: FollowUpKind;
  status?: FollowUpStatus;
};
export type SetFollowUpStatusApiResponse = unknown;
export type SetFollowUpStatusApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    kind: FollowUpKind;
    status: FollowUpStatus;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type ListMyAppointmentsApiResponse = /** status 200 Success */ {
  items: MyAppointment[];
  nextCursor: string | null;
};
export type ListMyAppointmentsApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetMyAppointmentApiResponse =
  /** status 200 Success */ MyAppointment;
export type GetMyAppointmentApiArg = {
  id: string;
};
export type ConfirmMyAppointmentApiResponse =
  /** status 200 Success */ MyAppointment;
export type ConfirmMyAppointmentApiArg = {
  id: string;
  'Idempotency-Key'?: string;
  body: {
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type CancelMyAppointmentApiResponse =
  /** status 200 Success */ MyAppointment;
export type CancelMyAppointmentApiArg = {
  id: string;
  'Idempotency-Key'?: string;
  body: {
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type ListRebookableClinicsApiResponse = /** status 200 Success */ {
  items: PatientClinic[];
  nextCursor: string | null;
};
export type ListRebookableClinicsApiArg = void;
export type GetBookableClinicApiResponse =
  /** status 200 Success */ BookableClinic;
export type GetBookableClinicApiArg = {
  id: string;
};
export type ListClinicFreeTimesApiResponse = /** status 200 Success */ {
  items: ClinicFreeTime[];
  nextCursor: string | null;
};
export type ListClinicFreeTimesApiArg = {
  id: string;
  date: string;
  dentistUserId?: string;
  /** The time for each person. */
  durationMin?: number;
  personCount?: number;
  /** A visit that the user asks to move. Its time counts as free, but its current start is not listed. Ignored unless the user follows it. */
  movedAppointmentId?: string;
};
export type ListMyBookingRequestsApiResponse = /** status 200 Success */ {
  items: MyBookingRequest[];
  nextCursor: string | null;
};
export type ListMyBookingRequestsApiArg = {
  cursor?: string;
  limit?: number;
  status?: BookingRequestStatus;
};
export type CreateBookingRequestApiResponse =
  /** status 201 Success */ MyBookingRequest;
export type CreateBookingRequestApiArg = {
  'Idempotency-Key'?: string;
  body: {
    preferredDate: string;
    /** One of the free times of preferredDate. */
    preferredStart?: string | null;
    reason: string;
    dentistUserId?: string | null;
    clinicId: string;
    /** The first person; the user by default. */
    dependantId?: string | null;
    /** The further family members, who are booked in this order after the first. */
    companionDependantIds?: string[];
  };
};
export type CreateMoveRequestApiResponse =
  /** status 201 Success */ MyBookingRequest;
export type CreateMoveRequestApiArg = {
  id: string;
  'Idempotency-Key'?: string;
  body: {
    preferredDate: string;
    /** One of the free times of preferredDate. */
    preferredStart?: string | null;
    /** The version of the appointment that the user saw. */
    version?: number;
  };
};
export type GetMyBookingRequestApiResponse =
  /** status 200 Success */ MyBookingRequest;
export type GetMyBookingRequestApiArg = {
  id: string;
};
export type UpdateBookingRequestApiResponse =
  /** status 200 Success */ MyBookingRequest;
export type UpdateBookingRequestApiArg = {
  id: string;
  'Idempotency-Key'?: string;
  body: {
    preferredDate?: string;
    /** One of the free times of preferredDate. */
    preferredStart?: string | null;
    reason?: string;
    dentistUserId?: string | null;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type CancelBookingRequestApiResponse =
  /** status 200 Success */ MyBookingRequest;
export type CancelBookingRequestApiArg = {
  id: string;
  'Idempotency-Key'?: string;
};
export type ListBookingRequestsApiResponse = /** status 200 Success */ {
  items: BookingRequest[];
  nextCursor: string | null;
};
export type ListBookingRequestsApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
  state?: BookingRequestState;
};
export type GetBookingRequestApiResponse =
  /** status 200 Success */ BookingRequest;
export type GetBookingRequestApiArg = {
  organisationId: string;
  id: string;
};
export type AcceptBookingRequestApiResponse =
  /** status 201 Success */ AppointmentDetail;
export type AcceptBookingRequestApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    dentistUserId: string;
    start: string;
    durationMin: number;
    /** For a person without a link: the record to book, or null for a new one. The person's patientId by default. */
    patientId?: string | null;
    companions?: {
      id: string;
      /** For a person without a link: the record to book, or null for a new one. The person's patientId by default. */
      patientId?: string | null;
    }[];
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeclineBookingRequestApiResponse =
  /** status 200 Success */ BookingRequest;
export type DeclineBookingRequestApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type UnlinkAccountApiResponse = unknown;
export type UnlinkAccountApiArg = {
  organisationId: string;
  id: string;
  linkId: string;
};
export type EndPatientLinkApiResponse = unknown;
export type EndPatientLinkApiArg = {
  id: string;
};
export type GetMyRecordApiResponse = /** status 200 Success */ MyRecord;
export type GetMyRecordApiArg = {
  id: string;
};
export type ListInvoicesApiResponse = /** status 200 Success */ {
  items: Invoice[];
  nextCursor: string | null;
};
export type ListInvoicesApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
  /** An invoice number, or words of the patient's name or phone number. */
  query?: string;
  status?: InvoiceStatus;
  patientId?: string;
};
export type CreateInvoiceApiResponse = /** status 201 Success */ InvoiceDetail;
export type CreateInvoiceApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    lines: {
      description: string;
      qty: number;
      unitPrice: string;
      planItemId?: string | null;
      /** The version that the user saw. A stale one gets 409 `stale_version`. */
      planItemVersion?: number;
      /** By default who did the plan item, and otherwise the invoice's dentist. */
      dentistUserId?: string | null;
    }[];
    discount?: string;
    patientId: string;
    dentistUserId?: string | null;
    /** Issues the invoice at once. By default it is a draft. */
    issue?: boolean;
  };
};
export type GetInvoiceApiResponse = /** status 200 Success */ InvoiceDetail;
export type GetInvoiceApiArg = {
  organisationId: string;
  id: string;
};
export type UpdateInvoiceApiResponse = /** status 200 Success */ InvoiceDetail;
export type UpdateInvoiceApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    lines?: {
      description: string;
      qty: number;
      unitPrice: string;
      planItemId?: string | null;
      /** The version that the user saw. A stale one gets 409 `stale_version`. */
      planItemVersion?: number;
      /** By default who did the plan item, and otherwise the invoice's dentist. */
      dentistUserId?: string | null;
    }[];
    discount?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
    dentistUserId?: string | null;
    /** When omitted, the last instalments absorb a change to the total. */
    instalments?: {
      dueDate: string;
      amount: string;
    }[];
  };
};
export type DeleteInvoiceApiResponse = unknown;
export type DeleteInvoiceApiArg = {
  organisationId: string;
  id: string;
};
export type ReplaceInstalmentsApiResponse =
  /** status 200 Success */ InvoiceDetail;
export type ReplaceInstalmentsApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
    instalments: {
      dueDate: string;
      amount: string;
    }[];
  };
};
export type IssueInvoiceApiResponse = /** status 200 Success */ InvoiceDetail;
export type IssueInvoiceApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DownloadInvoicePdfApiResponse = /** status 200 Success */ Blob;
export type DownloadInvoicePdfApiArg = {
  organisationId: string;
  id: string;
  locale?: Locale;
};
export type ListWriteOffsApiResponse = /** status 200 Success */ {
  items: WriteOff[];
  nextCursor: string | null;
};
export type ListWriteOffsApiArg = {
  organisationId: string;
  id: string;
};
export type CreateWriteOffApiResponse = /** status 201 Success */ WriteOff;
export type CreateWriteOffApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    amount: string;
    reason: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type UpdateWriteOffApiResponse = /** status 200 Success */ WriteOff;
export type UpdateWriteOffApiArg = {
  organisationId: string;
  id: string;
  writeOffId: string;
  'Idempotency-Key'?: string;
  body: {
    amount?: string;
    reason?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeleteWriteOffApiResponse = unknown;
export type DeleteWriteOffApiArg = {
  organisationId: string;
  id: string;
  writeOffId: string;
};
export type ListInvoicePaymentsApiResponse = /** status 200 Success */ {
  items: Payment[];
  nextCursor: string | null;
};
export type ListInvoicePaymentsApiArg = {
  organisationId: string;
  id: string;
};
export type CreatePaymentApiResponse = /** status 201 Success */ Payment;
export type CreatePaymentApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    amount: string;
    method: PaymentMethod;
    paidAt?: string;
    note?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type UpdatePaymentApiResponse = /** status 200 Success */ Payment;
export type UpdatePaymentApiArg = {
  organisationId: string;
  id: string;
  paymentId: string;
  'Idempotency-Key'?: string;
  body: {
    amount?: string;
    method?: PaymentMethod;
    paidAt?: string;
    note?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeletePaymentApiResponse = unknown;
export type DeletePaymentApiArg = {
  organisationId: string;
  id: string;
  paymentId: string;
};
export type CreateRefundApiResponse = /** status 201 Success */ Payment;
export type CreateRefundApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    amount: string;
    method: PaymentMethod;
    paidAt?: string;
    note?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
    reason: string;
    /** Keeps the invoice's total. By default, the part of the refund that exceeds the credit is written off. */
    stillOwed?: boolean;
    /** The patient's credit that the user saw. Another credit gets 409 `stale_version`. */
    expectedCredit?: string;
  };
};
export type UpdateRefundApiResponse = /** status 200 Success */ Payment;
export type UpdateRefundApiArg = {
  organisationId: string;
  id: string;
  paymentId: string;
  'Idempotency-Key'?: string;
  body: {
    amount?: string;
    method?: PaymentMethod;
    paidAt?: string;
    note?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
    reason?: string;
    /** Keeps the invoice's total. By default, the part of the refund that exceeds the credit is written off. */
    stillOwed?: boolean;
  };
};
export type DeleteRefundApiResponse = unknown;
export type DeleteRefundApiArg = {
  organisationId: string;
  id: string;
  paymentId: string;
};
export type TakeAppointmentPaymentApiResponse =
  /** status 201 Success */ InvoiceDetail;
export type TakeAppointmentPaymentApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    lines: {
      description: string;
      qty: number;
      unitPrice: string;
      planItemId?: string | null;
      /** The version that the user saw. A stale one gets 409 `stale_version`. */
      planItemVersion?: number;
      /** By default who did the plan item, and otherwise the invoice's dentist. */
      dentistUserId?: string | null;
    }[];
    discount?: string;
    /** The invoice's total by default. */
    amount?: string;
    method: PaymentMethod;
  };
};
export type ApplyDepositApiResponse = /** status 200 Success */ InvoiceDetail;
export type ApplyDepositApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    /** By default, as much as is both due and held. */
    amount?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type VoidInvoiceApiResponse = /** status 200 Success */ InvoiceDetail;
export type VoidInvoiceApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
    /** Turns the invoice's allocations into credit. By default it keeps them. */
    releasePayments?: boolean;
    /** Refunds all that was paid, in place of releasePayments. Only an owner may. */
    refund?: {
      method: PaymentMethod;
      reason: string;
    };
  };
};
export type GetPaymentApiResponse = /** status 200 Success */ Payment;
export type GetPaymentApiArg = {
  organisationId: string;
  id: string;
};
export type CreatePatientPaymentApiResponse = /** status 201 Success */ Payment;
export type CreatePatientPaymentApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    amount: string;
    method: PaymentMethod;
    paidAt?: string;
    note?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
    /** Keeps the payment unallocated until a member applies it. */
    isDeposit?: boolean;
    /** The invoices to cover first. The rest covers the earliest amounts due. */
    allocations?: {
      invoiceId: string;
      amount: string;
    }[];
  };
};
export type CreatePatientRefundApiResponse = /** status 201 Success */ Payment;
export type CreatePatientRefundApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    amount: string;
    method: PaymentMethod;
    paidAt?: string;
    note?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
    reason: string;
  };
};
export type UpdatePatientPaymentApiResponse = /** status 200 Success */ Payment;
export type UpdatePatientPaymentApiArg = {
  organisationId: string;
  id: string;
  paymentId: string;
  'Idempotency-Key'?: string;
  body: {
    amount?: string;
    method?: PaymentMethod;
    paidAt?: string;
    note?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeletePatientPaymentApiResponse = unknown;
export type DeletePatientPaymentApiArg = {
  organisationId: string;
  id: string;
  paymentId: string;
};
export type UpdatePatientRefundApiResponse = /** status 200 Success */ Payment;
export type UpdatePatientRefundApiArg = {
  organisationId: string;
  id: string;
  paymentId: string;
  'Idempotency-Key'?: string;
  body: {
    amount?: string;
    method?: PaymentMethod;
    paidAt?: string;
    note?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
    reason?: string;
    /** Keeps the invoice's total. By default, the part of the refund that exceeds the credit is written off. */
    stillOwed?: boolean;
  };
};
export type DeletePatientRefundApiResponse = unknown;
export type DeletePatientRefundApiArg = {
  organisationId: string;
  id: string;
  paymentId: string;
};
export type GetPatientAccountApiResponse =
  /** status 200 Success */ PatientAccount;
export type GetPatientAccountApiArg = {
  organisationId: string;
  id: string;
};
export type ListDebtorsApiResponse = /** status 200 Success */ {
  items: Debtor[];
  nextCursor: string | null;
};
export type ListDebtorsApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
  /** The largest amountDue first, or the earliest earliestDueDate. */
  sort?: 'amount' | 'age';
};
export type GetPatientStatementApiResponse = /** status 200 Success */ {
  items: StatementEntry[];
  nextCursor: string | null;
};
export type GetPatientStatementApiArg = {
  organisationId: string;
  id: string;
};
export type DownloadStatementPdfApiResponse = /** status 200 Success */ Blob;
export type DownloadStatementPdfApiArg = {
  organisationId: string;
  id: string;
  locale?: Locale;
};
export type DownloadReceiptPdfApiResponse = /** status 200 Success */ Blob;
export type DownloadReceiptPdfApiArg = {
  organisationId: string;
  id: string;
  locale?: Locale;
};
export type GetAppointmentCheckoutApiResponse =
  /** status 200 Success */ Checkout;
export type GetAppointmentCheckoutApiArg = {
  organisationId: string;
  id: string;
};
export type GetPatientCheckoutApiResponse = /** status 200 Success */ Checkout;
export type GetPatientCheckoutApiArg = {
  organisationId: string;
  id: string;
};
export type CreateCheckoutApiResponse =
  /** status 201 Success */ CheckoutResult;
export type CreateCheckoutApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    lines?: {
      description: string;
      qty: number;
      unitPrice: string;
      planItemId?: string | null;
      /** The version that the user saw. A stale one gets 409 `stale_version`. */
      planItemVersion?: number;
      /** By default who did the plan item, and otherwise the invoice's dentist. */
      dentistUserId?: string | null;
    }[];
    discount?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
    /** The visit to finish, and to which the invoice of lines belongs. */
    appointmentId?: string;
    /** In place of discount. The amount is rounded half up. */
    discountPercent?: string;
    /** What to cover besides lines. Without instalmentNumber, the whole invoice. */
    dues?: {
      invoiceId: string;
      instalmentNumber?: number | null;
    }[];
    /** The other patients whose invoices are in dues. Each has the patient's phone number. */
    familyAccounts?: {
      patientId: string;
      /** The version that the user saw. A stale one gets 409 `stale_version`. */
      version?: number;
    }[];
    /** The part of the patient's deposit to apply. */
    depositAmount?: string;
    /** Empty to pay later, or for no charge. */
    payments?: {
      method: PaymentMethod;
      amount: string;
    }[];
  };
};
export type ListDueInstalmentsApiResponse = /** status 200 Success */ {
  items: DueInstalment[];
  nextCursor: string | null;
};
export type ListDueInstalmentsApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
  /** An instalment that is due today is upcoming. */
  status?: 'overdue' | 'upcoming';
};
export type ListExpensesApiResponse = /** status 200 Success */ {
  items: Expense[];
  nextCursor: string | null;
};
export type ListExpensesApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
  category?: string;
};
export type CreateExpenseApiResponse = /** status 201 Success */ Expense;
export type CreateExpenseApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    /** One of supplies, lab, salaries, rent, utilities, equipment, marketing, taxes, other, which clients translate, or a name that the clinic chose. */
    category: string;
    amount: string;
    date: string;
    note?: string;
  };
};
export type ListExpenseCategoriesApiResponse = /** status 200 Success */ {
  items: string[];
  nextCursor: string | null;
};
export type ListExpenseCategoriesApiArg = {
  organisationId: string;
};
export type GetExpenseApiResponse = /** status 200 Success */ Expense;
export type GetExpenseApiArg = {
  organisationId: string;
  id: string;
};
export type UpdateExpenseApiResponse = /** status 200 Success */ Expense;
export type UpdateExpenseApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    /** One of supplies, lab, salaries, rent, utilities, equipment, marketing, taxes, other, which clients translate, or a name that the clinic chose. */
    category?: string;
    amount?: string;
    date?: string;
    note?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeleteExpenseApiResponse = unknown;
export type DeleteExpenseApiArg = {
  organisationId: string;
  id: string;
};
export type ListPartnersApiResponse = /** status 200 Success */ {
  items: ListedPartner[];
  nextCursor: string | null;
};
export type ListPartnersApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
  type?: PartnerType;
  query?: string;
};
export type GetPartnerApiResponse = /** status 200 Success */ Partner;
export type GetPartnerApiArg = {
  organisationId: string;
  id: string;
};
export type ListCustomersApiResponse = /** status 200 Success */ {
  items: Customer[];
  nextCursor: string | null;
};
export type ListCustomersApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
  query?: string;
};
export type CreateCustomerApiResponse = /** status 201 Success */ Customer;
export type CreateCustomerApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    name: string;
    phone: string;
  };
};
export type UpdateCustomerApiResponse = /** status 200 Success */ Customer;
export type UpdateCustomerApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    name?: string;
    phone?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeleteCustomerApiResponse = unknown;
export type DeleteCustomerApiArg = {
  organisationId: string;
  id: string;
};
export type ListCaseSendersApiResponse = /** status 200 Success */ {
  items: CaseSender[];
  nextCursor: string | null;
};
export type ListCaseSendersApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
  query?: string;
};
export type ListCasePricesApiResponse = /** status 200 Success */ {
  items: CasePrice[];
  nextCursor: string | null;
};
export type ListCasePricesApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
};
export type CreateCasePriceApiResponse = /** status 201 Success */ CasePrice;
export type CreateCasePriceApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    /** One of the case senders. Omitted for all of them. */
    partnerId?: string | null;
    /** Required of a lab. */
    workType?: LabWorkType | null;
    material?: LabMaterial | null;
    /** Required of an imaging centre. */
    studyType?: ImagingStudyType | null;
    /** By default `case`. */
    unit?: CasePriceUnit;
    price: string;
  };
};
export type UpdateCasePriceApiResponse = /** status 200 Success */ CasePrice;
export type UpdateCasePriceApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    /** One of the case senders. Omitted for all of them. */
    partnerId?: string | null;
    /** Required of a lab. */
    workType?: LabWorkType | null;
    material?: LabMaterial | null;
    /** Required of an imaging centre. */
    studyType?: ImagingStudyType | null;
    /** By default `case`. */
    unit?: CasePriceUnit;
    price?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeleteCasePriceApiResponse = unknown;
export type DeleteCasePriceApiArg = {
  organisationId: string;
  id: string;
};
export type ListLabCasesApiResponse = /** status 200 Success */ {
  items: LabCase[];
  nextCursor: string | null;
};
export type ListLabCasesApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
  /** The other party: a provider, a clinic or a customer. */
  partnerId?: string;
  /** The latest due date to include. */
  dueBy?: string;
  /** Ignored for a clinic. */
  technicianUserId?: string;
  status?: LabCaseStatusFilter;
  kind?: LabCaseKind;
  patientId?: string;
  externalProviderName?: string;
  deliveredMonth?: string;
  /** Matches the case's number and the patient's name, and for a provider the name of the clinic or customer. */
  query?: string;
};
export type CreateLabCaseApiResponse = /** status 201 Success */ LabCaseDetail;
export type CreateLabCaseApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    workType?: LabWorkType | null;
    teeth?: number[];
    shade?: string | null;
    material?: LabMaterial | null;
    studyType?: ImagingStudyType | null;
    region?: string | null;
    instructions?: string;
    dueDate: string;
    attachmentFileIds?: string[];
    kind: LabCaseKind;
    /** Required of a clinic. */
    patientId?: string;
    /** Required of a lab or an imaging centre. */
    customerId?: string;
    /** Only on a customer's case. */
    patientName?: string;
    /** By default, that of the case which this one remakes or continues. */
    dentistUserId?: string;
    planItemId?: string;
    providerOrgId?: string;
    /** Replaces providerOrgId for a provider that has not joined. */
    externalProviderName?: string;
    /** The case that returns to its lab after a try-in, free of charge. */
    tryInOfCaseId?: string;
    remakeOfCaseId?: string;
    remakeCostBearer?: RemakeCostBearer;
    /** The price that the user saw, or null for none. It never sets the price: the request gets 409 when the two differ. */
    expectedPrice?: string | null;
    /** An accepted quote of the provider. Its first case is charged its price, and the others nothing. */
    priceRequestId?: string;
  };
};
export type GetLabCaseApiResponse = /** status 200 Success */ LabCaseDetail;
export type GetLabCaseApiArg = {
  organisationId: string;
  id: string;
};
export type UpdateLabCaseApiResponse = /** status 200 Success */ LabCaseDetail;
export type UpdateLabCaseApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    workType?: LabWorkType | null;
    teeth?: number[];
    shade?: string | null;
    material?: LabMaterial | null;
    studyType?: ImagingStudyType | null;
    region?: string | null;
    instructions?: string;
    dueDate?: string;
    attachmentFileIds?: string[];
    externalProviderName?: string;
    /** Only on a customer's case. */
    patientName?: string;
    dentistUserId?: string | null;
    technicianUserId?: string | null;
    remakeCostBearer?: RemakeCostBearer;
    status?: LabCaseStep;
    price?: string | null;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type WithdrawLabCaseApiResponse = unknown;
export type WithdrawLabCaseApiArg = {
  organisationId: string;
  id: string;
};
export type MoveLabCasesApiResponse = unknown;
export type MoveLabCasesApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    status: LabCaseStep;
    cases: {
      id: string;
      /** The version that the user saw. A stale one gets 409 `stale_version`. */
      version?: number;
    }[];
  };
};
export type GetLabCaseCountsApiResponse =
  /** status 200 Success */ LabCaseCounts;
export type GetLabCaseCountsApiArg = {
  organisationId: string;
  /** The other party: a provider, a clinic or a customer. */
  partnerId?: string;
  /** The latest due date to include. */
  dueBy?: string;
  /** Ignored for a clinic. */
  technicianUserId?: string;
};
export type ListExternalProvidersApiResponse = /** status 200 Success */ {
  items: ExternalProvider[];
  nextCursor: string | null;
};
export type ListExternalProvidersApiArg = {
  organisationId: string;
  kind: LabCaseKind;
};
export type GetLabCaseDefaultsApiResponse =
  /** status 200 Success */ LabCaseDefaults;
export type GetLabCaseDefaultsApiArg = {
  organisationId: string;
  planItemId?: string;
};
export type PreviewLabCasePriceApiResponse =
  /** status 200 Success */ CasePricePreview;
export type PreviewLabCasePriceApiArg = {
  organisationId: string;
  /** A clinic's provider, or a provider's customer. */
  partnerId?: string;
  priceRequestId?: string;
  workType?: LabWorkType;
  material?: LabMaterial;
  studyType?: ImagingStudyType;
  toothCount?: number;
};
export type CreateLabCaseCommentApiResponse =
  /** status 201 Success */ LabCaseComment;
export type CreateLabCaseCommentApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    text?: string;
    attachmentFileIds?: string[];
  };
};
export type UpdateLabCaseCommentApiResponse =
  /** status 200 Success */ LabCaseComment;
export type UpdateLabCaseCommentApiArg = {
  organisationId: string;
  id: string;
  commentId: string;
  'Idempotency-Key'?: string;
  body: {
    text?: string;
    attachmentFileIds?: string[];
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeleteLabCaseCommentApiResponse = unknown;
export type DeleteLabCaseCommentApiArg = {
  organisationId: string;
  id: string;
  commentId: string;
};
export type GetLabCaseFileApiResponse = /** status 200 Success */ Blob;
export type GetLabCaseFileApiArg = {
  organisationId: string;
  id: string;
  fileId: string;
  variant?: FileVariant;
};
export type AddLabCaseResultApiResponse =
  /** status 201 Success */ LabCaseDetail;
export type AddLabCaseResultApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    fileId: string;
  };
};
export type RemoveLabCaseResultApiResponse = unknown;
export type RemoveLabCaseResultApiArg = {
  organisationId: string;
  id: string;
  fileId: string;
};
export type SaveLabCaseResultsApiResponse =
  /** status 200 Success */ LabCaseDetail;
export type SaveLabCaseResultsApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
};
export type ListPriceRequestsApiResponse = /** status 200 Success */ {
  items: PriceRequest[];
  nextCursor: string | null;
};
export type ListPriceRequestsApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
  status?: PriceRequestStatus;
};
export type CreatePriceRequestApiResponse =
  /** status 201 Success */ PriceRequest;
export type CreatePriceRequestApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    toOrgId: string;
    description: string;
  };
};
export type GetPriceRequestApiResponse = /** status 200 Success */ PriceRequest;
export type GetPriceRequestApiArg = {
  organisationId: string;
  id: string;
};
export type QuotePriceRequestApiResponse =
  /** status 200 Success */ PriceRequest;
export type QuotePriceRequestApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    quotePrice: string;
    leadDays: number;
    note?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type WithdrawPriceRequestApiResponse = unknown;
export type WithdrawPriceRequestApiArg = {
  organisationId: string;
  id: string;
};
export type AcceptPriceRequestApiResponse =
  /** status 200 Success */ PriceRequest;
export type AcceptPriceRequestApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    quotePrice?: string;
    leadDays?: number;
    note?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeclinePriceRequestApiResponse =
  /** status 200 Success */ PriceRequest;
export type DeclinePriceRequestApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type ListPriceComparisonsApiResponse = /** status 200 Success */ {
  items: PriceComparison[];
  nextCursor: string | null;
};
export type ListPriceComparisonsApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
};
export type CreatePriceComparisonApiResponse =
  /** status 201 Success */ PriceComparison;
export type CreatePriceComparisonApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    toOrgIds: string[];
    description: string;
  };
};
export type GetPriceComparisonApiResponse =
  /** status 200 Success */ PriceComparison;
export type GetPriceComparisonApiArg = {
  organisationId: string;
  id: string;
};
export type UpdatePriceComparisonApiResponse =
  /** status 200 Success */ PriceComparison;
export type UpdatePriceComparisonApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    description: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeletePriceComparisonApiResponse = unknown;
export type DeletePriceComparisonApiArg = {
  organisationId: string;
  id: string;
};
export type ListProductsApiResponse = /** status 200 Success */ {
  items: Product[];
  nextCursor: string | null;
};
export type ListProductsApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
  query?: string;
  category?: string;
  /** `low` includes the products that are out of stock. */
  stockLevel?: StockLevel;
};
export type CreateProductApiResponse = /** status 201 Success */ Product;
export type CreateProductApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    sku: string;
    name: string;
    category?: string | null;
    price: string;
    stock: number;
    lowStockThreshold?: number;
    photoFileId?: string | null;
  };
};
export type GetProductApiResponse = /** status 200 Success */ Product;
export type GetProductApiArg = {
  organisationId: string;
  id: string;
};
export type UpdateProductApiResponse = /** status 200 Success */ Product;
export type UpdateProductApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    sku?: string;
    name?: string;
    category?: string | null;
    price?: string;
    stock?: number;
    lowStockThreshold?: number;
    photoFileId?: string | null;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
    /** The stock that the client last read. Required with `stock`, which is refused with 409 when the stock has changed since. */
    expectedStock?: number;
  };
};
export type DeleteProductApiResponse = unknown;
export type DeleteProductApiArg = {
  organisationId: string;
  id: string;
};
export type RestockProductApiResponse = /** status 200 Success */ Product;
export type RestockProductApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    qty: number;
  };
};
export type ListCatalogueProductsApiResponse = /** status 200 Success */ {
  items: CatalogueProduct[];
  nextCursor: string | null;
};
export type ListCatalogueProductsApiArg = {
  organisationId: string;
  id: string;
  cursor?: string;
  limit?: number;
  query?: string;
  category?: string;
  /** Up to 100 product ids, separated by commas. */
  ids?: string;
};
export type ListProductCategoriesApiResponse = /** status 200 Success */ {
  items: ProductCategory[];
  nextCursor: string | null;
};
export type ListProductCategoriesApiArg = {
  organisationId: string;
};
export type ListCatalogueCategoriesApiResponse = /** status 200 Success */ {
  items: ProductCategory[];
  nextCursor: string | null;
};
export type ListCatalogueCategoriesApiArg = {
  organisationId: string;
  id: string;
};
export type DownloadProductPhotoApiResponse = /** status 200 Success */ Blob;
export type DownloadProductPhotoApiArg = {
  organisationId: string;
  id: string;
  variant?: 'photo' | 'thumbnail';
};
export type ListOrdersApiResponse = /** status 200 Success */ {
  items: Order[];
  nextCursor: string | null;
};
export type ListOrdersApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
  status?: OrderStatus;
  cartKey?: string;
};
export type CreateOrderApiResponse = /** status 201 Success */ Order;
export type CreateOrderApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    /** Required of a clinic. */
    storeId?: string;
    /** Required of a store. */
    customerId?: string;
    lines: {
      productId: string;
      qty: number;
      /** The unit price that the clinic saw. It never sets the price: the request gets 409 when the two differ. */
      expectedUnitPrice?: string;
    }[];
    note?: string;
    /** Chosen by the client. When the clinic already has an order with this key, of any age, that order is returned and none is placed. */
    cartKey?: string;
  };
};
export type GetOrderCountsApiResponse = /** status 200 Success */ OrderCounts;
export type GetOrderCountsApiArg = {
  organisationId: string;
};
export type GetOrderApiResponse = /** status 200 Success */ Order;
export type GetOrderApiArg = {
  organisationId: string;
  id: string;
};
export type ChangeOrderStatusApiResponse = /** status 200 Success */ Order;
export type ChangeOrderStatusApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    status: OrderStatus;
    cancellationReason?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type ListGroupBuysApiResponse = /** status 200 Success */ {
  items: GroupBuy[];
  nextCursor: string | null;
};
export type ListGroupBuysApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
  /** `active` is open or reached; `ended` is closed or failed. */
  phase?: GroupBuyPhase;
};
export type CreateGroupBuyApiResponse = /** status 201 Success */ GroupBuy;
export type CreateGroupBuyApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    productId: string;
    unitPrice: string;
    minQty: number;
    deadline: string;
  };
};
export type GetGroupBuyApiResponse = /** status 200 Success */ GroupBuy;
export type GetGroupBuyApiArg = {
  organisationId: string;
  id: string;
};
export type UpdateGroupBuyApiResponse = /** status 200 Success */ GroupBuy;
export type UpdateGroupBuyApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    unitPrice?: string;
    minQty?: number;
    deadline?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeleteGroupBuyApiResponse = unknown;
export type DeleteGroupBuyApiArg = {
  organisationId: string;
  id: string;
};
export type CloseGroupBuyApiResponse = /** status 200 Success */ GroupBuy;
export type CloseGroupBuyApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type ListGroupBuyJoinsApiResponse = /** status 200 Success */ {
  items: GroupBuyJoin[];
  nextCursor: string | null;
};
export type ListGroupBuyJoinsApiArg = {
  organisationId: string;
  id: string;
  cursor?: string;
  limit?: number;
};
export type JoinGroupBuyApiResponse = /** status 201 Success */ GroupBuy;
export type JoinGroupBuyApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    qty: number;
    /** The unit price that the clinic saw. It never sets the price: the request gets 409 when the two differ. */
    expectedUnitPrice?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type WithdrawFromGroupBuyApiResponse = unknown;
export type WithdrawFromGroupBuyApiArg = {
  organisationId: string;
  id: string;
};
export type ListPartnerAccountsApiResponse = /** status 200 Success */ {
  items: PartnerAccount[];
  nextCursor: string | null;
};
export type ListPartnerAccountsApiArg = {
  organisationId: string;
};
export type GetPartnerAccountApiResponse =
  /** status 200 Success */ PartnerAccount;
export type GetPartnerAccountApiArg = {
  organisationId: string;
  partnerId: string;
};
export type GetPartnerStatementApiResponse =
  /** status 200 Success */ PartnerStatement;
export type GetPartnerStatementApiArg = {
  organisationId: string;
  partnerId: string;
  /** The current month in the provider's time zone by default. */
  month?: string;
};
export type DownloadPartnerStatementPdfApiResponse =
  /** status 200 Success */ Blob;
export type DownloadPartnerStatementPdfApiArg = {
  organisationId: string;
  partnerId: string;
  /** The current month in the provider's time zone by default. */
  month?: string;
  locale?: Locale;
};
export type ListPartnerPaymentsApiResponse = /** status 200 Success */ {
  items: PartnerPayment[];
  nextCursor: string | null;
};
export type ListPartnerPaymentsApiArg = {
  organisationId: string;
  partnerId: string;
  /** Omits the confirmed payments of other months. */
  month?: string;
};
export type CreatePartnerPaymentApiResponse =
  /** status 201 Success */ PartnerPayment;
export type CreatePartnerPaymentApiArg = {
  organisationId: string;
  partnerId: string;
  'Idempotency-Key'?: string;
  body: {
    amount: string;
    method: PaymentMethod;
    date: string;
    /** The amount of the clinic's expense. A clinic sends it when its currency differs from the account's. */
    expenseAmount?: string;
  };
};
export type UpdatePartnerPaymentApiResponse =
  /** status 200 Success */ PartnerPayment;
export type UpdatePartnerPaymentApiArg = {
  organisationId: string;
  partnerId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    amount?: string;
    method?: PaymentMethod;
    date?: string;
    /** The amount of the clinic's expense. A clinic sends it when its currency differs from the account's. */
    expenseAmount?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeletePartnerPaymentApiResponse = unknown;
export type DeletePartnerPaymentApiArg = {
  organisationId: string;
  partnerId: string;
  id: string;
};
export type ConfirmPartnerPaymentApiResponse =
  /** status 200 Success */ PartnerPayment;
export type ConfirmPartnerPaymentApiArg = {
  organisationId: string;
  partnerId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
    /** The amount of the clinic's expense. A clinic sends it when its currency differs from the account's. */
    expenseAmount?: string;
  };
};
export type DisputePartnerPaymentApiResponse =
  /** status 200 Success */ PartnerPayment;
export type DisputePartnerPaymentApiArg = {
  organisationId: string;
  partnerId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
    reason?: string;
  };
};
export type ListAccountAdjustmentsApiResponse = /** status 200 Success */ {
  items: AccountAdjustment[];
  nextCursor: string | null;
};
export type ListAccountAdjustmentsApiArg = {
  organisationId: string;
  partnerId: string;
  month?: string;
};
export type CreateAccountAdjustmentApiResponse =
  /** status 201 Success */ AccountAdjustment;
export type CreateAccountAdjustmentApiArg = {
  organisationId: string;
  partnerId: string;
  'Idempotency-Key'?: string;
  body: {
    type: AdjustmentType;
    amount: string;
    date: string;
    reason: string;
  };
};
export type UpdateAccountAdjustmentApiResponse =
  /** status 200 Success */ AccountAdjustment;
export type UpdateAccountAdjustmentApiArg = {
  organisationId: string;
  partnerId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    type?: AdjustmentType;
    amount?: string;
    date?: string;
    reason?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeleteAccountAdjustmentApiResponse = unknown;
export type DeleteAccountAdjustmentApiArg = {
  organisationId: string;
  partnerId: string;
  id: string;
};
export type ListExploreListingsApiResponse = /** status 200 Success */ {
  items: Listing[];
  nextCursor: string | null;
};
export type ListExploreListingsApiArg = {
  /** The user's country by default. */
  country?: string;
  type?: OrganisationType;
  query?: string;
  cursor?: string;
  limit?: number;
  south?: number;
  north?: number;
  west?: number;
  east?: number;
  /** With `lng`, sorts by the distance from this position. */
  lat?: number;
  lng?: number;
};
export type GetExploreListingApiResponse =
  /** status 200 Success */ ListingDetail;
export type GetExploreListingApiArg = {
  id: string;
};
export type ListExploreClustersApiResponse = /** status 200 Success */ {
  items: MapCluster[];
  nextCursor: string | null;
};
export type ListExploreClustersApiArg = {
  /** The user's country by default. */
  country?: string;
  type?: OrganisationType;
  query?: string;
  south: number;
  north: number;
  /** Greater than `east` when the bounds cross the antimeridian. */
  west: number;
  east: number;
};
export type GetExploreBoundsApiResponse = /** status 200 Success */ {
  bounds: MapBounds | null;
};
export type GetExploreBoundsApiArg = {
  /** The user's country by default. */
  country?: string;
  type?: OrganisationType;
  query?: string;
};
export type GetDentistProfileApiResponse =
  /** status 200 Success */ DentistProfile;
export type GetDentistProfileApiArg = void;
export type SaveDentistProfileApiResponse =
  /** status 200 Success */ DentistProfile;
export type SaveDentistProfileApiArg = {
  'Idempotency-Key'?: string;
  body: {
    slug: string;
    bio: string;
    skills: string[];
    photoFileId?: string | null;
    published: boolean;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeleteDentistProfileApiResponse = unknown;
export type DeleteDentistProfileApiArg = void;
export type ListProfileCasesApiResponse = /** status 200 Success */ {
  items: ProfileCase[];
  nextCursor: string | null;
};
export type ListProfileCasesApiArg = void;
export type CreateProfileCaseApiResponse =
  /** status 201 Success */ ProfileCase;
export type CreateProfileCaseApiArg = {
  'Idempotency-Key'?: string;
  body: {
    caption: string;
    beforeFileId: string;
    afterFileId: string;
    /** Must be true to add a case or to replace one of its photos. */
    consentConfirmed: boolean;
  };
};
export type GetProfileCaseApiResponse = /** status 200 Success */ ProfileCase;
export type GetProfileCaseApiArg = {
  id: string;
};
export type UpdateProfileCaseApiResponse =
  /** status 200 Success */ ProfileCase;
export type UpdateProfileCaseApiArg = {
  id: string;
  'Idempotency-Key'?: string;
  body: {
    caption?: string;
    beforeFileId?: string;
    afterFileId?: string;
    /** Must be true to add a case or to replace one of its photos. */
    consentConfirmed?: boolean;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeleteProfileCaseApiResponse = unknown;
export type DeleteProfileCaseApiArg = {
  id: string;
};
export type GetPublicPageApiResponse = /** status 200 Success */ Blob;
export type GetPublicPageApiArg = {
  slug: string;
  /** `en` or `ar`. */
  lang?: string;
};
export type GetPublicPagePhotoApiResponse = /** status 200 Success */ Blob;
export type GetPublicPagePhotoApiArg = {
  slug: string;
  fileId: string;
  variant?: 'photo' | 'thumbnail';
};
export type GetPagePreviewLinkApiResponse = /** status 200 Success */ {
  url: string;
};
export type GetPagePreviewLinkApiArg = void;
export type GetPagePreviewApiResponse = /** status 200 Success */ Blob;
export type GetPagePreviewApiArg = {
  token: string;
  /** `en` or `ar`. */
  lang?: string;
};
export type GetPagePreviewPhotoApiResponse = /** status 200 Success */ Blob;
export type GetPagePreviewPhotoApiArg = {
  token: string;
  fileId: string;
  variant?: 'photo' | 'thumbnail';
};
export type GetPublicPageAssetApiResponse = /** status 200 Success */ Blob;
export type GetPublicPageAssetApiArg = {
  name: string;
};
export type GetSitemapApiResponse = /** status 200 Success */ Blob;
export type GetSitemapApiArg = {
  /** A part that the sitemap index lists. */
  part?: number;
};
export type GetRobotsApiResponse = /** status 200 Success */ Blob;
export type GetRobotsApiArg = void;
export type GetPrivacyPageApiResponse = /** status 200 Success */ Blob;
export type GetPrivacyPageApiArg = {
  /** `en` or `ar`. */
  lang?: string;
};
export type GetAccountDeletionPageApiResponse = /** status 200 Success */ Blob;
export type GetAccountDeletionPageApiArg = {
  /** `en` or `ar`. */
  lang?: string;
};
export type ListCoursesApiResponse = /** status 200 Success */ {
  items: Course[];
  nextCursor: string | null;
};
export type ListCoursesApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
  period?: CoursePeriod;
};
export type CreateCourseApiResponse = /** status 201 Success */ Course;
export type CreateCourseApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    title: string;
    description?: string;
    venue?: string;
    start: string;
    end: string;
    seats: number;
    fee: string;
  };
};
export type GetCourseApiResponse = /** status 200 Success */ Course;
export type GetCourseApiArg = {
  organisationId: string;
  id: string;
};
export type UpdateCourseApiResponse = /** status 200 Success */ Course;
export type UpdateCourseApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    title?: string;
    description?: string;
    venue?: string;
    start?: string;
    end?: string;
    seats?: number;
    fee?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeleteCourseApiResponse = unknown;
export type DeleteCourseApiArg = {
  organisationId: string;
  id: string;
};
export type ListOpenCoursesApiResponse = /** status 200 Success */ {
  items: CourseListing[];
  nextCursor: string | null;
};
export type ListOpenCoursesApiArg = {
  cursor?: string;
  limit?: number;
  academyId?: string;
  /** The user's country by default; ignored with academyId. */
  country?: string;
};
export type GetCourseListingApiResponse =
  /** status 200 Success */ CourseListing;
export type GetCourseListingApiArg = {
  id: string;
};
export type ListCourseParticipantsApiResponse = /** status 200 Success */ {
  items: CourseParticipant[];
  nextCursor: string | null;
};
export type ListCourseParticipantsApiArg = {
  organisationId: string;
  id: string;
  cursor?: string;
  limit?: number;
  status?: EnrolmentStatus;
};
export type AddCourseParticipantApiResponse =
  /** status 201 Success */ CourseParticipant;
export type AddCourseParticipantApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    name: string;
    phone: string;
  };
};
export type DownloadCourseParticipantsApiResponse =
  /** status 200 Success */ Blob;
export type DownloadCourseParticipantsApiArg = {
  organisationId: string;
  id: string;
  locale?: Locale;
};
export type UpdateCourseParticipantApiResponse =
  /** status 200 Success */ CourseParticipant;
export type UpdateCourseParticipantApiArg = {
  organisationId: string;
  id: string;
  enrolmentId: string;
  'Idempotency-Key'?: string;
  body: {
    paid?: boolean;
    status?: 'cancelled';
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeleteCourseParticipantApiResponse = unknown;
export type DeleteCourseParticipantApiArg = {
  organisationId: string;
  id: string;
  enrolmentId: string;
};
export type ListMyEnrolmentsApiResponse = /** status 200 Success */ {
  items: MyEnrolment[];
  nextCursor: string | null;
};
export type ListMyEnrolmentsApiArg = {
  cursor?: string;
  limit?: number;
  period?: CoursePeriod;
};
export type CreateEnrolmentApiResponse = /** status 201 Success */ MyEnrolment;
export type CreateEnrolmentApiArg = {
  'Idempotency-Key'?: string;
  body: {
    courseId: string;
    /** The version of the course that the user saw. */
    version?: number;
  };
};
export type GetMyEnrolmentApiResponse = /** status 200 Success */ MyEnrolment;
export type GetMyEnrolmentApiArg = {
  id: string;
};
export type CancelMyEnrolmentApiResponse =
  /** status 200 Success */ MyEnrolment;
export type CancelMyEnrolmentApiArg = {
  id: string;
  'Idempotency-Key'?: string;
  body: {
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type GetTodayApiResponse = /** status 200 Success */ Today;
export type GetTodayApiArg = {
  organisationId: string;
};
export type GetAppointmentOverviewApiResponse =
  /** status 200 Success */ AppointmentOverview;
export type GetAppointmentOverviewApiArg = {
  organisationId: string;
  id: string;
};
export type GetMonthlyReportApiResponse =
  /** status 200 Success */ MonthlyReport;
export type GetMonthlyReportApiArg = {
  organisationId: string;
  /** The current month by default. */
  month?: string;
};
export type DownloadMonthlyReportApiResponse = /** status 200 Success */ Blob;
export type DownloadMonthlyReportApiArg = {
  organisationId: string;
  /** The current month by default. */
  month?: string;
  locale?: Locale;
};
export type GetDailyReportApiResponse = /** status 200 Success */ DailyReport;
export type GetDailyReportApiArg = {
  organisationId: string;
  /** Today by default. */
  date?: string;
};
export type ListDayPaymentsApiResponse = /** status 200 Success */ {
  items: ReportPayment[];
  nextCursor: string | null;
};
export type ListDayPaymentsApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
  /** Today by default. */
  date?: string;
};
export type GetCommissionReportApiResponse =
  /** status 200 Success */ CommissionReport;
export type GetCommissionReportApiArg = {
  organisationId: string;
  /** The current month by default. */
  month?: string;
};
export type GetDentistCommissionApiResponse =
  /** status 200 Success */ DentistCommissionDetail;
export type GetDentistCommissionApiArg = {
  organisationId: string;
  userId: string;
  /** The current month by default. */
  month?: string;
};
export type ListCommissionTermsApiResponse = /** status 200 Success */ {
  items: CommissionTerms[];
  nextCursor: string | null;
};
export type ListCommissionTermsApiArg = {
  organisationId: string;
  userId: string;
};
export type SetCommissionTermsApiResponse =
  /** status 200 Success */ CommissionTerms;
export type SetCommissionTermsApiArg = {
  organisationId: string;
  userId: string;
  'Idempotency-Key'?: string;
  body: {
    percent: string;
    labCostDeduction: LabCostDeduction;
    startMonth: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type SetLabCaseCostApiResponse =
  /** status 200 Success */ CommissionLabCost;
export type SetLabCaseCostApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    amount: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type ListMyEarningsApiResponse = /** status 200 Success */ {
  items: ClinicEarnings[];
  nextCursor: string | null;
};
export type ListMyEarningsApiArg = {
  /** The current month by default. */
  month?: string;
};
export type GetMyClinicEarningsApiResponse =
  /** status 200 Success */ ClinicEarningsDetail;
export type GetMyClinicEarningsApiArg = {
  id: string;
  /** The current month by default. */
  month?: string;
};
export type ListPayoutsApiResponse = /** status 200 Success */ {
  items: Payout[];
  nextCursor: string | null;
};
export type ListPayoutsApiArg = {
  organisationId: string;
  userId: string;
};
export type CreatePayoutApiResponse = /** status 201 Success */ Payout;
export type CreatePayoutApiArg = {
  organisationId: string;
  userId: string;
  'Idempotency-Key'?: string;
  body: {
    amount: string;
    date: string;
  };
};
export type UpdatePayoutApiResponse = /** status 200 Success */ Payout;
export type UpdatePayoutApiArg = {
  organisationId: string;
  userId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    amount?: string;
    date?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DeletePayoutApiResponse = unknown;
export type DeletePayoutApiArg = {
  organisationId: string;
  userId: string;
  id: string;
};
export type ListMyPlanItemsApiResponse = /** status 200 Success */ {
  items: PlanItem[];
  nextCursor: string | null;
};
export type ListMyPlanItemsApiArg = {
  id: string;
};
export type ListMyInvoicesApiResponse = /** status 200 Success */ {
  items: MyInvoice[];
  nextCursor: string | null;
};
export type ListMyInvoicesApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type DownloadMyInvoicePdfApiResponse = /** status 200 Success */ Blob;
export type DownloadMyInvoicePdfApiArg = {
  id: string;
  invoiceId: string;
  locale?: Locale;
};
export type GetMyHealthFileApiResponse = /** status 200 Success */ HealthFile;
export type GetMyHealthFileApiArg = {
  id: string;
};
export type DownloadMyHealthFileAttachmentApiResponse =
  /** status 200 Success */ Blob;
export type DownloadMyHealthFileAttachmentApiArg = {
  id: string;
  fileId: string;
  variant?: FileVariant;
};
export type GetMyToothChartApiResponse = /** status 200 Success */ ToothChart;
export type GetMyToothChartApiArg = {
  id: string;
};
export type ListMyEstimatesApiResponse = /** status 200 Success */ {
  items: Estimate[];
  nextCursor: string | null;
};
export type ListMyEstimatesApiArg = {
  id: string;
};
export type DownloadMyEstimatePdfApiResponse = /** status 200 Success */ Blob;
export type DownloadMyEstimatePdfApiArg = {
  id: string;
  estimateId: string;
  locale?: Locale;
};
export type ListMyConsentsApiResponse = /** status 200 Success */ {
  items: Consent[];
  nextCursor: string | null;
};
export type ListMyConsentsApiArg = {
  id: string;
};
export type DownloadMyConsentPdfApiResponse = /** status 200 Success */ Blob;
export type DownloadMyConsentPdfApiArg = {
  id: string;
  consentId: string;
};
export type GetOfflineDaysApiResponse = /** status 200 Success */ {
  changedParts: {
    /** The date. */
    key: string;
    digest: string;
    content: DaySchedule;
  }[];
  removedKeys: string[];
};
export type GetOfflineDaysApiArg = {
  organisationId: string;
  /** The first of the 8 days. */
  startDate: string;
  /** The parts that the client has, as key:digest, separated by commas. */
  digests?: string;
};
export type GetOfflinePatientsApiResponse = /** status 200 Success */ {
  changedParts: {
    /** The first two characters of its patients' ids. */
    key: string;
    digest: string;
    content: OfflinePatient[];
  }[];
  removedKeys: string[];
};
export type GetOfflinePatientsApiArg = {
  organisationId: string;
  /** The first of the 8 days. */
  startDate: string;
  /** The parts that the client has, as key:digest, separated by commas. */
  digests?: string;
  /** Patients to include although they are not booked, separated by commas. */
  openedPatientIds?: string;
  /** Every id that the change feed has reported since the last request, separated by commas. Other parts may be left uncompared. */
  changedIds?: string;
};
export type GetMyPatientAccountApiResponse =
  /** status 200 Success */ MyPatientAccount;
export type GetMyPatientAccountApiArg = {
  id: string;
};
export type GetMyStatementApiResponse = /** status 200 Success */ {
  items: StatementEntry[];
  nextCursor: string | null;
};
export type GetMyStatementApiArg = {
  id: string;
};
export type DownloadMyStatementPdfApiResponse = /** status 200 Success */ Blob;
export type DownloadMyStatementPdfApiArg = {
  id: string;
  locale?: Locale;
};
export type DownloadMyReceiptPdfApiResponse = /** status 200 Success */ Blob;
export type DownloadMyReceiptPdfApiArg = {
  id: string;
  paymentId: string;
  locale?: Locale;
};
export type VerifyCodeApiResponse = /** status 200 Success */ {
  token: string;
  user: Account;
  /** This sign-in cancelled the account's deletion. */
  isDeletionCancelled: boolean;
};
export type VerifyCodeApiArg = {
  body: {
    destination: string;
    code: string;
    /** The country in which a national phone number is read. */
    country?: string;
    locale?: Locale;
  };
};
export type UpdateMemberApiResponse = /** status 200 Success */ Member;
export type UpdateMemberApiArg = {
  organisationId: string;
  userId: string;
  'Idempotency-Key'?: string;
  body: {
    role?: Role;
    treatsPatients?: boolean;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  organisationId: string;
  userId: string;
};
export type LeaveOrganisationApiResponse = unknown;
export type LeaveOrganisationApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
};
export type GetOrganisationApiResponse =
  /** status 200 Success */ OrganisationProfile;
export type GetOrganisationApiArg = {
  organisationId: string;
};
export type UpdateOrganisationApiResponse =
  /** status 200 Success */ OrganisationProfile;
export type UpdateOrganisationApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    name?: string;
    country?: string;
    city?: string;
    address?: string;
    lat?: number | null;
    lng?: number | null;
    phone?: string | null;
    timeZone?: string;
    currency?: string;
    published?: boolean;
    /** A booking beyond this many visits at once gets the warning `no_free_chair`. */
    chairCount?: number | null;
    /** Lets anyone ask a published clinic for a first visit. */
    acceptsNewPatients?: boolean;
    description?: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type AddOrganisationPhotoApiResponse =
  /** status 201 Success */ OrganisationProfile;
export type AddOrganisationPhotoApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    fileId: string;
  };
};
export type MergePatientsApiResponse = /** status 200 Success */ PatientDetail;
export type MergePatientsApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
    duplicatePatientId: string;
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    duplicateVersion?: number;
    /** Every other link of the two patients ends. */
    retainedLinkIds?: string[];
  };
};
export type PreviewAccountDeletionApiResponse =
  /** status 200 Success */ AccountDeletionPreview;
export type PreviewAccountDeletionApiArg = void;
export type RequestAccountDeletionApiResponse =
  /** status 200 Success */ ScheduledDeletion;
export type RequestAccountDeletionApiArg = {
  'Idempotency-Key'?: string;
};
export type PreviewOrganisationDeletionApiResponse =
  /** status 200 Success */ OrganisationDeletionPreview;
export type PreviewOrganisationDeletionApiArg = {
  organisationId: string;
};
export type RequestOrganisationDeletionApiResponse =
  /** status 200 Success */ ScheduledDeletion;
export type RequestOrganisationDeletionApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    /** The organisation's name, in any letter case. */
    name: string;
  };
};
export type ListDeletedOrganisationsApiResponse = /** status 200 Success */ {
  items: DeletedOrganisation[];
  nextCursor: string | null;
};
export type ListDeletedOrganisationsApiArg = void;
export type RestoreOrganisationApiResponse =
  /** status 200 Success */ Organisation;
export type RestoreOrganisationApiArg = {
  id: string;
  'Idempotency-Key'?: string;
};
export type ListImportsApiResponse = /** status 200 Success */ {
  items: ListImport[];
  nextCursor: string | null;
};
export type ListImportsApiArg = {
  organisationId: string;
  cursor?: string;
  limit?: number;
};
export type CreateImportApiResponse = /** status 201 Success */ ListImport;
export type CreateImportApiArg = {
  organisationId: string;
  'Idempotency-Key'?: string;
  body: {
    kind: ImportKind;
    fileId: string;
  };
};
export type GetImportApiResponse = /** status 200 Success */ ListImport;
export type GetImportApiArg = {
  organisationId: string;
  id: string;
};
export type UpdateImportApiResponse = /** status 200 Success */ ListImport;
export type UpdateImportApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  importOptions: ImportOptions;
};
export type DeleteImportApiResponse = unknown;
export type DeleteImportApiArg = {
  organisationId: string;
  id: string;
};
export type StartImportApiResponse = /** status 202 Success */ {
  id: string;
  status: 'preview' | 'running' | 'completed' | 'failed';
};
export type StartImportApiArg = {
  organisationId: string;
  id: string;
  'Idempotency-Key'?: string;
  body: {
    /** The version that the user saw. A stale one gets 409 `stale_version`. */
    version?: number;
  };
};
export type DownloadImportProblemsApiResponse = /** status 200 Success */ Blob;
export type DownloadImportProblemsApiArg = {
  organisationId: string;
  id: string;
  locale?: Locale;
};
export type GetOrganisationExportSummaryApiResponse =
  /** status 200 Success */ ExportSummary;
export type GetOrganisationExportSummaryApiArg = {
  organisationId: string;
};
export type DownloadOrganisationExportApiResponse =
  /** status 200 Success */ Blob;
export type DownloadOrganisationExportApiArg = {
  organisationId: string;
};
export type GetMyExportSummaryApiResponse =
  /** status 200 Success */ ExportSummary;
export type GetMyExportSummaryApiArg = void;
export type DownloadMyExportApiResponse = /** status 200 Success */ Blob;
export type DownloadMyExportApiArg = void;
export type ErrorCode =
  | 'busy'
  | 'conflict'
  | 'forbidden'
  | 'idempotency_key_reused'
  | 'illegal_transition'
  | 'internal_error'
  | 'limit_reached'
  | 'malformed_request'
  | 'not_a_member'
  | 'not_found'
  | 'rate_limited'
  | 'stale_version'
  | 'too_large'
  | 'unauthorized'
  | 'unavailable'
  | 'validation_failed'
  | 'file_storage_unavailable'
  | 'file_too_large'
  | 'image_timeout'
  | 'organisation_storage_full'
  | 'user_storage_full'
  | 'delivery_failed'
  | 'destination_taken'
  | 'last_owner'
  | 'organisation_limit_reached'
  | 'sign_in_locked'
  | 'dependant_exists'
  | 'estimate_invoiced'
  | 'estimate_outdated'
  | 'family_member_already_linked'
  | 'guardian_limit_reached'
  | 'own_account_exists'
  | 'plan_item_on_invoice'
  | 'record_already_linked'
  | 'appointment_conflict'
  | 'booking_request_pending'
  | 'clinic_not_visited'
  | 'new_patient_request_limit'
  | 'patient_choice_required'
  | 'patient_chosen_twice'
  | 'appointment_already_invoiced'
  | 'expense_has_source'
  | 'patient_has_credit'
  | 'patient_has_invoices'
  | 'plan_item_already_invoiced'
  | 'credit_without_patient'
  | 'case_free_of_charge'
  | 'case_patient_deleted'
  | 'case_price_changed'
  | 'case_started'
  | 'customer_in_use'
  | 'group_buy_ended'
  | 'group_buy_join_fixed'
  | 'group_buy_terms_fixed'
  | 'insufficient_stock'
  | 'price_changed'
  | 'price_request_answered'
  | 'price_request_limit_reached'
  | 'product_in_group_buy'
  | 'quote_accepted'
  | 'quote_changed'
  | 'stock_changed'
  | 'already_enrolled'
  | 'course_ended'
  | 'course_started'
  | 'currency_fixed'
  | 'date_order_required'
  | 'decimal_separator_required'
  | 'import_content_too_large'
  | 'import_running'
  | 'import_too_many_rows'
  | 'invalid_encoding'
  | 'missing_column'
  | 'organisation_has_open_records';
export type FieldErrorCode =
  | 'idempotency_key_reused'
  | 'in_future'
  | 'in_past'
  | 'invalid'
  | 'invalid_phone'
  | 'not_positive'
  | 'required'
  | 'taken'
  | 'too_big'
  | 'too_long'
  | 'too_many_fraction_digits'
  | 'too_small'
  | 'empty_file'
  | 'file_not_found'
  | 'not_an_image'
  | 'already_member'
  | 'invalid_email'
  | 'not_a_dentist'
  | 'wrong_code'
  | 'already_listed'
  | 'birth_date_missing'
  | 'dependant_linked'
  | 'link_code_ended'
  | 'plan_item_unavailable'
  | 'wrong_birth_date'
  | 'wrong_link_code'
  | 'conflicting_links'
  | 'before_first_day'
  | 'over_a_year_ahead'
  | 'shifts_overlap'
  | 'time_not_free'
  | 'exceeds_amount_due'
  | 'exceeds_deposit'
  | 'exceeds_subtotal'
  | 'instalment_sum_mismatch'
  | 'plan_item_not_billable'
  | 'refund_before_payment'
  | 'refunds_exceed_payments'
  | 'case_price_exists'
  | 'customer_exists'
  | 'partner_unavailable'
  | 'product_unavailable'
  | 'sku_taken'
  | 'already_participant'
  | 'below_enrolled_count'
  | 'course_ends_before_start'
  | 'invalid_slug'
  | 'unchecked'
  | 'import_no_rows'
  | 'import_unmatched_quote'
  | 'import_unreadable'
  | 'name_mismatch';
export type FieldError = {
  field: string;
  code: FieldErrorCode;
};
export type Problem = {
  title: string;
  status: number;
  code: ErrorCode;
  detail: string;
  /** On a 5xx status, the id of the request in the server's log. */
  requestId?: string;
  errors?: FieldError[];
  /** The values that the message of the code interpolates. */
  params?: {
    [key: string]: string | number;
  };
};
export type FileSummary = {
  id: string;
  name: string;
  contentType: string;
  /** In bytes. */
  size: number;
  /** Whether the thumbnail and photo variants exist. */
  isImage: boolean;
};
export type FileVariant = 'original' | 'photo' | 'thumbnail';
export type Channel = 'phone' | 'whatsapp' | 'email';
export type Locale = 'en' | 'ar';
export type OrganisationType =
  'clinic' | 'lab' | 'imaging' | 'store' | 'academy';
export type Organisation = {
  id: string;
  type: OrganisationType;
  name: string;
  country: string;
  city: string;
  address: string;
  lat: number | null;
  lng: number | null;
  phone: string | null;
  timeZone: string;
  currency: string;
  fractionDigits: number;
  published: boolean;
};
export type Role = 'owner' | 'frontdesk' | 'dentist' | 'staff';
export type Permission =
  | 'records.read'
  | 'records.write'
  | 'money.manage'
  | 'operations.manage'
  | 'organisation.administer';
export type Membership = {
  orgId: string;
  organisation: Organisation;
  role: Role;
  treatsPatients: boolean;
  permissions: Permission[];
  /** The user owns the clinic, and one of its dentists has commission terms or payouts. */
  paysCommission: boolean;
};
export type Account = {
  id: string;
  phone: string | null;
  email: string | null;
  /** Empty until the user has given a name. */
  displayName: string;
  locale: Locale;
  country: string;
  lockEnabled: boolean;
  deletionRequestedAt: string | null;
  /** Increases with each change to the record. */
  version: number;
  memberships: Membership[];
  /** A clinic has set commission terms for the user, or recorded a payout to them. */
  hasEarnings: boolean;
};
export type Member = {
  userId: string;
  displayName: string;
  role: Role;
  treatsPatients: boolean;
  /** Whether the user has asked to delete their account. They are then offered for no new booking. */
  isLeaving: boolean;
  /** Increases with each change to the record. */
  version: number;
};
export type Invitation = {
  id: string;
  organisationId: string;
  organisationName: string;
  organisationType: OrganisationType;
  destination: string;
  role: Role;
  expiresAt: string;
};
export type NotificationCode =
  | 'invitation_received'
  | 'member_leaving'
  | 'member_removed'
  | 'member_staying'
  | 'linked_account_leaving'
  | 'appointment_booked'
  | 'appointment_cancelled'
  | 'appointment_cancelled_by_patient'
  | 'appointment_deleted'
  | 'appointment_moved'
  | 'appointment_notes_changed'
  | 'appointment_record_deleted'
  | 'appointment_reminder'
  | 'appointment_restored'
  | 'appointment_series_cancelled'
  | 'booking_request_accepted'
  | 'booking_request_cancelled'
  | 'booking_request_cancelled_by_clinic'
  | 'booking_request_changed'
  | 'booking_request_declined'
  | 'booking_request_dependant_removed'
  | 'booking_request_expired'
  | 'booking_request_received'
  | 'booking_request_unlinked'
  | 'move_request_declined'
  | 'move_request_expired'
  | 'move_request_received'
  | 'dentist_visit_booked'
  | 'dentist_visit_cancelled'
  | 'dentist_visit_moved'
  | 'dentist_visit_removed'
  | 'dentist_visit_erased'
  | 'patient_arrived'
  | 'account_adjustment_corrected'
  | 'account_adjustment_deleted'
  | 'account_charge_added'
  | 'account_credit_added'
  | 'account_payment_confirmed'
  | 'account_payment_corrected'
  | 'account_payment_deleted'
  | 'account_payment_disputed'
  | 'account_payment_recorded'
  | 'case_cancelled'
  | 'case_cancelled_by_clinic'
  | 'case_comment_deleted'
  | 'case_comment_edited'
  | 'case_commented'
  | 'case_delivered'
  | 'case_edited'
  | 'case_in_work'
  | 'case_priced'
  | 'case_ready'
  | 'case_received'
  | 'case_result_removed'
  | 'case_results_added'
  | 'case_withdrawn'
  | 'group_buy_cancelled'
  | 'group_buy_closed'
  | 'group_buy_failed'
  | 'group_buy_joined'
  | 'group_buy_left'
  | 'group_buy_orders_created'
  | 'group_buy_reached'
  | 'order_cancelled'
  | 'order_confirmed'
  | 'order_delivered'
  | 'order_new'
  | 'order_shipped'
  | 'price_request_accepted'
  | 'price_request_cancelled'
  | 'price_request_declined'
  | 'price_request_edited'
  | 'price_request_quoted'
  | 'price_request_received'
  | 'price_request_revised'
  | 'price_request_withdrawn'
  | 'course_deleted'
  | 'course_relocated'
  | 'course_rescheduled'
  | 'enrolment_cancelled'
  | 'enrolment_cancelled_by_academy'
  | 'enrolment_created'
  | 'enrolment_guest_promoted'
  | 'enrolment_promoted'
  | 'enrolment_waitlisted'
  | 'commission_terms_set'
  | 'payout_corrected'
  | 'payout_deleted'
  | 'payout_recorded'
  | 'organisation_deleted'
  | 'organisation_restored';
export type UserNotification = {
  id: string;
  code: NotificationCode;
  recordId: string;
  /** The organisation as whose member the user received it. */
  organisationId: string | null;
  /** The values that the message of the code interpolates. */
  params: {
    [key: string]: string | number;
  };
  createdAt: string;
  readAt: string | null;
};
export type Resource =
  | 'account'
  | 'organisations'
  | 'members'
  | 'invitations'
  | 'devices'
  | 'notifications'
  | 'patients'
  | 'healthFiles'
  | 'planItems'
  | 'priceList'
  | 'consentTemplates'
  | 'dependants'
  | 'patientLinks'
  | 'workingHours'
  | 'appointments'
  | 'availability'
  | 'visitNotes'
  | 'followUps'
  | 'bookingRequests'
  | 'invoices'
  | 'patientAccounts'
  | 'expenses'
  | 'customers'
  | 'casePrices'
  | 'labCases'
  | 'priceRequests'
  | 'priceComparisons'
  | 'products'
  | 'orders'
  | 'groupBuys'
  | 'partnerAccounts'
  | 'commissions'
  | 'earnings'
  | 'dentistProfile'
  | 'courses'
  | 'enrolments'
  | 'imports';
export type ResourceChange = {
  resource: Resource;
  /** The changed records; for a part of a record, such as a patient's plan, that record. Null when any may have changed. */
  ids: string[] | null;
};
export type NotificationBatch = {
  /** Oldest first. */
  items: UserNotification[];
  nextCursor: string;
  unreadCount: number;
  /** One for each resource that changed after changeCursor. */
  changes: ResourceChange[];
  /** The changes are unknown or too many to list, so the client must read all its data again. */
  needsRefetch: boolean;
  nextChangeCursor: string;
};
export type DevicePlatform = 'android' | 'ios';
export type DeviceRegistration = {
  id: string;
  /** Null for a session that has not registered. */
  platform: DevicePlatform | null;
  name: string;
  signedInAt: string;
  lastOpenedAt: string;
  isCurrent: boolean;
  /** Makes the long poll start at the sign-in. */
  cursor: string;
};
export type Device = {
  id: string;
  /** Null for a session that has not registered. */
  platform: DevicePlatform | null;
  name: string;
  signedInAt: string;
  lastOpenedAt: string;
  isCurrent: boolean;
};
export type AuditAction =
  | 'health_file_read'
  | 'health_file_changed'
  | 'visit_deleted'
  | 'visit_note_removed'
  | 'consent_signed'
  | 'consent_deleted'
  | 'account_linked'
  | 'account_unlinked'
  | 'patient_deleted'
  | 'patients_merged'
  | 'payment_corrected'
  | 'payment_deleted'
  | 'payment_refunded'
  | 'invoice_corrected'
  | 'invoice_voided'
  | 'debt_written_off'
  | 'write_off_corrected'
  | 'write_off_deleted'
  | 'expense_changed'
  | 'expense_deleted'
  | 'expense_removed_by_partner'
  | 'member_invited'
  | 'invitation_revoked'
  | 'member_joined'
  | 'member_changed'
  | 'member_removed'
  | 'member_left'
  | 'organisation_deleted'
  | 'organisation_restored'
  | 'records_imported'
  | 'organisation_exported'
  | 'user_data_exported';
export type AuditEntry = {
  id: string;
  action: AuditAction;
  /** Null for a deleted patient's linked account. */
  actorUserId: string | null;
  actorName: string | null;
  patientId: string | null;
  /** Null once the patient has been deleted. */
  patientName: string | null;
  invoiceNumber: number | null;
  oldAmount: string | null;
  newAmount: string | null;
  memberName: string | null;
  oldRole: Role | null;
  newRole: Role | null;
  createdAt: string;
};
export type AuditCategory = 'patients' | 'money' | 'team' | 'data';
export type Sex = 'female' | 'male';
export type ListedPatient = {
  id: string;
  clinicId: string;
  name: string;
  phone: string | null;
  birthDate: string | null;
  fileNumber: string | null;
  archived: boolean;
  /** Increases with each change to the record. */
  version: number;
  /** In whole years. It is approximate when birthDate is null. */
  age?: number | null;
  sex?: Sex | null;
  address?: string | null;
  nationalId?: string | null;
  note?: string | null;
  /** Null when nothing is due. Omitted without the permission money.manage. */
  amountDue?: string | null;
};
export type PatientRecord = {
  id: string;
  clinicId: string;
  name: string;
  phone: string | null;
  birthDate: string | null;
  fileNumber: string | null;
  archived: boolean;
  /** Increases with each change to the record. */
  version: number;
  /** In whole years. It is approximate when birthDate is null. */
  age: number | null;
  sex: Sex | null;
  address: string | null;
  nationalId: string | null;
  note: string | null;
};
export type Patient = {
  id: string;
  clinicId: string;
  name: string;
  phone: string | null;
  birthDate: string | null;
  fileNumber: string | null;
  archived: boolean;
  /** Increases with each change to the record. */
  version: number;
};
export type PatientDetail = {
  id: string;
  clinicId: string;
  name: string;
  phone: string | null;
  birthDate: string | null;
  fileNumber: string | null;
  archived: boolean;
  /** Increases with each change to the record. */
  version: number;
  /** In whole years. It is approximate when birthDate is null. */
  age: number | null;
  sex: Sex | null;
  address: string | null;
  nationalId: string | null;
  note: string | null;
  /** The numbers of the files that were merged into this one. */
  formerFileNumbers?: string[] | null;
  /** Null until the patient has been asked; empty when none are known. */
  allergies: string[] | null;
  conditions: string[];
  medications: string[];
  /** Negative for credit. Null without the permission money.manage. */
  balance: string | null;
};
export type DirectoryPatient = {
  id: string;
  clinicId: string;
  name: string;
  phone: string | null;
  birthDate: string | null;
  fileNumber: string | null;
  archived: boolean;
  /** Increases with each change to the record. */
  version: number;
  /** The numbers of the files that were merged into this one. */
  formerFileNumbers?: string[] | null;
  /** The digits of phone as dialled inside its country, which a search also matches. */
  nationalPhone: string | null;
};
export type DirectoryPage = {
  /** The cursor is missing or unusable, so a full download starts with this page. Discard the stored patients. */
  isReset: boolean;
  /** The new and changed patients by id, archived ones included. */
  patients: DirectoryPatient[];
  deletedIds: string[];
  /** Continues after this page. It does not expire. */
  cursor: string;
  hasNextPage: boolean;
};
export type ToothSurface = 'M' | 'O' | 'I' | 'D' | 'B' | 'L';
export type ProcedureMark =
  'extraction' | 'filling' | 'crown' | 'bridge' | 'implant' | 'root_filling';
export type PlanItemStatus = 'planned' | 'done' | 'cancelled';
export type PlanItemCase = {
  id: string;
  status: 'received' | 'in_work' | 'ready' | 'delivered';
};
export type PlanItemAction =
  | 'edit'
  | 'reprice'
  | 'cancel'
  | 'delete'
  | 'invoice'
  | 'estimate'
  | 'sendToLab';
export type PlanItem = {
  id: string;
  patientId: string;
  tooth: number | null;
  surfaces: ToothSurface[];
  procedure: string;
  mark: ProcedureMark | null;
  phase: number;
  /** Who will do a planned item, or who did a done one. */
  dentistUserId: string | null;
  dentistName: string | null;
  price: string;
  /** Its share of an accepted estimate's discount. It is invoiced at price less discount. */
  discount: string;
  status: PlanItemStatus;
  doneAt: string | null;
  /** The item's invoice, unless it is void. */
  invoiceId: string | null;
  /** Its latest case that is not cancelled. Null for a linked account. */
  labCase: PlanItemCase | null;
  /** Increases with each change to the record. */
  version: number;
  /** What the viewer can do now, given their role, their party and the record's status. */
  allowedActions: PlanItemAction[];
};
export type ToothMarkType =
  | 'missing'
  | 'filling'
  | 'crown'
  | 'bridge'
  | 'implant'
  | 'root_filling'
  | 'decay'
  | 'extraction'
  | 'other';
export type ToothMarkState = 'existing' | 'planned' | 'done';
export type ToothMark = {
  /** A permanent or primary tooth in FDI notation. */
  tooth: number;
  type: ToothMarkType;
  state: ToothMarkState;
  surfaces: ToothSurface[];
};
export type ToothChart = {
  /** Oldest first, and planned work last. */
  marks: ToothMark[];
};
export type ToothFindingType =
  | 'missing'
  | 'filling'
  | 'crown'
  | 'bridge'
  | 'implant'
  | 'root_filling'
  | 'decay';
export type ToothFinding = {
  id: string;
  patientId: string;
  /** A permanent or primary tooth in FDI notation. */
  tooth: number;
  type: ToothFindingType;
  surfaces: ToothSurface[];
  date: string;
  /** Increases with each change to the record. */
  version: number;
};
export type EstimateStatus = 'open' | 'outdated' | 'accepted' | 'superseded';
export type EstimateLine = {
  /** Null once the item has been deleted. */
  planItemId: string | null;
  tooth: number | null;
  surfaces: ToothSurface[];
  procedure: string;
  mark: ProcedureMark | null;
  phase: number;
  price: string;
};
export type EstimateAction = 'edit' | 'accept' | 'delete';
export type Estimate = {
  id: string;
  patientId: string;
  status: EstimateStatus;
  /** Copies of the plan items, by phase. */
  lines: EstimateLine[];
  subtotal: string;
  discount: string;
  discountPercent: string | null;
  total: string;
  hasInvoicedItems: boolean;
  createdAt: string;
  acceptedAt: string | null;
  /** Increases with each change to the record. */
  version: number;
  /** What the viewer can do now, given their role, their party and the record's status. */
  allowedActions: EstimateAction[];
};
export type ConsentTemplate = {
  id: string;
  title: string;
  text: string;
  /** Increases with each change to the record. */
  version: number;
};
export type SignerRole = 'patient' | 'guardian';
export type Consent = {
  id: string;
  patientId: string;
  title: string;
  signerName: string;
  signerRole: SignerRole;
  signedAt: string;
};
export type ConsentDetail = {
  id: string;
  patientId: string;
  title: string;
  signerName: string;
  signerRole: SignerRole;
  signedAt: string;
  text: string;
  /** SVG path data in a box of 600 by 300, with integer coordinates and only the commands M and L. */
  signature: string;
};
export type HealthFile = {
  /** 0 until the first save. */
  version: number;
  updatedAt: string | null;
  updatedByName: string | null;
  patientId: string;
  /** Null until the patient has been asked; empty when none are known. */
  allergies: string[] | null;
  conditions: string[];
  medications: string[];
  /** Latest first. */
  files: FileSummary[];
};
export type PriceListItem = {
  id: string;
  procedure: string;
  price: string;
  mark: ProcedureMark | null;
  /** Increases with each change to the record. */
  version: number;
};
export type Dependant = {
  id: string;
  name: string;
  birthDate: string;
  relation: string;
  /** Increases with each change to the record. */
  version: number;
};
export type PatientLinkCode = {
  code: string;
  expiresAt: string;
};
export type LinkedAccount = {
  /** The id of the link. */
  id: string;
  displayName: string;
  /** The account's phone number, or else its email address. */
  destination: string;
  /** The patient's relation to a guardian; null for the patient's own account. */
  relation: string | null;
  createdAt: string;
};
export type LinkedAccountList = {
  items: LinkedAccount[];
  nextCursor: string | null;
  unusedCodeCount: number;
};
export type PatientClinic = {
  id: string;
  name: string;
  city: string;
  address: string;
  lat: number | null;
  lng: number | null;
  phone: string | null;
  timeZone: string;
  currency: string;
  fractionDigits: number;
};
export type PatientLink = {
  dependantId: string | null;
  dependantName: string | null;
  id: string;
  clinic: PatientClinic;
  patientId: string;
  patientName: string;
};
export type PatientLinkPreview = {
  patientName: string;
  clinicName: string;
  /** Whether the record has the user's first name. */
  hasUserName: boolean;
  /** The user's dependant who has the record's first name and birth date. */
  dependantId: string | null;
};
export type AppointmentStatus =
  'confirmed' | 'attended' | 'no_show' | 'cancelled';
export type Appointment = {
  id: string;
  clinicId: string;
  patientId: string;
  patientName: string;
  dentistUserId: string | null;
  dentistName: string | null;
  start: string;
  durationMin: number;
  reason: string;
  status: AppointmentStatus;
  patientConfirmed: boolean;
  arrivedAt: string | null;
  seatedAt: string | null;
  /** A walk-in starts at its arrival and reserves no time. */
  isWalkIn: boolean;
};
export type Interval = {
  start: string;
  end: string;
};
export type WorkingPeriod = {
  start: string;
  end: string;
};
export type ScheduleDentist = {
  userId: string;
  displayName: string;
  /** Time booked at other clinics. */
  busyElsewhere: Interval[];
  workingPeriods: WorkingPeriod[];
};
export type DaySchedule = {
  items: Appointment[];
  nextCursor: string | null;
  dentists: ScheduleDentist[];
  /** Future appointments, on any day, that have no dentist. */
  unassignedCount: number;
};
export type AppointmentAction =
  | 'edit'
  | 'rebook'
  | 'setPatientConfirmed'
  | 'markArrived'
  | 'seat'
  | 'markAttended'
  | 'markNoShow'
  | 'restore'
  | 'cancel'
  | 'cancelSeries'
  | 'checkOut'
  | 'delete';
export type AppointmentDetail = {
  id: string;
  clinicId: string;
  patientId: string;
  patientName: string;
  dentistUserId: string | null;
  dentistName: string | null;
  start: string;
  durationMin: number;
  reason: string;
  status: AppointmentStatus;
  patientConfirmed: boolean;
  arrivedAt: string | null;
  seatedAt: string | null;
  /** A walk-in starts at its arrival and reserves no time. */
  isWalkIn: boolean;
  prepNotes: string;
  patientPhone: string | null;
  checkedOutAt: string | null;
  /** The appointment's invoice, unless it is void. */
  invoiceId: string | null;
  /** Whether the visit was ever marked attended or had a note. */
  hasClinicalHistory: boolean;
  /** The booked visits that follow this one in its series. */
  laterSeriesCount: number;
  /** Increases with each change to the record. */
  version: number;
  /** What the viewer can do now, given their role, their party and the record's status. */
  allowedActions: AppointmentAction[];
};
export type Booking = {
  id: string;
  clinicId: string;
  patientId: string;
  patientName: string;
  dentistUserId: string | null;
  dentistName: string | null;
  start: string;
  durationMin: number;
  reason: string;
  status: AppointmentStatus;
  patientConfirmed: boolean;
  arrivedAt: string | null;
  seatedAt: string | null;
  /** A walk-in starts at its arrival and reserves no time. */
  isWalkIn: boolean;
  clinicName: string;
  timeZone: string;
  /** Whether the patient has an allergy, a condition or a medication. */
  hasHealthAlert: boolean;
};
export type BookingWarningCode =
  'in_past' | 'closed_time' | 'patient_overlap' | 'no_free_chair';
export type BookingWarning = {
  code: BookingWarningCode;
};
export type SeriesVisit = {
  start: string;
  /** Whether the dentist is booked then, at any clinic. */
  hasConflict: boolean;
  warnings: BookingWarning[];
  /** For a visit with a conflict or a warning, the nearest time within 7 days that has neither. */
  nearestFreeStart: string | null;
};
export type SeriesUnit = 'weeks' | 'months';
export type AppointmentSeries = {
  /** Earliest first. */
  items: Appointment[];
};
export type AvailableSlot = {
  dentistUserId: string;
  start: string;
  durationMin: number;
  dentistName: string;
};
export type Visit = {
  id: string;
  clinicId: string;
  patientId: string;
  patientName: string;
  dentistUserId: string | null;
  dentistName: string | null;
  start: string;
  durationMin: number;
  reason: string;
  status: AppointmentStatus;
  patientConfirmed: boolean;
  arrivedAt: string | null;
  seatedAt: string | null;
  /** A walk-in starts at its arrival and reserves no time. */
  isWalkIn: boolean;
  /** The dentist's note; empty when there is none. */
  note: string;
};
export type VisitNote = {
  /** 0 until the first save. */
  version: number;
  updatedAt: string | null;
  updatedByName: string | null;
  /** The dentist's note; empty when there is none. */
  text: string;
};
export type ShiftOutput = {
  /** 1 is Monday and 7 is Sunday. */
  weekday: number;
  start: string;
  /** On the next day, unless it is after start. */
  end: string;
};
export type DentistHours = {
  userId: string;
  displayName: string;
  /** Null when the dentist works the clinic's hours. */
  shifts: ShiftOutput[] | null;
  /** The version of `shifts`; 0 until they are saved. */
  version: number;
};
export type DaysOff = {
  /** Null closes the whole clinic. */
  dentistUserId: string | null;
  startDate: string;
  /** Inclusive. */
  endDate: string;
  note: string;
  id: string;
  dentistName: string | null;
  /** Future appointments that are still booked on these days. */
  appointmentCount: number;
  /** Increases with each change to the record. */
  version: number;
};
export type WorkingHours = {
  shifts: ShiftOutput[];
  dentists: DentistHours[];
  /** Those that have not ended. */
  daysOff: DaysOff[];
  /** The version of `shifts`; 0 until they are saved. */
  version: number;
};
export type Shift = {
  /** 1 is Monday and 7 is Sunday. */
  weekday: number;
  start: string;
  /** On the next day, unless it is after start. */
  end: string;
};
export type FollowUp = {
  /** The id of the appointment or, for planned work, of the latest planned item. */
  id: string;
  patientId: string;
  patientName: string;
  patientPhone: string | null;
  dentistName: string | null;
  /** For planned work, when the latest item was planned. */
  start: string;
  /** For planned work, its procedures. */
  reason: string;
  contactedAt: string | null;
  /** The version of the record that `id` names. */
  version: number;
};
export type FollowUpKind =
  'confirmation' | 'missed' | 'planned_work' | 'recall';
export type FollowUpStatus = 'pending' | 'contacted';
export type MyAppointmentAction = 'confirm' | 'cancel' | 'requestMove';
export type MyAppointment = {
  id: string;
  clinicId: string;
  dentistUserId: string | null;
  dentistName: string | null;
  start: string;
  durationMin: number;
  reason: string;
  prepNotes: string;
  status: AppointmentStatus;
  patientConfirmed: boolean;
  /** Increases with each change to the record. */
  version: number;
  dependantId: string | null;
  dependantName: string | null;
  clinic: PatientClinic;
  /** Whether the user's request to move it is pending. */
  isMoveRequested: boolean;
  /** What the viewer can do now, given their role, their party and the record's status. */
  allowedActions: MyAppointmentAction[];
};
export type BookableClinic = {
  id: string;
  name: string;
  city: string;
  address: string;
  lat: number | null;
  lng: number | null;
  phone: string | null;
  timeZone: string;
  currency: string;
  fractionDigits: number;
  isFirstVisit: boolean;
  /** The dentists whom the user can name: before a first visit, those with a public page. Empty when the clinic has only one. */
  dentists: {
    userId: string;
    displayName: string;
  }[];
};
export type ClinicFreeTime = {
  start: string;
};
export type BookingRequestStatus =
  'requested' | 'confirmed' | 'declined' | 'cancelled' | 'expired';
export type MyBookingRequestAction = 'edit' | 'cancel';
export type MyBookingRequest = {
  dependantId: string | null;
  dependantName: string | null;
  id: string;
  appointmentId: string | null;
  /** The current start of appointmentId, or else of movedAppointmentId. */
  bookedStart: string | null;
  clinicId: string;
  reason: string;
  preferredDate: string;
  preferredStart: string | null;
  /** The dentist whom the requester named, or that of the appointment to move. */
  dentistUserId: string | null;
  dentistName: string | null;
  /** The time for each person. */
  durationMin: number;
  /** The appointment that the request asks to move. */
  movedAppointmentId: string | null;
  status: BookingRequestStatus;
  createdAt: string;
  expiresAt: string;
  /** Increases with each change to the record. */
  version: number;
  /** The further family members, who are booked in this order after the first. */
  companions: {
    dependantId: string | null;
    dependantName: string | null;
    id: string;
    appointmentId: string | null;
    /** The current start of appointmentId, or else of movedAppointmentId. */
    bookedStart: string | null;
  }[];
  clinic: PatientClinic;
  /** What the viewer can do now, given their role, their party and the record's status. */
  allowedActions: MyBookingRequestAction[];
};
export type BookedVisit = {
  id: string;
  patientId: string;
  start: string;
  durationMin: number;
};
export type CandidatePatient = {
  id: string;
  name: string;
  birthDate: string | null;
  /** Approximate when birthDate is null. */
  age: number | null;
  phone: string | null;
  fileNumber: string | null;
  archived: boolean;
  bookedVisits: BookedVisit[];
};
export type BookingRequestPerson = {
  dependantId: string | null;
  dependantName: string | null;
  id: string;
  appointmentId: string | null;
  /** The current start of appointmentId, or else of movedAppointmentId. */
  bookedStart: string | null;
  dependantBirthDate: string | null;
  isLinked: boolean;
  /** The linked record, the one picked for this person's previous request, or the one candidate with their first name and birth date and the requester's phone. */
  patientId: string | null;
  /** The name on the record, or else the name for a new one. */
  patientName: string;
  archived: boolean;
  bookedVisits: BookedVisit[];
  /** While pending and not linked: the records with this birth date and the requester's phone, or with a matching name. */
  candidatePatients: CandidatePatient[];
  /** Whether patientId is null although there are candidates. The acceptance must then give patientId. */
  hasNamesake: boolean;
  lastDentistUserId: string | null;
  /** Null when no dentist has a free time, or the request is closed. */
  proposedSlot: AvailableSlot | null;
};
export type BookingRequestAction = 'accept' | 'decline';
export type BookingRequest = {
  dependantId: string | null;
  dependantName: string | null;
  id: string;
  appointmentId: string | null;
  /** The current start of appointmentId, or else of movedAppointmentId. */
  bookedStart: string | null;
  dependantBirthDate: string | null;
  isLinked: boolean;
  /** The linked record, the one picked for this person's previous request, or the one candidate with their first name and birth date and the requester's phone. */
  patientId: string | null;
  /** The name on the record, or else the name for a new one. */
  patientName: string;
  archived: boolean;
  bookedVisits: BookedVisit[];
  /** While pending and not linked: the records with this birth date and the requester's phone, or with a matching name. */
  candidatePatients: CandidatePatient[];
  /** Whether patientId is null although there are candidates. The acceptance must then give patientId. */
  hasNamesake: boolean;
  lastDentistUserId: string | null;
  /** Null when no dentist has a free time, or the request is closed. */
  proposedSlot: AvailableSlot | null;
  clinicId: string;
  reason: string;
  preferredDate: string;
  preferredStart: string | null;
  /** The dentist whom the requester named, or that of the appointment to move. */
  dentistUserId: string | null;
  dentistName: string | null;
  /** The time for each person. */
  durationMin: number;
  /** The appointment that the request asks to move. */
  movedAppointmentId: string | null;
  status: BookingRequestStatus;
  createdAt: string;
  expiresAt: string;
  /** Increases with each change to the record. */
  version: number;
  /** The further family members, who are booked in this order after the first. */
  companions: BookingRequestPerson[];
  requesterUserId: string;
  requesterName: string;
  requesterPhone: string | null;
  /** Whether the requester followed no past appointment at the clinic. */
  isNewPatient: boolean;
  /** What the viewer can do now, given their role, their party and the record's status. */
  allowedActions: BookingRequestAction[];
};
export type BookingRequestState = 'pending' | 'closed';
export type MyRecord = {
  dependantId: string | null;
  dependantName: string | null;
  id: string;
  clinic: PatientClinic;
  patientId: string;
  patientName: string;
  balance: string;
};
export type InvoiceStatus =
  'draft' | 'issued' | 'partly_paid' | 'paid' | 'void';
export type Invoice = {
  id: string;
  clinicId: string;
  patientId: string | null;
  patientName: string | null;
  /** Given on issue. */
  number: string | null;
  /** The start of the descriptions of its lines. */
  description: string;
  status: InvoiceStatus;
  currency: string;
  subtotal: string;
  discount: string;
  writeOffTotal: string;
  total: string;
  paidTotal: string;
  amountDue: string;
  /** All that was paid has been refunded, and nothing is due. */
  isRefunded: boolean;
  createdAt: string;
  issuedAt: string | null;
};
export type InvoiceLine = {
  description: string;
  qty: number;
  unitPrice: string;
  planItemId: string | null;
  /** Null when the line belongs to the invoice's dentist. */
  dentistUserId: string | null;
  dentistName: string | null;
};
export type PaymentMethod = 'cash' | 'card' | 'transfer';
export type Payment = {
  id: string;
  patientId: string | null;
  /** The invoice on which it was recorded, if any. */
  invoiceId: string | null;
  /** Negative for a refund. */
  amount: string;
  method: PaymentMethod;
  paidAt: string;
  recordedAt: string;
  /** Why a refund was made. */
  reason: string | null;
  stillOwed: boolean;
  isDeposit: boolean;
  note: string;
  /** Null for a refund. */
  receiptNumber: number | null;
  /** Increases with each change to the record. */
  version: number;
  /** The part of amount that now covers each invoice. */
  allocations: {
    invoiceId: string;
    invoiceNumber: string;
    amount: string;
  }[];
};
export type WriteOff = {
  id: string;
  invoiceId: string;
  /** The refund that caused it, and with which alone it changes. */
  refundId: string | null;
  amount: string;
  reason: string;
  writtenOffAt: string;
  /** Increases with each change to the record. */
  version: number;
};
export type Instalment = {
  id: string;
  invoiceId: string;
  dueDate: string;
  amount: string;
  /** What payments have not covered yet. */
  amountDue: string;
  paidAt: string | null;
};
export type InvoiceAction =
  | 'edit'
  | 'issue'
  | 'delete'
  | 'pay'
  | 'applyDeposit'
  | 'refund'
  | 'correctPayment'
  | 'writeOff'
  | 'correctWriteOff'
  | 'void'
  | 'voidAndRefund';
export type InvoiceDetail = {
  id: string;
  clinicId: string;
  patientId: string | null;
  patientName: string | null;
  /** Given on issue. */
  number: string | null;
  /** The start of the descriptions of its lines. */
  description: string;
  status: InvoiceStatus;
  currency: string;
  subtotal: string;
  discount: string;
  writeOffTotal: string;
  total: string;
  paidTotal: string;
  amountDue: string;
  /** All that was paid has been refunded, and nothing is due. */
  isRefunded: boolean;
  createdAt: string;
  issuedAt: string | null;
  /** Increases with each change to the record. */
  version: number;
  dentistUserId: string | null;
  dentistName: string | null;
  lines: InvoiceLine[];
  payments: Payment[];
  writeOffs: WriteOff[];
  instalments: Instalment[];
  /** Of the patient's whole account. Negative for credit. */
  patientBalance: string;
  patientDeposit: string;
  /** What the invoice's state and the user's role allow. */
  allowedActions: InvoiceAction[];
};
export type PatientAccount = {
  patientId: string;
  amountDue: string;
  overdueAmount: string;
  credit: string;
  deposit: string;
  /** All payments less refunds, without the deposit. */
  paidTotal: string;
  /** Increases with each change to the record. */
  version: number;
};
export type Debtor = {
  /** Equals patientId. */
  id: string;
  patientId: string;
  patientName: string;
  patientPhone: string | null;
  amountDue: string;
  overdueAmount: string;
  earliestDueDate: string;
};
export type StatementEntryType =
  | 'invoice'
  | 'kept_on_void'
  | 'deposit'
  | 'deposit_applied'
  | 'payment'
  | 'write_off'
  | 'refund'
  | 'deposit_refund';
export type StatementEntry = {
  id: string;
  type: StatementEntryType;
  occurredAt: string;
  /** What the entry adds to the balance or, without a balance, to the deposit. */
  amount: string;
  /** After the entry, and negative for credit. Null for a deposit and its refund. */
  balance: string | null;
  /** An invoice's lines. */
  description: string;
  /** The clinic's own note or reason. Empty for a linked patient. */
  note: string;
  invoiceId: string | null;
  invoiceNumber: string | null;
  paymentId: string | null;
  method: PaymentMethod | null;
  receiptNumber: number | null;
};
export type SuggestedLine = {
  /** Null for the appointment's reason. */
  planItemId: string | null;
  planItemVersion: number | null;
  procedure: string;
  tooth: number | null;
  /** The dentist who did the plan item. Without one, the line belongs to the appointment's dentist. */
  performerName: string | null;
  /** A plan item's is net of its discount. Null for a reason that is not on the price list. */
  price: string | null;
  /** A plan item for this procedure is already on an invoice. */
  isInvoiced: boolean;
  /** Whether a checkout includes it by default. */
  isSelected: boolean;
};
export type CheckoutDue = {
  patientId: string;
  patientName: string;
  /** Increases with each change to the record. */
  accountVersion: number;
  invoiceId: string;
  invoiceNumber: string;
  description: string;
  instalmentNumber: number | null;
  instalmentCount: number;
  dueDate: string;
  amount: string;
  /** Whether a checkout includes it by default. */
  isSelected: boolean;
};
export type Checkout = {
  patientName: string;
  account: PatientAccount;
  appointment: AppointmentDetail | null;
  /** Empty without an appointment, and once it has an invoice. */
  suggestedLines: SuggestedLine[];
  /** The patient's, and then those of patients with the same phone number. */
  dues: CheckoutDue[];
  /** The patient's latest draft, which cannot be paid until it is issued. */
  draftInvoiceId: string | null;
};
export type CheckoutResult = {
  /** The invoice of lines. */
  invoiceId: string | null;
  /** One for each patient and method, with one receipt number. */
  payments: Payment[];
  account: PatientAccount;
};
export type DueInstalment = {
  id: string;
  invoiceId: string;
  dueDate: string;
  amount: string;
  /** What payments have not covered yet. */
  amountDue: string;
  number: number;
  instalmentCount: number;
  invoiceNumber: string;
  patientName: string;
  patientPhone: string | null;
};
export type StandardExpenseCategory =
  | 'supplies'
  | 'lab'
  | 'salaries'
  | 'rent'
  | 'utilities'
  | 'equipment'
  | 'marketing'
  | 'taxes'
  | 'other';
export type ExpenseSource = {
  type: 'partner_payment' | 'payout';
  /** The account's partnerId, or the dentist's user id. */
  payeeId: string;
  payeeName: string;
};
export type Expense = {
  id: string;
  clinicId: string;
  category: StandardExpenseCategory | string;
  amount: string;
  date: string;
  note: string;
  source: ExpenseSource | null;
  /** Increases with each change to the record. */
  version: number;
};
export type PartnerType = 'lab' | 'imaging' | 'store';
export type ListedPartner = {
  id: string;
  type: PartnerType;
  name: string;
  city: string;
  phone: string | null;
  currency: string;
  fractionDigits: number;
  isRecent: boolean;
};
export type Partner = {
  id: string;
  type: PartnerType;
  name: string;
  city: string;
  phone: string | null;
  currency: string;
  fractionDigits: number;
};
export type Customer = {
  id: string;
  name: string;
  phone: string;
  /** Increases with each change to the record. */
  version: number;
};
export type CaseSender = {
  id: string;
  name: string;
  /** False for a clinic that has joined. */
  isCustomer: boolean;
};
export type LabWorkType =
  | 'crown'
  | 'bridge'
  | 'veneer'
  | 'inlay'
  | 'post_and_core'
  | 'implant_crown'
  | 'full_denture'
  | 'partial_denture'
  | 'night_guard'
  | 'retainer'
  | 'aligners'
  | 'surgical_guide'
  | 'repair';
export type LabMaterial =
  | 'zirconia'
  | 'lithium_disilicate'
  | 'porcelain_fused_to_metal'
  | 'metal'
  | 'composite'
  | 'pmma'
  | 'acrylic'
  | 'flexible'
  | 'cobalt_chrome';
export type ImagingStudyType =
  | 'panoramic'
  | 'cbct'
  | 'cephalometric'
  | 'periapical'
  | 'bitewing'
  | 'tmj'
  | 'intraoral_scan'
  | 'photographs';
export type CasePriceUnit = 'tooth' | 'case';
export type CasePrice = {
  id: string;
  /** The one clinic or customer that has this price. Null for all of them. */
  partnerId: string | null;
  partnerName: string | null;
  workType: LabWorkType | null;
  /** Null for any material. */
  material: LabMaterial | null;
  studyType: ImagingStudyType | null;
  unit: CasePriceUnit;
  price: string;
  /** Increases with each change to the record. */
  version: number;
};
export type LabCaseKind = 'lab_case' | 'imaging_referral';
export type LabCaseStatus =
  'received' | 'in_work' | 'ready' | 'delivered' | 'cancelled';
export type RemakeCostBearer = 'provider' | 'clinic';
export type LabCaseAction =
  | 'edit'
  | 'withdraw'
  | 'tryIn'
  | 'remake'
  | 'saveResults'
  | 'startWork'
  | 'markReady'
  | 'deliver'
  | 'setPrice'
  | 'returnResults'
  | 'comment'
  | 'setDentist'
  | 'setTechnician';
export type LabCase = {
  id: string;
  number: number;
  kind: LabCaseKind;
  status: LabCaseStatus;
  /** Null for a customer that has not joined. */
  clinicId: string | null;
  customerId: string | null;
  /** The name of the clinic or the customer. */
  clinicName: string;
  /** Null for a provider that has not joined. */
  providerOrgId: string | null;
  providerName: string;
  /** Null for the provider. */
  patientId: string | null;
  /** Null once the patient has been deleted. */
  patientName: string | null;
  patientAge: number | null;
  /** Set only on an imaging referral. */
  patientPhone: string | null;
  dentistUserId: string | null;
  dentistName: string | null;
  /** Null for the clinic. */
  technicianUserId: string | null;
  technicianName: string | null;
  /** Null for the provider. */
  planItemId: string | null;
  tryInOfCaseId: string | null;
  remakeOfCaseId: string | null;
  remakeCostBearer: RemakeCostBearer | null;
  priceRequestId: string | null;
  workType: LabWorkType | null;
  teeth: number[];
  shade: string | null;
  material: LabMaterial | null;
  studyType: ImagingStudyType | null;
  region: string | null;
  instructions: string;
  dueDate: string;
  /** What the clinic or customer is charged for this case. */
  price: string | null;
  /** True on the one case of a quote that is charged for it. */
  hasQuotePrice: boolean;
  /** True while the price is from the provider's list, and so follows an edit of the work. */
  hasListPrice: boolean;
  currency: string;
  fractionDigits: number;
  fileCount: number;
  commentCount: number;
  createdAt: string;
  deliveredAt: string | null;
  /** Increases with each change to the record. */
  version: number;
  /** What the viewer can do now, given their role, their party and the record's status. */
  allowedActions: LabCaseAction[];
};
export type LabCaseStatusFilter =
  'received' | 'in_work' | 'ready' | 'delivered' | 'cancelled' | 'undelivered';
export type LabCaseEventType =
  | 'received'
  | 'in_work'
  | 'ready'
  | 'delivered'
  | 'cancelled'
  | 'edited'
  | 'priced'
  | 'results_added'
  | 'result_removed';
export type LabCaseEvent = {
  type: LabCaseEventType;
  /** Set, like `newPrice`, only on a `priced` event. */
  oldPrice: string | null;
  newPrice: string | null;
  actorName: string;
  createdAt: string;
};
export type LabCaseComment = {
  id: string;
  authorOrgId: string;
  authorName: string;
  text: string;
  attachments: FileSummary[];
  createdAt: string;
  isEdited: boolean;
  /** Increases with each change to the record. */
  version: number;
};
export type LabCaseDetail = {
  id: string;
  number: number;
  kind: LabCaseKind;
  status: LabCaseStatus;
  /** Null for a customer that has not joined. */
  clinicId: string | null;
  customerId: string | null;
  /** The name of the clinic or the customer. */
  clinicName: string;
  /** Null for a provider that has not joined. */
  providerOrgId: string | null;
  providerName: string;
  /** Null for the provider. */
  patientId: string | null;
  /** Null once the patient has been deleted. */
  patientName: string | null;
  patientAge: number | null;
  /** Set only on an imaging referral. */
  patientPhone: string | null;
  dentistUserId: string | null;
  dentistName: string | null;
  /** Null for the clinic. */
  technicianUserId: string | null;
  technicianName: string | null;
  /** Null for the provider. */
  planItemId: string | null;
  tryInOfCaseId: string | null;
  remakeOfCaseId: string | null;
  remakeCostBearer: RemakeCostBearer | null;
  priceRequestId: string | null;
  workType: LabWorkType | null;
  teeth: number[];
  shade: string | null;
  material: LabMaterial | null;
  studyType: ImagingStudyType | null;
  region: string | null;
  instructions: string;
  dueDate: string;
  /** What the clinic or customer is charged for this case. */
  price: string | null;
  /** True on the one case of a quote that is charged for it. */
  hasQuotePrice: boolean;
  /** True while the price is from the provider's list, and so follows an edit of the work. */
  hasListPrice: boolean;
  currency: string;
  fractionDigits: number;
  fileCount: number;
  commentCount: number;
  createdAt: string;
  deliveredAt: string | null;
  /** Increases with each change to the record. */
  version: number;
  /** What the viewer can do now, given their role, their party and the record's status. */
  allowedActions: LabCaseAction[];
  /** The phone number of the other party. */
  partnerPhone: string | null;
  /** The comparison that holds the quote. */
  priceComparisonId: string | null;
  /** The case that this one remakes or continues, and its own remakes and try-ins. */
  linkedCases: {
    id: string;
    number: number;
    isTryIn: boolean;
  }[];
  attachments: FileSummary[];
  results: FileSummary[];
  /** Whether the health file lacks a result. Always false for the provider. */
  hasUnsavedResults: boolean;
  events: LabCaseEvent[];
  comments: LabCaseComment[];
};
export type LabCaseStep = 'received' | 'in_work' | 'ready' | 'delivered';
export type LabCaseCounts = {
  received: number;
  inWork: number;
  ready: number;
  deliveredThisMonth: number;
};
export type ExternalProvider = {
  name: string;
};
export type PlannedWork = {
  patientId: string;
  patientName: string;
  procedure: string;
  teeth: number[];
  dentistUserId: string | null;
  /** That of the clinic's latest case for the same procedure, as is `material`. */
  workType: LabWorkType | null;
  material: LabMaterial | null;
  /** The latest case that was sent for this item. */
  sentCaseNumber: number | null;
};
export type LabCaseDefaults = {
  /** Null also for a lab that has not joined. */
  providerOrgId: string | null;
  /** The lab that the clinic used last. */
  providerName: string | null;
  dueDate: string;
  planItem: PlannedWork | null;
};
export type CasePricePreview = {
  /** Null when the list lacks the work, or prices it per tooth and toothCount is 0. */
  price: string | null;
  /** Set when the list prices the work per tooth. */
  toothPrice: string | null;
  currency: string;
  fractionDigits: number;
};
export type PriceRequestStatus = 'open' | 'quoted' | 'closed';
export type PriceRequestOutcome = 'accepted' | 'declined';
export type PriceRequestAction =
  'quote' | 'accept' | 'decline' | 'withdraw' | 'sendCase';
export type PriceRequest = {
  id: string;
  comparisonId: string;
  fromClinicId: string;
  clinicName: string;
  clinicCity: string;
  clinicPhone: string | null;
  toOrgId: string;
  partnerName: string;
  partnerType: PartnerType;
  description: string;
  status: PriceRequestStatus;
  outcome: PriceRequestOutcome | null;
  /** The order that a store's accepted quote became. */
  orderId: string | null;
  quotePrice: string | null;
  leadDays: number | null;
  note: string;
  currency: string;
  fractionDigits: number;
  createdAt: string;
  /** Increases with each change to the record. */
  version: number;
  /** What the viewer can do now, given their role, their party and the record's status. */
  allowedActions: PriceRequestAction[];
};
export type PriceComparisonAction = 'edit' | 'delete';
export type PriceComparison = {
  id: string;
  description: string;
  createdAt: string;
  requests: PriceRequest[];
  /** Increases with each change to the record. */
  version: number;
  /** What the viewer can do now, given their role, their party and the record's status. */
  allowedActions: PriceComparisonAction[];
};
export type Product = {
  id: string;
  storeId: string;
  sku: string;
  name: string;
  category: string | null;
  price: string;
  stock: number;
  /** The stock is low at this count or below. */
  lowStockThreshold: number;
  photoFileId: string | null;
  /** Increases with each edit. Orders change the stock without it. */
  version: number;
};
export type StockLevel = 'low' | 'out';
export type CatalogueProduct = {
  id: string;
  storeId: string;
  sku: string;
  name: string;
  category: string | null;
  price: string;
  photoFileId: string | null;
  isInStock: boolean;
};
export type ProductCategory = {
  name: string;
};
export type OrderContact = {
  name: string;
  city: string;
  address: string;
  phone: string | null;
  deleted: boolean;
};
export type OrderStatus =
  'new' | 'confirmed' | 'shipped' | 'delivered' | 'cancelled';
export type OrderLine = {
  /** Null once the product is deleted, and on a quote's line. */
  productId: string | null;
  sku: string;
  name: string;
  qty: number;
  unitPrice: string;
  /** The current stock. Null for the clinic, and for a quote. */
  stock: number | null;
};
export type OrderAction = 'confirm' | 'ship' | 'deliver' | 'cancel';
export type Order = {
  id: string;
  /** Counts from 1001 in each store. */
  number: number;
  /** Null for a customer that has not joined, whose details are in `clinic`. */
  clinicId: string | null;
  customerId: string | null;
  clinic: OrderContact;
  storeId: string;
  store: OrderContact;
  groupBuyId: string | null;
  /** The accepted quote that became this order, which moves no stock. */
  priceRequestId: string | null;
  status: OrderStatus;
  lines: OrderLine[];
  total: string;
  currency: string;
  fractionDigits: number;
  note: string;
  createdAt: string;
  confirmedAt: string | null;
  shippedAt: string | null;
  deliveredAt: string | null;
  cancelledAt: string | null;
  cancelledBy: ('clinic' | 'store') | null;
  cancellationReason: string | null;
  /** Increases with each change to the record. */
  version: number;
  /** What the viewer can do now, given their role, their party and the record's status. */
  allowedActions: OrderAction[];
};
export type OrderCounts = {
  new: number;
  confirmed: number;
  shipped: number;
};
export type GroupBuyStatus = 'open' | 'reached' | 'closed' | 'failed';
export type GroupBuyAction =
  'edit' | 'delete' | 'close' | 'join' | 'changeQty' | 'withdraw';
export type GroupBuy = {
  id: string;
  storeId: string;
  storeName: string;
  /** Null once the product is deleted. */
  productId: string | null;
  productName: string;
  photoFileId: string | null;
  /** The product's current catalogue price. */
  listPrice: string | null;
  unitPrice: string;
  currency: string;
  fractionDigits: number;
  minQty: number;
  deadline: string;
  status: GroupBuyStatus;
  endedAt: string | null;
  joinedQty: number;
  clinicCount: number;
  /** The quantity of the clinic that asks, if it has joined. */
  ownQty: number | null;
  ownOrderId: string | null;
  /** Increases with each change to the record. */
  version: number;
  /** What the viewer can do now, given their role, their party and the record's status. */
  allowedActions: GroupBuyAction[];
};
export type GroupBuyPhase = 'active' | 'ended';
export type GroupBuyJoin = {
  id: string;
  groupBuyId: string;
  clinicId: string;
  clinicName: string;
  qty: number;
  joinedAt: string;
  orderId: string | null;
};
export type AccountPartnerType =
  'clinic' | 'lab' | 'imaging' | 'store' | 'customer' | 'external_provider';
export type PartnerAccount = {
  id: string;
  /** The other organisation, the customer, or the account's own id for a provider that has not joined. */
  partnerId: string;
  partnerName: string;
  partnerType: AccountPartnerType;
  partnerPhone: string | null;
  /** False when the other party has not joined or has been erased, so that the viewer's entry is enough. */
  isShared: boolean;
  currency: string;
  fractionDigits: number;
  timeZone: string;
  /** Positive when the clinic owes. */
  balance: string;
  /** The other party's payments that the viewer has not answered. */
  paymentToConfirmCount: number;
  disputedPaymentCount: number;
  unpricedCaseCount: number;
  /** Whether the viewer can add, change and delete charges and credits. */
  canAdjust: boolean;
};
export type PartnerStatementEntryType =
  'case' | 'price_change' | 'order' | 'charge' | 'credit' | 'payment';
export type ChargedCase = {
  id: string;
  number: number;
  kind: LabCaseKind;
  workType: LabWorkType | null;
  material: LabMaterial | null;
  studyType: ImagingStudyType | null;
  teeth: number[];
  /** Null once the patient has been deleted. */
  patientName: string | null;
};
export type PartnerStatementEntry = {
  /** On a payment, a charge or a credit, the id of that record. */
  id: string;
  type: PartnerStatementEntryType;
  date: string;
  /** Positive when it raises what the clinic owes. */
  amount: string;
  labCase: ChargedCase | null;
  order: {
    id: string;
    number: number;
  } | null;
  reason: string;
  method: PaymentMethod | null;
};
export type PartnerStatement = {
  month: string;
  currency: string;
  fractionDigits: number;
  openingBalance: string;
  chargeTotal: string;
  /** Credits and price reductions, as a positive amount. */
  creditTotal: string;
  /** The payments that the provider has recorded or confirmed. */
  paymentTotal: string;
  /** Positive when the clinic owes. */
  closingBalance: string;
  /** Latest first. */
  entries: PartnerStatementEntry[];
  /** The delivered cases of any month that are charged once they have a price. */
  unpricedCases: ChargedCase[];
};
export type AccountParty = 'clinic' | 'provider';
export type PartnerPaymentStatus = 'unconfirmed' | 'confirmed' | 'disputed';
export type PartnerPaymentAction =
  'confirm' | 'dispute' | 'edit' | 'delete' | 'editExpense';
export type PartnerPayment = {
  id: string;
  amount: string;
  method: PaymentMethod;
  date: string;
  recordedBy: AccountParty;
  status: PartnerPaymentStatus;
  disputeReason: string;
  /** In the clinic's currency. Null for the provider, and until the clinic has recorded or confirmed the payment. */
  expenseAmount: string | null;
  /** Increases with each change to the record. */
  version: number;
  /** What the viewer can do now, given their role, their party and the record's status. */
  allowedActions: PartnerPaymentAction[];
};
export type AdjustmentType = 'charge' | 'credit';
export type AccountAdjustment = {
  id: string;
  type: AdjustmentType;
  amount: string;
  date: string;
  reason: string;
  /** Increases with each change to the record. */
  version: number;
};
export type Listing = {
  id: string;
  type: OrganisationType;
  name: string;
  country: string;
  city: string;
  address: string;
  lat: number | null;
  lng: number | null;
  phone: string | null;
  /** The cover photo comes first. */
  photoFileIds: string[];
  distanceKm: number | null;
  /** Null until the organisation saves its hours. */
  isOpen: boolean | null;
  acceptsNewPatients: boolean;
};
export type ListingDentist = {
  name: string;
  slug: string;
  url: string;
  skills: string[];
  photoFileId: string | null;
};
export type ListingDetail = {
  id: string;
  type: OrganisationType;
  name: string;
  country: string;
  city: string;
  address: string;
  lat: number | null;
  lng: number | null;
  phone: string | null;
  description: string;
  /** Empty until the organisation saves its hours. */
  shifts: ShiftOutput[];
  /** Null until the organisation saves its hours. */
  isOpen: boolean | null;
  acceptsNewPatients: boolean;
  /** The cover photo comes first. */
  photoFileIds: string[];
  dentists: ListingDentist[];
};
export type MapBounds = {
  south: number;
  north: number;
  west: number;
  east: number;
};
export type MapCluster = {
  id: string;
  /** The name of one organisation. */
  name: string;
  organisationCount: number;
  lat: number;
  lng: number;
  bounds: MapBounds;
};
export type ProfileCase = {
  id: string;
  caption: string;
  beforeFileId: string;
  afterFileId: string;
  consentConfirmedAt: string;
  /** Increases with each change to the record. */
  version: number;
};
export type DentistProfile = {
  slug: string;
  bio: string;
  skills: string[];
  photoFileId: string | null;
  published: boolean;
  url: string;
  cases: ProfileCase[];
  /** 0 until the first save. */
  version: number;
};
export type Course = {
  id: string;
  academyId: string;
  academyName: string;
  academyPhone: string | null;
  academyAddress: string;
  isAcademyPublished: boolean;
  city: string;
  timeZone: string;
  currency: string;
  fractionDigits: number;
  title: string;
  description: string;
  venue: string;
  start: string;
  end: string;
  seats: number;
  fee: string;
  enrolledCount: number;
  waitlistedCount: number;
  /** Increases with each change to the record. */
  version: number;
};
export type CoursePeriod = 'upcoming' | 'past';
export type EnrolmentStatus = 'enrolled' | 'waitlisted' | 'cancelled';
export type EnrolmentAction = 'cancel' | 'delete';
export type Enrolment = {
  id: string;
  courseId: string;
  userId: string;
  status: EnrolmentStatus;
  /** Starts at 1; null unless waitlisted in a course that has not ended. */
  waitlistPosition: number | null;
  /** The course's fee at the time of enrolment. */
  fee: string;
  paid: boolean;
  requestedAt: string;
  /** Increases with each change to the record. */
  version: number;
  /** What the viewer can do now, given their role, their party and the record's status. */
  allowedActions: EnrolmentAction[];
};
export type CourseListingAction = 'enrol';
export type CourseListing = {
  id: string;
  academyId: string;
  academyName: string;
  academyPhone: string | null;
  academyAddress: string;
  isAcademyPublished: boolean;
  city: string;
  timeZone: string;
  currency: string;
  fractionDigits: number;
  title: string;
  description: string;
  venue: string;
  start: string;
  end: string;
  seats: number;
  fee: string;
  enrolledCount: number;
  waitlistedCount: number;
  /** Increases with each change to the record. */
  version: number;
  enrolment: Enrolment | null;
  /** What the viewer can do now, given their role, their party and the record's status. */
  allowedActions: CourseListingAction[];
};
export type CourseParticipant = {
  id: string;
  courseId: string;
  /** Null for a participant whom the academy added. */
  userId: string | null;
  status: EnrolmentStatus;
  /** Starts at 1; null unless waitlisted in a course that has not ended. */
  waitlistPosition: number | null;
  /** The course's fee at the time of enrolment. */
  fee: string;
  paid: boolean;
  requestedAt: string;
  /** Increases with each change to the record. */
  version: number;
  /** What the viewer can do now, given their role, their party and the record's status. */
  allowedActions: EnrolmentAction[];
  displayName: string;
  phone: string | null;
  email: string | null;
};
export type MyEnrolment = {
  id: string;
  courseId: string;
  userId: string;
  status: EnrolmentStatus;
  /** Starts at 1; null unless waitlisted in a course that has not ended. */
  waitlistPosition: number | null;
  /** The course's fee at the time of enrolment. */
  fee: string;
  paid: boolean;
  requestedAt: string;
  /** Increases with each change to the record. */
  version: number;
  /** What the viewer can do now, given their role, their party and the record's status. */
  allowedActions: EnrolmentAction[];
  course: Course;
};
export type TodayVisit = {
  id: string;
  clinicId: string;
  patientId: string;
  patientName: string;
  dentistUserId: string | null;
  dentistName: string | null;
  start: string;
  durationMin: number;
  reason: string;
  status: AppointmentStatus;
  patientConfirmed: boolean;
  arrivedAt: string | null;
  seatedAt: string | null;
  /** A walk-in starts at its arrival and reserves no time. */
  isWalkIn: boolean;
  /** Whether the patient has an allergy, a condition or a medication. */
  hasHealthAlert: boolean;
  /** Increases with each change to the record. */
  version: number;
};
export type Today = {
  date: string;
  nextAppointment: TodayVisit | null;
  /** With nextAppointment, the day's booked visits that have not ended, whether or not the patient has arrived. */
  laterAppointments: TodayVisit[];
  /** In order of arrival. */
  waitingAppointments: TodayVisit[];
  seatedAppointments: TodayVisit[];
  /** The latest 100 finished visits without a checkout, earliest first. */
  checkoutAppointments: {
    id: string;
    clinicId: string;
    patientId: string;
    patientName: string;
    dentistUserId: string | null;
    dentistName: string | null;
    start: string;
    durationMin: number;
    reason: string;
    status: AppointmentStatus;
    patientConfirmed: boolean;
    arrivedAt: string | null;
    seatedAt: string | null;
    /** A walk-in starts at its arrival and reserves no time. */
    isWalkIn: boolean;
    /** Whether the patient has an allergy, a condition or a medication. */
    hasHealthAlert: boolean;
    /** Increases with each change to the record. */
    version: number;
    /** Null without the money.manage permission. */
    overdueAmount: string | null;
  }[];
  pendingRequestCount: number;
  /** Null without the money.manage permission. */
  todayIncome: string | null;
  /** Null without the money.manage permission. */
  monthIncome: string | null;
  firstSteps: {
    hasDentist: boolean;
    hasPatient: boolean;
    hasAppointment: boolean;
  };
};
export type VisitLabCase = {
  id: string;
  kind: LabCaseKind;
  status: LabCaseStatus;
  workType: LabWorkType | null;
  material: LabMaterial | null;
  studyType: ImagingStudyType | null;
  teeth: number[];
  dueDate: string;
  planItemId: string | null;
};
export type AppointmentOverview = {
  appointment: AppointmentDetail;
  patient: PatientDetail;
  note: VisitNote;
  /** The note of the latest earlier visit that has one. */
  previousNote: {
    appointmentId: string;
    start: string;
    dentistName: string | null;
    text: string;
  } | null;
  /** The patient's first future booking after this visit. */
  nextVisit: {
    id: string;
    start: string;
  } | null;
  planItems: PlanItem[];
  /** Latest first: open cases, those of planned items, and those delivered from 30 days before the visit. Only an offline copy omits it. */
  labCases?: VisitLabCase[];
  invoice: InvoiceDetail | null;
  account: PatientAccount | null;
};
export type MonthTotals = {
  month: string;
  income: string;
  expenses: string;
};
export type MethodIncome = {
  method: PaymentMethod;
  amount: string;
};
export type DentistIncome = {
  /** Null for deposits, credit and invoices that name no dentist. */
  dentistUserId: string | null;
  dentistName: string | null;
  amount: string;
};
export type CategoryExpenses = {
  category: string;
  amount: string;
};
export type MonthlyReport = {
  month: string;
  income: string;
  expenses: string;
  net: string;
  /** The sum of the amounts due at the end of the month. */
  outstanding: string;
  /** The six months that end with this one, earliest first. */
  months: MonthTotals[];
  incomeByMethod: MethodIncome[];
  incomeByDentist: DentistIncome[];
  expensesByCategory: CategoryExpenses[];
};
export type DailyReport = {
  date: string;
  income: string;
  incomeByMethod: MethodIncome[];
};
export type ReportPayment = {
  id: string;
  patientId: string | null;
  /** The invoice on which it was recorded, if any. */
  invoiceId: string | null;
  /** Negative for a refund. */
  amount: string;
  method: PaymentMethod;
  paidAt: string;
  recordedAt: string;
  /** Why a refund was made. */
  reason: string | null;
  stillOwed: boolean;
  isDeposit: boolean;
  note: string;
  /** Null for a refund. */
  receiptNumber: number | null;
  /** Increases with each change to the record. */
  version: number;
  /** The part of amount that now covers each invoice. */
  allocations: {
    invoiceId: string;
    invoiceNumber: string;
    amount: string;
  }[];
  invoiceNumber: string | null;
  patientName: string | null;
  dentistName: string | null;
  recordedByName: string;
};
export type LabCostDeduction = 'none' | 'before_percent' | 'after_percent';
export type CommissionTerms = {
  percent: string;
  labCostDeduction: LabCostDeduction;
  startMonth: string;
  /** Increases with each change to the record. */
  version: number;
};
export type DentistCommission = {
  month: string;
  terms: CommissionTerms | null;
  /** The dentist's share of the month's allocations. */
  collected: string;
  /** The cost of the dentist's lab cases that were delivered in the month, whether or not the terms deduct it. */
  labCost: string;
  earned: string;
  paidOut: string;
  openingBalance: string;
  /** What the clinic owes the dentist at the end of the month. */
  balance: string;
  /** The earliest month up to this one with a deductible lab cost whose amount the owner has yet to enter. */
  pendingCostMonth: string | null;
  dentistUserId: string;
  dentistName: string;
  isMember: boolean;
  /** False for a dentist who stopped treating patients without terms or payouts. */
  canSetTerms: boolean;
};
export type CommissionReport = {
  month: string;
  items: DentistCommission[];
  /** The share of the month's allocations on lines that name no dentist. */
  unassignedCollected: string;
};
export type CommissionCollection = {
  id: string;
  allocatedAt: string;
  /** Negative for a refund or a released payment. */
  amount: string;
  invoiceId: string;
  invoiceNumber: number;
  appointmentId: string | null;
  /** Null for a deleted patient, and for a dentist who has left the clinic. */
  patientName: string | null;
  /** The dentist's lines of the invoice. */
  description: string;
};
export type CommissionLabCost = {
  labCase: ChargedCase;
  deliveredAt: string | null;
  price: string;
  currency: string;
  fractionDigits: number;
  /** In the clinic's currency. For a price in another one, null until the owner enters it. */
  amount: string | null;
  /** The price is in another currency, and no amount has been entered since it was set. */
  needsAmount: boolean;
  /** Increases with each change to the record. */
  version: number;
};
export type Payout = {
  id: string;
  amount: string;
  date: string;
  /** Increases with each change to the record. */
  version: number;
};
export type DentistCommissionDetail = {
  month: string;
  terms: CommissionTerms | null;
  /** The dentist's share of the month's allocations. */
  collected: string;
  /** The cost of the dentist's lab cases that were delivered in the month, whether or not the terms deduct it. */
  labCost: string;
  earned: string;
  paidOut: string;
  openingBalance: string;
  /** What the clinic owes the dentist at the end of the month. */
  balance: string;
  /** The earliest month up to this one with a deductible lab cost whose amount the owner has yet to enter. */
  pendingCostMonth: string | null;
  dentistUserId: string;
  dentistName: string;
  isMember: boolean;
  /** False for a dentist who stopped treating patients without terms or payouts. */
  canSetTerms: boolean;
  collections: CommissionCollection[];
  labCosts: CommissionLabCost[];
  payouts: Payout[];
};
export type ClinicEarnings = {
  month: string;
  terms: CommissionTerms | null;
  /** The dentist's share of the month's allocations. */
  collected: string;
  /** The cost of the dentist's lab cases that were delivered in the month, whether or not the terms deduct it. */
  labCost: string;
  earned: string;
  paidOut: string;
  openingBalance: string;
  /** What the clinic owes the dentist at the end of the month. */
  balance: string;
  /** The earliest month up to this one with a deductible lab cost whose amount the owner has yet to enter. */
  pendingCostMonth: string | null;
  clinicId: string;
  clinicName: string;
  isMember: boolean;
  currency: string;
  fractionDigits: number;
  timeZone: string;
};
export type ClinicEarningsDetail = {
  month: string;
  terms: CommissionTerms | null;
  /** The dentist's share of the month's allocations. */
  collected: string;
  /** The cost of the dentist's lab cases that were delivered in the month, whether or not the terms deduct it. */
  labCost: string;
  earned: string;
  paidOut: string;
  openingBalance: string;
  /** What the clinic owes the dentist at the end of the month. */
  balance: string;
  /** The earliest month up to this one with a deductible lab cost whose amount the owner has yet to enter. */
  pendingCostMonth: string | null;
  clinicId: string;
  clinicName: string;
  isMember: boolean;
  currency: string;
  fractionDigits: number;
  timeZone: string;
  collections: CommissionCollection[];
  labCosts: CommissionLabCost[];
  payouts: Payout[];
};
export type MyInvoice = {
  id: string;
  status: InvoiceStatus;
  discount: string;
  writeOffTotal: string;
  total: string;
  paidTotal: string;
  amountDue: string;
  /** All that was paid has been refunded, and nothing is due. */
  isRefunded: boolean;
  number: string;
  issuedAt: string;
  lines: {
    description: string;
    qty: number;
    unitPrice: string;
  }[];
};
export type OfflinePatient = {
  patient: PatientDetail;
  healthFile: HealthFile;
  planItems: PlanItem[];
  toothFindings: ToothFinding[];
  toothChart: ToothChart;
  /** Latest first: all from startDate on, and the 30 before it. */
  visits: {
    appointment: AppointmentDetail;
    note: VisitNote;
  }[];
  hasEarlierVisits: boolean;
};
export type PatientInstalment = {
  invoiceNumber: string;
  number: number;
  instalmentCount: number;
  dueDate: string;
  amountDue: string;
};
export type MyPatientAccount = {
  patientId: string;
  amountDue: string;
  overdueAmount: string;
  credit: string;
  deposit: string;
  /** All payments less refunds, without the deposit. */
  paidTotal: string;
  /** Increases with each change to the record. */
  version: number;
  /** The unpaid ones, earliest first. */
  instalments: PatientInstalment[];
};
export type OrganisationProfile = {
  id: string;
  type: OrganisationType;
  name: string;
  country: string;
  city: string;
  address: string;
  lat: number | null;
  lng: number | null;
  phone: string | null;
  timeZone: string;
  currency: string;
  fractionDigits: number;
  published: boolean;
  description: string;
  acceptsNewPatients: boolean;
  /** The cover photo comes first. */
  photos: FileSummary[];
  chairCount: number | null;
  /** Increases with each change to the record. */
  version: number;
  isCurrencyFixed: boolean;
};
export type BlockingOrganisation = {
  id: string;
  type: OrganisationType;
  name: string;
  hasOtherMembers: boolean;
};
export type OwnedOrganisation = {
  id: string;
  type: OrganisationType;
  name: string;
};
export type AccountDeletionPreview = {
  /** From this instant on, the deletion cannot be undone. */
  completesAt: string;
  /** They have no other owner, and either other members or records that a deletion would cancel. */
  blockingOrganisations: BlockingOrganisation[];
  /** They have no other member and nothing to cancel, and are deleted with the account. */
  includedOrganisations: OwnedOrganisation[];
};
export type ScheduledDeletion = {
  /** From this instant on, the deletion cannot be undone. */
  completesAt: string;
};
export type OrganisationDeletionPreview = {
  /** From this instant on, the deletion cannot be undone. */
  completesAt: string;
  /** The records that the deletion cancels at once. Restoring does not bring them back. */
  cancellations: {
    kind:
      | 'appointments'
      | 'bookingRequests'
      | 'labCases'
      | 'priceRequests'
      | 'orders'
      | 'groupBuys'
      | 'enrolments';
    count: number;
  }[];
};
export type DeletedOrganisation = {
  id: string;
  type: OrganisationType;
  name: string;
  /** From this instant on, the deletion cannot be undone. */
  completesAt: string;
};
export type ImportKind = 'patients' | 'products';
export type ImportEncoding =
  | 'utf-8'
  | 'windows-1256'
  | 'windows-1252'
  | 'macintosh'
  | 'windows-1254'
  | 'windows-1251';
export type ImportMappingOutput = {
  name?: number;
  firstName?: number;
  middleName?: number;
  lastName?: number;
  phone?: number;
  otherPhone?: number;
  birthDate?: number;
  birthDay?: number;
  birthMonth?: number;
  birthYear?: number;
  age?: number;
  fileNumber?: number;
  sex?: number;
  address?: number;
  nationalId?: number;
  note?: number;
  allergies?: number;
  conditions?: number;
  medications?: number;
  balance?: number;
  archived?: number;
  sku?: number;
  price?: number;
  stock?: number;
  lowStockThreshold?: number;
  category?: number;
  handle?: number;
  option1?: number;
  option2?: number;
  option3?: number;
};
export type ImportDateOrder = 'day_first' | 'month_first';
export type ImportDecimalSeparator = 'point' | 'comma';
export type ImportLayout = {
  /** What the user must settle before the start. */
  blocker?:
    | 'invalid_encoding'
    | 'missing_column'
    | 'date_order_required'
    | 'decimal_separator_required';
  /** Absent for a workbook and for text with a byte order mark. */
  encoding?: ImportEncoding;
  sheetNames: string[];
  sheetIndex: number;
  hasHeader: boolean;
  isCusplineExport: boolean;
  columns: {
    name: string;
    example: string;
  }[];
  mapping: ImportMappingOutput;
  /** The fields for which no column was found or chosen. Absent until the text can be decoded. */
  missingFields?: (
    | 'name'
    | 'firstName'
    | 'middleName'
    | 'lastName'
    | 'phone'
    | 'otherPhone'
    | 'birthDate'
    | 'birthDay'
    | 'birthMonth'
    | 'birthYear'
    | 'age'
    | 'fileNumber'
    | 'sex'
    | 'address'
    | 'nationalId'
    | 'note'
    | 'allergies'
    | 'conditions'
    | 'medications'
    | 'balance'
    | 'archived'
    | 'sku'
    | 'price'
    | 'stock'
    | 'lowStockThreshold'
    | 'category'
    | 'handle'
    | 'option1'
    | 'option2'
    | 'option3'
  )[];
  generatesSkus?: boolean;
  /** A likely balance column, which only the user can map. */
  balanceColumnIndex?: number;
  dateOrder?: ImportDateOrder;
  /** A value that depends on dateOrder. */
  ambiguousDate?: {
    text: string;
    dayFirst: string;
    monthFirst: string;
  };
  decimalSeparator?: ImportDecimalSeparator;
  /** A value that depends on decimalSeparator. */
  ambiguousNumber?: {
    text: string;
    point: string;
    comma: string;
  };
};
export type ImportPreviewRow = {
  rowNumber: number;
  isNew: boolean;
  values:
    | {
        name: string;
        phone: string | null;
        birthDate: string | null;
        fileNumber: string | null;
        age?: number | null;
        sex?: Sex | null;
        address?: string | null;
        nationalId?: string | null;
        note?: string | null;
        /** Null until the patient has been asked; empty when none are known. */
        allergies: string[] | null;
        conditions?: string[] | null;
        medications?: string[] | null;
        balance: string | null;
        archived: boolean;
      }
    | {
        sku: string;
        name: string;
        price: string;
        stock: number;
        lowStockThreshold: number;
        category?: string | null;
      };
};
export type ImportProblem = {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  columnName: string;
  value: string;
  code:
    | 'missing_name'
    | 'missing_sku'
    | 'missing_price'
    | 'too_long'
    | 'spreadsheet_error'
    | 'number_rounded'
    | 'invalid_phone'
    | 'invalid_date'
    | 'incomplete_date'
    | 'date_in_future'
    | 'invalid_amount'
    | 'negative_amount'
    | 'too_many_fraction_digits'
    | 'invalid_count'
    | 'invalid_boolean'
    | 'extra_cells'
    | 'total_row'
    | 'duplicate_row'
    | 'same_name'
    | 'file_number_taken'
    | 'sku_zeros_lost'
    | 'invalid_age'
    | 'invalid_sex'
    | 'combined_row'
    | 'value_differs'
    | 'allergy_not_saved'
    | 'sku_case_differs';
  /** When false, only this value is left out. */
  isRowSkipped: boolean;
};
export type ImportPreview = {
  layout: ImportLayout;
  newCount: number;
  existingCount: number;
  /** The existing patients who get a new value. */
  updatedCount?: number;
  /** The rows that are combined with an earlier row's patient. */
  combinedCount?: number;
  skippedCount: number;
  /** The skipped rows, and those with a value left out. */
  problemRowCount: number;
  openingBalances?: {
    invoiceCount: number;
    total: string;
  };
  firstRows: ImportPreviewRow[];
  firstProblems: ImportProblem[];
};
export type ImportAction = 'edit' | 'start' | 'delete';
export type ListImport = {
  id: string;
  kind: ImportKind;
  status: 'preview' | 'running' | 'completed' | 'failed';
  fileName: string;
  /** From 0 to 1. */
  progress: number;
  /** Once the import has completed, this is its result. */
  preview: ImportPreview;
  createdAt: string;
  expiresAt: string;
  /** Increases with each change to the record. */
  version: number;
  /** What the viewer can do now, given their role, their party and the record's status. */
  allowedActions: ImportAction[];
};
export type ImportMapping = {
  name?: number;
  firstName?: number;
  middleName?: number;
  lastName?: number;
  phone?: number;
  otherPhone?: number;
  birthDate?: number;
  birthDay?: number;
  birthMonth?: number;
  birthYear?: number;
  age?: number;
  fileNumber?: number;
  sex?: number;
  address?: number;
  nationalId?: number;
  note?: number;
  allergies?: number;
  conditions?: number;
  medications?: number;
  balance?: number;
  archived?: number;
  sku?: number;
  price?: number;
  stock?: number;
  lowStockThreshold?: number;
  category?: number;
  handle?: number;
  option1?: number;
  option2?: number;
  option3?: number;
};
export type ImportOptions = {
  encoding?: ImportEncoding;
  sheetIndex?: number;
  hasHeader?: boolean;
  mapping?: ImportMapping;
  dateOrder?: ImportDateOrder;
  decimalSeparator?: ImportDecimalSeparator;
  /** Derives a missing SKU from the name. */
  generatesSkus?: boolean;
  /** The version that the user saw. A stale one gets 409 `stale_version`. */
  version?: number;
};
export type ExportSummary = {
  recordCount: number;
  fileCount: number;
  /** The files whose content the server has lost. The archive lists them in `missing_files.csv`. */
  missingFileCount: number;
  /** The names of the first missing files. */
  missingFileNames: string[];
  /** In bytes. The archive is streamed, so it has no length. */
  estimatedSize: number;
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useUploadOrganisationFileMutation,
  useDownloadOrganisationFileQuery,
  useLazyDownloadOrganisationFileQuery,
  useUploadMyFileMutation,
  useDownloadMyFileQuery,
  useLazyDownloadMyFileQuery,
  useListChannelsQuery,
  useLazyListChannelsQuery,
  useSendCodeMutation,
  useSignOutMutation,
  useChangeDestinationMutation,
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useUpdateAccountMutation,
  useCreateOrganisationMutation,
  useSetOrganisationCoverPhotoMutation,
  useRemoveOrganisationPhotoMutation,
  useDownloadOrganisationPhotoQuery,
  useLazyDownloadOrganisationPhotoQuery,
  useListMembersQuery,
  useLazyListMembersQuery,
  useListInvitationsQuery,
  useLazyListInvitationsQuery,
  useCreateInvitationMutation,
  useRevokeInvitationMutation,
  useListMyInvitationsQuery,
  useLazyListMyInvitationsQuery,
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  usePollNotificationsQuery,
  useLazyPollNotificationsQuery,
  useListInboxQuery,
  useLazyListInboxQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useRegisterDeviceMutation,
  useListDevicesQuery,
  useLazyListDevicesQuery,
  useSignOutDeviceMutation,
  useListAuditEntriesQuery,
  useLazyListAuditEntriesQuery,
  useListPatientsQuery,
  useLazyListPatientsQuery,
  useCreatePatientMutation,
  useListPatientDuplicatesQuery,
  useLazyListPatientDuplicatesQuery,
  useGetNextFileNumberQuery,
  useLazyGetNextFileNumberQuery,
  useGetPatientQuery,
  useLazyGetPatientQuery,
  useUpdatePatientMutation,
  useDeletePatientMutation,
  useGetPatientDirectoryQuery,
  useLazyGetPatientDirectoryQuery,
  useListPlanItemsQuery,
  useLazyListPlanItemsQuery,
  useCreatePlanItemMutation,
  useCreatePlanItemsMutation,
  useUpdatePlanItemMutation,
  useDeletePlanItemMutation,
  useGetToothChartQuery,
  useLazyGetToothChartQuery,
  useListToothFindingsQuery,
  useLazyListToothFindingsQuery,
  useCreateToothFindingMutation,
  useCreateToothFindingsMutation,
  useUpdateToothFindingMutation,
  useDeleteToothFindingMutation,
  useListEstimatesQuery,
  useLazyListEstimatesQuery,
  useCreateEstimateMutation,
  useUpdateEstimateMutation,
  useDeleteEstimateMutation,
  useAcceptEstimateMutation,
  useDownloadEstimatePdfQuery,
  useLazyDownloadEstimatePdfQuery,
  useListConsentTemplatesQuery,
  useLazyListConsentTemplatesQuery,
  useCreateConsentTemplateMutation,
  useUpdateConsentTemplateMutation,
  useDeleteConsentTemplateMutation,
  useListConsentsQuery,
  useLazyListConsentsQuery,
  useCreateConsentMutation,
  useGetConsentQuery,
  useLazyGetConsentQuery,
  useDeleteConsentMutation,
  useDownloadConsentPdfQuery,
  useLazyDownloadConsentPdfQuery,
  useGetHealthFileQuery,
  useLazyGetHealthFileQuery,
  useUpdateHealthFileMutation,
  useRecordHealthFileReadMutation,
  useCreateHealthFileAttachmentMutation,
  useDownloadHealthFileAttachmentQuery,
  useLazyDownloadHealthFileAttachmentQuery,
  useDeleteHealthFileAttachmentMutation,
  useListPriceListItemsQuery,
  useLazyListPriceListItemsQuery,
  useCreatePriceListItemMutation,
  useListFrequentPriceListItemsQuery,
  useLazyListFrequentPriceListItemsQuery,
  useUpdatePriceListItemMutation,
  useDeletePriceListItemMutation,
  useListDependantsQuery,
  useLazyListDependantsQuery,
  useCreateDependantMutation,
  useGetDependantQuery,
  useLazyGetDependantQuery,
  useUpdateDependantMutation,
  useDeleteDependantMutation,
  useCreatePatientLinkCodeMutation,
  useRevokePatientLinkCodesMutation,
  useListLinkedAccountsQuery,
  useLazyListLinkedAccountsQuery,
  useListPatientLinksQuery,
  useLazyListPatientLinksQuery,
  useCreatePatientLinkMutation,
  usePreviewPatientLinkMutation,
  useGetDayScheduleQuery,
  useLazyGetDayScheduleQuery,
  useCreateAppointmentMutation,
  useListUnassignedAppointmentsQuery,
  useLazyListUnassignedAppointmentsQuery,
  useListMyBookingsQuery,
  useLazyListMyBookingsQuery,
  useCreateWalkInMutation,
  useGetAppointmentQuery,
  useLazyGetAppointmentQuery,
  useUpdateAppointmentMutation,
  useDeleteAppointmentMutation,
  usePreviewAppointmentSeriesQuery,
  useLazyPreviewAppointmentSeriesQuery,
  useCreateAppointmentSeriesMutation,
  useCancelAppointmentSeriesMutation,
  useListAvailableSlotsQuery,
  useLazyListAvailableSlotsQuery,
  useListBookingWarningsQuery,
  useLazyListBookingWarningsQuery,
  useListVisitsQuery,
  useLazyListVisitsQuery,
  useGetVisitNoteQuery,
  useLazyGetVisitNoteQuery,
  useSaveVisitNoteMutation,
  useGetWorkingHoursQuery,
  useLazyGetWorkingHoursQuery,
  useSetOrganisationHoursMutation,
  useSetDentistHoursMutation,
  useDeleteDentistHoursMutation,
  useCreateDaysOffMutation,
  useUpdateDaysOffMutation,
  useDeleteDaysOffMutation,
  useListFollowUpsQuery,
  useLazyListFollowUpsQuery,
  useSetFollowUpStatusMutation,
  useListMyAppointmentsQuery,
  useLazyListMyAppointmentsQuery,
  useGetMyAppointmentQuery,
  useLazyGetMyAppointmentQuery,
  useConfirmMyAppointmentMutation,
  useCancelMyAppointmentMutation,
  useListRebookableClinicsQuery,
  useLazyListRebookableClinicsQuery,
  useGetBookableClinicQuery,
  useLazyGetBookableClinicQuery,
  useListClinicFreeTimesQuery,
  useLazyListClinicFreeTimesQuery,
  useListMyBookingRequestsQuery,
  useLazyListMyBookingRequestsQuery,
  useCreateBookingRequestMutation,
  useCreateMoveRequestMutation,
  useGetMyBookingRequestQuery,
  useLazyGetMyBookingRequestQuery,
  useUpdateBookingRequestMutation,
  useCancelBookingRequestMutation,
  useListBookingRequestsQuery,
  useLazyListBookingRequestsQuery,
  useGetBookingRequestQuery,
  useLazyGetBookingRequestQuery,
  useAcceptBookingRequestMutation,
  useDeclineBookingRequestMutation,
  useUnlinkAccountMutation,
  useEndPatientLinkMutation,
  useGetMyRecordQuery,
  useLazyGetMyRecordQuery,
  useListInvoicesQuery,
  useLazyListInvoicesQuery,
  useCreateInvoiceMutation,
  useGetInvoiceQuery,
  useLazyGetInvoiceQuery,
  useUpdateInvoiceMutation,
  useDeleteInvoiceMutation,
  useReplaceInstalmentsMutation,
  useIssueInvoiceMutation,
  useDownloadInvoicePdfQuery,
  useLazyDownloadInvoicePdfQuery,
  useListWriteOffsQuery,
  useLazyListWriteOffsQuery,
  useCreateWriteOffMutation,
  useUpdateWriteOffMutation,
  useDeleteWriteOffMutation,
  useListInvoicePaymentsQuery,
  useLazyListInvoicePaymentsQuery,
  useCreatePaymentMutation,
  useUpdatePaymentMutation,
  useDeletePaymentMutation,
  useCreateRefundMutation,
  useUpdateRefundMutation,
  useDeleteRefundMutation,
  useTakeAppointmentPaymentMutation,
  useApplyDepositMutation,
  useVoidInvoiceMutation,
  useGetPaymentQuery,
  useLazyGetPaymentQuery,
  useCreatePatientPaymentMutation,
  useCreatePatientRefundMutation,
  useUpdatePatientPaymentMutation,
  useDeletePatientPaymentMutation,
  useUpdatePatientRefundMutation,
  useDeletePatientRefundMutation,
  useGetPatientAccountQuery,
  useLazyGetPatientAccountQuery,
  useListDebtorsQuery,
  useLazyListDebtorsQuery,
  useGetPatientStatementQuery,
  useLazyGetPatientStatementQuery,
  useDownloadStatementPdfQuery,
  useLazyDownloadStatementPdfQuery,
  useDownloadReceiptPdfQuery,
  useLazyDownloadReceiptPdfQuery,
  useGetAppointmentCheckoutQuery,
  useLazyGetAppointmentCheckoutQuery,
  useGetPatientCheckoutQuery,
  useLazyGetPatientCheckoutQuery,
  useCreateCheckoutMutation,
  useListDueInstalmentsQuery,
  useLazyListDueInstalmentsQuery,
  useListExpensesQuery,
  useLazyListExpensesQuery,
  useCreateExpenseMutation,
  useListExpenseCategoriesQuery,
  useLazyListExpenseCategoriesQuery,
  useGetExpenseQuery,
  useLazyGetExpenseQuery,
  useUpdateExpenseMutation,
  useDeleteExpenseMutation,
  useListPartnersQuery,
  useLazyListPartnersQuery,
  useGetPartnerQuery,
  useLazyGetPartnerQuery,
  useListCustomersQuery,
  useLazyListCustomersQuery,
  useCreateCustomerMutation,
  useUpdateCustomerMutation,
  useDeleteCustomerMutation,
  useListCaseSendersQuery,
  useLazyListCaseSendersQuery,
  useListCasePricesQuery,
  useLazyListCasePricesQuery,
  useCreateCasePriceMutation,
  useUpdateCasePriceMutation,
  useDeleteCasePriceMutation,
  useListLabCasesQuery,
  useLazyListLabCasesQuery,
  useCreateLabCaseMutation,
  useGetLabCaseQuery,
  useLazyGetLabCaseQuery,
  useUpdateLabCaseMutation,
  useWithdrawLabCaseMutation,
  useMoveLabCasesMutation,
  useGetLabCaseCountsQuery,
  useLazyGetLabCaseCountsQuery,
  useListExternalProvidersQuery,
  useLazyListExternalProvidersQuery,
  useGetLabCaseDefaultsQuery,
  useLazyGetLabCaseDefaultsQuery,
  usePreviewLabCasePriceQuery,
  useLazyPreviewLabCasePriceQuery,
  useCreateLabCaseCommentMutation,
  useUpdateLabCaseCommentMutation,
  useDeleteLabCaseCommentMutation,
  useGetLabCaseFileQuery,
  useLazyGetLabCaseFileQuery,
  useAddLabCaseResultMutation,
  useRemoveLabCaseResultMutation,
  useSaveLabCaseResultsMutation,
  useListPriceRequestsQuery,
  useLazyListPriceRequestsQuery,
  useCreatePriceRequestMutation,
  useGetPriceRequestQuery,
  useLazyGetPriceRequestQuery,
  useQuotePriceRequestMutation,
  useWithdrawPriceRequestMutation,
  useAcceptPriceRequestMutation,
  useDeclinePriceRequestMutation,
  useListPriceComparisonsQuery,
  useLazyListPriceComparisonsQuery,
  useCreatePriceComparisonMutation,
  useGetPriceComparisonQuery,
  useLazyGetPriceComparisonQuery,
  useUpdatePriceComparisonMutation,
  useDeletePriceComparisonMutation,
  useListProductsQuery,
  useLazyListProductsQuery,
  useCreateProductMutation,
  useGetProductQuery,
  useLazyGetProductQuery,
  useUpdateProductMutation,
  useDeleteProductMutation,
  useRestockProductMutation,
  useListCatalogueProductsQuery,
  useLazyListCatalogueProductsQuery,
  useListProductCategoriesQuery,
  useLazyListProductCategoriesQuery,
  useListCatalogueCategoriesQuery,
  useLazyListCatalogueCategoriesQuery,
  useDownloadProductPhotoQuery,
  useLazyDownloadProductPhotoQuery,
  useListOrdersQuery,
  useLazyListOrdersQuery,
  useCreateOrderMutation,
  useGetOrderCountsQuery,
  useLazyGetOrderCountsQuery,
  useGetOrderQuery,
  useLazyGetOrderQuery,
  useChangeOrderStatusMutation,
  useListGroupBuysQuery,
  useLazyListGroupBuysQuery,
  useCreateGroupBuyMutation,
  useGetGroupBuyQuery,
  useLazyGetGroupBuyQuery,
  useUpdateGroupBuyMutation,
  useDeleteGroupBuyMutation,
  useCloseGroupBuyMutation,
  useListGroupBuyJoinsQuery,
  useLazyListGroupBuyJoinsQuery,
  useJoinGroupBuyMutation,
  useWithdrawFromGroupBuyMutation,
  useListPartnerAccountsQuery,
  useLazyListPartnerAccountsQuery,
  useGetPartnerAccountQuery,
  useLazyGetPartnerAccountQuery,
  useGetPartnerStatementQuery,
  useLazyGetPartnerStatementQuery,
  useDownloadPartnerStatementPdfQuery,
  useLazyDownloadPartnerStatementPdfQuery,
  useListPartnerPaymentsQuery,
  useLazyListPartnerPaymentsQuery,
  useCreatePartnerPaymentMutation,
  useUpdatePartnerPaymentMutation,
  useDeletePartnerPaymentMutation,
  useConfirmPartnerPaymentMutation,
  useDisputePartnerPaymentMutation,
  useListAccountAdjustmentsQuery,
  useLazyListAccountAdjustmentsQuery,
  useCreateAccountAdjustmentMutation,
  useUpdateAccountAdjustmentMutation,
  useDeleteAccountAdjustmentMutation,
  useListExploreListingsQuery,
  useLazyListExploreListingsQuery,
  useGetExploreListingQuery,
  useLazyGetExploreListingQuery,
  useListExploreClustersQuery,
  useLazyListExploreClustersQuery,
  useGetExploreBoundsQuery,
  useLazyGetExploreBoundsQuery,
  useGetDentistProfileQuery,
  useLazyGetDentistProfileQuery,
  useSaveDentistProfileMutation,
  useDeleteDentistProfileMutation,
  useListProfileCasesQuery,
  useLazyListProfileCasesQuery,
  useCreateProfileCaseMutation,
  useGetProfileCaseQuery,
  useLazyGetProfileCaseQuery,
  useUpdateProfileCaseMutation,
  useDeleteProfileCaseMutation,
  useGetPublicPageQuery,
  useLazyGetPublicPageQuery,
  useGetPublicPagePhotoQuery,
  useLazyGetPublicPagePhotoQuery,
  useGetPagePreviewLinkQuery,
  useLazyGetPagePreviewLinkQuery,
  useGetPagePreviewQuery,
  useLazyGetPagePreviewQuery,
  useGetPagePreviewPhotoQuery,
  useLazyGetPagePreviewPhotoQuery,
  useGetPublicPageAssetQuery,
  useLazyGetPublicPageAssetQuery,
  useGetSitemapQuery,
  useLazyGetSitemapQuery,
  useGetRobotsQuery,
  useLazyGetRobotsQuery,
  useGetPrivacyPageQuery,
  useLazyGetPrivacyPageQuery,
  useGetAccountDeletionPageQuery,
  useLazyGetAccountDeletionPageQuery,
  useListCoursesQuery,
  useLazyListCoursesQuery,
  useCreateCourseMutation,
  useGetCourseQuery,
  useLazyGetCourseQuery,
  useUpdateCourseMutation,
  useDeleteCourseMutation,
  useListOpenCoursesQuery,
  useLazyListOpenCoursesQuery,
  useGetCourseListingQuery,
  useLazyGetCourseListingQuery,
  useListCourseParticipantsQuery,
  useLazyListCourseParticipantsQuery,
  useAddCourseParticipantMutation,
  useDownloadCourseParticipantsQuery,
  useLazyDownloadCourseParticipantsQuery,
  useUpdateCourseParticipantMutation,
  useDeleteCourseParticipantMutation,
  useListMyEnrolmentsQuery,
  useLazyListMyEnrolmentsQuery,
  useCreateEnrolmentMutation,
  useGetMyEnrolmentQuery,
  useLazyGetMyEnrolmentQuery,
  useCancelMyEnrolmentMutation,
  useGetTodayQuery,
  useLazyGetTodayQuery,
  useGetAppointmentOverviewQuery,
  useLazyGetAppointmentOverviewQuery,
  useGetMonthlyReportQuery,
  useLazyGetMonthlyReportQuery,
  useDownloadMonthlyReportQuery,
  useLazyDownloadMonthlyReportQuery,
  useGetDailyReportQuery,
  useLazyGetDailyReportQuery,
  useListDayPaymentsQuery,
  useLazyListDayPaymentsQuery,
  useGetCommissionReportQuery,
  useLazyGetCommissionReportQuery,
  useGetDentistCommissionQuery,
  useLazyGetDentistCommissionQuery,
  useListCommissionTermsQuery,
  useLazyListCommissionTermsQuery,
  useSetCommissionTermsMutation,
  useSetLabCaseCostMutation,
  useListMyEarningsQuery,
  useLazyListMyEarningsQuery,
  useGetMyClinicEarningsQuery,
  useLazyGetMyClinicEarningsQuery,
  useListPayoutsQuery,
  useLazyListPayoutsQuery,
  useCreatePayoutMutation,
  useUpdatePayoutMutation,
  useDeletePayoutMutation,
  useListMyPlanItemsQuery,
  useLazyListMyPlanItemsQuery,
  useListMyInvoicesQuery,
  useLazyListMyInvoicesQuery,
  useDownloadMyInvoicePdfQuery,
  useLazyDownloadMyInvoicePdfQuery,
  useGetMyHealthFileQuery,
  useLazyGetMyHealthFileQuery,
  useDownloadMyHealthFileAttachmentQuery,
  useLazyDownloadMyHealthFileAttachmentQuery,
  useGetMyToothChartQuery,
  useLazyGetMyToothChartQuery,
  useListMyEstimatesQuery,
  useLazyListMyEstimatesQuery,
  useDownloadMyEstimatePdfQuery,
  useLazyDownloadMyEstimatePdfQuery,
  useListMyConsentsQuery,
  useLazyListMyConsentsQuery,
  useDownloadMyConsentPdfQuery,
  useLazyDownloadMyConsentPdfQuery,
  useGetOfflineDaysQuery,
  useLazyGetOfflineDaysQuery,
  useGetOfflinePatientsQuery,
  useLazyGetOfflinePatientsQuery,
  useGetMyPatientAccountQuery,
  useLazyGetMyPatientAccountQuery,
  useGetMyStatementQuery,
  useLazyGetMyStatementQuery,
  useDownloadMyStatementPdfQuery,
  useLazyDownloadMyStatementPdfQuery,
  useDownloadMyReceiptPdfQuery,
  useLazyDownloadMyReceiptPdfQuery,
  useVerifyCodeMutation,
  useUpdateMemberMutation,
  useRemoveMemberMutation,
  useLeaveOrganisationMutation,
  useGetOrganisationQuery,
  useLazyGetOrganisationQuery,
  useUpdateOrganisationMutation,
  useAddOrganisationPhotoMutation,
  useMergePatientsMutation,
  usePreviewAccountDeletionQuery,
  useLazyPreviewAccountDeletionQuery,
  useRequestAccountDeletionMutation,
  usePreviewOrganisationDeletionQuery,
  useLazyPreviewOrganisationDeletionQuery,
  useRequestOrganisationDeletionMutation,
  useListDeletedOrganisationsQuery,
  useLazyListDeletedOrganisationsQuery,
  useRestoreOrganisationMutation,
  useListImportsQuery,
  useLazyListImportsQuery,
  useCreateImportMutation,
  useGetImportQuery,
  useLazyGetImportQuery,
  useUpdateImportMutation,
  useDeleteImportMutation,
  useStartImportMutation,
  useDownloadImportProblemsQuery,
  useLazyDownloadImportProblemsQuery,
  useGetOrganisationExportSummaryQuery,
  useLazyGetOrganisationExportSummaryQuery,
  useDownloadOrganisationExportQuery,
  useLazyDownloadOrganisationExportQuery,
  useGetMyExportSummaryQuery,
  useLazyGetMyExportSummaryQuery,
  useDownloadMyExportQuery,
  useLazyDownloadMyExportQuery,
} = injectedRtkApi;
