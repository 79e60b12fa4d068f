import { i18n } from '../../src/utils/language/i18n';
import { listTimeZoneOptions } from '../../src/utils/timeZones';

afterEach(() => i18n.changeLanguage('en'));

it.each([
  ['SA', 'Asia/Riyadh', 'الرياض (GMT+03:00)'],
  ['HK', 'Asia/Hong_Kong', 'Hong Kong (GMT+08:00)'],
])(
  'labels the time zone of %s in the Arabic interface',
  async (country, timeZone, label) => {
    await i18n.changeLanguage('ar');

    expect(listTimeZoneOptions(country, timeZone)).toEqual([
      { value: timeZone, label },
    ]);
  },
);
