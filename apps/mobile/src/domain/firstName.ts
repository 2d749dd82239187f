import { z } from 'zod';
import { countCharacters, normalizeLine } from './text';

export const MAX_FIRST_NAME_LENGTH = 30;

/** Parses a typed first name. A blank name is no name. */
export const firstNameSchema = z
  .string()
  .transform(normalizeLine)
  .refine(name => countCharacters(name) <= MAX_FIRST_NAME_LENGTH)
  .transform(name => (name === '' ? null : name));
