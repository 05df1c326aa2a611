import { Asset } from 'expo-asset';

export async function readAsset(id: number): Promise<string> {
  const response = await fetch(Asset.fromModule(id).uri);
  if (!response.ok) throw new Error('Part of Tabbed couldn’t be loaded. Reload the app and try again.');
  return response.text();
}
