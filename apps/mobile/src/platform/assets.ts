import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The text of a bundled asset. Android keeps assets as resources, so they are first copied to a file. */
export async function readAsset(id: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(id).downloadAsync();
  return new File(localUri ?? uri).text();
}
