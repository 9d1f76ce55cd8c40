import { deviceLocale } from '../../../shared/services/locale';

/** "4,751". */
export const figureOf = (count: number) => count.toLocaleString(deviceLocale());

/** "1 card", "4,751 cards". */
export const many = (count: number, noun: string) =>
  `${figureOf(count)} ${noun}${count === 1 ? '' : 's'}`;
