import { captureScreen, scrollBy } from './capture-screen';

captureScreen('explore-first-launch', '/?scenario=empty');
captureScreen('explore-in-progress', '/?scenario=in-progress');
captureScreen('explore-scrolled', '/?scenario=in-progress', (page) => scrollBy(page, 2000));
captureScreen('explore-complete', '/?scenario=complete');
captureScreen('explore-wanted', '/wanted?scenario=in-progress');
captureScreen('explore-wanted-empty', '/wanted?scenario=empty');
