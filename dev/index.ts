import { Platform } from 'react-native';
import { registerApp } from '@/app/registerApp';
import { emulatePhoneTextLayout } from './browser/textLayout';
import { createDevelopmentServices } from './services';

if (Platform.OS === 'web') emulatePhoneTextLayout();
registerApp(createDevelopmentServices());
