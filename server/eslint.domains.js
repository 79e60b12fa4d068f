import { readdirSync } from 'node:fs';
import { URL } from 'node:url';

/** A domain imports only the domains before it, and a feature only the features before it in its domain. */
const FEATURES_BY_DOMAIN = {
  platform: ['files', 'health', 'rendering', 'pdf', 'workbooks'],
  accounts: [
    'organisations',
    'users',
    'auditLog',
    'notifications',
    'auth',
    'devices',
    'members',
    'invitations',
  ],
  records: [
    'priceList',
    'patients',
    'patientDirectory',
    'healthFiles',
    'plans',
    'toothChart',
    'estimates',
    'consentTemplates',
    'consents',
    'dependants',
    'patientLinks',
  ],
  scheduling: [
    'workingHours',
    'availability',
    'appointments',
    'series',
    'visits',
    'schedule',
    'followUps',
    'myAppointments',
    'bookingRequests',
  ],
  billing: [
    'expenses',
    'instalments',
    'ledger',
    'invoices',
    'writeOffs',
    'payments',
    'patientAccounts',
    'statements',
    'receipts',
    'checkout',
    'invoicePdf',
  ],
  partners: [
    'partners',
    'customers',
    'charges',
    'products',
    'orders',
    'priceRequests',
    'caseSenders',
    'casePrices',
    'labCases',
    'groupBuys',
    'partnerAccounts',
  ],
  directory: [
    'dentistProfiles',
    'publicPages',
    'legalPages',
    'explore',
    'courses',
  ],
  reporting: [
    'today',
    'appointmentOverview',
    'reports',
    'commissions',
    'myRecords',
    'offlineCopy',
  ],
  lifecycle: [
    'memberChanges',
    'currencyLock',
    'exports',
    'imports',
    'patientDeletion',
    'patientMerge',
    'deletion',
    'signIn',
  ],
};

const DOMAINS = Object.keys(FEATURES_BY_DOMAIN);
const INFRASTRUCTURE_DIRECTORIES = [
  'changes',
  'db',
  'http',
  'jobs',
  'queues',
  'shared',
];

function listDomainZones(domain, index) {
  return [
    ...DOMAINS.slice(0, index).map(earlierDomain => ({
      target: `src/${domain}`,
      from: `src/${earlierDomain}`,
      except: ['index.ts'],
      message: `Import ${earlierDomain} through its index.ts.`,
    })),
    ...DOMAINS.slice(index + 1).map(laterDomain => ({
      target: `src/${domain}`,
      from: `src/${laterDomain}`,
      message: `${domain} precedes ${laterDomain} in eslint.domains.js.`,
    })),
  ];
}

function listFeatureZones(domain) {
  const features = FEATURES_BY_DOMAIN[domain];
  const entries = readdirSync(new URL(`src/${domain}`, import.meta.url), {
    withFileTypes: true,
  });
  const directories = entries
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
  const unlistedFeatures = directories.filter(name => !features.includes(name));
  if (unlistedFeatures.length > 0) {
    throw new Error(
      `FEATURES_BY_DOMAIN.${domain} must list ${unlistedFeatures}`,
    );
  }
  return features.flatMap((feature, index) =>
    features.slice(index + 1).map(laterFeature => ({
      target: `src/${domain}/${feature}`,
      from: `src/${domain}/${laterFeature}`,
      message: `${feature} precedes ${laterFeature} in eslint.domains.js.`,
    })),
  );
}

export const importZones = [
  ...DOMAINS.flatMap(listDomainZones),
  ...DOMAINS.flatMap(listFeatureZones),
  {
    target: INFRASTRUCTURE_DIRECTORIES.map(name => `src/${name}`),
    from: DOMAINS.map(domain => `src/${domain}`),
    message: 'Infrastructure code imports no domain.',
  },
];
