import { TamaguiProvider } from '@tamagui/core';
import { render, screen, userEvent } from '@testing-library/react-native';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { Dimensions, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { CameraButtons } from '@/components/map/camera-buttons';
import { FailureLayout } from '@/components/shell/failure-layout';
import { CappedText } from '@/components/ui/capped-text';
import { FilterChips } from '@/components/ui/filter-chips';
import { GroupedRow } from '@/components/ui/grouped-row';
import { TAB_BAR_HEIGHT } from '@/components/ui/screen-layout';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import { ToastHost } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { MINCHO_FONT_FAMILY, PALETTES, tamaguiConfig } from '@/tamagui.config';

jest.mock('sonner-native', () => ({ Toaster: jest.fn(() => null) }));
jest.mock('react-native-screens', () => ({
  ...jest.requireActual<object>('react-native-screens'),
  FullWindowOverlay: 'FullWindowOverlay',
}));

const isIos = Platform.OS === 'ios';
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const renderControl = (control: ReactElement) =>
  render(
    <TamaguiProvider config={tamaguiConfig} defaultTheme="light">
      <SafeAreaInsetsContext value={INSETS}>{control}</SafeAreaInsetsContext>
    </TamaguiProvider>,
  );

describe('the toast host', () => {
  async function renderToasterProps() {
    await renderControl(<ToastHost />);
    return jest.mocked(Toaster).mock.lastCall![0];
  }

  test('clears the bottom inset and the tab bar', async () => {
    expect((await renderToasterProps()).offset).toBeGreaterThan(INSETS.bottom + TAB_BAR_HEIGHT);
  });

  test('has a non-modal overlay on iOS, and none on Android', async () => {
    const { ToasterOverlayWrapper: Overlay } = await renderToasterProps();

    await render(<>{Overlay && <Overlay>{null}</Overlay>}</>);

    expect(screen.root?.props.unstable_accessibilityContainerViewIsModal).toBe(isIos ? false : undefined);
  });
});

const filterChips = <FilterChips choices={[]} value="all" onChange={jest.fn()} />;

test.each([
  ['御朱印', <SwitchRow key="switch" title="御朱印" icon={Stamp} value onValueChange={jest.fn()} />],
  ['絞り込み', filterChips],
  [
    '現在地を取得しています',
    <CameraButtons key="spinner" isLocating hasPosition onLocate={jest.fn()} onFit={undefined} />,
  ],
])('the label %s reaches the native view', async (label, control) => {
  await renderControl(control);

  expect(screen.getByLabelText(label)).toHaveProp('accessibilityLabel', label);
});

test('a switch row is one control, which includes its title', async () => {
  const onValueChange = jest.fn();
  await renderControl(<SwitchRow title="御朱印" icon={Stamp} value onValueChange={onValueChange} />);

  await userEvent.press(screen.getByText('御朱印'));

  expect(screen.getByRole('switch')).toBeChecked();
  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('a failure screen keeps its content inside the safe area', async () => {
  await renderControl(<FailureLayout title="失敗" />);

  expect(screen.root).toHaveProp(
    'contentContainerStyle',
    expect.objectContaining({ paddingTop: 20 + INSETS.top, paddingBottom: 64 + INSETS.bottom }),
  );
});

test('a filter chip takes the first tap while the keyboard is open', async () => {
  await renderControl(filterChips);

  expect(screen.getByLabelText('絞り込み')).toHaveProp('keyboardShouldPersistTaps', 'handled');
});

test('a text field tints its selection only on iOS', async () => {
  await renderControl(<TextField aria-label="メモ" />);

  expect(screen.getByLabelText('メモ').props.selectionColor).toBe(isIos ? PALETTES.light.accent : undefined);
});

test('a row title has a weight that Android draws bold', async () => {
  await renderControl(<GroupedRow title="保存先" />);

  expect(screen.getByText('保存先')).toHaveStyle({ fontWeight: '700' });
});

test('a tab has the role button on iOS', async () => {
  await renderControl(
    <Touchable role="tab" label="年表">
      {null}
    </Touchable>,
  );

  expect(screen.getByRole(isIos ? 'button' : 'tab', { name: '年表' })).toBeOnTheScreen();
});

test.each([
  { fontScale: 1.25, expected: { fontSize: 25, lineHeight: 50 } },
  { fontScale: 2, expected: { fontSize: 30, lineHeight: 60 } },
])('text capped at 1.5 has $expected at a system scale of $fontScale', async ({ fontScale, expected }) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  await renderControl(
    <CappedText maxFontScale={1.5} fontSize={20} lineHeight={40}>
      関東
    </CappedText>,
  );

  expect(screen.getByText('関東')).toHaveStyle(expected);
  expect(screen.getByText('関東')).toHaveProp('allowFontScaling', false);
});

test('capped text takes the Mincho font', async () => {
  await renderControl(
    <CappedText fontFamily="$mincho" maxFontScale={1}>
      関東
    </CappedText>,
  );

  expect(screen.getByText('関東')).toHaveStyle({ fontFamily: MINCHO_FONT_FAMILY });
});
