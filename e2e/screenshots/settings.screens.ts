import { captureScreen, scrollBy } from './capture-screen';

captureScreen('settings', '/settings?scenario=in-progress');
captureScreen('settings-privacy', '/privacy?scenario=empty');
captureScreen('settings-data-sources', '/data-sources?scenario=empty');
captureScreen('settings-data-sources-credits', '/data-sources?scenario=empty', (page) => scrollBy(page, 5000));
