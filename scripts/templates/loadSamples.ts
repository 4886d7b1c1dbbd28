import { readFileSync } from 'node:fs';
import type { DocumentModel } from '../../src/domain/document/DocumentModel';
import type { UnknownValues } from '../../src/domain/forms/condition';
import type { FormInputs } from '../../src/domain/forms/FormDefinition';
import { createInputs } from '../../src/domain/forms/formInputs';
import { type ParsedForm, parseForm } from '../../src/domain/forms/parseForm';
import type { Language } from '../../src/domain/language';
import type { SenderProfile } from '../../src/domain/party';
import { type LoadedTemplate, TEMPLATE_CATALOG } from '../../src/domain/templates/catalog';
import {
  createDocumentModel,
  createTemplateForm,
  generateText,
} from '../../src/domain/templates/generateDocument';

export const SAMPLE_DATE = '2027-01-08';

export const SAMPLE_PROFILE: SenderProfile = {
  name: 'Milica Marjanović',
  street: 'Musterstrasse',
  buildingNumber: '18',
  postalCode: '8004',
  town: 'Zürich',
  countryCode: 'CH',
  email: 'milica@example.com',
  phone: '044 000 00 00',
  iban: 'CH9300762011623852957',
  vatNumber: '',
};

export const TEMPLATE_IDS = TEMPLATE_CATALOG.filter(entry => entry.importTemplate).map(
  entry => entry.id,
);

export interface Sample {
  name: string;
  inputs: FormInputs;
}

/** Reads a template's sample inputs. A later sample holds only its differences from the first. */
export function loadSamples({ id, fields }: LoadedTemplate): Sample[] {
  const json = readFileSync(`scripts/templates/samples/${id}.json`, 'utf8');
  const inputsByName = JSON.parse(json) as Record<string, FormInputs>;
  const [firstInputs] = Object.values(inputsByName);
  const defaults = { today: SAMPLE_DATE, senderProfile: SAMPLE_PROFILE };
  return Object.entries(inputsByName).map(([name, inputs]) => ({
    name,
    inputs: createInputs(fields, defaults, { ...firstInputs, ...inputs }),
  }));
}

/** Returns the inputs of the first sample, with changes. */
export function createSampleInputs(template: LoadedTemplate, changes: FormInputs = {}): FormInputs {
  return { ...loadSamples(template)[0]?.inputs, ...changes };
}

export function parseSample(
  template: LoadedTemplate,
  inputs: FormInputs,
  language: Language = 'en',
): ParsedForm {
  return parseForm(createTemplateForm(template, { language, today: SAMPLE_DATE }), inputs);
}

export function getSampleValues(template: LoadedTemplate, inputs: FormInputs): UnknownValues {
  const { values, issues } = parseSample(template, inputs);
  if (!values)
    throw new Error(`Invalid sample for templateId=${template.id}: ${JSON.stringify(issues)}`);
  return values;
}

export function createSampleDocument(
  template: LoadedTemplate,
  inputs: FormInputs,
  language: Language,
): DocumentModel {
  const values = getSampleValues(template, inputs);
  return createDocumentModel(
    template,
    generateText(template, values, { language, today: SAMPLE_DATE }),
  );
}
