import { INNER_SHRINES } from '@/lib/catalog/catalog';
import { captureScreen, scrollBy } from './capture-screen';

const ARTICLES = {
  'no-entry': INNER_SHRINES.find(({ id }) => id === 'noto-keta-okumiya'),
  'hall-only': INNER_SHRINES.find(({ reachability }) => reachability === 'hallOnlyBeyondForbidden'),
  mountain: INNER_SHRINES.find(({ shrineId }) => shrineId === 'tsugaru-iwakiyama'),
  'no-time': INNER_SHRINES.find(({ timeRequired }) => timeRequired === undefined),
};

captureScreen('inner-shrine-list', '/inner-shrines?scenario=empty');
for (const [name, article] of Object.entries(ARTICLES)) {
  captureScreen(`inner-shrine-${name}`, `/inner-shrines/${article?.id}?scenario=empty`);
}
captureScreen('inner-shrine-map', `/inner-shrines/${ARTICLES.mountain?.id}?scenario=empty`, (page) =>
  scrollBy(page, 5000),
);
