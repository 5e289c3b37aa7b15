import type { CellarItem } from '@corklight/core/cellar/cellarItems';
import { getWineStyle } from '@corklight/core/knowledge/resolveStyle';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBottleActions } from '../../hooks/useBottleActions';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { BottleFacts } from './BottleFacts';
import { DrinkWindowCard } from './DrinkStatus';
import { MoveSheet } from './MoveSheet';
import { RecordHeading } from './RecordHeading';
import { SingleTapButton } from './SingleTapButton';
import { WineHistory } from './WineHistory';
import { WineMenuRows } from './WineMenuRows';

export function BottleDetails({ item }: { item: CellarItem }) {
  const navigation = useNavigation();
  const [isMoveOpen, setIsMoveOpen] = useState(false);
  const { drinkOne, deleteBottle, logTasting } = useBottleActions(item);
  const { bottle, wine } = item;
  return (
    <Screen
      title="Bottle"
      action={
        <IconButton
          label="Edit bottle"
          icon="pencil"
          size={20}
          onPress={() =>
            navigation.navigate('BottleForm', { wineId: wine.id, bottleId: bottle.id })
          }
        />
      }
      footer={<SingleTapButton label="Drink one" icon="wine" onPress={drinkOne} />}
    >
      <RecordHeading userId={bottle.userId} wine={wine} record={bottle} />
      <DrinkWindowCard window={item.window} styleName={getWineStyle(wine).name} />
      <BottleFacts item={item} />
      {bottle.note !== '' && (
        <Section title="Your note">
          <AppText selectable>{bottle.note}</AppText>
        </Section>
      )}
      <WineHistory wine={wine} />
      <MenuGroup>
        <MenuRow icon="create-outline" label="Log a tasting" onPress={logTasting} />
        <MenuRow
          icon="albums-outline"
          label="Move to a collection"
          onPress={() => setIsMoveOpen(true)}
        />
        <WineMenuRows table="cellarBottles" recordId={bottle.id} wineId={wine.id} />
        <MenuRow
          icon="trash-outline"
          label="Delete from cellar"
          isDestructive
          onPress={deleteBottle}
        />
      </MenuGroup>
      {isMoveOpen && (
        <MoveSheet
          item={item}
          onClose={() => setIsMoveOpen(false)}
          onMovedAll={navigation.goBack}
        />
      )}
    </Screen>
  );
}
