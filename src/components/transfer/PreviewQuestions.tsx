import { formatCount } from '@corklight/core/text';
import type { ImportAnswers, ImportChoices, ImportPreview } from '@corklight/core/transfer/imports';
import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { ChoiceRow } from '../common/ChoiceRow';
import { Card } from '../common/Layout';
import { OptionList } from '../common/OptionSheet';

export interface AnswerProps {
  preview: ImportPreview;
  /** These include an answer that `preview` does not reflect yet. */
  answers: ImportAnswers;
  onAnswer(answers: ImportAnswers): void;
}

type ChoiceName = keyof ImportChoices;
type Questions = {
  [Name in ChoiceName]-?: {
    title: string;
    describe(preview: ImportPreview): string;
    options: { value: ImportChoices[Name]; label: string }[];
  };
};

function describeScores({ columns }: ImportPreview): string {
  const header = columns.find(column => column.meaning === 'rating')?.header;
  return `Your own scores under “${header}” go into your journal and shape your advice. Anyone else’s stay in the bottle’s note.`;
}

export function getQuantityHeader({ columns }: ImportPreview): string | undefined {
  return columns.find(column => column.isCounted)?.header;
}

function describeEmptyCounts(preview: ImportPreview): string {
  return `Some wines have nothing under “${getQuantityHeader(preview)}”.`;
}

function describeRelocation({ relocationExample }: ImportPreview): string {
  const { title, storedLocation, fileLocation } = relocationExample ?? {};
  const describePlace = (location = '') => (location ? `in “${location}”` : 'with no location');
  return `You have ${title} ${describePlace(storedLocation)}. This file lists it ${describePlace(fileLocation)}. Your answer applies to all bottles like it.`;
}

const QUESTIONS: Questions = {
  fileKind: {
    title: 'Do you have these wines at home?',
    describe: () => 'This file has no bottle counts.',
    options: [
      { value: 'cellar', label: 'I own them' },
      { value: 'journal', label: 'I only tasted them' },
    ],
  },
  scoreAuthor: {
    title: 'Whose scores are these?',
    describe: describeScores,
    options: [
      { value: 'other', label: 'A critic’s or a shop’s' },
      { value: 'member', label: 'Mine. I tasted these wines' },
    ],
  },
  quantityMeaning: {
    title: 'Should we subtract the bottles you drank?',
    describe: preview =>
      `“${getQuantityHeader(preview)}” could be what you bought, or what you have left.`,
    options: [
      { value: 'purchased', label: 'Yes, it’s what I bought' },
      { value: 'remaining', label: 'No, it’s what I have left' },
    ],
  },
  quantityUnit: {
    title: 'Bottles or cases?',
    describe: preview =>
      `Some wines come by the case, so “${getQuantityHeader(preview)}” could count either.`,
    options: [
      { value: 'bottles', label: 'It counts bottles' },
      { value: 'cases', label: 'It counts cases' },
    ],
  },
  emptyQuantity: {
    title: 'What does an empty count mean?',
    describe: describeEmptyCounts,
    options: [
      { value: 'one', label: 'I have one bottle' },
      { value: 'none', label: 'I have none' },
    ],
  },
  emptyRemainder: {
    title: 'How many bottles are left?',
    describe: describeEmptyCounts,
    options: [
      { value: 'all', label: 'What I bought, less any drunk' },
      { value: 'none', label: 'I have none' },
    ],
  },
  emptyGroupCells: {
    title: 'Does an empty cell mean “same as above”?',
    describe: () => 'Some rows leave a cell such as the producer or the region empty.',
    options: [
      { value: 'repeat', label: 'Yes, use the one above' },
      { value: 'unknown', label: 'No, leave it empty' },
    ],
  },
  hiddenRows: {
    title: 'Import the hidden rows too?',
    describe: () => 'Some rows of your spreadsheet are hidden or filtered out.',
    options: [
      { value: 'include', label: 'Yes, import them' },
      { value: 'skip', label: 'No, leave them out' },
    ],
  },
  relocatedBottles: {
    title: 'Are these the same bottles?',
    describe: describeRelocation,
    options: [
      { value: 'moved', label: 'Yes, the same bottles' },
      { value: 'new', label: 'No, add them as new bottles' },
    ],
  },
  renamedWines: {
    title: 'Did you import these wines before?',
    describe: () =>
      'Some rows look like wines from an earlier import, now with a fuller or corrected name.',
    options: [
      { value: 'same', label: 'Yes, correct those entries' },
      { value: 'new', label: 'No, add them as new wines' },
    ],
  },
  deletedEntries: {
    title: 'Bring back what you deleted?',
    describe: () =>
      'This file has entries that you’ve deleted since. Bottles you drank stay drunk.',
    options: [
      { value: 'restore', label: 'Yes, bring them back' },
      { value: 'skip', label: 'No, leave them deleted' },
    ],
  },
  palateSource: {
    title: 'Which quiz result should we keep?',
    describe: () => 'Your account and this backup have different palates.',
    options: [
      { value: 'backup', label: 'The one in the backup' },
      { value: 'account', label: 'The one I have now' },
    ],
  },
};
const CHOICE_NAMES = Object.keys(QUESTIONS) as ChoiceName[];

