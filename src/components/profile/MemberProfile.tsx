import type { User } from '@corklight/core/account';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useJourney } from '../../hooks/useCellar';
import { useSignOut } from '../../hooks/useSignOut';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { TierBadge } from '../wine/WineBadges';
import { JourneyCard } from './JourneyCard';
import { PalateSection } from './PalateSection';
import { RecentFavorites } from './RecentFavorites';
import { RecentTastings } from './RecentTastings';
import { StatTiles } from './StatTiles';
import { StyleJourney } from './StyleJourney';
import { TierMedal } from './TierMedal';

export function MemberProfile({ member }: { member: User }) {
  const navigation = useNavigation();
  const journey = useJourney(member);
  const signOut = useSignOut();
  return (
    <>
      <Row gap="lg">
        <TierMedal tier={journey.tier} size={72} />
        <Column isFlexible gap="xs">
          <AppText variant="title" numberOfLines={2}>
            {member.displayName}
          </AppText>
          <Row isWrapping>
            <TierBadge tier={journey.tier} />
            <AppText variant="small">Joined {format(member.createdAt, 'MMM yyyy')}</AppText>
          </Row>
        </Column>
      </Row>
      <Column gap="sm">
        <JourneyCard {...journey} />
        <StatTiles member={member} />
      </Column>
      <PalateSection />
      <StyleJourney />
      <RecentTastings />
      <RecentFavorites />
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
      <MenuGroup>
        <MenuRow icon="log-out-outline" label="Sign out" onPress={signOut} />
      </MenuGroup>
    </>
  );
}
