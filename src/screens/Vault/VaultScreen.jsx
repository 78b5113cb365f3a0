import Screen from '../../components/Screen';

export default function VaultScreen() {
  return <Screen title="Vault" />;
}
