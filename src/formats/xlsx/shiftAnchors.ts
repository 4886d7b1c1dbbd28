import type { Shift } from '../../domain/spreadsheet/cellRange';
import { findChild, getText, listDescendants, type XmlElement } from '../officeXml/xml';

/** An index inside a deleted block moves to the first row or column after it. */
export function shiftIndex(oldIndex: number, { index, count }: Shift): number {
  return oldIndex < index ? oldIndex : Math.max(oldIndex + count, index);
}

/** Moves charts, pictures and form controls with the cells under them. */
export function shiftAnchors(root: XmlElement, shift: Shift): void {
  const markerName = shift.axis === 'row' ? 'row' : 'col';
  for (const anchor of listDescendants(root)) {
    const start = findChild(findChild(anchor, 'from'), markerName);
    if (!start || anchor.attributes.editAs === 'absolute') continue;
    const startIndex = Number(getText(start));
    const distance = shiftIndex(startIndex, shift) - startIndex;
    start.children = [String(startIndex + distance)];

    const end = findChild(findChild(anchor, 'to'), markerName);
    if (!end) continue;
    const endIndex = Number(getText(end));
    // The grid does not show the object, so deleting all cells under it must not make it vanish.
    const keepsSize =
      anchor.attributes.editAs === 'oneCell' ||
      shiftIndex(endIndex, shift) === startIndex + distance;
    end.children = [String(keepsSize ? endIndex + distance : shiftIndex(endIndex, shift))];
  }
}

/** Moves the boxes of cell notes. VML is often not well-formed XML, so it is edited as text. */
export function shiftNoteShapes(vml: string, shift: Shift): string {
  const indexPattern = shift.axis === 'row' ? /(<\w+:Row>)(\d+)/ : /(<\w+:Column>)(\d+)/;
  return vml.replace(/<(\w+:shape)\s[^]*?<\/\1>/g, shape => {
    const index = Number(indexPattern.exec(shape)?.[2]);
    const isDeleted = index >= shift.index && index < shift.index - shift.count;
    return isDeleted
      ? ''
      : shape.replace(indexPattern, (_, tag: string) => `${tag}${shiftIndex(index, shift)}`);
  });
}
