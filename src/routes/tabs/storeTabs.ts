import type { Tab } from './tab';

export const storeTabs: Tab[] = [];
