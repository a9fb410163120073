import { readFileSync } from 'node:fs';
import { PRIVACY_NOTICE } from '@/lib/privacy-notice';

test('docs/privacy.md ends with the notice that the app shows', () => {
  const markdown = PRIVACY_NOTICE.flatMap(({ title, paragraphs }) => [`## ${title}`, ...paragraphs]).join('\n\n');

  expect(readFileSync('docs/privacy.md', 'utf8').slice(-markdown.length - 1)).toBe(`${markdown}\n`);
});
