import type { ArticleRow } from '../articleRow';

export const OPENING_ROWS: ArticleRow[] = [
  {
    id: 'corkscrew',
    title: 'Opening a bottle with a corkscrew',
    paragraphs: [
      'Cut the foil, which is only a cover, below the lip and take it off. Put the tip of the spiral in the middle of the cork, and twist until one turn still shows. Rest the lever on the rim and lift the handle slowly, then ease the last bit out by hand.',
      'With a winged corkscrew, twist until the wings are up, then press both down. Never use a corkscrew on sparkling wine.',
    ],
    phrasings:
      'how do I open a bottle of wine|how to use a corkscrew|how do I get the cork out|how to uncork|how does a waiter’s friend or wine key work|winged opener with arms|how do I remove the foil or wrapper|which opener should I buy|what is the easiest way to open wine|I struggle to pull the cork|never opened a bottle before|folding opener that bartenders use|step by step, opening a bottle|I have the twisty thing but no idea how it works|the gadget with two arms that go up|how far do I screw it in|which way do I twist|I always fumble opening the bottle in front of people|do I cut off the metal wrapping first|first time opening a bottle, walk me through it|the opener that looks like a pocket knife|I’ve never used one of those curly metal things|how do the flat openers that waiters carry work|I always get the screw in crooked|what is the little knife on the corkscrew for|how do I get the cork out without breaking it|what is the foil for',
    keywords:
      'corkscrew open cork pull remove lever screw spiral foil capsule wing butterfly rabbit electric technique twisty curly arms hinge worm wrapper crooked',
  },
  {
    id: 'no-corkscrew',
    title: 'No corkscrew',
    paragraphs: [
      'The safest trick is to push the cork in. Stand the bottle in the sink, take off the foil, and press down slowly with the handle of a wooden spoon. Cover it with a towel, since it may splash. Never try this with sparkling wine.',
      'Skip knives, flames and banging it in a shoe, which can break the glass. Borrowing an opener may be quicker.',
    ],
    phrasings:
      'how do I open wine without a corkscrew|I don’t have an opener|no corkscrew, what can I use instead|forgot or lost my corkscrew|open a bottle with a shoe, key, lighter or knife|stuck in a hotel with nothing to open the bottle|get the cork out without any tools|there’s no opener in the house|nobody brought a corkscrew|nothing to pull the cork with|another way to open a bottle|get into a bottle with household or kitchen items|we’re at a rental and there’s nothing to open it with|I can’t find the thing that gets the cork out|at the park with a bottle and no tool|can I get the cork out with a screw, a fork or a coat hanger|does the shoe trick work|my opener broke|can I just push the cork in|can I get a cork out with a knife|how do I open it with no opener',
    keywords:
      'without no dont missing lack own find opener hack trick shoe spoon screwdriver scissors improvise camping hotel airbnb cabin dorm hanger pliers hammer tool keys lighter wrench pen',
  },
  {
    id: 'broken-cork',
    title: 'A broken or crumbling cork',
    paragraphs: [
      'If the wine isn’t sparkling, put the corkscrew back into what’s left, at a slight angle, and pull gently. If that fails, push the rest into the bottle and pour through a tea strainer or coffee filter.',
      'Crumbs of cork are harmless, and don’t mean that the wine is “corked”. If it smells and tastes fine, enjoy it.',
    ],
    phrasings:
      'the cork broke in half|cork snapped and is stuck in the neck|bits or pieces of cork floating in my wine|the cork crumbled|cork fell into the bottle|I pushed the cork inside, can I still drink it|swallowed some cork|cork disintegrated|there is something floating in my glass|part of the cork is still in the bottle|the cork fell apart as I pulled it|the cork is dry and turned to dust|the cork ripped or tore and the bottom is wedged in|only half of it came out|little brown bits are bobbing in my glass after I opened it|I mangled the cork and now it’s swimming in the bottle|the cork split and the rest is jammed in the neck|is it safe to drink with cork bits in it|I shoved the cork all the way in by accident|the opener tore through the middle of the cork|there’s cork dust in my wine|I shoved it down into the bottle, is it ruined|the cork is inside the wine now|the cork is stuck halfway|how do I get a cork out if it got pushed in',
    keywords:
      'cork broke break half bits floating crumbly shredded fell sank dropped inside strain filter rest split bobbing swimming sieve',
  },
  {
    id: 'opening-sparkling',
    title: 'Opening sparkling wine safely',
    paragraphs: [
      'Chill it well, and let a shaken bottle rest for an hour. Remove the foil, keep a thumb on the cork and loosen the wire cage. Tilt the bottle away from people, hold the cork still and slowly turn the bottle until the cork eases out with a sigh.',
      'A towel helps with a stubborn cork. Never use a corkscrew: the pressure is higher than a car tire’s.',
    ],
    phrasings:
      'how do I open Champagne|how to pop Prosecco without it exploding or spraying everywhere|I’m scared of the cork flying and hitting someone|open bubbly safely|Champagne cork is stuck and won’t budge|wire cage|can I saber a bottle|how do I serve Champagne|open fizz without making a mess|take the cork out of a bottle of bubbles|I don’t want to take someone’s eye out|last time it foamed all over the floor|what do I do with the wire thing on top|how do I get the mushroom-shaped cork off|I have to pop the bottle at midnight and I’m nervous|how do I open it without the loud bang|do I need a corkscrew for Prosecco|what is the safe way to pop bubbly|the Champagne cork won’t move|I shook or dropped the Champagne, now what|what if the sparkling wine’s cork is stuck|how do I open Prosecco|what if the cork won’t come out',
    keywords:
      'sparkling open pop cork explode shoot fly eye injure hurt spray foam overflow mess scared afraid ceiling bang wire cage erupt gush terrified fountain geyser shaken shook',
  },
  {
    id: 'screw-caps',
    title: 'Screw caps and corks',
    paragraphs: [
      'A screw cap doesn’t mean cheap wine. It seals reliably, keeps wine fresh and all but rules out the musty fault that corks can cause. Australia and New Zealand use it for many of their best bottles.',
      'To open a stiff one, grip the sleeve below the cap and turn the bottle. Screw-capped wine can be stored upright.',
    ],
    phrasings:
      'is screw top wine bad or lower quality|are corks better than screw caps|does a twist-off mean it’s cheap|plastic or synthetic cork|can screwcap wine age|is it tacky to bring a twist top|the bottle has no cork|is wine with a metal cap any good|does wine with a cork taste better|it just twists open like a soda, is that a bad sign|will people judge me for a bottle without a cork|do good wines ever come with a lid that unscrews|the cork is made of rubber|why do some have corks and others caps|the cap just spins and won’t come off|real wine always has a cork, right|which wines don’t need a corkscrew|is it trashy to bring a screw top to a dinner party|does a twisty lid mean that I cheaped out|does this bottle need a corkscrew|is a screw-top bottle OK as a gift|how do I open a screw top that’s stuck',
    keywords:
      'screw screwcap screwtop twist cap top lid metal plastic synthetic closure inferior worse unscrew',
  },
  {
    id: 'synthetic-corks',
    title: 'Plastic and composite corks',
    paragraphs: [
      'A plastic cork, or one pressed from cork crumbs, says little about the wine. Both cost less than a whole cork, and plastic avoids the musty fault that cork can cause. They come out with an ordinary corkscrew.',
      'A plastic one can be hard to push back in, so keep a stopper handy. It can’t dry out, so the bottle can be stored upright.',
    ],
    phrasings:
      'is a plastic cork bad|why is the cork rubber|does an artificial cork mean cheap wine|synthetic cork vs real cork',
    keywords: 'synthetic plastic composite',
  },
  {
    id: 'wax-seal',
    title: 'Wax seals and tight corks',
    paragraphs: [
      'Don’t chip the wax off. Put the corkscrew straight through it and pull as usual; it cracks away. Pause just before the cork is out, and brush off the crumbs.',
      'For a cork that won’t move, twist the spiral in fully and lift it with a hinged waiter’s corkscrew, using slow, steady pressure.',
    ],
    phrasings:
      'how do I open a bottle with a wax top|wax covered or dipped cork|the cork is too tight and won’t come out|stubborn stuck cork won’t budge|there’s a hard coating like a candle over the top|the top is dipped in something hard and red|I’m pulling as hard as I can and the cork won’t move|do I have to chip the shell off the neck first',
    keywords: 'wax waxed seal tight stubborn stuck candle coating dipped budge',
  },
  {
    id: 'other-closures',
    title: 'Glass stoppers, crown caps and strings',
    paragraphs: [
      'For a glass stopper, take off the foil and push the stopper up from one side with your thumbs. A cork with a plastic or wooden cap, as on Port, just twists out. Neither needs a corkscrew.',
      'Open a crown cap with a beer opener, well chilled and over the sink. A flat cork tied with string marks a lightly fizzy Prosecco, which does take a corkscrew: cut the string and pull slowly, pointed away from people.',
    ],
    phrasings:
      'my bottle has a glass stopper|how do I open a glass cork|the wine has a beer cap|the cork has a plastic top|there is string tied over the cork',
    keywords: 'stopper crown string Vinolok',
  },
  {
    id: 'resealing',
    title: 'Closing an open bottle',
    paragraphs: [
      'Push the cork back in, stained end first, or screw the cap on tight, and stand the bottle in the fridge. If the cork is gone or won’t fit, use plastic wrap and a rubber band. Sparkling wine needs a clamp-on stopper, because a cork can shoot out.',
      'Wine without bubbles keeps longer in a small jar, filled to the top. Vacuum pumps help a little; gas sprays help more. A Coravin pours through a natural cork with a needle, so the rest keeps for months.',
    ],
    phrasings:
      'how do I reseal or recork wine|the cork won’t go back in|I lost or threw away the cork|do vacuum pumps and wine stoppers work|how to close the bottle again|best way to preserve or save leftover wine|is a Coravin or wine saver worth it|how do I keep a half-drunk bottle fresh|how do I store wine after opening it|make an open bottle last longer|the cork has swollen and I can’t squeeze it in again|I binned the cork, what can I cover it with|can I use foil or cling film on the top|I only want one glass, what do I do with the rest|do those things that suck the air out work|I live alone and never finish a bottle|do I put the cork back in|what is the best way to save the rest for tomorrow|how do I keep wine fresh after opening|I tossed the cork and have half left|how do I save half a bottle|how do I stop it going off next time',
    keywords:
      'reseal recork close cover plug stopper vacuum pump preserve fit back swollen expanded gadget wrap cling saran trash tossed',
  },
  {
    id: 'equipment',
    title: 'The equipment that you need',
    paragraphs: [
      'A hinged waiter’s corkscrew, or wine key, for about $10 and a set of medium-sized glasses are all that you need. Add a clamp-on stopper if you like sparkling wine.',
      'A jug does the work of a decanter or an aerator, and the fridge does more for an open bottle than most gadgets. If gripping is hard, a lever or electric opener is worth having.',
    ],
    phrasings:
      'what tools or accessories do I need|which wine gadgets are worth buying|basic kit for a beginner|which opener is easiest with arthritis or weak hands|are electric openers any good|what wine stuff should I own|what do I need to buy to drink wine at home|what is the best corkscrew|what is a wine key|what is a good opener',
    keywords: 'equipment accessories gear kit gadgets essentials arthritis supplies tools',
  },
  {
    id: 'stains',
    title: 'Red wine stains',
    paragraphs: [
      'Blot, don’t rub. Rinse clothes from the back with cold water, work in liquid detergent or, except on wool and silk, an oxygen stain remover, then wash as the care label allows. Keep it out of the dryer until the mark is gone, because heat sets it.',
      'On carpet or a sofa, blot with water and a drop of dish soap, testing a hidden spot first. Neither white wine nor salt is a cure.',
    ],
    phrasings:
      'how do I get a red wine stain out|I spilled wine on my shirt, dress or jeans|wine on the carpet, rug, couch or tablecloth|does salt or club soda remove stains|how to clean up a spill|red wine all over my clothes|I knocked a glass over on the white sofa|someone tipped Merlot down my top|there’s a purple mark on the mattress|it has dried into the fabric, is it ruined|will it come out in the wash|a guest sloshed red on our cream carpet|I got some on my trousers|red wine all down my dress|does pouring white wine on a red spill work|how do I get wine out of the carpet|how do I clean red wine off a wooden table|does salt work|does white wine get it out',
    keywords:
      'stain spill laundry fabric cotton linen upholstery sweater pants tablecloth sheets dropped remove mark blotch splatter trousers jacket suit dress cushion mattress bleach countertop marble floor tile beige',
  },
];
