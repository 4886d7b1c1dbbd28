import { strToU8, zipSync } from 'fflate';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const NAMESPACES = `xmlns="${SCHEMAS}/spreadsheetml/2006/main" xmlns:r="${RELATIONSHIPS}"`;

function createRelationships(targetsByType: Record<string, string>): string {
  const items = Object.entries(targetsByType).map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${items.join('')}</Relationships>`;
}

/**
 * A budget with the table Costs in A1:B3, a named total in D1, an unsupported formula in D2, shared
 * formulas in E2:E3 and an array formula in F2:F3. Every cached result is the wrong value 999.
 */
export const BUDGET_PARTS = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="xml" ContentType="application/xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml"/>
    <Override PartName="/xl/calcChain.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.calcChain+xml"/>
  </Types>`,
  '_rels/.rels': createRelationships({ officeDocument: 'xl/workbook.xml' }),
  'xl/workbook.xml': `<workbook ${NAMESPACES}>
    <sheets><sheet name="Budget" sheetId="1" r:id="rId1"/></sheets>
    <definedNames><definedName name="Total">Budget!$D$1</definedName></definedNames>
  </workbook>`,
  'xl/_rels/workbook.xml.rels': createRelationships({
    worksheet: 'worksheets/sheet1.xml',
    styles: 'styles.xml',
    sharedStrings: 'sharedStrings.xml',
    calcChain: 'calcChain.xml',
  }),
  'xl/calcChain.xml': `<calcChain ${NAMESPACES}><c r="D1" i="1"/></calcChain>`,
  'xl/styles.xml': `<styleSheet ${NAMESPACES}>
    <fonts count="1"><font><name val="Georgia"/></font></fonts>
    <fills count="2"><fill/><fill><patternFill patternType="solid"><fgColor rgb="FFFFEE00"/></patternFill></fill></fills>
    <cellXfs count="2"><xf numFmtId="0" fontId="0" fillId="0"/><xf numFmtId="4" fontId="0" fillId="1"/></cellXfs>
  </styleSheet>`,
  'xl/sharedStrings.xml': `<sst ${NAMESPACES}>
    <si><t>Item</t></si><si><t>Amount</t></si><si><t>Rent</t></si>
    <si><r><rPr><i/></rPr><t>Fo</t></r><r><t>od</t></r></si>
  </sst>`,
  'xl/worksheets/sheet1.xml': `<worksheet ${NAMESPACES}>
    <sheetData>
      <row r="1" ht="40" customHeight="1"><c r="A1" t="s"><v>0</v></c><c r="B1" t="s"><v>1</v></c>
        <c r="D1"><f>SUM(Costs[Amount])</f><v>999</v></c></row>
      <row r="2"><c r="A2" t="s"><v>2</v></c><c r="B2" s="1"><v>1800</v></c>
        <c r="D2"><f>CUBEVALUE("sales",B2)</f><v>999</v></c>
        <c r="E2"><f t="shared" ref="E2:E3" si="0">B2/Total</f><v>999</v></c>
        <c r="F2"><f t="array" ref="F2:F3">$B$2:B3*12</f><v>999</v></c></row>
      <row r="3"><c r="A3" t="s"><v>3</v></c><c r="B3" s="1"><v>600</v></c>
        <c r="E3"><f t="shared" si="0"/><v>999</v></c><c r="F3"><v>999</v></c></row>
    </sheetData>
    <mergeCells count="1"><mergeCell ref="A6:B6"/></mergeCells>
    <conditionalFormatting sqref="B7:B9"><cfRule type="expression" priority="1"><formula>$B7&gt;100</formula></cfRule></conditionalFormatting>
    <dataValidations count="1"><dataValidation type="list" sqref="A6"><formula1>$A$2:$A$3</formula1></dataValidation></dataValidations>
    <drawing r:id="rId1"/><tableParts count="1"><tablePart r:id="rId2"/></tableParts>
  </worksheet>`,
  'xl/worksheets/_rels/sheet1.xml.rels': createRelationships({
    drawing: '../drawings/drawing1.xml',
    table: '../tables/table1.xml',
    comments: '../comments1.xml',
    vmlDrawing: '../drawings/notes.vml',
  }),
  'xl/tables/table1.xml': `<table ${NAMESPACES} id="1" name="Costs" displayName="Costs" ref="A1:B3">
    <autoFilter ref="A1:B3"/>
    <tableColumns count="2"><tableColumn id="1" name="Item"/><tableColumn id="2" name="Amount"/></tableColumns>
  </table>`,
  'xl/comments1.xml': `<comments ${NAMESPACES}><commentList><comment ref="B2" authorId="0"><text><t>Net</t></text></comment></commentList></comments>`,
  'xl/drawings/notes.vml':
    '<xml><v:shape id="note"><br><x:ClientData><x:Row>1</x:Row><x:Column>1</x:Column></x:ClientData></v:shape></xml>',
  'xl/drawings/drawing1.xml': `<xdr:wsDr xmlns:xdr="${SCHEMAS}/drawingml/2006/spreadsheetDrawing"><xdr:twoCellAnchor>
    <xdr:from><xdr:col>3</xdr:col><xdr:row>10</xdr:row></xdr:from><xdr:to><xdr:col>8</xdr:col><xdr:row>20</xdr:row></xdr:to>
  </xdr:twoCellAnchor></xdr:wsDr>`,
  'xl/drawings/_rels/drawing1.xml.rels': createRelationships({ chart: '../charts/chart1.xml' }),
  'xl/charts/chart1.xml': `<c:chartSpace xmlns:c="${SCHEMAS}/drawingml/2006/chart"><c:val><c:numRef>
    <c:f>Budget!$B$2:$B$3</c:f><c:numCache><c:ptCount val="2"/><c:pt idx="0"><c:v>999</c:v></c:pt></c:numCache>
  </c:numRef></c:val></c:chartSpace>`,
};

export function createBudgetXlsx(replacedParts: Record<string, string> = {}): Uint8Array {
  const entries = Object.entries({ ...BUDGET_PARTS, ...replacedParts });
  return zipSync(Object.fromEntries(entries.map(([path, xml]) => [path, strToU8(xml)])));
}
