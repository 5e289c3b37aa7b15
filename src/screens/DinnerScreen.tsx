import { MAX_DINNER_LENGTH } from '@corklight/core/advice/contracts';
import { findFoods } from '@corklight/core/knowledge/foods';
import { COMMON_DISHES } from '@corklight/core/knowledge/tables/commonDishes';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Keyboard } from 'react-native';
import { UnknownDishNote } from '../components/advice/UnknownDishNote';
import { EmptyState } from '../components/common/EmptyState';
import { Row } from '../components/common/Layout';
import { Pill } from '../components/common/Pill';
import { Screen, ScrollContent, Toolbar } from '../components/common/Screen';
import { SearchField } from '../components/common/SearchField';
import { Section } from '../components/common/Section';
import { DinnerAdvice } from '../components/discover/DinnerAdvice';
import { useDebouncedValue } from '../hooks/useDebouncedValue';

export function DinnerScreen() {
  const [text, setText] = useState('');
  const meal = useDebouncedValue(text.trim().slice(0, MAX_DINNER_LENGTH));
  const foods = useMemo(() => findFoods(meal), [meal]);

  function selectDish(dish: string): void {
    Keyboard.dismiss();
    setText(dish);
  }

  return (
    <Screen title="Pair a meal" isScrollable={false}>
      <Toolbar>
        <SearchField label="What are you eating?" value={text} onChangeText={setText} />
      </Toolbar>
      <ScrollContent key={meal}>
        {foods.length > 0 ? (
          <DinnerAdvice name={meal} foods={foods} />
        ) : (
          <>
            {meal !== '' && <UnknownDishNote />}
            <Section title="Common dishes">
              <Row isWrapping style={styles.dishes}>
                {COMMON_DISHES.map(dish => (
                  <Pill key={dish} label={dish} onPress={() => selectDish(dish)} />
                ))}
              </Row>
            </Section>
            {meal === '' && (
              <EmptyState
                scene="dinner"
                title="Start with the food"
                hint="Type a dish or tap one. Mention the sauce: it often decides the wine."
              />
            )}
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  dishes: { rowGap: 0 },
});
