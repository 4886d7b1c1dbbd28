import { degrees, drawObject, PDFDocument, PDFHexString, PDFName } from '@cantoo/pdf-lib';
import {
  containsTextAnywhere,
  createPdfServices,
  createTextPdf,
  importAndOpenPdf,
  unwrapResult,
} from '../../../../test/support/pdfFixtures';
import { readPdfPageTexts, readPdfText } from '../../../../test/support/readPdfText';
import type { PdfServices } from '../../../common/pdf/pageImages';
import type { FormValues } from '../../../domain/pdf/formFields';
import { listPlannedPages, type PlannedPage } from '../../../domain/pdf/pagePlan';
import { createSignature } from '../../../domain/pdf/stamps';
import { createArrangedCopy, createFilledCopy, createSignedCopy } from './editPdf';
import { readPdfLines } from './readPdfPages';

let services: PdfServices;

beforeEach(async () => {
  services = await createPdfServices();
});

function addFields(pdf: PDFDocument): void {
  const form = pdf.getForm();
  const page = pdf.getPage(0);
  const name = form.createTextField('name');
  name.setText('Previous');
  name.addToPage(page, { x: 100, y: 600, width: 200, height: 20 });
  form.createCheckBox('consent').addToPage(page, { x: 100, y: 560, width: 14, height: 14 });
  const role = form.createRadioGroup('role');
  role.addOptionToPage('tenant', page, { x: 100, y: 520, width: 14, height: 14 });
  role.addOptionToPage('landlord', page, { x: 140, y: 520, width: 14, height: 14 });
  const canton = form.createDropdown('canton');
  canton.addToPage(page, { x: 100, y: 480, width: 200, height: 20 });
  canton.acroField.setOptions([
    { value: PDFHexString.fromText('ZH'), display: PDFHexString.fromText('Zürich') },
  ]);
}

describe('createFilledCopy', () => {
  async function fillFields(values: FormValues) {
    return createFilledCopy(
      services,
      await importAndOpenPdf(services, await createTextPdf(['Form'], addFields)),
      values,
    );
  }

  async function openFilledCopy(values: FormValues) {
    return importAndOpenPdf(services, unwrapResult(await fillFields(values)).bytes);
  }

  test('stores a value in each kind of field', async () => {
    const values = { name: 'Ana', consent: true, role: ['landlord'], canton: ['ZH'] };
    const { fields } = await openFilledCopy(values);
    expect(Object.fromEntries(fields.map(field => [field.name, field.value]))).toEqual(values);
  });

  test('shows Serbian and Cyrillic letters to an independent reader', async () => {
    const { renderPath } = await openFilledCopy({ name: 'Marjanović Договор' });
    expect(await readPdfText(await services.fileSystem.readBytes(renderPath))).toContain(
      'Marjanović Договор',
    );
  });

  test('shows the label of a selected option, not its export value', async () => {
    expect(unwrapResult(await fillFields({ canton: ['ZH'] })).pageTexts[0]).toContain('Zürich');
  });

  test('shrinks a long text to the width of its field', async () => {
    const pdf = await openFilledCopy({
      name: 'Liegenschaftsverwaltung Muster und Partner Aktiengesellschaft',
    });
    const box = (await readPdfLines(services.fileSystem, pdf))
      .flat(2)
      .find(word => word.text === 'Aktiengesellschaft')?.box;
    expect(box && (box.x + box.width) * 595).toBeLessThan(301);
  });

  test('keeps a text inside a field that is lower than its font', async () => {
    const bytes = await createTextPdf(['Form'], pdf => {
      const field = pdf.getForm().createTextField('name');
      field.addToPage(pdf.getPage(0), { x: 100, y: 600, width: 200, height: 4 });
      field.setFontSize(12);
      field.acroField.getWidgets()[0]?.setDefaultAppearance('/Helvetica 12 Tf');
    });
    const copy = await createFilledCopy(services, await importAndOpenPdf(services, bytes), {
      name: 'Ana',
    });
    const pdf = await importAndOpenPdf(services, unwrapResult(copy).bytes);
    const word = (await readPdfLines(services.fileSystem, pdf))
      .flat(2)
      .find(({ text }) => text === 'Ana');
    expect(word?.box.height).toBeLessThan(pdf.fields[0]?.widgets[0]?.box.height ?? 0);
  });

  test('keeps no trace of a replaced value', async () => {
    expect(
      await containsTextAnywhere(unwrapResult(await fillFields({ name: '' })).bytes, 'Previous'),
    ).toBe(false);
  });

  test('names the characters that the font lacks', async () => {
    expect(await fillFields({ name: 'Li 李' })).toEqual({
      error: 'unsupported-characters',
      characters: '李',
    });
  });
});

