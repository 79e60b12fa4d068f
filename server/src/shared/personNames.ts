// Compares names that different people typed for one person, such as a parent and a front desk.
import { foldText } from './foldText.js';

// A first name can have several words, as in "Abdel Rahman", "عبد الله" and "Nour El Din".
const FIRST_NAME =
  /^((abd([aeu]l)?|abo?u|[ae]l|عبد|ابو) )*\S+( (([ae]l ?)?d(in|een)|allah|الدين|الله)(?= |$))?/;

function listNameWords(name: string): string[] {
  return foldText(name).match(/[\p{L}\p{N}]+/gu) ?? [];
}

function getFirstNameKey(name: string): string {
  const firstName = FIRST_NAME.exec(listNameWords(name).join(' '))?.[0] ?? name;
  return firstName.replaceAll(' ', '');
}

export function haveSameFirstName(name: string, otherName: string): boolean {
  return getFirstNameKey(name) === getFirstNameKey(otherName);
}

/** Returns true for two spellings of a name, and for a name and its short form, such as "Omar Ahmed Hassan" and "Omar Hassan". */
export function isSameName(name: string, otherName: string): boolean {
  const words = listNameWords(name);
  const otherWords = listNameWords(otherName);
  return (
    haveSameFirstName(name, otherName) &&
    (words.join('') === otherWords.join('') ||
      words.every(word => otherWords.includes(word)) ||
      otherWords.every(word => words.includes(word)))
  );
}
