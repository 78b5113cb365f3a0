import {FREE_BOTTLE_LIMIT} from '@spritzfolk/rules/bottles';
import {FREE_DUPE_COUNT} from '@spritzfolk/rules/dupes';
import {FREE_SCAN_LIMIT} from '@spritzfolk/rules/scans';

/** `id` is the Paywall's `feature` parameter. `title` and `message` head the screen. */
export const PRO_FEATURES = [
  {
    id: 'vault',
    icon: 'infinity',
    label: 'Unlimited bottles in your Vault',
    title: 'Make room for every bottle',
    message: `A free Vault holds ${FREE_BOTTLE_LIMIT} bottles. Pro has no limit.`,
  },
  {
    id: 'scans',
    icon: 'line-scan',
    label: 'Unlimited label scans',
    title: 'Keep scanning labels',
    message: `A free account has ${FREE_SCAN_LIMIT} scans. Pro has no limit.`,
  },
  {
    id: 'dupes',
    icon: 'compare-horizontal',
    label: 'Every dupe, with match % and savings',
    title: 'See every dupe',
    message: `Go past the top ${FREE_DUPE_COUNT}, and see how close each comes and what it saves.`,
  },
  {
    id: 'valueChart',
    icon: 'chart-line',
    label: '30-day collection value chart',
    title: 'Follow your collection’s value',
    message: 'See how its estimated value has moved over the last 30 days.',
  },
  {
    id: 'analytics',
    icon: 'chart-bar',
    label: 'Cost-per-wear analytics',
    title: 'Track your cost per wear',
    message:
      'Chart each bottle’s wears per month and its cost per wear over time.',
  },
  {
    id: 'layering',
    icon: 'layers-outline',
    label: 'Layering ideas from your shelf',
    title: 'Layer what you already own',
    message: 'Find the pairs on your shelf that suit your Scent DNA.',
  },
  {
    id: 'homeScents',
    icon: 'candle',
    label: 'Candle and home scent matches',
    title: 'Match your home to your taste',
    message: 'Find the candles and home scents closest to your Scent DNA.',
  },
];

const GENERAL_HEADLINE = {
  title: 'Get more from your collection',
  message: 'The full Vault and Dupe Finder. Posting is always free.',
};

export function getHeadline(featureId) {
  return PRO_FEATURES.find(({id}) => id === featureId) ?? GENERAL_HEADLINE;
}
