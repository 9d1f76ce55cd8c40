import { getTimeZone } from 'react-native-localize';

/** The zone that local time must be told to follow, as it is at this moment. */
export const zoneToFollow = (): string | undefined => getTimeZone();
