import {
  findChild,
  getLocalName,
  isTrue,
  listDescendants,
  type XmlElement,
} from '../officeXml/xml';
import { getPlaceholderType } from './readShapes';

export const OMISSION_KINDS = [
  'hiddenSlides',
  'images',
  'charts',
  'tables',
  'shapes',
  'media',
  'objects',
  'links',
  'animations',
  'footers',
  'comments',
] as const;

export type OmissionKind = (typeof OMISSION_KINDS)[number];

const KINDS_BY_ELEMENT_NAME = new Map<string, OmissionKind>([
  ['blip', 'images'],
  ['chart', 'charts'],
  // The element that refers to a SmartArt diagram's parts.
  ['relIds', 'charts'],
  ['tbl', 'tables'],
  ['cxnSp', 'shapes'],
  ['contentPart', 'shapes'],
  ['audioFile', 'media'],
  ['videoFile', 'media'],
  ['oleObj', 'objects'],
  ['oMath', 'objects'],
  ['hlinkClick', 'links'],
  // The target of an animation. PowerPoint also writes a timing element on slides without one.
  ['spTgt', 'animations'],
  ['transition', 'animations'],
]);

/** Returns the kinds of content in a slide's XML that the import does not keep. */
export function listOmissions(slideRoot: XmlElement): OmissionKind[] {
  return listDescendants(slideRoot).flatMap(element => {
    const name = getLocalName(element);
    // LibreOffice writes an empty transition element on every slide.
    if (name === 'transition' && element.children.length === 0) return [];
    return (name === 'sp' ? getShapeOmission(element) : KINDS_BY_ELEMENT_NAME.get(name)) ?? [];
  });
}

function getShapeOmission(shape: XmlElement): OmissionKind | undefined {
  const placeholderType = getPlaceholderType(shape);
  if (placeholderType === 'ftr' || placeholderType === 'dt') return 'footers';
  const isTextBox = isTrue(findChild(findChild(shape, 'nvSpPr'), 'cNvSpPr')?.attributes.txBox);
  return placeholderType === null && !isTextBox ? 'shapes' : undefined;
}
