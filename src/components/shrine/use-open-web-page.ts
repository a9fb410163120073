import { showToast } from '@/components/ui/toast';
import { useServices } from '@/hooks/use-app-context';

/** Returns a function that opens `url` in the in-app browser and reports a failure. */
export function useOpenWebPage(): (url: string) => void {
  const { links } = useServices();
  return (url) => {
    links.openInAppBrowser(url).catch(() => showToast('ページを開けませんでした。\nもう一度お試しください。'));
  };
}
