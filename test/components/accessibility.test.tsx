import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { advanceTime, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const SHRINE_URL = '/shrines/hitachi-kashima';
const EDITOR_URL = '/visit?shrineId=hitachi-kashima';

const getAnnouncements = () => jest.mocked(AccessibilityInfo).announceForAccessibility.mock.calls.flat();
const typeDate = async (text: string) =>
  fireEvent.changeText(await screen.findByLabelText('参拝日（西暦・和暦で入力）'), text);

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('a toast with an action', () => {
  const queryAction = () => screen.queryByRole('button', { name: '今日の日付を記録' });

  async function showActionToast({ isScreenReaderEnabled }: { isScreenReaderEnabled: boolean }) {
    const services = createTestServices();
    services.screenReader.setEnabled(isScreenReaderEnabled);
    const app = await renderApp(SHRINE_URL, { services });
    await app.press('switch', '参拝済み');
    return app;
  }

  test('announces the action', async () => {
    await showActionToast({ isScreenReaderEnabled: true });

    expect(getAnnouncements()).toEqual([expect.stringMatching(/参拝済みにしました.*今日の日付を記録/s)]);
  });

  test('disappears after 8 s without a screen reader', async () => {
    await showActionToast({ isScreenReaderEnabled: false });

    await advanceTime(7000);
    expect(queryAction()).toBeOnTheScreen();
    await advanceTime(1000);

    expect(queryAction()).not.toBeOnTheScreen();
  });

  test('stays until it is closed while a screen reader is on', async () => {
    const { press } = await showActionToast({ isScreenReaderEnabled: true });

    await advanceTime(60_000);
    expect(queryAction()).toBeOnTheScreen();
    await press('button', 'お知らせを閉じる');

    expect(queryAction()).not.toBeOnTheScreen();
  });
});

test('a banner announces its title and its message', async () => {
  const { press, services } = await renderApp(SHRINE_URL);
  services.photoPicker.takePhoto.mockResolvedValue('denied');

  await press('button', '撮影する');

  expect(getAnnouncements()).toContain('カメラを使用できません。端末の設定で許可してください。');
});

test('loading a photo is announced', async () => {
  const { press, services } = await renderApp(SHRINE_URL);
  services.photoPicker.choosePhotos.mockReturnValue(new Promise(() => undefined));

  await press('button', '写真を選ぶ');

  expect(getAnnouncements()).toEqual(['写真を読み込んでいます']);
});

test('the reading of the initial date is not announced', async () => {
  await renderApp(EDITOR_URL);

  await screen.findByRole('button', { name: '保存' });

  expect(getAnnouncements()).toEqual([]);
});

test('the reading of a typed date is announced', async () => {
  await renderApp(EDITOR_URL);

  await typeDate('H28');

  expect(getAnnouncements()).toEqual(['2016年 平成28年']);
});

test.each([true, false])('the editor animates its scroll unless motion is reduced (%s)', async (isMotionReduced) => {
  const reanimated = jest.requireMock<{ useReducedMotion: () => boolean }>('react-native-reanimated');
  jest.spyOn(reanimated, 'useReducedMotion').mockReturnValue(isMotionReduced);
  const { press } = await renderApp(EDITOR_URL);
  await typeDate('5/3');

  await press('button', '保存');

  expect(ScrollView.prototype).toHaveProperty('scrollTo.mock.lastCall', [{ y: 0, animated: !isMotionReduced }]);
});
