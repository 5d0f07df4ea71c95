import { useNavigation } from '@react-navigation/native';
import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';

/** plugins/withHealthRationaleLink.ts turns Health Connect's privacy policy link into this URL. */
const PRIVACY_URL = 'tonus://privacy';

/** Opens the Privacy screen for `PRIVACY_URL`, whether it launched the app or arrived later. */
export function usePrivacyLink(): void {
  const navigation = useNavigation();

  useEffect(() => {
    function openUrl(url: string | null): void {
      if (url === PRIVACY_URL) navigation.navigate('Privacy');
    }
    void getInitialURL().then(openUrl);
    const subscription = addEventListener('url', ({ url }) => openUrl(url));
    return () => subscription.remove();
  }, [navigation]);
}
