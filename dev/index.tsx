import '../src/ui/theme/configureThemes';
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { createPreviewServices } from './createPreviewServices';

void createPreviewServices(new URLSearchParams(location.search)).then((services) =>
  registerRootComponent(() => <App services={services} />),
);
