import type { Tab } from './tab';

export const providerTabs: Tab[] = [];
