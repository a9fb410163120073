import { captureScreen, scrollBy } from './capture-screen';

const SEARCH_URL = '/search?scenario=in-progress';

const QUERIES = {
  deity: 'タケミカヅチ',
  'many-results': 'じんじゃ',
  'longest-name': 'おおものいみ',
  'several-words': '大分　八幡',
  mountain: '本宮山',
  'no-result': '明治神宮',
};

captureScreen('search-suggestions', SEARCH_URL);
captureScreen('search-suggestions-end', SEARCH_URL, (page) => scrollBy(page, 3000));
captureScreen('search-suggestion-chosen', SEARCH_URL, (page) => page.getByRole('button', { name: '大国主' }).click());

for (const [name, query] of Object.entries(QUERIES)) {
  captureScreen(`search-${name}`, SEARCH_URL, (page) => page.getByRole('searchbox').fill(query));
}
