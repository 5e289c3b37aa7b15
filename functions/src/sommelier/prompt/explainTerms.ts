import { describeStyle } from '@corklight/core/knowledge/describeWine';
import { findWineTerms } from '@corklight/core/knowledge/findWineTerms';
import { findGlossaryEntries } from '@corklight/core/knowledge/glossary';
import type { Grape } from '@corklight/core/knowledge/grapes';
import type { Region } from '@corklight/core/knowledge/regions';
import type { Taste } from '@corklight/core/taste';
import { WINE_TYPE_LABELS, type WineType } from '@corklight/core/wine';
import { normalizeQuestion } from '../grounding/vocabulary';

const MAX_TERM_COUNT = 3;

export interface TermNote {
  term: string;
  explanation: string;
  /** The typical taste of a grape or region. */
  taste?: Taste;
}

const TYPE_EXPLANATIONS: Record<WineType, string> = {
  red: 'Made from dark grapes with their skins, which give color, weight and a drying feel.',
  white: 'Made from grape juice without the skins, so it is lighter and fresher. Serve it cold.',
  rose: 'Made from dark grapes whose skins come out after a few hours. It is pink, light and usually not sweet.',
  sparkling: 'Wine with bubbles, which come from a second fermentation in the bottle or a tank.',
  dessert: 'A very sweet wine, served in small glasses at the end of a meal.',
  fortified:
    'Wine with grape spirit added, such as Port or Sherry. It is stronger, so pours are small.',
};

/** This locale omits the serial comma, as the rest of the app does. */
const listFormat = new Intl.ListFormat('en-GB');

function explainGrape({ label, color, taste, flavors }: Grape): TermNote {
  return {
    term: label,
    taste,
    explanation: `A grape that usually makes ${describeStyle(color, taste)}, with flavors of ${listFormat.format(flavors)}.`,
  };
}

function explainRegion({ name, country, styles }: Region): TermNote {
  const style = styles.at(0);
  const taste = style?.taste ?? style?.usualGrapes.at(0)?.taste;
  if (!style || !taste) {
    return { term: name, explanation: `A wine region (${country}) that makes many styles.` };
  }
  const grapes = listFormat.format(style.usualGrapes.slice(0, 3).map(grape => grape.label));
  return {
    term: name,
    taste,
    explanation: `A wine named after its home region in ${country.replace(/^United/, 'the United')}. It is usually ${describeStyle(style.type, taste)}${grapes && ` made from ${grapes}`}.`,
  };
}

/** Explains the terms in `question` from the app's own tables, so that the model agrees with the app. */
export function explainTerms(question: string): TermNote[] {
  const text = normalizeQuestion(question);
  const { grapes, regions, types } = findWineTerms(text);
  const notes = [
    ...grapes.map(explainGrape),
    ...regions.map(explainRegion),
    ...findGlossaryEntries(text).map(({ term, explanation }) => ({ term, explanation })),
  ];
  const typeNotes = types.map(({ type }) => ({
    term: `${WINE_TYPE_LABELS[type]} wine`,
    explanation: TYPE_EXPLANATIONS[type],
  }));
  return (notes.length > 0 ? notes : typeNotes).slice(0, MAX_TERM_COUNT);
}
