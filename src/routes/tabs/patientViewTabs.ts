import type { Tab } from './tab';

export const patientViewTabs: Tab[] = [];
