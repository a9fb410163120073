import type { ComponentType } from 'react';
import type { BackupServices } from './backup/backup-services';
import type { DatePickerProps } from './date-picker';
import type { Dialogs } from './dialogs';
import type { EventCollector } from './event-collector';
import type { Files } from './files';
import type { KeyValueStorage } from './key-value-storage';
import type { Lifecycle } from './lifecycle';
import type { Links } from './links';
import type { LocationService } from './location';
import type { MapService } from './map/map-service';
import type { Network } from './network';
import type { PhotoFiles } from './photo-files';
import type { PhotoPicker } from './photo-picker';
import type { ScreenReader } from './screen-reader';

/** Everything that crosses the device boundary. An entry point creates it and passes it to `AppRoot`. */
export type Services = {
  storage: KeyValueStorage;
  dialogs: Dialogs;
  links: Links;
  network: Network;
  lifecycle: Lifecycle;
  screenReader: ScreenReader;
  location: LocationService;
  map: MapService;
  files: Files;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  DatePicker: ComponentType<DatePickerProps>;
  createUuid: () => string;
  /** Null in a build without a server address. */
  backup: BackupServices | null;
  /** Null in a build without a server address. */
  eventCollector: EventCollector | null;
};
