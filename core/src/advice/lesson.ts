import { getWineStyle, type StyledWine } from '../knowledge/resolveStyle';
import { requireStyle, type WineStyle } from '../knowledge/styles';

export interface Lesson {
  styleId: string;
  title: string;
  text: string;
}

function listFacts(style: WineStyle): string[] {
  const [nextStyleId] = style.nextStyleIds;
  return [
    /^.{30,}?[a-z]{3}\.(?= [A-Z])/.exec(style.description)?.[0] ?? style.description,
    `What to eat with it: ${style.pairings.beginner}`,
    style.serving,
    style.pronunciation && `Say it like this: ${style.pronunciation}.`,
    nextStyleId && `People who enjoy it often like ${requireStyle(nextStyleId).name} too.`,
  ].flatMap(fact => fact || []);
}

/** One short fact about the style of `wine`. Each further tasting of the style gets the next one. */
export function writeLesson(wine: StyledWine, earlierTastingCount: number): Lesson {
  const style = getWineStyle(wine);
  const facts = listFacts(style);
  return {
    styleId: style.id,
    title: `About ${style.name}`,
    text: facts[earlierTastingCount % facts.length],
  };
}
