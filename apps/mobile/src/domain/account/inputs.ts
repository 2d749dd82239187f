import { z } from 'zod';
import { countCharacters, normalizeLine } from '../text';

export const CODE_LENGTH = 6;
export const DISPLAY_NAME_LENGTH = { min: 3, max: 20 };

const MAX_EMAIL_LENGTH = 254;
/** Admits every script. The server applies the exact rules. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export const emailSchema = z
  .string()
  .transform(text => normalizeLine(text).normalize('NFKC').toLowerCase())
  .pipe(z.string().max(MAX_EMAIL_LENGTH).regex(EMAIL_PATTERN));

/** Returns the first `CODE_LENGTH` digits of typed or pasted `text`, as ASCII. */
export function normalizeCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export const codeSchema = z.string().length(CODE_LENGTH);

export const displayNameSchema = z
  .string()
  .transform(normalizeLine)
  .refine(name => {
    const length = countCharacters(name);
    return length >= DISPLAY_NAME_LENGTH.min && length <= DISPLAY_NAME_LENGTH.max;
  });
