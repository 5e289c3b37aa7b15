import { MemberGate } from '../components/account/MemberGate';
import { Screen } from '../components/common/Screen';
import { FavoriteList } from '../components/wine/FavoriteList';
import { WineLinkRow } from '../components/wine/WineLinkRow';

export function FavoritesScreen() {
  return (
    <MemberGate title="Favorites" purpose="save favorites">
      {() => (
        <Screen title="Favorites" isScrollable={false}>
          <FavoriteList renderWine={wine => <WineLinkRow wine={wine} />} />
        </Screen>
      )}
    </MemberGate>
  );
}
