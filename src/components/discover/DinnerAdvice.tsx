import { isDisliked } from '@corklight/core/advice/candidates';
import { selectDinnerBottles, selectDinnerStyles } from '@corklight/core/advice/dinner';
import { MET_MEMBER_REQUEST } from '@corklight/core/advice/judgePick';
import { rankWines } from '@corklight/core/advice/rankWines';
import type { Dish } from '@corklight/core/knowledge/dishes';
import { useMemo } from 'react';
import { useDinnerWines } from '../../hooks/useAdvice';
import { useCellarItems } from '../../hooks/useCellar';
import { useMemberModel } from '../../hooks/useVerdict';
import { AdvisedWineCard } from '../advice/AdvisedWineCard';
import { RetryNote } from '../advice/RetryNote';
import { AppText } from '../common/AppText';
import { DividedList } from '../common/Divider';
import { Section } from '../common/Section';
import { SkeletonRows } from '../common/Skeleton';
import { StyleRow } from '../styles/StyleRow';

function ShopBottles({ name, foods, ownedWineIds }: Dish & { ownedWineIds: string[] }) {
  const model = useMemberModel();
  const { data, error, refetch } = useDinnerWines(name);
  if (!data) {
    return error ? <RetryNote error={error} onRetry={refetch} /> : <SkeletonRows rowCount={3} />;
  }
  // The server receives only the latest opinions.
  const options = data.wines
    .filter(wine => !ownedWineIds.includes(wine.id) && !isDisliked(model, wine))
    .map(wine => ({ wine }));
  if (options.length === 0) {
    return (
      <AppText>No bottle in the catalog fits. Ask a shop for one of the styles above.</AppText>
    );
  }
  return rankWines(model, options, { foods }).map(({ option: { wine }, reason }) => (
    <AdvisedWineCard key={wine.id} wine={wine} reason={reason} request={MET_MEMBER_REQUEST} />
  ));
}

/** Only the bottles to buy need a connection. */
export function DinnerAdvice({ name, foods }: Dish) {
  const model = useMemberModel();
  const cellarItems = useCellarItems().data;
  const bottles = useMemo(
    () => selectDinnerBottles(model, foods, cellarItems ?? []),
    [model, foods, cellarItems],
  );
  const wineStyles = useMemo(() => selectDinnerStyles(model, foods), [model, foods]);
  return (
    <>
      {bottles.length > 0 && (
        <Section title="Already in your cellar">
          {bottles.map(({ option, reason }) => (
            <AdvisedWineCard key={option.id} wine={option.wine} reason={reason} />
          ))}
        </Section>
      )}
      <Section title="Styles to look for" subtitle={foods[0].reason}>
        <DividedList>
          {wineStyles.map(style => (
            <StyleRow key={style.id} wineStyle={style} />
          ))}
        </DividedList>
      </Section>
      <Section
        title="Bottles to buy"
        subtitle={
          model.budgetUsd === null ? undefined : `Within your budget of $${model.budgetUsd}`
        }
      >
        <ShopBottles
          name={name}
          foods={foods}
          ownedWineIds={bottles.map(({ option }) => option.wine.id)}
        />
      </Section>
    </>
  );
}
