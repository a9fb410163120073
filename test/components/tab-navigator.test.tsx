import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderApp } from '../support/render-app';

test('an unvisited tab is mounted before its first tap', async () => {
  await renderApp('/');

  expect(await screen.findByText('記録を書き出す', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('an inactive tab is hidden from screen readers', async () => {
  const { press } = await renderApp('/');

  await press('tab', '設定');

  expect(screen.queryByRole('button', { name: '全国の地図' })).toBeNull();
});

test('prefetching the tabs adds no history entry', async () => {
  await renderApp('/');

  await screen.findByText('記録を書き出す', { includeHiddenElements: true });

  expect(router.canGoBack()).toBe(false);
});

test('a deep link mounts one tab navigator', async () => {
  await renderApp('/search');

  expect(await screen.findAllByLabelText('設定', { includeHiddenElements: true })).toHaveLength(1);
});
