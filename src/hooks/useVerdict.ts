import type { AdviceWine } from '@corklight/core/advice/adviceWine';
import { judgePick, type PickRequest } from '@corklight/core/advice/judgePick';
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
export function useVerdict(wine: AdviceWine, request?: PickRequest): Verdict | null {
  const model = useMemberModel();
  if (!hasKnownTaste(model)) {
    return null;
  }
  return request ? judgePick(model, wine, request) : judgeWine(model, wine);
}
