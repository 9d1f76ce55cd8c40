import sum from 'lodash-es/sum';

/** "Cents" are a currency's minor unit: a unit has 10 to the power of `digits` of them. */
export interface Currency {
  code: string;
  digits: number;
}

/** `cents × part ÷ whole`, rounded half up. BigInt keeps it exact and refuses non-integers. */
export function share(cents: number, part: number, whole: number): number {
  return Number((2n * BigInt(cents) * BigInt(part) + BigInt(whole)) / (2n * BigInt(whole)));
}

/**
 * Splits an amount of zero or more in proportion to the weights, to the exact cent. The cents left
 * over go to the largest remainders. Weights that are all zero count as equal.
 */
export function allocate(cents: number, weights: readonly number[]): number[] {
  const scale = (sum(weights) > 0 ? weights : weights.map(() => 1)).map(weight => BigInt(weight));
  const whole = scale.reduce((total, weight) => total + weight, 0n);
  const parts = scale.map(weight => {
    const scaled = BigInt(cents) * weight;
    return { cents: Number(scaled / whole), remainder: scaled % whole };
  });
  const spare = cents - sum(parts.map(part => part.cents));
  const neediest = [...parts].sort((a, b) => Number(b.remainder - a.remainder));
  for (const part of neediest.slice(0, spare)) part.cents += 1;
  return parts.map(part => part.cents);
}

/** The part at `index` when a gain or loss is split equally; the first parts take the odd cents. */
export function equalPart(cents: number, parts: number, index: number): number {
  const odd = cents % parts;
  return (cents - odd) / parts + (index < Math.abs(odd) ? Math.sign(odd) : 0);
}

/** `part` as a percentage of `whole`, to one decimal; null when there is no whole. */
export function percentOf(part: number, whole: number): number | null {
  return whole === 0 ? null : Math.round((part * 1000) / whole) / 10 + 0;
}

/** So many percent of an amount. A rate has at most three decimals. */
export const atRate = (cents: number, rate: number) =>
  share(cents, Math.round(rate * 1000), 100_000);
