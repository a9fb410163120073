import '@expo/metro-runtime'; // Must be the first import.
import { registerRootComponent } from 'expo';
import { AppRoot } from '@/app-root';
import { FakeDialogHost } from './fakes/dialogs';
import { createPreviewServices } from './preview-services';

const services = createPreviewServices();

registerRootComponent(() => (
  <>
    <AppRoot services={services} />
    <FakeDialogHost dialogs={services.dialogs} />
  </>
));
