import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import PhoneApp from './PhoneApp.js';
import PreviewApp from './preview/PreviewApp.js';

registerRootComponent(Platform.OS === 'web' ? PreviewApp : PhoneApp);
