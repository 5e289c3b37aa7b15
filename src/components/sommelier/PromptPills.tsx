import { COMMON_DISHES } from '@corklight/core/knowledge/tables/commonDishes';
import { useState } from 'react';
import { Carousel } from '../common/Carousel';
import { Pill } from '../common/Pill';

interface PromptPillsProps {
  prompts: string[];
  onSend(text: string): void;
}

/** Suggested questions. The second pill swaps them for common dishes. */
export function PromptPills({ prompts, onSend }: PromptPillsProps) {
  const [isChoosingDish, setIsChoosingDish] = useState(false);
  if (isChoosingDish) {
    return (
      <Carousel key="dishes">
        <Pill label="Questions" icon="chevron-back" onPress={() => setIsChoosingDish(false)} />
        {COMMON_DISHES.map(dish => (
          <Pill
            key={dish}
            label={dish}
            onPress={() => onSend(`What goes with ${dish.toLowerCase()}?`)}
          />
        ))}
      </Carousel>
    );
  }
  const [firstPill, ...otherPills] = prompts.map(prompt => (
    <Pill key={prompt} label={prompt} onPress={() => onSend(prompt)} />
  ));
  return (
    <Carousel key="questions">
      {firstPill}
      <Pill label="Pair a dish" icon="restaurant-outline" onPress={() => setIsChoosingDish(true)} />
      {otherPills}
    </Carousel>
  );
}
