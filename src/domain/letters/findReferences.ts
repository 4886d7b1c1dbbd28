import { compilePattern, foldOcrText } from './normalizeOcrText';
import { filterSegments, type LetterText } from './parseLetterText';

const MAX_VALUE_LENGTH = 120;
const MAX_REASONS_LENGTH = 200;
const MAX_LABEL_LENGTH = 40;

/** Upper-case letters and digits with inner punctuation: 270145, ST.2027.114, PE27.001234-ABC. */
const IDENTIFIER_PATTERN =
  /\b(?:(?!N[RO]\b)[A-Z]{2,5}[ .-]?|[A-Z][.-]?)?\d(?:[A-Z\d]|[./'-](?=[A-Z\d])| (?=\d{3}))+/g;
const DATE_PATTERN = /^\d{1,2}\.\d{1,2}\.\d+$|^20\d\d$/;

/** The most specific label first. */
const CASE_NUMBER_LABELS = [
  /betreibung|zahlungsbefehl|poursuite|esecuzione|precetto esecutivo|strafbefehl|ordonnance pénale|decreto d'accusa/,
  /aktenzeichen|akten|dossier|geschäft|verfahren|fall|inkasso|schaden|register|procédure|sinistre|contribuable|incarto|pratica|controllo/,
  /referenz|zeichen|référence|réf|riferimento|rif/,
].map(createIdentifierLabel);
const POLICY_NUMBER_LABEL = createIdentifierLabel(
  /versicherten|policen?|assurée?|assicurat[oa]|polizza/,
);
const CREDITOR_LABEL = compilePattern(
  /^(ursprüngliche\w* )?(gläubiger(in)?|auftraggeber(in)?|créanci(er|ère)|mandante?|credit(ore|rice))( initiale?| originari[oa])? ?(:|$)/,
);
const PREMISES_LABEL = compilePattern(
  /^(mietobjekt|objekt|objet (loué|du bail)|locaux loués|(ente|oggetto) locato) ?(:|$)/,
);
const REASONS_LABEL = compilePattern(
  /^((klare )?begründung|motifs?( précis)?|motiv[oi]|motivazione)( (der|de la|du|dell') ?\w+)? ?(:|$)/,
);

function createIdentifierLabel({ source }: RegExp): RegExp {
  return compilePattern(new RegExp(`\\b(${source})s?[ .-]*(nummer|numéro|nr|no|n°|n)?[ .:]*$`));
}

export function findCaseNumber(letter: LetterText): string | undefined {
  return findIdentifier(letter, CASE_NUMBER_LABELS);
}

export function findPolicyNumber(letter: LetterText): string | undefined {
  return findIdentifier(letter, [POLICY_NUMBER_LABEL]);
}

function findIdentifier({ lines }: LetterText, labels: RegExp[]): string | undefined {
  const candidates = lines
    .flatMap(({ text }) => [...text.matchAll(IDENTIFIER_PATTERN)])
    .filter(
      ([identifier]) =>
        identifier.length > 3 &&
        identifier.length < MAX_VALUE_LENGTH &&
        !DATE_PATTERN.test(identifier),
    )
    .map(match => ({
      identifier: match[0],
      prefix: foldOcrText(
        match.input.slice(Math.max(0, match.index - MAX_LABEL_LENGTH), match.index),
      ),
    }));
  return labels.flatMap(label => candidates.filter(({ prefix }) => label.test(prefix)))[0]
    ?.identifier;
}

/** Returns the creditor's name without the address. */
export function findCreditor(letter: LetterText): string | undefined {
  return findLabelledValue(letter, CREDITOR_LABEL)?.split(', ')[0];
}

export function findPremises(letter: LetterText): string | undefined {
  return findLabelledValue(letter, PREMISES_LABEL);
}

/** Returns the paragraph labelled as the reasons. A reply quotes it, so a long one is omitted, not cut. */
export function findStatedReasons({ lines }: LetterText): string | undefined {
  const labelIndex = lines.findIndex(line => REASONS_LABEL.test(line.foldedText));
  if (labelIndex < 0) return undefined;
  const [paragraph = ''] = lines
    .slice(labelIndex)
    .map(line => line.text)
    .join('\n')
    .split('\n\n');
  const reasons = paragraph
    .replace(/^[^:\n]*:?/, '')
    .replace(/\n/g, ' ')
    .trim();
  return reasons !== '' && reasons.length <= MAX_REASONS_LENGTH ? reasons : undefined;
}

/** Returns the text after a label's colon, or the next line if the label stands alone. */
function findLabelledValue({ lines }: LetterText, label: RegExp): string | undefined {
  const [line] = filterSegments(lines, label);
  if (!line) return undefined;
  const value = line.text.replace(/^[^:]*:? ?/, '') || lines[lines.indexOf(line) + 1]?.text;
  return value?.slice(0, MAX_VALUE_LENGTH) || undefined;
}
