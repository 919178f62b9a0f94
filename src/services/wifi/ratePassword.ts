// Metro inlines this import, so the list is decompressed at the first check and not at start-up.
import { dictionary } from '@zxcvbn-ts/language-common';
import type { PasswordRating } from '../../types/wifi';

const MIN_OK_LENGTH = 10;
const MIN_STRONG_LENGTH = 14;
const MIN_STRONG_CLASS_COUNT = 3;

function getCharacterClass(character: string) {
  if (character !== character.toUpperCase()) return 'lowerCase';
  if (character !== character.toLowerCase()) return 'upperCase';
  return /\d/.test(character) ? 'digit' : 'symbol';
}

function isCommonPassword(password: string): boolean {
  return dictionary['passwords-common'].includes(password.toLowerCase());
}

export function ratePassword(password: string): PasswordRating {
  const characters = Array.from(password);
  if (characters.length < MIN_OK_LENGTH || isCommonPassword(password)) return 'weak';
  const classCount = new Set(characters.map(getCharacterClass)).size;
  return characters.length >= MIN_STRONG_LENGTH && classCount >= MIN_STRONG_CLASS_COUNT
    ? 'strong'
    : 'ok';
}
