import { AppError } from '@corklight/core/errors';
import { perkInputSchema, type PerkInput, type SavePerkRequest } from '@corklight/core/moderation';
import { formatCount } from '@corklight/core/text';
import pick from 'lodash/pick';

const FIELDS = perkInputSchema.keyof().options;

function describeFields(perk: PerkInput): Record<keyof PerkInput, string> {
  return {
    title: `renamed it “${perk.title}”`,
    description: `changed its description to “${perk.description}”`,
    cost: `set its cost to ${formatCount(perk.cost, 'token')}`,
    limitPerMember: `set its limit to ${perk.limitPerMember}`,
    active: `switched it ${perk.active ? 'on' : 'off'}`,
  };
}

/** A three-way merge of `request` and `stored`, with `request.original` as the common base. */
export function mergePerkChanges(stored: PerkInput | null, request: SavePerkRequest): PerkInput {
  const { original, overwritesConflicts } = request;
  if (!stored || !original) {
    return pick(request, FIELDS);
  }
  const changedFields = FIELDS.filter(field => request[field] !== original[field]);
  const conflicts = changedFields
    .filter(field => stored[field] !== original[field] && stored[field] !== request[field])
    .map(field => describeFields(stored)[field]);
  if (conflicts.length > 0 && !overwritesConflicts) {
    throw new AppError(
      'failed-precondition',
      `Since you opened this perk, another moderator ${conflicts.join(' and ')}.`,
    );
  }
  return { ...pick(stored, FIELDS), ...pick(request, changedFields) };
}
