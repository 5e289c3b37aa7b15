import { createMemberModel } from '@corklight/core/advice/memberModel';
import { useMemo, type ReactNode } from 'react';
import { useOpinions } from '../../hooks/useMemberHistory';
import { useBudget, usePalate } from '../../hooks/usePalate';
import { MemberModelContext } from '../../hooks/useVerdict';

/** Builds one model for all screens, and again after each change to what it learns from. */
export function MemberModelProvider({ children }: { children: ReactNode }) {
  const palate = usePalate();
  const budgetUsd = useBudget();
  const opinions = useOpinions();
  const model = useMemo(
    () => createMemberModel({ palate, budgetUsd, opinions }),
    [palate, budgetUsd, opinions],
  );
  return <MemberModelContext value={model}>{children}</MemberModelContext>;
}
