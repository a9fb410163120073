import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openShrine } from '@/components/shrine/open-shrine';
import { createInProgressNotebook, createSampleUuid } from '../../dev/sample-notebooks';
import { createPhotoNotebook } from '../fixtures/photo-notebook';
import { renderApp } from '../support/render-app';

const KASHIMA_URL = '/shrines/hitachi-kashima';
const KETA_URL = '/shrines/noto-keta';
const PHOTO_NOTEBOOK = createPhotoNotebook(['hitachi-kashima']);
const PHOTO_NAME = '御朱印の写真、1枚目';
const INNER_SHRINE_NAME = /奥宮.*、立入不可、/;

const goBack = () => act(() => router.back());

/** The second press arrives before the new screen has rendered. */
async function pressTwice(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    await fireEvent.press(control);
    await fireEvent.press(control);
  });
}

test.each([
  { url: KASHIMA_URL, name: '参拝日を追加', notebook: undefined },
  { url: KASHIMA_URL, name: PHOTO_NAME, notebook: PHOTO_NOTEBOOK },
  { url: KETA_URL, name: INNER_SHRINE_NAME, notebook: undefined },
  { url: '/', name: '一の宮を検索', notebook: undefined },
  { url: '/export', name: 'まとめて入力', notebook: undefined },
])('a double tap on $name opens one screen', async ({ url, name, notebook }) => {
  await renderApp(url, { notebook });

  await pressTwice('button', name);
  await goBack();

  expect(screen).toHavePathname(url);
});

test('opening a shrine twice in a row mounts one screen', async () => {
  await renderApp('/');

  await act(() => openShrine('ezo-hokkaido'));
  await act(() => openShrine('ezo-hokkaido'));

  expect(screen.getAllByRole('switch', { name: '御朱印', includeHiddenElements: true })).toHaveLength(1);
});

describe('a link to the shrine of the previous screen goes back', () => {
  test.each([
    { url: KETA_URL, buttonName: INNER_SHRINE_NAME, linkName: '氣多大社を開く' },
    { url: KASHIMA_URL, buttonName: PHOTO_NAME, linkName: '鹿島神宮' },
    { url: KASHIMA_URL, buttonName: '参拝日を追加', linkName: '鹿島神宮を開く' },
  ])('after $buttonName, also on a double tap', async ({ url, buttonName, linkName }) => {
    const { press } = await renderApp(url, { notebook: PHOTO_NOTEBOOK });
    await press('button', buttonName);

    await pressTwice('link', linkName);
    expect(screen).toHavePathname(url);
    await goBack();

    expect(screen).toHavePathname('/');
  });
});

test('a link to another shrine keeps the previous screens', async () => {
  const { press } = await renderApp(KETA_URL, { notebook: PHOTO_NOTEBOOK });
  await act(() => router.navigate({ pathname: '/photos', params: { photoId: createSampleUuid(0) } }));

  await press('link', '鹿島神宮');
  expect(screen).toHavePathname(KASHIMA_URL);
  await goBack();
  await goBack();

  expect(screen).toHavePathname(KETA_URL);
});

describe('the shrine in an editor that the timeline opened', () => {
  async function openEditor() {
    const app = await renderApp('/records', { notebook: createInProgressNotebook() });
    await app.press('tab', '年表');
    await app.press('button', /^鹿島神宮、2024年11月3日/);
    return app;
  }

  test('replaces the editor with Shrine detail', async () => {
    const { press } = await openEditor();

    await press('link', '鹿島神宮を開く');
    expect(screen).toHavePathname(KASHIMA_URL);
    await goBack();

    expect(screen).toHavePathname('/records');
  });

  test.each([
    { answer: '入力を続ける', expected: '/visit' },
    { answer: '破棄する', expected: KASHIMA_URL },
  ])('asks about typed text, and follows $answer', async ({ answer, expected }) => {
    const { press, answerDialog } = await openEditor();
    await fireEvent.changeText(screen.getByLabelText('メモ'), '雨');

    await press('link', '鹿島神宮を開く');
    await answerDialog(answer);

    expect(screen).toHavePathname(expected);
  });
});
