import { accountsArea } from './accounts.js';
import { moneyArea } from './money.js';
import { organisationsArea } from './organisations.js';
import { recordsArea } from './records.js';
import { scheduleArea } from './schedule.js';

// Express tries routes in order, so the busiest areas come first.
const areas = [
  scheduleArea,
  recordsArea,
  moneyArea,
  accountsArea,
  organisationsArea,
];

export const routes = areas.flatMap(area => area.routes);

export const jobs = areas.flatMap(area => area.jobs);
