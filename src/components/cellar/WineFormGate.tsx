import type { User } from '@corklight/core/account';
import { getRecordWine } from '@corklight/core/cellar/wineLookup';
import type { WineSummary } from '@corklight/core/wine';
import type { ReactNode } from 'react';
import { useCellarContents } from '../../hooks/useCellar';
import { useWineSummary } from '../../hooks/useWines';
import { MemberGate } from '../account/MemberGate';
import { MissingState } from '../common/MissingState';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { SkeletonRows } from '../common/Skeleton';

interface WineFormGateProps {
  title: string;
  /** Completes "Sign up to …". */
  purpose: string;
  wineId: string;
  /** Whether the form also opens while the wine's details are unavailable. */
  isWineOptional?: boolean;
  children(member: User, wine: WineSummary): ReactNode;
}

/** Renders a form about `wineId` once there is a member and the wine has loaded. */
export function WineFormGate({
  title,
  purpose,
  wineId,
  isWineOptional,
  children,
}: WineFormGateProps) {
  const wineQuery = useWineSummary(wineId);
  const contents = useCellarContents();
  const wine = wineQuery.data ?? (isWineOptional ? getRecordWine(contents, wineId) : null);
  return (
    <MemberGate kind="form" title={title} purpose={purpose}>
      {member =>
        wine ? (
          children(member, wine)
        ) : (
          <Screen kind="form" title={title}>
            <QueryView query={wineQuery} skeleton={<SkeletonRows rowCount={1} />}>
              {() => <MissingState hint="This wine is no longer available. Choose another." />}
            </QueryView>
          </Screen>
        )
      }
    </MemberGate>
  );
}
