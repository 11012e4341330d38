import { useAppStore, useServices } from '@/store/AppContext';

export function useOpenLink() {
  const { device } = useServices();
  const showToast = useAppStore('toast', (state) => state.showToast);

  return (url: string) =>
    device.openInAppBrowser(url).catch(() => {
      showToast({ message: 'Couldn’t open the page. Install or turn on a web browser, then try again.' });
    });
}
