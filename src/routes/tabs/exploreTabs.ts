import type { Tab } from './tab';

export const exploreTabs: Tab[] = [];

export const publicPageTabs: Tab[] = [];
