import { captureScreen, scrollBy } from './capture-screen';

const KASHIMA_URL = '/shrines/hitachi-kashima?scenario=in-progress';

captureScreen('shrine-top', KASHIMA_URL);
captureScreen('shrine-middle', KASHIMA_URL, (page) => scrollBy(page, 600));
captureScreen('shrine-bottom', KASHIMA_URL, (page) => scrollBy(page, 5000));
captureScreen('shrine-longest-name', '/shrines/dewa-omonoimi-warabioka?scenario=empty');
captureScreen('shrine-five-deities', '/shrines/sanuki-tamura?scenario=empty');
captureScreen('shrine-wanted', '/shrines/izumo-izumo?scenario=in-progress');
captureScreen('shrine-just-stamped', '/shrines/chichibu-chichibu?scenario=empty', (page) =>
  page.getByRole('switch', { name: '御朱印' }).click(),
);
captureScreen('shrine-confirmation', KASHIMA_URL, (page) => page.getByRole('switch', { name: '参拝済み' }).click());
captureScreen('shrine-toast-screen-reader', '/shrines/chichibu-chichibu?scenario=empty&screenReader=on', (page) =>
  page.getByRole('switch', { name: '御朱印' }).click(),
);
