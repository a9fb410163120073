import { captureScreen } from './capture-screen';

captureScreen('failure-unknown-route', '/missing?scenario=empty');
captureScreen('failure-unreadable', '/?scenario=unreadable');
