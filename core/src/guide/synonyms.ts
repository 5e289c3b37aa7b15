/** Each line is a group of words that a question may use for one idea. Its first word names it. */
export const SYNONYM_LINES = `
  fridge refrigerator refrigerate frig
  chill cold cool colder
  warm hot heat warmer lukewarm
  sparkling champagne prosecco cava bubbly champers fizz
  bubbles fizz fizzy carbonated carbonation bubbly tingle tingly prickly spritzy effervescent
  red merlot malbec cabernet cab shiraz syrah noir zinfandel chianti rioja
  white chardonnay chard grigio riesling blanc sauv moscato
  rose pink blush
  waiter waitress server bartender staff waitstaff barman
  restaurant steakhouse bistro bar dining pub cafe trattoria
  list menu
  shop supermarket grocery aisle retailer costco walmart aldi lidl tesco
  buy purchase bought
  choose pick select decide chose choice
  bad off spoiled spoilt ruined undrinkable wrecked
  awful terrible horrible gross nasty disgusting vile trash garbage rubbish crap lousy
  weird odd strange funny
  hate dislike detest despise
  ok okay fine alright acceptable allowed
  safe dangerous harmless harmful unsafe harm toxic poison poisonous kill die
  rude tacky impolite etiquette manners polite trashy frowned offended
  embarrass awkward stupid dumb idiot fool silly clueless judge moron
  scared afraid nervous anxious terrified intimidated panic dread
  smell sniff aroma scent odor odour stink reek whiff smelt smelly stinky stench
  taste flavor flavour
  last keep stay
  store storage keep kept stash
  cheap inexpensive affordable budget bargain cheaper cheapest
  expensive pricey pricy pricier costly fancy premium posh
  price cost spend spent pay paid money dollars bucks quid euros
  gift present
  party gathering crowd bash reunion
  people guests adults person friends folks ppl
  partner boyfriend girlfriend husband wife bf gf hubby spouse
  parents mom mum dad mother father
  grandparents grandma grandpa grandmother grandfather granny nan nana gran grandad granddad
  boss manager coworker colleague
  beginner newbie novice starter noob newb
  sommelier somm
  ounce oz
  temperature temp
  usual normal regular ordinary standard typical
  expert snob connoisseur pro
  difference diff differ different versus vs compare
  mean meaning definition define stand explain
  label sticker
  opener corkscrew
  open uncork pop
  unopened sealed
  cap lid screwcap screwtop
  broke broken snapped crumbled split ripped tore disintegrated
  stuck jammed wedged lodged
  pieces bits crumbs chunks specks flecks flakes particles floaties debris fragments
  floating floaties bobbing swimming
  grit gritty sandy sand sludge gunk residue sediment grainy muddy mud goop
  musty moldy mouldy mildew mildewy damp dank soggy
  mold mould fungus moldy mouldy
  cloudy hazy haze murky foggy
  brown brownish rusty amber
  sour tart acidic acid sharp tangy
  bitter astringent harsh
  tannin tannic
  stingy cheapskate
  sweet sugary sweeter sweetest syrupy
  dry drier driest dryer
  heavy heavier heaviest bold bolder boldest
  light lighter lightest
  smooth smoother smoothest soft softer mellow gentle
  strong stronger strongest strength potent boozy abv
  alcohol booze alcoholic
  high higher highest
  low lower lowest least less fewer fewest
  old older oldest age aged decades
  big bigger biggest large giant huge massive enormous
  small little tiny mini smaller teeny
  quick fast quickest fastest hurry asap rapidly faster
  headache migraine head
  hurt ache pain sore throb
  hangover hungover
  drunk tipsy buzzed wasted hammered intoxicated sloshed plastered
  sick ill nauseous queasy nausea unwell
  harm harmless hurt sick
  vomit puke barf
  stomach tummy gut
  allergic allergy intolerant sensitive
  flush blotchy splotchy rash hives itchy itch sneeze congested
  pregnant pregnancy preggo
  medication medicine meds pills drugs prescription prescribed tablets antibiotics painkillers
  healthy health healthier healthiest unhealthy
  calories fattening kcal cals diet fat
  sleep sleepy drowsy tired insomnia bed asleep slept
  wake woke awake
  night evening nightly
  kids children child toddler teenager teen son daughter
  dog cat puppy kitten pet pup
  cook recipe
  food meal dish dinner supper
  fish seafood salmon tuna cod shrimp
  meat steak beef lamb pork
  soda sprite coke cola lemonade
  substitute replace instead swap alternative sub
  spill spilt stain knocked splashed
  shirt blouse clothes jeans carpet rug sofa couch dress hoodie skirt tshirt duvet
  cupboard cabinet pantry closet
  plane airplane flight fly airline airport
  luggage suitcase baggage
  vacation trip honeymoon abroad
  winery vineyard
  freeze froze frozen freezer
  leftover remaining unfinished rest
  left leave forgot
  sit sat
  discard toss dump chuck threw binned
  color colour shade
  swirl spin twirl slosh whirl
  pronounce pronunciation mispronounce
  wash clean
  hold held grip
  bring brought
  give gave given
  find found
  make made produce
  drink drank
  feel felt
  car trunk
  score points rating rated
`;
