import { DAILY_REWARD_LIMITS } from '@corklight/core/rewards';
import { SOURCE_CREDITS } from '../wine_detail/sourceCredits';
import type { Topic } from './TopicList';

export interface PolicyText {
  title: string;
  introduction: string;
  topics: readonly Topic[];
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
      'Criticize the wine, never a person. Swearing, hate, threats, harassment and sexual content are not tolerated.',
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
      'Open a review’s options to report it or block its author. Moderators hide reviews that break these rules, and suspend authors who keep breaking them.',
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
