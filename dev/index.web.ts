import '@expo/metro-runtime';

import { registerDevApp } from './app/registerDevApp';
import { createPreviewServices } from './preview/createPreviewServices';

registerDevApp(createPreviewServices);
