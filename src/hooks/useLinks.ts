import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/ServicesContext';
import { reportError } from '@/services/reportError';
import { showToast } from '@/session/toast';

interface LinkActions {
  /** In the app that owns the link, else in the browser. */
  openLink: (url: string) => void;
  openPage: (page: 'terms' | 'privacy') => void;
  openSubscriptions: () => void;
  openSystemSettings: () => void;
}

const SUBSCRIPTION_PAGES = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
};

/** Ways out of the app. Each says so when the phone cannot follow it. */
export function useLinks(): LinkActions {
  const { t, i18n } = useTranslation();
  const { links, apiUrl, platform } = useServices();

  function report(error: unknown): void {
    reportError(error, 'opening a link');
    showToast({ kind: 'problem', message: t('problems.link') });
  }

  function openLink(url: string): void {
    links
      .openInApp(url)
      .catch(() => links.openInBrowser(url))
      .catch(report);
  }

  return {
    openLink,
    openPage: (page) =>
      void links
        .openInBrowser(`${apiUrl}/${page}?lang=${i18n.language}`)
        .catch(report),
    openSubscriptions: () => openLink(SUBSCRIPTION_PAGES[platform]),
    openSystemSettings: () => void links.openSystemSettings().catch(report),
  };
}
