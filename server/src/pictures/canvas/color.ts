import { colord, type HslColor } from 'colord';

export const INK = '#1a1a1d';
export const WHITE = '#ffffff';

function blend(first: string, second: string, channel: (a: number, b: number) => number): string {
  const a = colord(first).rgba;
  const b = colord(second).rgba;
  return colord({ r: channel(a.r, b.r), g: channel(a.g, b.g), b: channel(a.b, b.b) }).toHex();
}

export const mix = (from: string, to: string, amount: number): string =>
  blend(from, to, (a, b) => a + (b - a) * amount);

/** As seen through a film of sauce, which only ever deepens a colour. */
export const stain = (color: string, sauce: string, amount: number): string =>
  blend(color, sauce, (a, b) => a * (1 - amount + (amount * b) / 255));

/** Shadows in food run warm and rich. Grey ones look stale. */
export function shade(color: string, amount: number): string {
  const { r, g, b } = colord(color).rgba;
  const [red, green] = g > r ? [1.1, 0.85] : [0.68, 1.05];
  const blue = b > r && b > g ? 0.8 : 1.4;
  const left = 1 - amount;
  return colord({
    r: r * left ** (blue < 1 ? 1 : red),
    g: g * left ** green,
    b: b * left ** blue,
  }).toHex();
}

export function lighten(color: string, amount: number): string {
  const { r, g, b } = colord(color).rgba;
  const gain = 1 + amount * 0.7;
  return mix(colord({ r: r * gain, g: g * gain, b: b * gain }).toHex(), '#fffbe6', amount * 0.45);
}

export function enrich(color: string, amount: number): string {
  const { h, s, l }: HslColor = colord(color).toHsl();
  return colord({ h, s: s * (1 + amount), l }).toHex();
}

/** From 0 for black to 1 for white. */
export const brightness = (color: string): number => colord(color).brightness();

export function isGreen(color: string): boolean {
  const { h, s } = colord(color).toHsl();
  return h > 62 && h < 170 && s > 15;
}

/** How far a colour is from grey, from 0 to 1. */
export function vividness(color: string): number {
  const { r, g, b } = colord(color).rgba;
  return (Math.max(r, g, b) - Math.min(r, g, b)) / 255;
}

export function average(parts: { color: string; weight: number }[]): string {
  let total = 0;
  return parts.reduce((color, part) => {
    total += part.weight;
    return total > 0 ? mix(color, part.color, part.weight / total) : part.color;
  }, WHITE);
}
