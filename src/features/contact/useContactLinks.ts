import { openURL } from 'expo-linking';

import { useFeedback } from '@/components/ui';

import { buildEmailUrl, buildPhoneUrl } from './contactUrls';

interface ContactLinks {
  callPhone: (phone: string) => void;
  composeEmail: (email: string) => void;
}

/** Opens the dialer or the mail app, and says so when the device has none. */
export function useContactLinks(): ContactLinks {
  const { showError } = useFeedback();

  function openLink(url: string, failureMessage: string): void {
    openURL(url).catch(() => showError(failureMessage));
  }

  return {
    callPhone: (phone) => openLink(buildPhoneUrl(phone), `Couldn't start a call to ${phone}.`),
    composeEmail: (email) =>
      openLink(buildEmailUrl(email), 'Set up a mail app on this phone to send e-mail.'),
  };
}
