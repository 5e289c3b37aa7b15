import { createWordSet } from './genericWords';

const EVERYDAY_WORDS = createWordSet(`
  a about after again all also am an and anniversary another any anything are around as ask at bad
  be beach because been before beginner beginners best better between birthday bit bodied boss both
  bottle bottles bought boyfriend bring budget but buy by can cant celebrate celebration cellar
  cheap cheaper chill choose cold compare cook cooking cost could dad date day decent did differ
  difference different dinner dish dishes dislike dislikes do does doesnt dollars dont drink
  drinking easy eat eating else enjoy enjoyed enjoys evening ever expensive explain family fancy
  favorite favorites favourite favourites find first food for friend friends from get gift
  girlfriend give glass go goes going good got great had has hate hated hates have having he hello
  help her hey hi him his home hot how husband i id idea ideas if im in instead is isnt it its ive
  just keep kind know last less like liked likes little long looking lot love loved loves lunch
  make making many maybe me meal mean means mom more most much my need never new next nice night
  no not nothing now of off ok okay old on one ones only open or order other our out over pair
  pairing pairs party people pick picnic please pls popular prefer prefers price quite really
  recommend right same say second serve she should show similar so some something special start
  still store stuff style suggest summer sure take taste tastes tasty tell than thank thanks that
  thats the their them then there these they thing think third this those time to today tonight too
  tried try type u under up us usually versus very vs want was we wedding week weekend well were
  what whats when where which who why wife will wine wines winter with without worth would yes you
  your
`);

/** True for a word of a question or a search that rarely belongs to a wine's name. */
export function isEverydayWord(token: string): boolean {
  return EVERYDAY_WORDS.has(token);
}
