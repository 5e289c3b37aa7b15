import { PALATE_STYLES } from '@corklight/core/quiz/palateStyles';
import { useNavigation } from '@react-navigation/native';
import { usePalate } from '../../hooks/usePalate';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { Screen, Toolbar } from '../common/Screen';
import { FavoriteList } from '../wine/FavoriteList';
import { WineRow } from '../wine/WineRow';
import { StepHeading } from './StepHeading';

/** `onSelect` receives null for the palate. */
export function ReferenceStep({ onSelect }: { onSelect(favoriteWineId: string | null): void }) {
  const navigation = useNavigation();
  const palate = usePalate();
  return (
    <Screen
      title="Wine Match"
      isScrollable={false}
      footer={
        <MenuGroup>
          <MenuRow
            icon="sparkles-outline"
            label="Use my palate instead"
            detail={palate ? PALATE_STYLES[palate.wineType].label : 'Take the quiz first'}
            onPress={() => (palate ? onSelect(null) : navigation.navigate('Quiz'))}
          />
        </MenuGroup>
      }
    >
      <Toolbar>
        <StepHeading stepNumber={1} title="Pick a wine you love" isActive />
      </Toolbar>
      <FavoriteList
        renderWine={wine => <WineRow wine={wine} onPress={() => onSelect(wine.id)} />}
      />
    </Screen>
  );
}
