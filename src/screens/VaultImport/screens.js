import VaultImportScreen from './VaultImportScreen';

export default [
  {name: 'VaultImport', component: VaultImportScreen, path: 'import'},
];
