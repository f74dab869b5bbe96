import { Platform } from 'react-native';
import { registerApp } from '@/app/registerApp';
import { exposeNavigation } from './browser/navigation';
import { emulatePhoneTextLayout } from './browser/textLayout';
import { createDevelopmentServices } from './services';

if (Platform.OS === 'web') {
  emulatePhoneTextLayout();
  exposeNavigation();
}
registerApp(createDevelopmentServices());
