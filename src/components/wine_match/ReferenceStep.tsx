import { useNavigation } from '@react-navigation/native';
import { usePalate } from '../../hooks/usePalate';
import { Button } from '../common/Button';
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
        palate ? (
          <Button
            label="Use my palate instead"
            variant="secondary"
            onPress={() => onSelect(null)}
          />
        ) : (
          <Button
            label="Take the quiz instead"
            variant="secondary"
            onPress={() => navigation.navigate('Quiz')}
          />
        )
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
