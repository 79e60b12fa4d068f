import { moneyScreens } from './money';
import { organisationScreens, organisationTiles } from './organisations';
import { recordScreens } from './records';
import { scheduleScreens, scheduleTiles } from './schedule';
import { settingsScreens } from './settings';

export const areaScreens = (
  <>
    {moneyScreens}
    {organisationScreens}
    {recordScreens}
    {scheduleScreens}
    {settingsScreens}
  </>
);

export const moreTiles = [...scheduleTiles, ...organisationTiles];
