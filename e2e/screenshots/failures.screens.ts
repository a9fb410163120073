import { captureScreen } from './capture-screen';

captureScreen('failure-unknown-route', '/missing?scenario=empty');
captureScreen('failure-unreadable', '/?scenario=unreadable');
captureScreen('failure-unknown-shrine', '/shrines/missing?scenario=empty');
captureScreen('failure-crash', '/visit?shrineId=hitachi-kashima&scenario=crash');
captureScreen('failure-write', '/shrines/izumo-kumano?scenario=write-error', (page) =>
  page.getByRole('switch', { name: '御朱印' }).click(),
);
