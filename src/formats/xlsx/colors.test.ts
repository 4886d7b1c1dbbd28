import { strToU8 } from 'fflate';
import { OfficePackage } from '../officeXml/OfficePackage';
import { parseXml } from '../officeXml/xml';
import { createColorReader } from './colors';

const PARTS = {
  '_rels/.rels':
    '<Relationships><Relationship Type="officeDocument" Target="workbook.xml"/></Relationships>',
  '_rels/workbook.xml.rels':
    '<Relationships><Relationship Type="theme" Target="theme.xml"/></Relationships>',
  'workbook.xml': '<workbook/>',
  'theme.xml': `<a:theme><a:themeElements><a:clrScheme>
    <a:dk1><a:sysClr val="windowText" lastClr="000000"/></a:dk1>
    <a:lt1><a:sysClr val="window" lastClr="FFFFFF"/></a:lt1>
    <a:accent1><a:srgbClr val="4F81BD"/></a:accent1>
  </a:clrScheme></a:themeElements></a:theme>`,
};

test.each([
  ['rgb="FFC00000"', '#c00000'],
  ['theme="0"', '#ffffff'],
  ['theme="4" tint="0.8"', '#dce6f2'],
  ['theme="0" tint="-0.15"', '#d9d9d9'],
  ['indexed="13"', '#ffff00'],
  ['indexed="64"', undefined],
  ['auto="1"', undefined],
  ['rgb="red"', undefined],
])('reads the colour %s as %s', (attributes, expected) => {
  const parts = new Map(Object.entries(PARTS).map(([path, xml]) => [path, strToU8(xml)]));
  const readColor = createColorReader(new OfficePackage(parts));
  expect(readColor(parseXml(`<color ${attributes}/>`))).toBe(expected);
});
