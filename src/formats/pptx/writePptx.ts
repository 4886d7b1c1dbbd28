import { fromByteArray } from 'base64-js';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import PptxGenJS from 'pptxgenjs';
import { toPrintableString } from '../../domain/document/richText';
import { type Language, PROOFING_LOCALES } from '../../domain/language';
import { layOutSlideText, type TextLayout } from '../../domain/presentation/layOutText';
import { getPresentationText, type Presentation } from '../../domain/presentation/Presentation';
import {
  BULLET_INDENT,
  fitFrame,
  type Frame,
  FRAMES,
  PARAGRAPH_GAP_FACTOR,
  scaleFrame,
  SLIDE_NUMBER_FONT_SIZE,
} from '../../domain/presentation/slideGeometry';
import {
  createMaster,
  getMasterName,
  MASTER_NAMES,
  type SlideMaster,
  type TextPlaceholder,
} from '../../domain/presentation/slideMasters';
import { THEMES } from '../../domain/presentation/themes';
import { detectLanguage } from '../../domain/text/detectLanguage';

const POINTS_PER_INCH = 72;
const IMAGE_PLACEHOLDER_NAME = 'image';
const LANGUAGE_SAMPLE_LENGTH = 2_000;

export interface WriteOptions {
  title: string;
  /** Returns the JPEG that a slide's image names. */
  readImage: (fileName: string) => Promise<Uint8Array>;
}

export async function writePptx(
  presentation: Presentation,
  { title, readImage }: WriteOptions,
): Promise<Uint8Array> {
  const { themeId, slides } = presentation;
  const language = detectLanguage(
    getPresentationText(presentation).slice(0, LANGUAGE_SAMPLE_LENGTH),
    'de',
  );
  const pptx = new PptxGenJS();
  pptx.layout = 'LAYOUT_WIDE';
  pptx.theme = { headFontFace: THEMES[themeId].titleFontFamily, bodyFontFace: 'Arial' };
  pptx.title = toPrintableString(title);
  // These properties default to the library's name.
  pptx.author = '';
  pptx.company = '';
  pptx.subject = '';
  for (const name of MASTER_NAMES)
    pptx.defineSlideMaster(convertMaster(createMaster(name, themeId)));

  for (const slide of slides) {
    const { name, imageBounds } = createMaster(getMasterName(slide), themeId);
    const pptxSlide = pptx.addSlide({ masterName: name });
    for (const layout of layOutSlideText(slide, themeId)) {
      const paragraphs = convertText(layout, language);
      if (paragraphs.length > 0)
        pptxSlide.addText(paragraphs, { placeholder: layout.placeholder.field });
    }
    if (imageBounds && slide.image) {
      pptxSlide.addImage({
        ...convertFrame(fitFrame(imageBounds, slide.image.aspectRatio)),
        placeholder: IMAGE_PLACEHOLDER_NAME,
        // embedImages replaces this file name with the image.
        data: `image/jpeg;base64,${fromByteArray(strToU8(slide.image.fileName))}`,
        altText: toPrintableString(slide.title),
      });
    }
    pptxSlide.addNotes(toPrintableString(slide.notes));
  }
  // The declared result is the union of every outputType.
  const bytes = (await pptx.write({ outputType: 'uint8array' })) as Uint8Array;
  return slides.some(slide => slide.image) ? embedImages(bytes, readImage) : bytes;
}

/**
 * Replaces each media part, which holds a file name, with that file. PptxGenJS accepts image data
 * only as base64, whose encoding and decoding would dominate the export time without a JIT.
 */
async function embedImages(
  bytes: Uint8Array,
  readImage: WriteOptions['readImage'],
): Promise<Uint8Array> {
  const parts = unzipSync(bytes, { filter: entry => !entry.name.endsWith('/') });
  const imageParts: Record<string, Uint8Array> = {};
  for (const [path, content] of Object.entries(parts)) {
    if (path.startsWith('ppt/media/')) imageParts[path] = await readImage(strFromU8(content));
  }
  return zipSync({ ...parts, ...imageParts }, { level: 0 });
}

function convertFrame(frame: Frame) {
  const { left, top, width, height } = scaleFrame(frame, 1 / POINTS_PER_INCH);
  return { x: left, y: top, w: width, h: height };
}

function convertMaster(master: SlideMaster): PptxGenJS.SlideMasterProps {
  const { name, style, placeholders, imageBounds, hasSlideNumber } = master;
  // A master accepts an ellipse only as the shape of a text object.
  const decorations = style.decorations.map(({ frame, color, isCircle }) => {
    const options: PptxGenJS.TextPropsOptions = {
      ...convertFrame(frame),
      shape: isCircle ? 'ellipse' : 'rect',
      fill: { color },
    };
    return { text: { text: '', options } };
  });
  const placeholderOptions = placeholders.map(convertPlaceholder);
  if (imageBounds) {
    placeholderOptions.push({
      ...convertFrame(imageBounds),
      name: IMAGE_PLACEHOLDER_NAME,
      type: 'pic',
    });
  }
  const slideNumber: PptxGenJS.SlideNumberProps = {
    ...convertFrame(FRAMES.slideNumber),
    fontSize: SLIDE_NUMBER_FONT_SIZE,
    color: style.textColor,
    align: 'right',
    margin: 0,
  };
  return {
    title: name,
    background: { color: style.backgroundColor },
    objects: [
      ...decorations,
      ...placeholderOptions.map(options => ({ placeholder: { options, text: '' } })),
    ],
    slideNumber: hasSlideNumber ? slideNumber : undefined,
  };
}

function convertPlaceholder(placeholder: TextPlaceholder): PptxGenJS.PlaceholderProps {
  return {
    ...convertFrame(placeholder.frame),
    name: placeholder.field,
    type: placeholder.field === 'title' ? 'title' : 'body',
    fontFace: placeholder.fontFamily,
    fontSize: placeholder.maxFontSize,
    color: placeholder.color,
    bold: placeholder.isBold,
    align: placeholder.alignment,
    valign: placeholder.verticalAlignment,
    margin: 0,
  };
}

function convertText(
  { paragraphs, fontSize }: TextLayout,
  language: Language,
): PptxGenJS.TextProps[] {
  return paragraphs.map((paragraph, index) => ({
    text: paragraph.text,
    options: {
      fontSize,
      lang: PROOFING_LOCALES[language],
      bullet: paragraph.hasBullet && { indent: BULLET_INDENT },
      indentLevel: paragraph.level,
      paraSpaceBefore: index === 0 ? 0 : fontSize * PARAGRAPH_GAP_FACTOR,
      breakLine: true,
    },
  }));
}
