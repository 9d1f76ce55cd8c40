import once from 'lodash-es/once';
import { deviceLocale } from '../../../shared/services/locale';

const format = once(
  () => new Intl.NumberFormat(deviceLocale(), { style: 'percent', maximumFractionDigits: 3 }),
);

/** "70%", "62.5%". */
export const percentText = (percent: number) => format().format(percent / 100);
