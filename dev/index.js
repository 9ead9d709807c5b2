import { Platform } from 'react-native';
import { startPreview } from './preview/startPreview.js';
import { startOnPhone } from './startOnPhone.js';

if (Platform.OS === 'web') startPreview();
else startOnPhone();
