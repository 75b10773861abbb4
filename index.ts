import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { productionServices } from '@/services/adapters';

registerRootComponent(() => createElement(App, { services: productionServices }));
