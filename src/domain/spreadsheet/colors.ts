// Every colour in this file has the form #rrggbb.

const BLACK = '#000000';
const WHITE = '#ffffff';
/** WCAG's minimum for normal text. */
const MIN_CONTRAST_RATIO = 4.5;

export interface CellColors {
  fillColor?: string;
  fontColor?: string;
}

function parseChannels(color: string): number[] {
  return [1, 3, 5].map(offset => parseInt(color.slice(offset, offset + 2), 16));
}

/** Mixes color with black (tint down to -1) or with white (tint up to 1). */
export function applyTint(color: string, tint: number): string {
  const targetChannel = tint < 0 ? 0 : 255;
  const weight = Math.min(Math.abs(tint), 1);
  const channels = parseChannels(color).map(channel =>
    Math.round(channel + (targetChannel - channel) * weight),
  );
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Returns WCAG's relative luminance. */
function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(color)
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function isReadable(fontColor: string, backgroundColor: string): boolean {
  const ratio = (getLuminance(fontColor) + 0.05) / (getLuminance(backgroundColor) + 0.05);
  return Math.max(ratio, 1 / ratio) >= MIN_CONTRAST_RATIO;
}

/** Returns readable colours for a cell in a grid of gridColor. Undefined means the app's own colour. */
export function getDisplayColors(
  { fillColor, fontColor }: CellColors,
  gridColor: string,
): CellColors {
  // Authors use a white fill to hide the grid lines, not as a colour.
  if (fillColor === undefined || fillColor === WHITE)
    return fontColor && isReadable(fontColor, gridColor) ? { fontColor } : {};
  const readableColor = [fontColor, BLACK].find(color => color && isReadable(color, fillColor));
  return { fillColor, fontColor: readableColor ?? WHITE };
}
