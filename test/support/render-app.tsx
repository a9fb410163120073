import { act, screen, userEvent, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { AppProviders } from '@/components/shell/app-providers';
import type { Notebook } from '@/lib/notebook/notebook';
import { createNotebookStore } from '@/store/notebook-store';
import { FakeDialogHost } from '../../dev/fakes/dialogs';
import { createTestServices, type TestServices } from './test-services';

type Options = { notebook?: Notebook; services?: TestServices };

/** Returns the role that `Touchable` renders for `role`. */
export const getPlatformRole = (role: string) => (role === 'tab' && Platform.OS === 'ios' ? 'button' : role);

/** Renders the real route tree at `initialUrl`, with fake services and fake timers. */
export async function renderApp(initialUrl = '/', { notebook, services = createTestServices(notebook) }: Options = {}) {
  await renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <>
        <AppProviders services={services}>{children}</AppProviders>
        <FakeDialogHost dialogs={services.dialogs} />
      </>
    ),
  });
  const user = userEvent.setup();
  return {
    services,
    user,
    /** Returns what a restart would load. */
    getStoredNotebook: () => createNotebookStore(services.storage).getState().notebook,
    press: async (role: string, name: string | RegExp) =>
      user.press(await screen.findByRole(getPlatformRole(role), { name })),
    answerDialog: async (name: string) =>
      user.press(within(await screen.findByTestId('dialog')).getByRole('button', { name })),
  };
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
