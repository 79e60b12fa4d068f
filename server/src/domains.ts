import { DOMAIN_MANIFESTS, lifecycleManifest } from './lifecycle/index.js';

export const manifests = [...DOMAIN_MANIFESTS, lifecycleManifest];

export const routes = manifests.flatMap(manifest => manifest.routes);

export const jobs = manifests.flatMap(manifest => manifest.jobs);
