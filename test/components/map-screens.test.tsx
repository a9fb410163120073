import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import * as shrineLabels from '@/lib/catalog/shrine-labels';
import { setFontScale } from '../support/font-scale';
import { expectShrineDetail, listPinIds, SHIKOKU_NOTEBOOK } from '../support/map-screens';
import { renderApp } from '../support/render-app';

const listRowNames = () =>
  screen
    .queryAllByRole('button', { name: /国・/ })
    .map((row) => within(row).getAllByText(/神社|大社|宮/)[0]?.children[0]);

beforeEach(() => setFontScale(1));
afterEach(() => jest.restoreAllMocks());

describe('region map', () => {
  test('each pin shows the state of its shrine', async () => {
    await renderApp('/regions/shikoku', { notebook: SHIKOKU_NOTEBOOK });

    expect(listPinIds()).toEqual([
      'pin-awa-oasahiko-seal-large',
      'pin-sanuki-tamura-visited-large',
      'pin-iyo-oyamazumi-wanted-large',
      'pin-tosa-tosa-unmarked-large',
    ]);
  });

  test('the list follows the order of the old provinces', async () => {
    await renderApp('/regions/shikoku');

    expect(listRowNames()).toEqual(['大麻比古神社', '田村神社', '大山祇神社', '土佐神社']);
  });

  test('a filter applies to the rows and the pins', async () => {
    const { press } = await renderApp('/regions/shikoku', { notebook: SHIKOKU_NOTEBOOK });

    await press('radio', '行きたい');

    expect(listRowNames()).toEqual(['大山祇神社']);
    expect(listPinIds()).toEqual(['pin-iyo-oyamazumi-wanted-large']);
  });

  test('a filter with no match offers to show every shrine', async () => {
    const { press } = await renderApp('/regions/shikoku');
    await press('radio', '参拝済み');

    await press('button', 'すべて表示');

    expect(listRowNames()).toHaveLength(4);
  });

  test.each([
    ['賀茂別雷神社', 'かもわけいかづちじんじゃ'],
    ['賀茂御祖神社', 'かもみおやじんじゃ'],
  ])('the pin of %s opens its own shrine', async (name, reading) => {
    const { press } = await renderApp('/regions/kinki');

    await press('button', `地図のピン：${name}（未参拝）`);

    await expectShrineDetail(reading);
  });

  test('an unknown region shows the not-found screen', async () => {
    await renderApp('/regions/atlantis');

    expect(await screen.findByText('地方が見つかりません')).toBeOnTheScreen();
  });
});

describe('after marking a shrine visited', () => {
  async function markVisitedFromMap(initialUrl: string, buttonName: string | RegExp) {
    const { press } = await renderApp(initialUrl);
    await press('button', buttonName);
    // Only the rows of the sheet format this subtitle, once for each render.
    const formatSubtitle = jest.spyOn(shrineLabels, 'formatProvinceAndAddress');
    await press('switch', '参拝済み');
    await act(() => router.back());
    return { renderedRowIds: formatSubtitle.mock.calls.map(([shrine]) => shrine.id) };
  }

  test.each([
    ['/regions/shikoku', /^土佐神社、/, 'tosa-tosa'],
    ['/map', /^鹽竈神社、/, 'mutsu-shiogama'],
  ])('no other row of %s renders again', async (initialUrl, rowName, shrineId) => {
    const { renderedRowIds } = await markVisitedFromMap(initialUrl, rowName);

    expect(renderedRowIds).toEqual([shrineId]);
  });

  test('its pin is green on return', async () => {
    await markVisitedFromMap('/regions/shikoku', /^土佐神社、/);

    expect(listPinIds()).toContain('pin-tosa-tosa-visited-large');
  });

  test('a shrine of the same name is unchanged', async () => {
    await markVisitedFromMap('/regions/chugoku', '地図のピン：住吉神社（未参拝）');
    expect(listPinIds()).toContain('pin-nagato-sumiyoshi-visited-large');

    await act(() => router.push('/regions/kyushu'));

    expect(listPinIds()).toContain('pin-chikuzen-sumiyoshi-unmarked-large');
  });
});

test.each(['/map', '/regions/shikoku'])('%s turns the full-screen back gesture off', async (url) => {
  await renderApp(url);

  const nativeScreens = screen.container.queryAll((element) => element.type === 'RNSScreen');

  expect(nativeScreens.at(-1)?.props.fullScreenSwipeEnabled).toBe('false');
});
