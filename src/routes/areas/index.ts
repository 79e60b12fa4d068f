import { academyArea } from './academy';
import { accountsArea } from './accounts';
import type { Area } from './area';
import { casesArea } from './cases';
import { exploreArea } from './explore';
import { moneyArea } from './money';
import { notificationsArea } from './notifications';
import { organisationsArea } from './organisations';
import { patientViewArea } from './patientView';
import { recordsArea } from './records';
import { scheduleArea } from './schedule';
import { settingsArea } from './settings';
import { storeArea } from './store';
import { transferArea } from './transfer';

/** In the order of their entries within each group of the More tab. */
export const areas: Area[] = [
  organisationsArea,
  patientViewArea,
  scheduleArea,
  casesArea,
  storeArea,
  moneyArea,
  accountsArea,
  recordsArea,
  exploreArea,
  academyArea,
  transferArea,
  notificationsArea,
  settingsArea,
];
