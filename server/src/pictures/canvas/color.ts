export const INK = '#1a1a1d';
export const WHITE = '#ffffff';

// Every colour is #rrggbb. A picture mixes thousands, too many for a general colour parser.
function channelsOf(color: string): { r: number; g: number; b: number } {
  const value = parseInt(color.slice(1), 16);
  return { r: value >> 16, g: (value >> 8) & 255, b: value & 255 };
}

const byte = (channel: number): number => Math.max(0, Math.min(255, Math.round(channel)));

const hexOf = (r: number, g: number, b: number): string =>
  `#${((1 << 24) | (byte(r) << 16) | (byte(g) << 8) | byte(b)).toString(16).slice(1)}`;

function blend(first: string, second: string, channel: (a: number, b: number) => number): string {
  const a = channelsOf(first);
  const b = channelsOf(second);
  return hexOf(channel(a.r, b.r), channel(a.g, b.g), channel(a.b, b.b));
}

export const mix = (from: string, to: string, amount: number): string =>
  blend(from, to, (a, b) => a + (b - a) * amount);

/** As seen through a film of sauce, which only ever deepens a colour. */
export const stain = (color: string, sauce: string, amount: number): string =>
  blend(color, sauce, (a, b) => a * (1 - amount + (amount * b) / 255));

/** Shadows in food run warm and rich. Grey ones look stale. */
export function shade(color: string, amount: number): string {
  const { r, g, b } = channelsOf(color);
  const [red, green] = g > r ? [1.1, 0.85] : [0.68, 1.05];
  const blue = b > r && b > g ? 0.8 : 1.4;
  const left = 1 - amount;
  return hexOf(r * left ** (blue < 1 ? 1 : red), g * left ** green, b * left ** blue);
}

export function lighten(color: string, amount: number): string {
  const { r, g, b } = channelsOf(color);
  // Dark colours gain more and take less white, which would turn them milky.
  const level = brightness(color);
  const gain = 1 + amount * (1.35 - level);
  return mix(hexOf(r * gain, g * gain, b * gain), '#fffbe6', amount * 0.55 * level);
}

/** More colourful, by pushing each channel away from grey. */
export function enrich(color: string, amount: number): string {
  const { r, g, b } = channelsOf(color);
  const grey = (r + g + b) / 3;
  const push = (channel: number): number => channel + (channel - grey) * amount * 0.7;
  return hexOf(push(r), push(g), push(b));
}

/** From 0 for black to 1 for white. */
export function brightness(color: string): number {
  const { r, g, b } = channelsOf(color);
  return (r * 0.299 + g * 0.587 + b * 0.114) / 255;
}

export function isGreen(color: string): boolean {
  const { r, g, b } = channelsOf(color);
  return g > r && g > b + 15;
}

/** How far a colour is from grey, from 0 to 1. */
export function vividness(color: string): number {
  const { r, g, b } = channelsOf(color);
  return (Math.max(r, g, b) - Math.min(r, g, b)) / 255;
}

export function average(parts: { color: string; weight: number }[]): string {
  let total = 0;
  return parts.reduce((color, part) => {
    total += part.weight;
    return total > 0 ? mix(color, part.color, part.weight / total) : part.color;
  }, WHITE);
}
