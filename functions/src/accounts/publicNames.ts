import { displayNameSchema } from '@corklight/core/account';
import { AppError } from '@corklight/core/errors';
import { normalizeText } from '@corklight/core/text';
import once from 'lodash/once';
import {
  parseRawPattern,
  RegExpMatcher,
  resolveConfusablesTransformer,
  resolveLeetSpeakTransformer,
  toAsciiLowerCaseTransformer,
} from 'obscenity';
import { findObjectionableWord } from '../platform/contentFilter';
import { readDisplayNames } from '../platform/users';

/** In the library's syntax: `?` is any character, and `|` a word boundary. */
const RESERVED_PATTERNS = [
  'cork??ght',
  'moderator',
  'administrator',
  'formermember',
  '|admin|',
  '|staff|',
  '|support|',
];
const FALLBACK_NAME = 'Member';

const getReservedNameMatcher = once(
  () =>
    new RegExpMatcher({
      blacklistedTerms: RESERVED_PATTERNS.map((source, id) => ({
        id,
        pattern: parseRawPattern(source),
      })),
      blacklistMatcherTransformers: [
        resolveConfusablesTransformer(),
        resolveLeetSpeakTransformer(),
        toAsciiLowerCaseTransformer(),
      ],
    }),
);

/** Normalizing drops the symbols of "@dmin", and joining the word boundaries of "Admin Team". */
function isReservedName(name: string): boolean {
  const normalizedName = normalizeText(name);
  return [name, normalizedName, normalizedName.replaceAll(' ', '')].some(variant =>
    getReservedNameMatcher().hasMatch(variant),
  );
}

/** Returns the message for a name that cannot be shown publicly, or null. */
export function findNameError(name: string): string | null {
  const { error } = displayNameSchema.safeParse(name);
  if (error) {
    return error.issues[0].message;
  }
  if (isReservedName(name)) {
    return 'That name is reserved. Please choose another.';
  }
  return (
    findObjectionableWord(name) && 'That name breaks the community rules. Please choose another.'
  );
}

export function assertNameAllowed(name: string): void {
  const message = findNameError(name);
  if (message) {
    throw new AppError('invalid-argument', message);
  }
}

/** The security rules cannot run the content filter, so a stored name is checked before it is shown. */
export async function readPublicNames(userIds: string[]): Promise<Map<string, string>> {
  const names = await readDisplayNames(userIds);
  return new Map([...names].map(([id, name]) => [id, findNameError(name) ? FALLBACK_NAME : name]));
}
