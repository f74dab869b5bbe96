import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { registerApp } from '@/app/registerApp';
import { exposeNavigation } from './browser/navigation';
import { emulatePhoneTextLayout } from './browser/textLayout';
import { createDevelopmentServices } from './services';

if (Platform.OS === 'web') {
  // A phone detaches inactive tabs by default, and a browser would keep laying them out.
  enableScreens();
  emulatePhoneTextLayout();
  exposeNavigation();
}
registerApp(createDevelopmentServices());
