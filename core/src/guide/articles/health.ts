import type { ArticleRow } from '../articleRow';

export const HEALTH_ROWS: ArticleRow[] = [
  {
    id: 'headaches',
    title: 'Wine and headaches',
    paragraphs: [
      'Alcohol itself is a common cause of headaches. Why red wine troubles some people after one glass isn’t settled; compounds from the grape skins are the suspects. Sulfites are unlikely to be the reason, and whites often have more of them.',
      'No wine is headache-free. If headaches are severe or keep coming, see a doctor.',
    ],
    phrasings:
      'why does red wine give me a headache|which wine won’t give me headaches|wine triggers my migraines|my head hurts or pounds after one glass|do sulfites cause headaches|how do I avoid a wine headache|why do I feel it in my head after red but not white|my temples throb after half a glass of red|one glass and my skull is splitting|white is fine but red makes my head hurt|I get a pain behind my eyes when I drink it',
    keywords: 'headache throbbing pounding splitting temples skull forehead',
  },
  {
    id: 'hangovers',
    title: 'Hangovers',
    paragraphs: [
      'A hangover depends mostly on how much alcohol you drank, not on the wine’s price, its sulfites or mixing red with white. The only sure prevention is drinking less. Food, water and a slow pace help you to do that.',
      'Only time cures one. Ask a pharmacist before taking painkillers, because some are risky with alcohol.',
    ],
    phrasings:
      'how do I avoid a wine hangover|does cheap or sweet wine give worse hangovers|hangover cure|I feel awful the next morning or day after|I’m hungover|why do I feel so bad the day after|I woke up feeling like death|how do I not feel wrecked tomorrow|I overdid it last night, what helps|why is the morning after worse than with beer|I have work early and don’t want to feel rough|does wine dehydrate you|why are wine hangovers so brutal|I feel like roadkill after last night',
    keywords: 'hangover morning rough terrible recover remedy groggy',
  },
  {
    id: 'sulfites',
    title: 'Sulfites',
    paragraphs: [
      'Sulfites keep wine from spoiling. Fermentation makes a little, and nearly all makers add some, so no wine is entirely free of them. Dried apricots usually have far more.',
      'Most people don’t react to them. A few, mainly people with asthma, can wheeze or get hives, and should talk to a doctor. For the lowest levels, look for “no added sulfites”.',
    ],
    phrasings:
      'what are sulfites|are sulfites bad for you|why does the label say contains sulfites|is there sulfite-free wine|preservatives or sulfur dioxide in wine|does European wine have fewer sulphites|should I worry about the sulfite warning|I think I’m allergic to sulfites|there’s a warning on the back that it contains something|my aunt says that the preservatives are toxic|why do they add sulfur|I have asthma and it makes me wheeze',
    keywords: 'sulfite sulphite sulfate sulphate so2 preservative asthma wheeze',
  },
  {
    id: 'reactions',
    title: 'Flushing, sneezing and other reactions',
    paragraphs: [
      'Some people flush, sneeze, itch or get heartburn or an upset stomach from wine. The cause may be the alcohol or something else in it, and only a doctor can tell which. Ask one before you drink it again.',
      'Trouble breathing, or swelling of the lips or throat, is an emergency: call your emergency number.',
    ],
    phrasings:
      'can I be allergic to wine|why does my face turn red or flush|stuffy nose, rash or hives after drinking|histamine or alcohol intolerance|wine gives me heartburn or acid reflux|wine upsets my stomach and makes me nauseous|cheeks get hot and itchy|I feel sick or unwell after one glass|I go red when I drink|my nose gets blocked|I look like a tomato after one glass|my chest and neck come up in blotches|I can’t stop sneezing when I drink it|it gives me a stomach ache|my ears and cheeks burn|I get all stuffed up|I get indigestion afterward|wine makes me feel sick|why does my heart race after wine|it makes me hot and sweaty|why do I turn red|is it normal to feel dizzy after one glass|which wines are low in histamine|I keep getting heartburn from white wine|wine gives me acid reflux',
    keywords:
      'allergic flush face cheeks neck skin nose stuffy runny histamine heartburn reflux stomach bloated diarrhea reaction indigestion cramps tummy sinuses swelling blotches gassy nausea blush rosy eczema watery sniffles ears palpitations sweaty bloat',
  },
  {
    id: 'allergens',
    title: 'Allergens in wine',
    paragraphs: [
      'Some wine is clarified with egg, milk or fish protein, and traces can remain. Labels in the EU, the UK and Australia must declare detectable egg or milk, while US labels need only declare sulfites.',
      'Nuts, fruit and spices in a tasting note are comparisons, not ingredients, but flavored wines and vermouth can contain them. With a serious allergy, ask the maker and your doctor.',
    ],
    phrasings:
      'I have a nut allergy, is wine safe|does wine contain allergens|I’m allergic to eggs or shellfish, can I drink wine|I’m lactose intolerant, is there dairy in wine|the label says notes of almond and I’m allergic to nuts|can I drink wine with an egg allergy',
    keywords: 'allergen nut peanut lactose dairy soy',
  },
  {
    id: 'vegan',
    title: 'Vegan and vegetarian wine',
    paragraphs: [
      'Not all wine is vegan. Some is clarified, or fined, with egg white, milk protein, gelatin or isinglass from fish. These are removed afterward, and labels often don’t mention them.',
      'Look for a vegan mark or the word “unfined”, or check the maker’s website. Many wineries use clay or pea protein instead. Corklight’s catalog doesn’t record which.',
    ],
    phrasings:
      'is wine vegan|why would wine not be vegetarian|are there animal products in wine|how do I find vegan wine|does wine contain eggs, dairy, milk or fish|what is fining or unfined|lactose in wine|can vegans or vegetarians drink wine|my friend is plant-based, can they drink it|is there egg in wine|it’s only grapes, so why would it have animal stuff|I heard that they use fish guts|my guest eats no animal products|why does the label mention milk and eggs',
    keywords: 'vegan vegetarian animal gelatin isinglass bladder dairy plant casein honey cruelty',
  },
  {
    id: 'gluten',
    title: 'Wine and gluten',
    paragraphs: [
      'Wine is made from grapes and is naturally gluten-free. Wheat paste is sometimes used to seal barrels, but tests have found such wine to be well below the gluten-free limit.',
      'Check the label of wine coolers and flavored drinks, which may contain barley malt. If you have celiac disease and notice symptoms, ask your doctor.',
    ],
    phrasings:
      'is wine gluten-free|can I drink wine with celiac or coeliac disease|does wine contain wheat or grain|my friend can’t have wheat, is it safe for her|I had to give up beer and bread, is wine OK|is there barley or flour in it',
    keywords: 'gluten celiac coeliac wheat barley flour',
  },
  {
    id: 'calories',
    title: 'Calories in wine',
    paragraphs: [
      'A 5-ounce glass of dry wine has about 120 calories, and a bottle about 600. A regular 12-ounce beer has about 150. Most come from the alcohol, so strength matters more than color. Sweet and fortified wines have more for each ounce.',
      'The lightest choices are dry and low in alcohol, such as brut sparkling wine or Vinho Verde. A smaller pour saves the most.',
    ],
    phrasings:
      'how many calories are in a glass of wine|which wine is lowest in calories|is wine fattening|will wine make me gain weight|wine on a diet while losing weight|skinny or light wine|I’m watching my weight|I’m trying to lose a few pounds|will a glass a night ruin my diet|what do I log in my fitness app for a glass|is white lighter on the waistline than red|is it more fattening than beer|what is the least fattening|is wine why my pants don’t fit',
    keywords:
      'calories weight slim waistline belly pounds slimming fitness chubby cutting macros gym',
  },
  {
    id: 'sugar',
    title: 'Sugar and carbs in wine',
    paragraphs: [
      'A glass of dry wine has about 1 gram of sugar and 3 to 4 grams of carbohydrate. Moscato can have 10 to 20 grams of sugar. What is left from the grapes is called residual sugar.',
      'For the least, choose dry wines, or sparkling wine marked brut nature or extra brut. If you have diabetes, ask your doctor first, because alcohol itself affects blood sugar.',
    ],
    phrasings:
      'how much sugar is in wine|which wine has the least sugar|low carb or keto wine|can diabetics drink wine|what is residual sugar|sugar-free wine|I’m cutting carbs, what can I still drink|will it spike my blood glucose|how many teaspoons of sugar are in a glass|I’m prediabetic|does wine have a lot of sugar|is there sugar in dry wine',
    keywords: 'sugar carbs carbohydrate keto diabetes diabetic grams glucose insulin',
  },
  {
    id: 'health-claims',
    title: 'Is wine good for you?',
    paragraphs: [
      'Wine isn’t a health drink. Newer research has cast doubt on the idea that a daily glass protects the heart, and alcohol raises the risk of several cancers even in small amounts. A glass has too little of the grape antioxidant resveratrol to matter.',
      'Less is safer, whatever the color. Drink it because you enjoy it, and ask your doctor what is right for you.',
    ],
    phrasings:
      'is red wine good for your heart|is wine healthy|which wine is healthiest|antioxidants and resveratrol benefits|is wine bad for me|does wine cause cancer or harm the liver|wine and blood pressure or cholesterol|is a glass of red a day good for me|my grandpa swears that a daily glass keeps him alive|is red really better for you than white|do doctors recommend it|is it healthier than beer or spirits|I read that it’s good for you',
    keywords: 'healthy heart benefits antioxidants cancer liver longevity live longer',
  },
  {
    id: 'moderation',
    title: 'How much is too much',
    paragraphs: [
      'Less is better for health, and no amount is free of risk. A long-standing US guideline is at most one drink a day for women and two for men. The UK advises at most 14 units a week, about a bottle and a half, spread over several days.',
      'One drink is 5 ounces of 12% wine. A doctor can tell you what applies to you.',
    ],
    phrasings:
      'how much wine is safe to drink|is a glass every night OK|is it bad to drink a whole bottle|how many glasses a day or week|what is moderate drinking|recommended daily limit and guidelines|how often is it OK to drink|is half a bottle a night too much|we share a bottle every evening, is that a lot|are two glasses a night too many|what is a sensible amount per week|how many glasses is too many|what counts as heavy drinking|how many units am I allowed|is a bottle a day too much|how much a week is considered OK|is it bad to drink wine every day|is it OK to drink alone|is one bottle between two people a lot',
    keywords:
      'much daily nightly every night day week limit moderation excessive normal whole myself sensible units',
  },
  {
    id: 'drinking-less',
    title: 'Drinking less',
    paragraphs: [
      'Decide on a number before you start, use a smaller glass and have water between drinks. Keep some days alcohol-free, and buy half bottles. “No thanks, I’m good” is all the explanation that anyone needs.',
      'If cutting down is hard, a doctor can help, without judgment. If you drink heavily every day, get medical advice before you stop, because stopping suddenly can be dangerous.',
    ],
    phrasings:
      'how can I cut back on wine|I think I drink too much|tips to reduce or quit drinking|am I an alcoholic, do I have a problem|how do I politely say no or decline a drink|Dry January or sober curious|worried about my drinking habit|how do I enjoy wine without overdoing it|I want to drink less|I can’t stop at one glass|take a break from alcohol|ideas for having fewer glasses|I finish a bottle most nights and want to slow down|how do I stick to one glass|I want to stop drinking every night|my friends keep topping me up|one glass always turns into the whole bottle|it has become a nightly habit and I want to ease off|how do I turn down a refill without it being awkward|my partner thinks that I should rein it in|I’d like a month off|I crave it every evening|I keep finishing the bottle when I meant to have one glass|I want to cut it down to weekends|I think I might be drinking too much lately|my doctor said to cut back on alcohol|how do I say no to wine without being rude',
    keywords:
      'cut down back reduce less quit stop habit addicted addiction dependent problem worried control break decline pressure crave scale willpower',
  },
  {
    id: 'drinking-to-cope',
    title: 'Drinking to feel better',
    paragraphs: [
      'Alcohol can dull stress or sadness briefly, and then tends to worsen mood, anxiety and sleep. If you find yourself drinking to cope, talk to a doctor or someone you trust.',
      'If you feel unsafe or think of harming yourself, call your emergency number now. In the United States, you can also call or text 988 at any hour.',
    ],
    phrasings:
      'does wine help with anxiety or stress|I drink to forget|I’m depressed and want to drown my sorrows|why does wine make me sad or anxious|I need wine to get through the day|why do I cry when I drink',
    keywords: 'anxiety anxious stress depressed sad lonely cope cry mood emotional',
  },
  {
    id: 'someone-elses-drinking',
    title: 'Worried about someone’s drinking',
    paragraphs: [
      'Choose a calm moment when they are sober, say what you’ve noticed and that you care, and avoid labels. You can’t make them change, and it isn’t your fault.',
      'A doctor can advise either of you, and Al-Anon supports families and friends. Someone who drinks heavily every day should get medical advice before stopping.',
    ],
    phrasings:
      'I think my mom drinks too much|how do I talk to my partner about their drinking|I’m worried about a friend who drinks every day|my husband hides bottles|is my dad an alcoholic|my sister is drinking a lot lately and I’m scared|my wife drinks a bottle every night and I’m worried',
    keywords: 'worried concerned intervention hides',
  },
  {
    id: 'pacing',
    title: 'Pacing yourself',
    paragraphs: [
      'Eat first, sip slowly, have water between glasses and don’t let anyone refill your glass unnoticed. How much gets you drunk varies from person to person. Only time sobers you up, not coffee or a shower.',
      'If someone can’t be woken, breathes slowly, has a seizure or vomits while drowsy, call your emergency number.',
    ],
    phrasings:
      'how do I avoid getting drunk|how many glasses until I’m tipsy|how to sober up|why does wine hit me so fast|drinking on an empty stomach|it goes straight to my head|I don’t want to get sloppy at the office party|how do I last through a long wedding without embarrassing myself|two glasses and the room is spinning|does coffee or water help me sober up|how do I not be the drunk one at the work party|I’m a lightweight, how do I survive a wine tour|how many glasses does it take to get drunk|will one glass get me drunk|how much should I drink on a date or at a work event|should I drink water with wine|what should I eat before drinking|how much is too much on a first date',
    keywords: 'drunk sober pace lightweight slow dizzy vomit sloppy woozy',
  },
  {
    id: 'wine-drunk',
    title: 'Does wine affect you differently?',
    paragraphs: [
      'The alcohol in wine is the same as in beer or spirits, and there’s no good evidence that it causes a special mood. The setting, your pace and the size of the pour explain most differences: a large glass can hold two standard drinks.',
      'Bubbles may speed up alcohol’s effect a little, and an empty stomach certainly does.',
    ],
    phrasings:
      'is wine drunk different from beer drunk|does Champagne get you drunk faster|why does wine make me giggly or flirty|does red get you more drunk than white|why do I get drunker on wine than on cocktails|why does Champagne go to my head so quickly',
    keywords: 'drunk drunker giggly flirty',
  },
  {
    id: 'emergency',
    title: 'When to call for help',
    paragraphs: [
      'Call your emergency number now if someone can’t be woken, is confused, breathes slowly or with difficulty, has a seizure or chest pain, keeps vomiting, or has swollen lips or a swollen throat.',
      'If you aren’t sure, call anyway, and don’t wait for them to sleep it off. Stay with them and do what the dispatcher tells you.',
    ],
    phrasings:
      'my friend passed out and won’t wake up|what are the signs of alcohol poisoning|she can’t stop throwing up|my throat is swelling after wine|should I call an ambulance',
    keywords: 'emergency ambulance unconscious poisoning hospital',
  },
  {
    id: 'low-alcohol',
    title: 'Lower-alcohol wines',
    paragraphs: [
      'Some wines are naturally light: Moscato d’Asti at about 5.5%, German Riesling Kabinett at 8 to 9%, and Vinho Verde and many Lambruscos at 9 to 11%. The lightest are usually sweet. For a dry one, try Spain’s Txakoli (chah-koh-LEE) or a Prosecco marked brut, at about 11%.',
      'The label nearly always gives the strength. Half wine and half soda water halves it.',
    ],
    phrasings:
      'which wines are low in alcohol|wine with the least alcohol|something that isn’t too strong|weakest wine|low ABV for daytime or lunch|a wine that won’t get me drunk|lighter wines with less booze|I’d like two glasses without feeling it|something gentle for a weekday lunch|is there anything under 10%|which has the lowest percentage|I’m a lightweight, what is weaker|something that I can day drink without needing a nap',
    keywords: 'low alcohol weak light strong',
  },
  {
    id: 'alcohol-free',
    title: 'Alcohol-free wine',
    paragraphs: [
      'Alcohol-free wine is usually real wine with the alcohol taken out, so it’s less sweet than grape juice and thinner than wine. Sparkling and white ones tend to be the most convincing. Serve them cold.',
      'Bottles marked non-alcoholic or dealcoholized can have up to 0.5%. If you must avoid alcohol entirely, look for 0.0% and ask your doctor.',
    ],
    phrasings:
      'is non-alcoholic wine any good|how is dealcoholized wine made|is alcohol-free wine just grape juice|zero proof or no alcohol wine|mocktail alternative|does 0% wine taste like the real thing|wine without alcohol|I’ve quit but miss the taste|what do I pour for the designated driver|are the imitation ones worth buying|is there really nothing in the zero ones|something that feels like wine with no booze|I’m doing Dry January, is there anything that feels like wine|does it taste like the real thing|I’m doing dry January',
    keywords: 'non nonalcoholic free zero dealcoholized imitation sober teetotal virgin removed NA',
  },
  {
    id: 'pregnancy',
    title: 'Pregnancy and breastfeeding',
    paragraphs: [
      'No amount of alcohol is known to be safe in pregnancy or while trying to conceive, and wine is no exception. While breastfeeding, not drinking is the safest choice.',
      'Your doctor or midwife can advise you, also if you drank before you knew. Sparkling water or juice in a nice glass still feels like an occasion.',
    ],
    phrasings:
      'can I drink wine while pregnant|is one glass OK in the third trimester|wine while breastfeeding or nursing|I’m expecting a baby|trying to conceive|I’m 20 weeks along|I just got a positive test and drank last weekend|can I have a sip at the toast when I’m six months along|does it get into breast milk|we’re trying for a baby|how long after a glass can I feed my newborn|is a small glass OK at 30 weeks',
    keywords: 'pregnant breastfeed nursing trimester baby pump ivf fetus maternity ultrasound',
  },
  {
    id: 'medication',
    title: 'Wine with medicine or a health condition',
    paragraphs: [
      'Alcohol can be dangerous with many medicines, including some painkillers, antibiotics, antidepressants, sleeping pills and blood thinners. It can also worsen some conditions.',
      'Ask your doctor or pharmacist about your own case before you drink, and before you change or skip any dose.',
    ],
    phrasings:
      'can I drink wine with my medication|wine while on antibiotics|is it safe with ibuprofen, Advil, Tylenol or aspirin|I take antidepressants or prescription pills|drug interactions with my meds|wine with gout or a medical condition, or before surgery|the doctor put me on something new, can I still have a glass|is it OK with my blood pressure tablets|can I drink on sleeping pills|I took something for a cold an hour ago|the packet says to avoid alcohol|I’m on something for anxiety|I’m on a Z-Pak, can I drink|I started Lexapro, is wine off limits',
    keywords:
      'medication amoxicillin penicillin metronidazole paracetamol acetaminophen naproxen sertraline zoloft lexapro prozac xanax statin warfarin metformin ozempic antihistamine benadryl thinners adderall wellbutrin ssri accutane nyquil aleve prednisone chemo insulin thyroid',
  },
  {
    id: 'driving',
    title: 'Wine and driving',
    paragraphs: [
      'Even one glass slows your reactions, and no count of glasses can promise that you’re safe or under the legal limit. If you’re driving, don’t drink. Arrange a ride or a designated driver first.',
      'Only time clears alcohol, and after a heavy evening you can still be impaired the next morning.',
    ],
    phrasings:
      'can I drive after a glass of wine|how many glasses can I have and still drive|how long should I wait before driving|how long does wine stay in my system|legal limit, breathalyzer or DUI|I had two glasses with dinner and my car is outside|am I OK to get behind the wheel|would I blow over the limit|how long until it wears off and I can pick up the kids|what if I get pulled over|two glasses over dinner, am I OK to take the car',
    keywords: 'drive driver wheel dui police uber taxi bac cops breathalyzer',
  },
  {
    id: 'sleep',
    title: 'Wine and sleep',
    paragraphs: [
      'Alcohol makes you drowsy at first, then breaks up your sleep later in the night. It can also worsen snoring. That holds for red and white alike, so wine is a poor sleep aid.',
      'The effect grows with the amount, and the closer it is to bedtime. See a doctor about lasting sleep trouble.',
    ],
    phrasings:
      'why does wine make me sleepy or tired|does wine help you sleep|I wake up at 3 am after drinking|a glass before bed as a nightcap|insomnia|I nod off on the sofa after one glass|I’m wide awake in the middle of the night after drinking|I toss and turn after red|it knocks me out|does a glass help me wind down at bedtime|why do I sleep so badly after wine',
    keywords:
      'sleep wake night snore dreams awake asleep yawn restless bedtime doze exhausted nap nightmares',
  },
  {
    id: 'teeth',
    title: 'Purple teeth and lips',
    paragraphs: [
      'Red wine’s color clings to teeth and lips, helped by its acid and tannin. Sip water as you go, and eat something with it.',
      'The purple usually fades by the next day. The acid in any wine can wear enamel over time, so ask a dentist about that and about lasting stains.',
    ],
    phrasings:
      'how do I stop red wine staining my teeth|why do my lips and tongue turn purple|is wine bad for tooth enamel|should I brush after drinking|my mouth looks like a vampire’s in photos|my smile goes gray at parties|how do I avoid the dark ring on my lips|I just had my teeth whitened|my tongue turns black|how do I avoid wine mouth in pictures|why is my tongue black|why does my tongue go black after red wine',
    keywords:
      'teeth tooth lips smile dentist enamel purple gray grey whitened veneers stained blue',
  },
  {
    id: 'pets-and-children',
    title: 'Children and pets',
    paragraphs: [
      'Wine isn’t safe for children or pets. Even a little alcohol can poison a small child or an animal, and grapes are toxic to dogs.',
      'If a child or an animal has swallowed wine, call a poison control center, doctor or vet right away. Don’t wait for symptoms.',
    ],
    phrasings:
      'my dog or cat drank some wine|can I give my pet wine|my toddler had a sip|puppy licked spilled wine|my cat stuck her face in my glass|the dog lapped up what I spilled|my three-year-old grabbed my glass and took a gulp|my beagle got into my glass',
    keywords:
      'dog kids underage minor vet lapped labrador beagle retriever terrier husky poodle baby',
  },
  {
    id: 'drinking-age',
    title: 'The drinking age',
    paragraphs: [
      'Wine is only for adults of legal drinking age: 21 in the United States, 18 or 19 in Canada, and 18 to buy it in Australia, the UK and most of Europe. Alcohol harms a brain that is still developing, and Corklight doesn’t suggest wine for anyone younger.',
      'Buying it for a minor is illegal in most places. Sparkling juice or a mocktail makes a fine toast.',
    ],
    phrasings:
      'what is the legal drinking age|how old do you have to be to drink or buy wine|I’m 17, which wine should I try|can my teenager try wine|can my 15-year-old have a taste at dinner|do I need ID to buy wine|can 18-year-olds drink wine in Italy or France',
    keywords: 'underage minor teenager legal legally',
  },
];
