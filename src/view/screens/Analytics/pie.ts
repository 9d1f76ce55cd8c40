import sum from 'lodash-es/sum';

/** Each share's wedge of a circle of radius 100 about the origin, clockwise from the top. */
export function wedges(shares: readonly number[]): string[] {
  const whole = sum(shares);
  const rim = (part: number) => {
    const angle = (2 * Math.PI * part) / whole;
    return `${(100 * Math.sin(angle)).toFixed(3)} ${(-100 * Math.cos(angle)).toFixed(3)}`;
  };
  return shares.map((share, at) => {
    if (share === 0) return '';
    const start = sum(shares.slice(0, at));
    // Two halves, because an arc that ends where it starts draws nothing.
    const arcs = [share / 2, share].map(part => `A100 100 0 0 1 ${rim(start + part)}`).join(' ');
    return `M${rim(start)} ${arcs} ${share < whole ? 'L0 0 ' : ''}Z`;
  });
}
