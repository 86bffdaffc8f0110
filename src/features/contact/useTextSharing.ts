import { useFeedback } from '@/components/ui';
import { useServices } from '@/services';

/** Both functions show their own feedback, and resolve to false after a failure. */
interface TextSharing {
  copyText: (text: string, label: string) => Promise<boolean>;
  shareText: (text: string) => Promise<boolean>;
}

export function useTextSharing(): TextSharing {
  const { sharing } = useServices();
  const { showSuccess, showError } = useFeedback();

  return {
    copyText: async (text, label) => {
      try {
        await sharing.copyText(text);
        showSuccess(`${label} copied`);
        return true;
      } catch {
        showError("Couldn't copy. Press and hold the text instead.");
        return false;
      }
    },
    shareText: async (text) => {
      try {
        await sharing.shareText(text);
        return true;
      } catch {
        showError("Couldn't open the share sheet.");
        return false;
      }
    },
  };
}
