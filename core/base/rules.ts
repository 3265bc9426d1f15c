import { z } from 'zod';

import { UserError } from './errors';

// A flag, or any other sign with its accents, skin tone and joined emoji. Hermes has no Intl.Segmenter.
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D[^]?)*/gu;

/** A text's characters as a reader would count them. */
export const charactersOf = (text: string): string[] => text.match(CHARACTER) ?? [];

/** A text of at most `limit` characters. With `whenEmpty`, it is required. */
export function textRule(limit: number, whenEmpty?: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(whenEmpty ? 1 : 0, whenEmpty)
    .refine((text) => charactersOf(text).length <= limit, `Keep it to ${limit} characters.`);
}

/** Applies a form's own rule where the record is written, so that no caller can get around it. */
export function checked<Output>(rule: z.ZodType<Output>, input: unknown): Output {
  const result = rule.safeParse(input);
  if (!result.success) throw new UserError(result.error.issues[0].message);
  return result.data;
}
