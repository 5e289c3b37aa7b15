import type { User } from '@corklight/core/account';
import { useNavigation } from '@react-navigation/native';
import { useJourney } from '../../hooks/useCellar';
import { useSignOut } from '../../hooks/useSignOut';
import { Column } from '../common/Layout';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { JourneyCard } from './JourneyCard';
import { PalateSection } from './PalateSection';
import { ProfileHeading } from './ProfileHeading';
import { RecentFavorites } from './RecentFavorites';
import { RecentTastings } from './RecentTastings';
import { StatTiles } from './StatTiles';
import { StyleJourney } from './StyleJourney';

export function MemberProfile({ member }: { member: User }) {
  const navigation = useNavigation();
  const journey = useJourney(member);
  const signOut = useSignOut();
  return (
    <>
      <ProfileHeading member={member} tier={journey.tier} />
      <Column gap="sm">
        <JourneyCard {...journey} />
        <StatTiles member={member} />
      </Column>
      <PalateSection />
      <RecentTastings />
      <MenuGroup>
        <MenuRow
          icon="gift-outline"
          label="Rewards"
          onPress={() => navigation.navigate('Rewards')}
        />
        <MenuRow
          icon="time-outline"
          label="Past wines"
          onPress={() => navigation.navigate('PastWines')}
        />
        <MenuRow
          icon="git-compare-outline"
          label="Saved matches"
          onPress={() => navigation.navigate('SavedMatches')}
        />
        <MenuRow
          icon="reader-outline"
          label="Past wine lists"
          onPress={() => navigation.navigate('PastLists')}
        />
        {member.role === 'moderator' && (
          <MenuRow
            icon="shield-checkmark-outline"
            label="Moderation"
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
      </MenuGroup>
      <RecentFavorites />
      <StyleJourney />
      <MenuGroup>
        <MenuRow icon="log-out-outline" label="Sign out" onPress={signOut} />
      </MenuGroup>
    </>
  );
}
