import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

export type ShareOutcome = 'offered' | 'copied' | 'failed';

/** The system's share sheet or, in a browser that has none, the clipboard. */
export async function shareText(message: string): Promise<ShareOutcome> {
  try {
    await Share.share({ message });
    return 'offered';
  } catch (error) {
    // How a browser reports that the user closed the sheet.
    if ((error as Error | undefined)?.name === 'AbortError') return 'offered';
    return (await setStringAsync(message).catch(() => false)) ? 'copied' : 'failed';
  }
}
