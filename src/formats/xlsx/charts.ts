import type { CalculatedWorkbook } from '../../domain/formulas/createCalculator';
import { toText } from '../../domain/formulas/coercion';
import { FormulaError, type Scalar, Uncalculated } from '../../domain/formulas/values';
import type { OfficePackage } from '../officeXml/OfficePackage';
import {
  createElement,
  encodeXstring,
  findChild,
  findChildren,
  findDescendants,
  getLocalName,
  getText,
  removeChildren,
  type XmlElement,
} from '../officeXml/xml';

export function findChartPaths(xlsx: OfficePackage, sheetPath: string): string[] {
  return xlsx
    .findTargetPaths(sheetPath, 'drawing')
    .flatMap(path => xlsx.findTargetPaths(path, 'chart'));
}

/** A chart stores a copy of its data, which previews show without recalculating. */
export function refreshChartCaches(chart: XmlElement, calculated: CalculatedWorkbook): void {
  for (const reference of findDescendants(chart, 'numRef', 'strRef', 'multiLvlStrRef')) {
    const formula = getText(findChild(reference, 'f'));
    // The cache is the only copy of data from another workbook, which no edit here changes.
    if (/\[[1-9]/.test(formula)) continue;
    const values = calculated.listValues(formula);
    const cache = findChild(reference, 'numCache') ?? findChild(reference, 'strCache');
    if (cache && !(values instanceof Uncalculated)) fillCache(cache, values);
    else removeChildren(reference, child => getLocalName(child).endsWith('Cache'));
  }
}

function fillCache(cache: XmlElement, values: readonly Scalar[]): void {
  const prefix = cache.tagName.slice(0, -getLocalName(cache).length);
  const isNumeric = getLocalName(cache) === 'numCache';
  const points = values.flatMap((value, idx) => {
    if (value === null || value instanceof FormulaError || (isNumeric && typeof value !== 'number'))
      return [];
    return createElement(`${prefix}pt`, { idx }, [
      createElement(`${prefix}v`, {}, [encodeXstring(toText(value))]),
    ]);
  });
  cache.children = [
    ...findChildren(cache, 'formatCode'),
    createElement(`${prefix}ptCount`, { val: values.length }),
    ...points,
  ];
}
