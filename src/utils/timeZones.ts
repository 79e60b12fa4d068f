// This is separate from regions.ts, which Sign-in uses, because moment-timezone parses all of its data when it loads.
import moment from 'moment-timezone';
import { i18n } from './language/i18n';

function listCountryTimeZones(country: string): string[] {
  // Null for a territory that the time zone database does not list.
  return moment.tz.zonesForCountry(country) ?? [];
}

/** Prefers the phone's time zone when it belongs to `country`. */
export function getDefaultTimeZone(
  country: string,
  deviceTimeZone: string,
): string {
  const timeZones = listCountryTimeZones(country);
  if (timeZones.includes(deviceTimeZone)) {
    return deviceTimeZone;
  }
  // A country's list also holds zones that it shares with its neighbours.
  return (
    timeZones.find(
      timeZone => moment.tz.zone(timeZone)?.countries().length === 1,
    ) ??
    timeZones[0] ??
    deviceTimeZone
  );
}

export function listTimeZoneOptions(
  country: string,
  selectedTimeZone: string,
): { value: string; label: string }[] {
  return [...new Set([selectedTimeZone, ...listCountryTimeZones(country)])].map(
    timeZone => {
      const cityId = timeZone.replace(/.*\//, '');
      const city = i18n.t(`organisations.timeZoneCities.${cityId}`, {
        defaultValue: cityId.replace(/_/g, ' '),
      });
      return {
        value: timeZone,
        label: `${city} (GMT${moment.tz(timeZone).format('Z')})`,
      };
    },
  );
}
