import { academyArea } from './academy.js';
import { accountsArea } from './accounts.js';
import { casesArea } from './cases.js';
import { exploreArea } from './explore.js';
import { moneyArea } from './money.js';
import { notificationsArea } from './notifications.js';
import { organisationsArea } from './organisations.js';
import { patientViewArea } from './patientView.js';
import { recordsArea } from './records.js';
import { scheduleArea } from './schedule.js';
import { storeArea } from './store.js';
import { transferArea } from './transfer.js';

// Express tries routes in order, so the busiest areas come first.
const areas = [
  scheduleArea,
  recordsArea,
  moneyArea,
  accountsArea,
  organisationsArea,
  notificationsArea,
  patientViewArea,
  casesArea,
  storeArea,
  exploreArea,
  academyArea,
  transferArea,
];

export const routes = areas.flatMap(area => area.routes);

export const jobs = areas.flatMap(area => area.jobs);