function QuestionCard({
  title,
  hint,
  children,
}: {
  title: string;
  hint: string;
  children: ReactNode;
}) {
  return (
    <Card gap="xs">
      <AppText role="heading" variant="strong">
        {title}
      </AppText>
      <AppText variant="small">{hint}</AppText>
      {children}
    </Card>
  );
}

function SheetQuestion({ preview, answers, onAnswer }: AnswerProps) {
  const selectedNames =
    answers.sheetNames ?? preview.sheets.filter(sheet => sheet.isSelected).map(sheet => sheet.name);

  function toggleSheet(name: string): void {
    const sheetNames = xor(selectedNames, [name]);
    if (sheetNames.length > 0) {
      // Other sheets give other column indexes.
      onAnswer({ sheetNames, columnMeanings: null });
    }
  }

  return (
    <QuestionCard title="Which sheets should we import?" hint="Choose at least one.">
      {preview.sheets.map(({ name, rowCount }) => (
        <ChoiceRow
          key={name}
          label={`${name} (${formatCount(rowCount, 'row')})`}
          role="checkbox"
          isChecked={selectedNames.includes(name)}
          onPress={() => toggleSheet(name)}
        />
      ))}
    </QuestionCard>
  );
}

/** Renders nothing if a header settles which column counts the bottles. */
function CountQuestion({ preview, answers, onAnswer }: AnswerProps) {
  const { columns, choices } = preview;
  const indexes = [...columns.keys()].filter(index => columns[index].isCountCandidate);
  if (indexes.length === 0 || choices.fileKind === 'journal') {
    return null;
  }
  const title = 'Which column counts your bottles?';
  const columnOptions = indexes.map(index => ({
    value: index,
    label: `${columns[index].header} (${columns[index].samples.join(', ')}…)`,
  }));

  function isChosen(index: number): boolean {
    const meaning = answers.columnMeanings?.[index];
    return meaning ? meaning === 'quantity' : columns[index].isCounted;
  }

  function chooseColumn(chosenIndex: number | null): void {
    const meanings = indexes.map(index => [index, index === chosenIndex ? 'quantity' : 'ignored']);
    onAnswer({ columnMeanings: { ...answers.columnMeanings, ...Object.fromEntries(meanings) } });
  }

  return (
    <QuestionCard title={title} hint="The headers don’t say, so check our guess.">
      <OptionList<number | null>
        title={title}
        options={[...columnOptions, { value: null, label: 'None. Each row is one bottle' }]}
        value={indexes.find(isChosen) ?? null}
        onSelect={chooseColumn}
      />
    </QuestionCard>
  );
}

export function PreviewQuestions(props: AnswerProps) {
  const { preview, answers, onAnswer } = props;
  return (
    <>
      {preview.sheets.length > 1 && <SheetQuestion {...props} />}
      <CountQuestion {...props} />
      {CHOICE_NAMES.filter(name => preview.choices[name]).map(name => {
        const { title, describe, options } = QUESTIONS[name];
        return (
          <QuestionCard key={name} title={title} hint={describe(preview)}>
            <OptionList<ImportChoices[ChoiceName]>
              title={title}
              options={options}
              value={answers[name] ?? preview.choices[name]}
              onSelect={value => onAnswer({ [name]: value })}
            />
          </QuestionCard>
        );
      })}
    </>
  );
}
