import { applyTint } from '../../domain/spreadsheet/colors';
import type { OfficePackage } from '../officeXml/OfficePackage';
import { findChild, type XmlElement } from '../officeXml/xml';

/** In the order of the theme attribute, which puts each light colour before its dark one. */
const THEME_COLOR_NAMES =
  'lt1 dk1 lt2 dk2 accent1 accent2 accent3 accent4 accent5 accent6 hlink folHlink'.split(' ');

/** The default palette (ECMA-376, indexedColors). Higher indexes are system colours. */
const INDEXED_COLORS = `
  000000 FFFFFF FF0000 00FF00 0000FF FFFF00 FF00FF 00FFFF
  000000 FFFFFF FF0000 00FF00 0000FF FFFF00 FF00FF 00FFFF
  800000 008000 000080 808000 800080 008080 C0C0C0 808080
  9999FF 993366 FFFFCC CCFFFF 660066 FF8080 0066CC CCCCFF
  000080 FF00FF FFFF00 00FFFF 800080 800000 008080 0000FF
  00CCFF CCFFFF CCFFCC FFFF99 99CCFF FF99CC CC99FF FFCC99
  3366FF 33CCCC 99CC00 FFCC00 FF9900 FF6600 666699 969696
  003366 339966 003300 333300 993300 993366 333399 333333`
  .trim()
  .split(/\s+/);

function readThemeColors(xlsx: OfficePackage): (string | null | undefined)[] {
  const [path] = xlsx.findTargetPaths(xlsx.getMainPartPath(), 'theme');
  if (path === undefined) return [];
  const scheme = findChild(findChild(xlsx.readXml(path), 'themeElements'), 'clrScheme');
  return THEME_COLOR_NAMES.map(name => findChild(scheme, name)).map(
    color =>
      findChild(color, 'srgbClr')?.attributes.val ?? findChild(color, 'sysClr')?.attributes.lastClr,
  );
}

/** Returns a function that converts a colour element to #rrggbb, or to undefined if it is automatic. */
export function createColorReader(
  xlsx: OfficePackage,
): (element: XmlElement | undefined) => string | undefined {
  const themeColors = readThemeColors(xlsx);
  return element => {
    const { rgb, theme, indexed, tint } = element?.attributes ?? {};
    const digits = rgb ?? themeColors[Number(theme)] ?? INDEXED_COLORS[Number(indexed)] ?? '';
    // rgb starts with an alpha channel, which Excel ignores.
    const match = /[\da-f]{6}$/i.exec(digits);
    return match ? applyTint(`#${match[0]}`, Number(tint) || 0) : undefined;
  };
}
