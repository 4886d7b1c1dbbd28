import type { Language } from '../language';

/** Function words, separated by white space. German includes common Swiss German spellings. */
export const STOP_WORDS: Record<Language, string> = {
  de: `aber alle als also am an auch auf aus bei beim bin bis bitte da damit dann darf das dass dem den
    denn der des die dies diese diesem diesen dieser dieses doch du durch dürfen eigentlich ein eine
    einem einen einer eines einfach er es etwas für gibt gilt habe haben hallo hat hatte ich ihm ihn
    ihr ihre im in ins ist ja jetzt kann kein keine keinen können machen mal man mein meine meinem
    meinen meiner meines mich mir mit muss müssen nach nicht noch nun nur ob oder schon sehr sein
    seine seit sich sie sind so soll tun über um und uns unser unsere vom von viel viele war warum was weil
    welche welchen welcher welches wenn wer werde werden wie will wir wird wo wurde zu zum zur
    au bi cha chan chani chli dörf gsi ha han hani hät het isch mi mim min mini minere mis mues
    muess nid nöd nüt öppis scho uf vo wott`,
  en: `a about after am an and any are as at be because been being but by can cannot could did do does
    for from get got had has have he hello her him his how i if in into is it its just me much must
    my not now of on or our please she should so some still than that the their them then there
    they this to us want wants was we were what when where which who why will with would you your`,
  fr: `à ai alors au aux avec avoir bonjour c ça ce cela ces cet cette comme comment d dans de depuis des
    dois doit donc du elle en est et été être faire fait faut il ils j je l la le les leur lui m ma
    mais me mes moi mon n ne nos notre nous on ont ou par pas peut peux pour pourquoi puis qu quand
    que quel quelle quelles quels qui quoi s sa se ses si son sont suis sur t un une veut veux vos
    votre vous y`,
  it: `a abbiamo ad adesso agli ai al all alla alle anche buongiorno c che chi ci come con cosa da
    dal dall dalla degli dei del dell della delle dello deve devo di devono dobbiamo dopo dove e ed essere fa fare già
    gli ha hanno ho i il in io l la le lei lo lui ma me mi mia mie miei mio ne nei nel nell nella
    noi non o per perché posso possono può qual quale quali quando quanto questa questo se si siamo sono
    stata stato su sua sul sulla suo un una uno viene voglio vuole`,
  ru: `а бы был была были было быть в во вот вы где да делать для до его ее если есть еще же за
    здравствуйте и из или их к как какая какие какой когда кто ли меня мне могу могут моего моей
    может можно мое мои мой мою моя мы на надо нам нас не но нужно о об он она они от по почему при
    с со так теперь то у уже хочет хочу что чтобы это я`,
  'sr-Latn': `a ako ali bi bih bila bilo bio biti će ću da do dok ga gde hoće hoću i ih ili ima
    imam iz ja je jer još kad kada kako kao ko kod koja koje koji koliko li me meni mi mogu moj moja
    moje mojoj moju mom mora moram može mu na nam nas ne nego nije nisam nismo nisu o od on ona oni pa po posle
    s sa sad sada sam se sme smem smo su sve šta što taj to treba u uz već za zašto zbog zdravo`,
};
