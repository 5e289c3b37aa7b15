import type { AdviceWine } from '@corklight/core/advice/adviceWine';
import { judgeWine, type Verdict } from '@corklight/core/advice/judgeWine';
import {
  createMemberModel,
  hasKnownTaste,
  type MemberModel,
} from '@corklight/core/advice/memberModel';
import { createContext, useContext } from 'react';

export const MemberModelContext = createContext(
  createMemberModel({ palate: null, budgetUsd: null, opinions: [] }),
);

/** The model of the member or guest. It is built on the device, so it works offline. */
export function useMemberModel(): MemberModel {
  return useContext(MemberModelContext);
}

/** Null until there is a quiz result, a rating or a favorite to judge by. */
export function useVerdict(wine: AdviceWine): Verdict | null {
  const model = useMemberModel();
  return hasKnownTaste(model) ? judgeWine(model, wine) : null;
}
