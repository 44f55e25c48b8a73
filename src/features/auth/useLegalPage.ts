import { openURL } from 'expo-linking';

import { useApiUrl } from '@/adapters';
import { useErrorToast } from '@/api';
import { useLanguage } from '@/i18n';

/** Returns a function that opens one of the server's legal pages in the app's language. */
export function useLegalPage(): (page: 'terms' | 'privacy' | 'contact') => void {
  const apiUrl = useApiUrl();
  const language = useLanguage();
  const showErrorToast = useErrorToast();
  return (page) =>
    void openURL(`${apiUrl}/legal/${page}?language=${language}`).catch(showErrorToast);
}
