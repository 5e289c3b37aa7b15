import type { Tier } from '@corklight/core/tiers';

export const COLLECTION_TEXTS: Record<Tier, { title: string; subtitle: string }> = {
  beginner: { title: 'For beginners', subtitle: 'Easy to like from the first sip' },
  intermediate: { title: 'For intermediates', subtitle: 'Once you know your basics' },
  expert: { title: 'For experts', subtitle: 'Classics that reward attention' },
};
