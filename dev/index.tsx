import '../src/ui/theme/configureThemes';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { App } from '../src/App';
import { createPreviewServices } from './createPreviewServices';
import { ignoreKeyboardPropWarnings } from './keyboardPropWarnings';
import { bindSystemBackKey } from './systemBack';

// Detaches inactive tabs, which is the default on a phone.
enableScreens();

bindSystemBackKey();
ignoreKeyboardPropWarnings();
void createPreviewServices(new URLSearchParams(location.search)).then((services) =>
  registerRootComponent(() => <App services={services} />),
);
