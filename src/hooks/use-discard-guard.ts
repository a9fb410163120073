import { router, usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useServices } from './use-app-context';

type DiscardGuard = {
  /** True during the exit animation, when the screen's buttons could still be pressed again. */
  isClosing: boolean;
  /** Closes the screen without asking. Call it after a successful save. */
  closeScreen: () => void;
};

/** While `hasChanges` is true, asks before a back button, a back gesture or a swipe-down removes the screen. */
export function useDiscardGuard(hasChanges: boolean, message: string): DiscardGuard {
  const { dialogs } = useServices();
  const [isClosing, setIsClosing] = useState(false);

  async function confirmDiscard(repeatNavigation: () => void): Promise<void> {
    const request = {
      title: '入力内容を破棄しますか？',
      message,
      confirmLabel: '破棄する',
      cancelLabel: '入力を続ける',
    };
    if (!(await dialogs.confirm(request))) return;
    setIsClosing(true);
    repeatNavigation();
  }

  const disablePrevention = usePreventRemove(hasChanges && !isClosing, ({ repeat }) => void confirmDiscard(repeat));

  function closeScreen(): void {
    setIsClosing(true);
    disablePrevention();
    router.back();
  }

  return { isClosing, closeScreen };
}
