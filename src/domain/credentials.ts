import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
export const RESET_CODE_LENGTH = 8;
/** The most that the server's bcrypt reads. */
const MAX_PASSWORD_BYTES = 72;
const MAX_EMAIL_LENGTH = 254;

const INVALID_EMAIL_MESSAGE = 'Enter an email address, such as name@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, INVALID_EMAIL_MESSAGE);

export const passwordSchema = z
  .string()
  .normalize('NFC')
  .min(1, 'Enter your password.')
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    `That’s too long. Use up to ${MAX_PASSWORD_BYTES} characters, or fewer with accents or emoji.`,
  );

export const newPasswordSchema = z
  .string()
  .refine(
    (password) => [...password.normalize('NFC')].length >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  )
  .pipe(passwordSchema);

/** Accepts the spaces that come with a pasted code. */
export const resetCodeSchema = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), `Enter the ${RESET_CODE_LENGTH}-digit code from the email.`);

export interface Credentials {
  email: string;
  password: string;
}
