import './src/ui/theme/configureThemes';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { deviceServices } from './src/services/deviceServices';

registerRootComponent(() => createElement(App, { services: deviceServices }));
