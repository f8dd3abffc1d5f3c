import Share from 'react-native-share';

/** React Native's own `Share` drops the file on Android and still reports success. */
export async function shareFile(url: string): Promise<void> {
  await Share.open({ url, type: 'application/json', failOnCancel: false });
}
