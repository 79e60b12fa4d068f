import type { Tab } from './tab';

export const academyTabs: Tab[] = [];
