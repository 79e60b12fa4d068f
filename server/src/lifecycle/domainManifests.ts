import { accountsManifest } from '../accounts/index.js';
import { billingManifest } from '../billing/index.js';
import { directoryManifest } from '../directory/index.js';
import { partnersManifest } from '../partners/index.js';
import { platformManifest } from '../platform/index.js';
import { recordsManifest } from '../records/index.js';
import { reportingManifest } from '../reporting/index.js';
import { schedulingManifest } from '../scheduling/index.js';

/** The domains that `lifecycle` spans. Each depends only on those before it. */
export const DOMAIN_MANIFESTS = [
  platformManifest,
  accountsManifest,
  recordsManifest,
  schedulingManifest,
  billingManifest,
  partnersManifest,
  directoryManifest,
  reportingManifest,
];

/** Reverse dependency order, because a row must be deleted before the rows of earlier domains that it refers to. */
export const MANIFESTS_IN_ERASURE_ORDER = DOMAIN_MANIFESTS.toReversed();
