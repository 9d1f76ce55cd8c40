/** The regions whose week does not start on Monday, from Unicode CLDR 48. Sunday is 0. */
const REGIONS_BY_FIRST_DAY: [weekday: number, regions: string][] = [
  [
    0,
    'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH ' +
      'MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
  ],
  [5, 'MV'],
  [6, 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'],
];

/** The day that a locale's week starts on, from 0 for Sunday. Hermes's Intl cannot tell. */
export function firstWeekday(languageTag: string): number {
  const region = /-([A-Z]{2})(?:-|$)/.exec(languageTag)?.[1];
  const found = REGIONS_BY_FIRST_DAY.find(([, regions]) => region && regions.includes(region));
  return found?.[0] ?? 1;
}
