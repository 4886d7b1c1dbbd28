import { EMPTY_PARTY, type Party } from '../party';
import { compilePattern, foldOcrText } from './normalizeOcrText';
import type { LetterText } from './parseLetterText';

const MAX_HEAD_LINE_COUNT = 30;
const MAX_NAME_LENGTH = 80;

const PART_SEPARATOR_PATTERN = /, | [·•|–—-] |(?<=:) /;
const TOWN_PATTERN = /^(?:CH[- ])?([1-9]\d{3}) (\p{Lu}[\p{L}./' -]{1,30}?)(?: \d{1,2})?\.?$/u;
const STREET_PATTERN = /^(\p{L}[\p{L}.' -]+) (\d{1,4} ?[a-zA-Z]?)$/u;
const POST_BOX_PATTERN = compilePattern(/^(postfach|case postale|casella postale)/);
const HONORIFIC_PATTERN =
  /^(?:(?:Gentile|Egregio) )?(?:Herrn?|Frau|Madame|Monsieur|Signora?|Sig\.(?:ra)?)(?: |$)/i;
const DISPATCH_NOTE_PATTERN = compilePattern(
  /^(einschreiben|a-post|(lettre |courrier )?recommandé|raccomandata|p\.p\.|geb\b|geboren|née? le|nat[oa] il|tel\b|www)/,
);
const ADDRESSEE_LABEL = compilePattern(
  /^(an|schuldner(in)?|mieter(in|schaft)?|beschuldigte person|débit(eur|rice)|locataire|prévenue?|debit(ore|rice)|escuss[oa]|conduttore|imputat[oa]) ?:?$/,
);
const SENDER_LABEL = compilePattern(/^(absender(in)?|expéditeur|mittente) ?:?$/);
const LANDLORD_LABEL = compilePattern(
  /^(vermieter(in|schaft)?|eigentümer(in)?|bailleur|propriétaire|locat(ore|rice)) ?:?$/,
);
const AGENCY_PATTERN = compilePattern(
  /verwaltung|bewirtschaftung|treuhand|immobili|régie|gérance|fiduciari|amministrazion/,
);
const THIRD_PARTY_LABEL = compilePattern(
  /^(gläubiger|vertret|créanci|représent|credit(ore|rice)|rappresenta)/,
);

export interface LetterParties {
  sender?: Party;
  addressee?: Party;
  /** Never an agency that merely sent the letter: a challenge must name the landlord. */
  landlord?: Party;
}

/** Reads the Swiss addresses at the top of a letter. */
export function findParties(letter: LetterText): LetterParties {
  const blocks = listAddressBlocks(letter).filter(block => !hasLabel(block, THIRD_PARTY_LABEL));
  const senderBlock = blocks.slice(0, 2).find(block => !isAddresseeBlock(block));
  const addresseeBlock = blocks.find(isAddresseeBlock);
  const isSentByAgency = senderBlock?.some(part => AGENCY_PATTERN.test(foldOcrText(part)));
  const landlordBlock =
    blocks.find(block => hasLabel(block, LANDLORD_LABEL)) ??
    (isSentByAgency ? undefined : senderBlock);
  return {
    landlord: landlordBlock && parseAddress(landlordBlock),
    sender: senderBlock && parseAddress(senderBlock),
    addressee: addresseeBlock && parseAddress(addresseeBlock),
  };
}

/** Returns the parts of each address, from its label or name to its postal code and town. */
function listAddressBlocks({ lines }: LetterText): string[][] {
  const parts = lines
    .slice(0, MAX_HEAD_LINE_COUNT)
    .flatMap(line => line.text.split(PART_SEPARATOR_PATTERN));
  const blocks: string[][] = [];
  let block: string[] = [];
  for (const part of parts) {
    const startsPerson = HONORIFIC_PATTERN.test(part) && !block.every(isLabel);
    if (part === '' || isLabel(part) || startsPerson) block = [];
    if (part !== '' && !DISPATCH_NOTE_PATTERN.test(foldOcrText(part))) block.push(part);
    if (TOWN_PATTERN.test(part)) {
      blocks.push(block);
      block = [];
    }
  }
  return blocks;
}

function hasLabel([firstPart = '']: string[], label: RegExp): boolean {
  return label.test(foldOcrText(firstPart));
}

function isLabel(part: string): boolean {
  const foldedPart = foldOcrText(part);
  return [ADDRESSEE_LABEL, SENDER_LABEL, LANDLORD_LABEL, THIRD_PARTY_LABEL].some(label =>
    label.test(foldedPart),
  );
}

function isAddresseeBlock(block: string[]): boolean {
  return hasLabel(block, ADDRESSEE_LABEL) || HONORIFIC_PATTERN.test(block[0] ?? '');
}

function parseAddress(block: string[]): Party | undefined {
  const parts = block
    .filter(part => !isLabel(part))
    .map(part => part.replace(HONORIFIC_PATTERN, ''))
    .filter(Boolean);
  const [, postalCode = '', town = ''] = TOWN_PATTERN.exec(parts.pop() ?? '') ?? [];
  // The search skips index 0, because a name can end in a number too: "Betreibungsamt Zürich 4".
  const streetIndex = parts.findIndex(
    (part, index) => index > 0 && isStreet(part) && !isBuildingAddress(parts[index + 1] ?? ''),
  );
  const streetLine = parts[streetIndex] ?? '';
  const [, street = streetLine, buildingNumber = ''] = STREET_PATTERN.exec(streetLine) ?? [];
  const name = (streetIndex < 0 ? parts : parts.slice(0, streetIndex)).slice(0, 3).join(', ');
  if (name === '' || name.length > MAX_NAME_LENGTH) return undefined;
  return { ...EMPTY_PARTY, name, street, buildingNumber, postalCode, town };
}

function isStreet(part: string): boolean {
  return STREET_PATTERN.test(part) || POST_BOX_PATTERN.test(foldOcrText(part));
}

function isBuildingAddress(part: string): boolean {
  return STREET_PATTERN.test(part) && !POST_BOX_PATTERN.test(foldOcrText(part));
}
