import ComparisonScreen from './ComparisonScreen';
import DupeFinderScreen from './DupeFinderScreen';

export default [
  {
    name: 'DupeFinder',
    component: DupeFinderScreen,
    path: 'dupes/:fragranceId?',
  },
  {
    name: 'Comparison',
    component: ComparisonScreen,
    path: 'dupes/:fragranceId/:dupeId',
  },
];
