import { string } from 'yup';

export const MIN_PASSWORD_LENGTH = 6;

/** Counts code points after composition, so an emoji or an accented letter is one character. */
export const vaultPasswordSchema = string()
  .defined()
  .test(
    'minLength',
    `password must have at least ${MIN_PASSWORD_LENGTH} characters`,
    password => [...password.normalize('NFC')].length >= MIN_PASSWORD_LENGTH,
  );

export function findPasswordError(password: string, confirmation: string) {
  if (!vaultPasswordSchema.isValidSync(password)) return 'tooShort';
  return password.normalize('NFKC') === confirmation.normalize('NFKC') ? null : 'mismatch';
}
