import type { Field, Fields } from './FormDefinition';
import type { FormText } from './localizedText';

export interface FormSection {
  /** The key of the section's first field, whether or not it is visible. */
  key: string;
  title?: FormText;
  entries: [key: string, field: Field][];
}

/** Groups the visible fields under their headings. A section without visible fields is left out. */
export function splitIntoSections(
  fields: Fields,
  isVisible: (key: string) => boolean,
): FormSection[] {
  const sections: FormSection[] = [];
  for (const [key, field] of Object.entries(fields)) {
    const hasOwnSection = (field.kind === 'party' || field.kind === 'group') && isVisible(key);
    const title = hasOwnSection ? field.label : field.section;
    if (title !== undefined || sections.length === 0) sections.push({ key, title, entries: [] });
    if (isVisible(key)) sections.at(-1)?.entries.push([key, field]);
  }
  return sections.filter(section => section.entries.length > 0);
}
