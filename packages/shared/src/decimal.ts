export const PLAIN_DECIMAL = /^-?\d+(\.\d+)?$/;

export function decimalPlaces(text: string): number {
  return text.split('.')[1]?.length ?? 0;
}

/** Reads a plain decimal as a whole number of 10^-scale units. It never rounds. */
export function toScaled(text: string, scale: number): bigint {
  if (!PLAIN_DECIMAL.test(text) || decimalPlaces(text) > scale) {
    throw new RangeError(`"${text}" is not a decimal with at most ${scale} places`);
  }
  const [whole, fraction = ''] = text.split('.');
  return BigInt(whole + fraction.padEnd(scale, '0'));
}

/** Writes 10^-scale units as a plain decimal, dropping trailing zeros down to `leastPlaces`. */
export function fromScaled(units: bigint, scale: number, leastPlaces = scale): string {
  const digits = magnitude(units)
    .toString()
    .padStart(scale + 1, '0');
  const places = digits.slice(-scale);
  const fraction = leastPlaces < scale ? places.replace(/0+$/, '').padEnd(leastPlaces, '0') : places;
  return `${units < 0n ? '-' : ''}${digits.slice(0, -scale)}${fraction && `.${fraction}`}`;
}

export function magnitude(value: bigint): bigint {
  return value < 0n ? -value : value;
}

/** Divides, rounding half away from zero. */
export function divideRounded(value: bigint, divisor: bigint): bigint {
  const rounded = (magnitude(value) + divisor / 2n) / divisor;
  return value < 0n ? -rounded : rounded;
}
