import { screen } from '@testing-library/react-native';
import { testRouter } from 'expo-router/testing-library';
import { renderApp } from '../support/render-app';

async function collectSealAtSamukawa() {
  const { press } = await renderApp();
  await press('button', '関東、13社中0社を参拝');
  await press('button', /^寒川神社、相模国/);
  await press('switch', '御朱印');
}

test('tapping 御朱印 also turns 参拝済み on', async () => {
  await collectSealAtSamukawa();

  expect(screen.getByRole('switch', { name: '参拝済み' })).toBeChecked();
});

test("tapping 御朱印 raises the region tile's count by one", async () => {
  await collectSealAtSamukawa();

  await testRouter.dismissAll();

  expect(await screen.findByRole('button', { name: '関東、13社中1社を参拝' })).toBeOnTheScreen();
});
