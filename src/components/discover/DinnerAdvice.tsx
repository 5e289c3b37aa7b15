import { selectDinnerBottles, selectDinnerStyles } from '@corklight/core/advice/dinner';
import { rankWines } from '@corklight/core/advice/rankWines';
import type { Dish } from '@corklight/core/knowledge/dishes';
import { useMemo } from 'react';
import { useDinnerWines } from '../../hooks/useAdvice';
import { useCellarItems } from '../../hooks/useCellar';
import { useMemberModel } from '../../hooks/useVerdict';
import { AdvisedWineCard } from '../advice/AdvisedWineCard';
import { RetryNote } from '../advice/RetryNote';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { Section } from '../common/Section';
import { SkeletonRows } from '../common/Skeleton';
import { StyleRow } from '../styles/StyleRow';

function CellarBottles({ foods }: Dish) {
  const model = useMemberModel();
  const items = useCellarItems().data;
  const bottles = useMemo(
    () => selectDinnerBottles(model, foods, items ?? []),
    [model, foods, items],
  );
  return bottles.length === 0 ? null : (
    <Section title="Already in your cellar">
      {bottles.map(({ option, reason }) => (
        <AdvisedWineCard key={option.id} wine={option.wine} reason={reason} />
      ))}
    </Section>
  );
}

function ShopBottles({ name, foods }: Dish) {
  const model = useMemberModel();
  const { data, error, refetch } = useDinnerWines(name);
  if (!data) {
    return error ? <RetryNote error={error} onRetry={refetch} /> : <SkeletonRows rowCount={3} />;
  }
  if (data.wines.length === 0) {
    return (
      <AppText>No bottle in the catalog fits. Ask a shop for one of the styles above.</AppText>
    );
  }
  const options = data.wines.map(wine => ({ wine }));
  return rankWines(model, options, { foods }).map(({ option: { wine }, reason }) => (
    <AdvisedWineCard key={wine.id} wine={wine} reason={reason} />
  ));
}

/** Only the bottles to buy need a connection. */
export function DinnerAdvice(dish: Dish) {
  const model = useMemberModel();
  const { foods } = dish;
  const wineStyles = useMemo(() => selectDinnerStyles(model, foods), [model, foods]);
  return (
    <>
      <CellarBottles {...dish} />
      <Section title="Styles to look for" subtitle={foods[0].reason}>
        <Column>
          {wineStyles.map(style => (
            <StyleRow key={style.id} wineStyle={style} />
          ))}
        </Column>
      </Section>
      <Section
        title="Bottles to buy"
        subtitle={
          model.budgetUsd === null ? undefined : `Within your budget of $${model.budgetUsd}`
        }
      >
        <ShopBottles {...dish} />
      </Section>
    </>
  );
}
