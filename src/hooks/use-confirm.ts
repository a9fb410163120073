import { useServices } from './use-app-context';

type ConfirmRequest = { title: string; message?: string; confirmLabel: string; cancelLabel?: string };

/** Returns a function that asks the user to confirm a destructive action. */
export function useConfirm(): (request: ConfirmRequest) => Promise<boolean> {
  const { dialogs } = useServices();
  return async ({ confirmLabel, ...request }) => {
    const choice = await dialogs.choose({
      ...request,
      options: [{ value: true, label: confirmLabel, isDestructive: true }],
    });
    return choice === true;
  };
}
