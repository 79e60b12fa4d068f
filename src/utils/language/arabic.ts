import common from './common/ar.json';
import money from './money/ar.json';
import navigation from './navigation/ar.json';
import organisations from './organisations/ar.json';
import patients from './patients/ar.json';
import schedule from './schedule/ar.json';
import settings from './settings/ar.json';
import signIn from './signIn/ar.json';
import team from './team/ar.json';
import today from './today/ar.json';

export const arabicMessages = {
  common,
  money,
  navigation,
  organisations,
  patients,
  schedule,
  settings,
  signIn,
  team,
  today,
};
