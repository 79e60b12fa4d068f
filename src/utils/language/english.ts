import common from './common/en.json';
import money from './money/en.json';
import navigation from './navigation/en.json';
import organisations from './organisations/en.json';
import patients from './patients/en.json';
import schedule from './schedule/en.json';
import settings from './settings/en.json';
import signIn from './signIn/en.json';
import team from './team/en.json';
import today from './today/en.json';

export const englishMessages = {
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
