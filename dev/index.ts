import { InteractionManager, Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { registerApp } from '@/app/registerApp';
import { exposeNavigation } from './browser/navigation';
import { emulatePhoneTextLayout } from './browser/textLayout';
import { createDevelopmentServices } from './services';

if (Platform.OS === 'web') {
  // A phone detaches inactive tabs by default, and a browser would keep laying them out.
  enableScreens();
  // Lists then add rows on a timer, as on a phone. Chromium can starve idle callbacks after a scroll.
  InteractionManager.setDeadline(1);
  emulatePhoneTextLayout();
  exposeNavigation();
}
registerApp(createDevelopmentServices());
