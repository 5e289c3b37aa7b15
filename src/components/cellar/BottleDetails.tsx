import type { CellarItem } from '@corklight/core/cellar/cellarItems';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBottleActions } from '../../hooks/useBottleActions';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { BottleFacts } from './BottleFacts';
import { MoveSheet } from './MoveSheet';
import { RecordHeading } from './RecordHeading';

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
      footer={<Button label="Drink one" icon="wine" onPress={drinkOne} />}
    >
      <RecordHeading wine={wine} record={bottle} />
      <BottleFacts item={item} />
      {bottle.note !== '' && (
        <Section title="Your note">
          <AppText selectable>{bottle.note}</AppText>
        </Section>
      )}
      <MenuGroup>
        <MenuRow
          icon="information-circle-outline"
          label="About this wine"
          onPress={() => navigation.navigate('Wine', { wineId: wine.id })}
        />
        <MenuRow icon="create-outline" label="Log a tasting" onPress={logTasting} />
        <MenuRow
          icon="albums-outline"
          label="Move to a collection"
          onPress={() => setIsMoveOpen(true)}
        />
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
