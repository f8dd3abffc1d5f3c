import { Share } from 'react-native';

export async function shareFile(url: string): Promise<void> {
  await Share.share({ url });
}
