import {
  createSlide,
  joinLines,
  MAX_SLIDE_COUNT,
  type Slide,
} from '../../domain/presentation/Presentation';
import type { MasterName } from '../../domain/presentation/slideMasters';
import { type UnzipFailure, unzipParts } from '../officeXml/unzipParts';
import {
  findChild,
  findChildren,
  getLocalName,
  InvalidPackageError,
  isTrue,
} from '../officeXml/xml';
import { OfficePackage } from '../officeXml/OfficePackage';
import { InvalidZipError } from '../zip/zipFormat';
import { listOmissions, OMISSION_KINDS, type OmissionKind } from './listOmissions';
import { readShapes, type TextShape } from './readShapes';

export const MAX_PPTX_BYTE_COUNT = 40_000_000;
export const MAX_XML_BYTE_COUNT = 20_000_000;

/** Images and other media are never inflated. */
const XML_PATH_PATTERN = /\.(?:xml|rels)$/i;
const TITLE_TYPES: readonly (string | null)[] = ['title', 'ctrTitle'];
const COVER_TYPES: readonly (string | null)[] = ['ctrTitle', 'subTitle'];
const BODY_TYPES: readonly (string | null)[] = ['body', 'obj'];
const FOOTER_TYPES: readonly (string | null)[] = ['dt', 'ftr', 'sldNum'];
const COVER_LAYOUT_NAME: MasterName = 'Title Slide';

export interface PptxContent {
  slides: Slide[];
  /** slideNumbers are one-based and count the hidden slides too, as in the source file. */
  omissions: { kind: OmissionKind; slideNumbers: number[] }[];
}

export interface PptxFailure {
  error: UnzipFailure['error'] | 'damaged' | 'too-many-slides' | 'no-slides';
}

/** Reads the text and the notes of each visible slide, and lists the content that it omits. */
export async function readPptx(bytes: Uint8Array): Promise<PptxContent | PptxFailure> {
  try {
    const parts = await unzipParts(bytes, MAX_XML_BYTE_COUNT, path => XML_PATH_PATTERN.test(path));
    return 'error' in parts ? parts : readPackage(new OfficePackage(parts));
  } catch (error) {
    if (error instanceof InvalidZipError || error instanceof InvalidPackageError)
      return { error: 'damaged' };
    throw error;
  }
}

function readPackage(pptx: OfficePackage): PptxContent | PptxFailure {
  const [mainPath] = pptx.findTargetPaths('', 'officeDocument');
  if (mainPath === undefined) return { error: 'unsupported-format' };
  const root = pptx.readXml(mainPath);
  if (getLocalName(root) !== 'presentation') return { error: 'unsupported-format' };

  const slideIds = findChildren(findChild(root, 'sldIdLst'), 'sldId');
  if (slideIds.length > MAX_SLIDE_COUNT) return { error: 'too-many-slides' };
  const pathsById = new Map(
    pptx.listRelationships(mainPath).map(({ id, targetPath }) => [id, targetPath]),
  );
  const slidePaths = slideIds.flatMap(
    ({ attributes }) => pathsById.get(attributes['r:id'] ?? '') ?? [],
  );
  if (new Set(slidePaths).size < slideIds.length) return { error: 'damaged' };

  const isCoverLayout = createCoverLayoutTest(pptx);
  const results = slidePaths.map(path => readSlide(pptx, path, isCoverLayout));
  const slides = results.flatMap(({ slide }) => slide ?? []);
  if (slides.length === 0) return { error: 'no-slides' };
  const omissions = OMISSION_KINDS.map(kind => ({
    kind,
    slideNumbers: results.flatMap(({ omittedKinds }, index) =>
      omittedKinds.includes(kind) ? index + 1 : [],
    ),
  }));
  return { slides, omissions: omissions.filter(({ slideNumbers }) => slideNumbers.length > 0) };
}

type LayoutTest = (layoutPath: string) => boolean;

/** The returned function parses each layout once, however many slides use it. */
function createCoverLayoutTest(pptx: OfficePackage): LayoutTest {
  const results = new Map<string, boolean>();
  function isCoverLayout(layoutPath: string): boolean {
    const root = pptx.readXml(layoutPath);
    return (
      root.attributes.type === 'secHead' ||
      findChild(root, 'cSld')?.attributes.name === COVER_LAYOUT_NAME
    );
  }
  return layoutPath => {
    const result = results.get(layoutPath) ?? isCoverLayout(layoutPath);
    results.set(layoutPath, result);
    return result;
  };
}

function readSlide(
  pptx: OfficePackage,
  path: string,
  isCoverLayout: LayoutTest,
): { slide: Slide | null; omittedKinds: OmissionKind[] } {
  const root = pptx.readXml(path);
  if (!isTrue(root.attributes.show ?? 'true'))
    return { slide: null, omittedKinds: ['hiddenSlides'] };

  const relationships = pptx.listRelationships(path);
  const findPaths = (expectedType: string) =>
    relationships.filter(({ type }) => type === expectedType).map(({ targetPath }) => targetPath);
  const noteShapes = findPaths('notesSlide')
    .flatMap(notesPath => readShapes(pptx.readXml(notesPath)))
    .filter(({ placeholderType }) => placeholderType === 'body' || placeholderType === null);
  const omittedKinds = listOmissions(root);
  if (findPaths('comments').length > 0) omittedKinds.push('comments');
  const slide = convertShapes(readShapes(root), findPaths('slideLayout').some(isCoverLayout));
  return { slide: { ...slide, notes: joinShapeTexts(noteShapes) }, omittedKinds };
}

function convertShapes(allShapes: TextShape[], hasCoverLayout: boolean): Slide {
  const shapes = allShapes.filter(({ placeholderType }) => !FOOTER_TYPES.includes(placeholderType));
  const titleShape = shapes.find(({ placeholderType }) => TITLE_TYPES.includes(placeholderType));
  const title = titleShape?.text.replace(/\n+/g, ' ').trim() ?? '';
  const otherShapes = shapes.filter(shape => shape !== titleShape);
  const text = joinShapeTexts(otherShapes);
  if (
    hasCoverLayout ||
    shapes.some(({ placeholderType }) => COVER_TYPES.includes(placeholderType))
  ) {
    return createSlide({ layout: 'title', title, text });
  }
  // PowerPoint's Two Content layout has two body placeholders; Comparison adds a heading to each.
  const bodyShapes = otherShapes.filter(({ placeholderType }) =>
    BODY_TYPES.includes(placeholderType),
  );
  if (bodyShapes.length !== 2 && bodyShapes.length !== 4) return createSlide({ title, text });
  const rightShapes = bodyShapes.slice(bodyShapes.length / 2);
  return createSlide({
    layout: 'twoColumns',
    title,
    text: joinShapeTexts(otherShapes.filter(shape => !rightShapes.includes(shape))),
    rightText: joinShapeTexts(rightShapes),
  });
}

function joinShapeTexts(shapes: readonly TextShape[]): string {
  return joinLines(shapes.map(shape => shape.text));
}
