import type { LocalizedText } from '../../../src/domain/forms/localizedText';

/** Well-known phrases that recruiters read as hidden criticism, by document language. */
const CODED_PHRASE_PATTERNS = [
  /bemüh|im rahmen (seiner|ihrer) (fähig|möglich)|gesellig|im gro(ss|ß)en und ganzen/i,
  /efforc|efforç|mesure de ses (capacités|moyens)/i,
  /si (è )?sforza|limiti delle sue (capacità|possibilità)/i,
  /\btrie[sd] (hard|to|his|her)\b|best of (his|her) abilit/i,
];

export function getCodedPhraseWarning(text: string): LocalizedText | undefined {
  if (!CODED_PHRASE_PATTERNS.some(pattern => pattern.test(text))) return undefined;
  return [
    'Phrases such as “tried hard” are read as coded criticism. Say plainly what you mean.',
    'Wendungen wie «bemühte sich» gelten als verschlüsselte Kritik. Schreiben Sie klar, was Sie meinen.',
    'Des formules comme « s’est efforcé » passent pour une critique codée. Écrivez clairement ce que vous pensez.',
    'Formule come «si è sforzato» sono lette come critica in codice. Scriva chiaramente ciò che intende.',
    'Обороты вроде «старался» читаются как скрытая критика. Пишите прямо то, что имеете в виду.',
    'Izrazi poput „trudio se“ čitaju se kao prikrivena kritika. Napišite jasno šta mislite.',
  ];
}
