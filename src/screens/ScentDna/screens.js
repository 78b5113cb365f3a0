import ScentDnaScreen from './ScentDnaScreen';

export default [
  {name: 'ScentDna', component: ScentDnaScreen, path: 'scent-dna'},
];
