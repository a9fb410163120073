import { screen } from '@testing-library/react-native';
import { getSources, INNER_SHRINES } from '@/lib/catalog/catalog';
import type { InnerShrine } from '@/lib/catalog/catalog-types';
import { renderApp } from '../support/render-app';

async function openArticle(isMatch: (innerShrine: InnerShrine) => boolean) {
  const article = INNER_SHRINES.find(isMatch)!;
  return { article, ...(await renderApp(`/inner-shrines/${article.id}`)) };
}

test('the list is filtered by reachability', async () => {
  const { press } = await renderApp('/inner-shrines');

  await press('radio', '立入不可');

  const noEntryCount = INNER_SHRINES.filter(({ reachability }) => reachability === 'noEntry').length;
  expect(screen.getAllByRole('button', { name: /、立入不可、/ })).toHaveLength(noEntryCount);
  expect(screen.queryByRole('button', { name: /で参拝、/ })).not.toBeOnTheScreen();
});

test('a missing time reads 未確認', async () => {
  await openArticle(({ timeRequired }) => timeRequired === undefined);

  expect(await screen.findByText('未確認')).toBeOnTheScreen();
});

test.each([
  ['disputed', '諸説あり'],
  ['tradition', '伝承'],
  ['likely', '有力'],
  ['established', '定説'],
])('a %s claim is labelled %s', async (certainty, label) => {
  const { article } = await openArticle(({ history }) => history.some((claim) => claim.certainty === certainty));

  const claimCount = article.history.filter((claim) => claim.certainty === certainty).length;
  expect(await screen.findAllByText(label)).toHaveLength(claimCount);
});

test('a source opens its URL', async () => {
  const { article, user, services } = await openArticle(({ id }) => id === 'noto-keta-okumiya');
  const [source] = getSources(article.sourceIds);

  await user.press(await screen.findByText(source!.title));

  expect(services.links.openInAppBrowser).toHaveBeenCalledWith(source!.url);
});

test('a source that fails to open says what to do', async () => {
  const { article, user, services } = await openArticle(({ id }) => id === 'noto-keta-okumiya');
  services.links.openInAppBrowser.mockRejectedValue(new Error('No browser is available.'));

  await user.press(await screen.findByText(getSources(article.sourceIds)[0]!.title));

  expect(await screen.findByText(/開けませんでした.*もう一度お試しください/s)).toBeOnTheScreen();
});

test('a mountain route without a sourced season says so', async () => {
  await openArticle(({ isMountainRoute, season }) => isMountainRoute && season === undefined);

  expect(await screen.findByText('未確認です。事前に確認してください。')).toBeOnTheScreen();
});

test('the worship card opens its position in a map app', async () => {
  const { article, press, services } = await openArticle(({ id }) => id === 'noto-keta-okumiya');

  await press('button', '氣多大社を地図で開く');

  expect(services.links.openExternally).toHaveBeenCalledWith(
    expect.stringContaining(String(article.distantWorship?.lat)),
  );
});
