import type { Member } from '../members';

/** Longer words are indexed and searched by this many leading characters. */
const MAX_TERM_LENGTH = 20;

/** Lower-case words without diacritics, so that "zurcher" finds "Zürcher". Grouped digits, "48 213", are one word. */
export function splitSearchWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/(\d)\s(?=\d)/g, '$1')
    .split(/[\s,.'’–-]+/)
    .filter((word) => word !== '')
    .map((word) => [...word].slice(0, MAX_TERM_LENGTH).join(''));
}

function listPrefixes(word: string): string[] {
  const characters = [...word];
  return characters.map((_character, index) => characters.slice(0, index + 1).join(''));
}

/**
 * The `searchTerms` field of a member document: every prefix of every word of the name and the number, the latter
 * also without leading zeros. Firestore has no text search, but finds such a term with `array-contains`.
 */
export function createMemberSearchTerms(member: Pick<Member, 'memberNo' | 'firstName' | 'lastName'>): string[] {
  const { firstName, lastName, memberNo } = member;
  const words = [firstName, lastName, memberNo, memberNo.replace(/^0+/, '')].flatMap(splitSearchWords);
  return [...new Set(words.flatMap(listPrefixes))];
}
