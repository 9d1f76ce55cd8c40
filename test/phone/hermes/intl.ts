/** As much of Intl as the app uses, for US English and dollars, in UTC. */

const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

class NumberFormat {
  constructor(
    _locale?: string,
    private readonly options: Intl.NumberFormatOptions = {},
  ) {}

  format(value: number): string {
    const { style, useGrouping = true, maximumFractionDigits: digits = 2 } = this.options;
    const fixed = Math.abs(style === 'percent' ? value * 100 : value).toFixed(digits);
    const [whole = '', fraction] = (style === 'currency' ? fixed : `${Number(fixed)}`).split('.');
    const grouped = useGrouping ? whole.replace(/\B(?=(\d{3})+$)/g, ',') : whole;
    const figure = fraction ? `${grouped}.${fraction}` : grouped;
    const sign = value < 0 ? '-' : '';
    return style === 'currency' ? `${sign}$${figure}` : sign + figure + (style ? '%' : '');
  }
}

const shortened = (name = '', length: string) =>
  name.slice(0, { narrow: 1, short: 3 }[length] ?? name.length);

class DateTimeFormat {
  constructor(
    _locale?: string,
    private readonly options: Intl.DateTimeFormatOptions = {},
  ) {}

  format(time: number): string {
    const { weekday, month, day, year, hour } = this.options;
    const date = new Date(time);
    const hours = date.getUTCHours();
    const minutes = `${date.getUTCMinutes()}`.padStart(2, '0');
    const monthName = month && shortened(MONTHS[date.getUTCMonth()], month);
    return [
      weekday && shortened(WEEKDAYS[date.getUTCDay()], weekday) + (month ? ',' : ''),
      monthName,
      day && date.getUTCDate() + (year ? ',' : ''),
      year && date.getUTCFullYear(),
      hour && `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'AM' : 'PM'}`,
    ]
      .filter(Boolean)
      .join(' ');
  }
}

export const englishIntl = { NumberFormat, DateTimeFormat };
