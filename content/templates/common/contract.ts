import type { LocalizedText } from '../../../src/domain/forms/localizedText';

export const FINAL_PROVISIONS: LocalizedText = [
  'Final provisions',
  'Schlussbestimmungen',
  'Dispositions finales',
  'Disposizioni finali',
  'Заключительные положения',
  'Završne odredbe',
];
