import { DAILY_REWARD_LIMITS } from '@corklight/core/rewards';
import { SOURCE_CREDITS } from '../wine_detail/sourceCredits';
import type { Topic } from './TopicList';

export interface PolicyText {
  title: string;
  introduction: string;
  topics: Topic[];
}

export const COMMUNITY_RULES: PolicyText = {
  title: 'Community rules',
  introduction: 'Reviews are here to help the next person choose. Nobody needs to be an expert.',
  topics: [
    [
      'wine-outline',
      'Review what you tasted',
      'Use your own words. Don’t review a wine that you make, sell or are paid to promote.',
    ],
    [
      'heart-outline',
      'Be kind',
      'Criticize the wine, never a person. Hate, threats, harassment and sexual content are not tolerated.',
    ],
    [
      'megaphone-outline',
      'No ads or personal details',
      'Leave out links, offers, and anyone’s contact details, including your own.',
    ],
    [
      'water-outline',
      'Drink responsibly',
      'Corklight is for adults of legal drinking age. Don’t encourage heavy drinking, or drinking and driving.',
    ],
    [
      'sparkles-outline',
      'Earn tokens fairly',
      `Up to ${DAILY_REWARD_LIMITS.scan} scans and ${DAILY_REWARD_LIMITS.tasting} tastings a day earn tokens, and so does your first review of each wine. Deleting a tasting or review takes its tokens back. Tokens have no cash value.`,
    ],
    [
      'flag-outline',
      'Report or block',
      'Open a review’s options to report it or block its author. Moderators hide reviews that break these rules.',
    ],
  ],
};

export const PRIVACY: PolicyText = {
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
      'Our server reads a label or list photo and then discards it. We store a small copy, without its location, of a photo that you add to a wine, and of a confirmed scan if you choose to keep scan photos. Only you see them, and you can remove each one.',
    ],
    [
      'chatbubbles-outline',
      'The sommelier',
      'To answer you, an AI model is given your recent messages, tier, palate, favorites, ratings, the wines in your cellar and the facts that it remembers, which you can see and delete. To rank a wine list, it is given your meal and the wines’ styles. A moderator sees a reply only if you report it.',
    ],
    [
      'bug-outline',
      'When something goes wrong',
      'The app tells our server which part of it failed, so that we can fix it. That report never holds your name or anything you wrote.',
    ],
    [
      'options-outline',
      'Your choices',
      'In Settings you can export your data, or delete your account. Deleting erases your records and takes your name off your reviews.',
    ],
  ],
};

export const CREDITS: PolicyText = {
  title: 'Credits',
  introduction: 'Each wine’s page names its sources. The catalog can draw on these.',
  topics: [
    ['wine-outline', 'Starter catalog', SOURCE_CREDITS.starter],
    ['library-outline', 'X-Wines', SOURCE_CREDITS.xwines],
    ['barcode-outline', 'BC Liquor product list', SOURCE_CREDITS.bc],
    ['list-outline', 'LWIN', SOURCE_CREDITS.lwin],
    [
      'code-slash-outline',
      'Open source',
      'Built with React Native (MIT) and Ionicons (MIT). Labels and lists are read with PaddleOCR models (Apache 2.0) on ONNX Runtime (MIT).',
    ],
  ],
};