describe('createSignedCopy', () => {
  test.each([0, 90, 180, 270])(
    'draws at the chosen position of a cropped page rotated by %i degrees',
    async angle => {
      const bytes = await createTextPdf([' '], pdf => {
        pdf.getPage(0).setCropBox(80, 300, 400, 400);
        pdf.getPage(0).setRotation(degrees(angle));
      });
      const signature = createSignature([
        [
          { x: 0, y: 0 },
          { x: 10, y: 0 },
        ],
      ]);
      const stamp = {
        type: 'signature',
        signature,
        pageIndex: 0,
        center: { x: 0.25, y: 0.75 },
        height: 40,
      } as const;
      const copy = unwrapResult(
        await createSignedCopy(services, await importAndOpenPdf(services, bytes), [stamp]),
      );

      const { path } = await importAndOpenPdf(services, copy.bytes);
      const image = await services.pdfRenderer.renderPage({
        path,
        pageIndex: 0,
        width: 400,
        height: 400,
        masks: [],
      });
      // 30 pixels right of the centre is ink only if the stroke is horizontal.
      const { data } = await services.imageProcessor.readPixels(image.path, {
        x: 130,
        y: 300,
        width: 1,
        height: 1,
      });
      expect(data[0]).toBeLessThan(80);
    },
  );
});

describe('createArrangedCopy', () => {
  async function arrangeFiles(files: Uint8Array[], plan: PlannedPage[]) {
    const sources = [];
    for (const bytes of files) sources.push(await importAndOpenPdf(services, bytes));
    return unwrapResult(await createArrangedCopy(services, sources, plan));
  }

  test('orders the pages of two files and their texts by the plan', async () => {
    const plan = [...listPlannedPages(0, 2), ...listPlannedPages(1, 1)].reverse();
    const copy = await arrangeFiles(
      [await createTextPdf(['One', 'Two']), await createTextPdf(['Annex'])],
      plan,
    );
    expect(await readPdfPageTexts(copy.bytes)).toEqual(['Annex', 'Two', 'One']);
    expect(copy.pageTexts).toEqual(['Annex', 'Two', 'One']);
  });

  test('adds a rotation to the one that a page inherits', async () => {
    const bytes = await createTextPdf(['One'], pdf =>
      pdf.catalog.Pages().set(PDFName.Rotate, pdf.context.obj(270)),
    );
    const copy = await arrangeFiles(
      [bytes],
      [{ sourceIndex: 0, pageIndex: 0, rotationDegrees: 180 }],
    );
    expect((await PDFDocument.load(copy.bytes)).getPage(0).getRotation().angle).toBe(90);
  });

  test('keeps the form of a reordered file', async () => {
    const copy = await arrangeFiles(
      [await createTextPdf(['Form', 'Terms'], addFields)],
      listPlannedPages(0, 2).reverse(),
    );
    expect((await importAndOpenPdf(services, copy.bytes)).fields[0]).toMatchObject({
      value: 'Previous',
      widgets: [{ pageIndex: 1 }],
    });
  });

  test('shows the field values of an appended file', async () => {
    const files = [await createTextPdf(['Letter']), await createTextPdf(['Form'], addFields)];
    expect(await readPdfText((await arrangeFiles(files, listPlannedPages(1, 1))).bytes)).toContain(
      'Previous',
    );
  });

  test.each(['Salary', 'Previous', 'SharedObject'])(
    'removes "%s" with its deleted page',
    async text => {
      const bytes = await createTextPdf(['Salary', 'Terms'], pdf => {
        addFields(pdf);
        const [deletedPage, keptPage] = [pdf.getPage(0), pdf.getPage(1)];
        const form = pdf.context.register(
          pdf.context.stream('% SharedObject', { Subtype: 'Form', BBox: [0, 0, 1, 1] }),
        );
        deletedPage.pushOperators(drawObject(deletedPage.node.newXObject('Shared', form)));
        keptPage.node
          .Resources()
          ?.set(
            PDFName.XObject,
            pdf.context.register(deletedPage.node.normalizedEntries().XObject),
          );
        keptPage.node.addAnnot(
          pdf.context.register(
            pdf.context.obj({
              Subtype: 'Link',
              Rect: [0, 0, 9, 9],
              Dest: [deletedPage.ref, 'Fit'],
            }),
          ),
        );
      });
      const copy = await arrangeFiles([bytes], listPlannedPages(0, 2).slice(1));
      expect([
        await containsTextAnywhere(bytes, text),
        await containsTextAnywhere(copy.bytes, text),
      ]).toEqual([true, false]);
    },
  );
});
