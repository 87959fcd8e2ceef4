import { splitWords } from './normalizeText.ts';

/** Normalized French and English words that say nothing about the subject of a question. */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  splitWords(`
    a ai aimerais alors as au aussi autre aux avais avait avec avez avoir avons beaucoup bien bon
    bonjour bonsoir c ca car ce ceci cela ces cet cette chez chose combien comme comment d dans de deja
    depuis des dire dit dites dois doit donc dont du elle elles en encore es est et etait ete etes etre
    eu exactement expliquez faire fais fait faut il ils j je juste l la le les leur leurs lui m ma madame mais me
    meme merci mes moi mon n ne ni nos notre nous on ont ou par parce pas peu peut peuvent peux plait
    plus possible pour pourquoi pouvez puis qu quand que quel quelle quelles quelqu quelque quels
    question qui quoi s sa sais salut savoir se ses si sommes son sont stp suis sur svp t ta te tes toi
    ton tous tout toute toutes tres trop tu un une va vais veut veux vos votre voudrais vous vrai
    vraiment y accord allo docteur tantie pardon oui met vient viens truc lorsque sera serait aurait
    pourrais souvent parfois maintenant aujourd hui pendant explique besoin trouver

    about actually after again also am an and any anything are at be because been being but by can could dey did
    do does doing done exactly explain for from get gets getting go going got had has have having he
    hello her hi him his how i if in into is it its just know like many may mean means much must my
    need no not of ok okay or our out please re really she should so some someone something still tell
    than thank thanks that the their them then there these they thing things this to too true up us
    very want was we were what when where which while who why will with would you your
    during every most likely ever now today sometimes usually always yes dear doctor all since worker find
  `),
);
