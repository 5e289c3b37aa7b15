import { formatCount } from './text';

// The app and the public web pages both show these texts. A topic is [app icon, title, text].

const ABUSE_RECORDS_TOPIC = [
  'shield-checkmark-outline',
  'Preventing abuse',
  'To enforce limits on sign-in codes, searches, scans and partner perks, and suspensions, we keep counters under a scrambled form (a keyed hash) of your e-mail or network address. They hold no name or account id. They outlast a deleted account, and expire at most 30 days after their last use.',
] as const;

export const PRIVACY = {
  title: 'Privacy',
  introduction: 'Corklight has no ads and no tracking. We keep what the app needs to work.',
  topics: [
    [
      'server-outline',
      'What we keep',
      'Your e-mail address and public name, and what you save: palate, budget, favorites, matches, wine lists, cellar, journal, reviews, tokens and chat. It is stored with Google Firebase. A guest’s quiz result is saved only on the phone.',
    ],
    [
      'eye-outline',
      'What others see',
      'Only your reviews, with your public name and tier. Your cellar and journal are private. Partners learn nothing about you from us.',
    ],
    [
      'camera-outline',
      'Your photos',
      'Our server reads a label or list photo and then discards it. We store a small copy, without its location, of a photo that you add to a wine, and of a confirmed scan if you choose to keep scan photos. Only you see them, and you can remove each one. The photos of your recent scans also stay on your phone for a while.',
    ],
    [
      'chatbubbles-outline',
      'The sommelier',
      'To answer you, an AI model is given your recent messages, tier, palate, budget, favorites, ratings, the wines in your cellar and the facts that it remembers, which you can see and delete. A deleted fact is kept as one to ignore until you clear the chat. To rank a wine list, it is given your meal and the wines’ styles. A moderator sees a reply only if you report it.',
    ],
    [
      'bug-outline',
      'When something goes wrong',
      'The app tells our server which part of it failed, so that we can fix it. That report never holds your name or anything you wrote.',
    ],
    ABUSE_RECORDS_TOPIC,
    [
      'options-outline',
      'Your choices',
      'In Settings you can export your data, or delete your account. Deleting erases your records and takes your name off your reviews, or deletes them too if you choose.',
    ],
  ],
} as const;

export function listDeletionConsequences(tokenBalance = 0) {
  const tokensText = tokenBalance > 0 ? formatCount(tokenBalance, 'token') : 'tokens';
  return [
    [
      'trash-outline',
      'Your records are erased',
      'Your e-mail address, palate, cellar, journal, photos, favorites, matches, scans and sommelier chat are removed from our servers and your phone.',
    ],
    [
      'gift-outline',
      'Your rewards are lost',
      `That means your ${tokensText}, unlocked features and saved partner codes.`,
    ],
    [
      'chatbubble-outline',
      'Your reviews lose your name',
      'They stay, signed “Former member”, unless you choose to delete them too.',
    ],
    ABUSE_RECORDS_TOPIC,
  ] as const;
}
