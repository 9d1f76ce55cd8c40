import { deviceLocale } from '../../../shared/services/locale';
import { counted } from '../../../shared/utils/text';

/** "4,751". */
export const figureOf = (count: number) => count.toLocaleString(deviceLocale());

/** "1 card", "4,751 cards". */
export const many = (count: number, noun: string) => counted(count, noun, figureOf(count));
