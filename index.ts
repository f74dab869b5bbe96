import { registerApp } from '@/app/registerApp';
import { createNativeServices } from '@/lib/services/native';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set at build time');

registerApp(createNativeServices(apiUrl));
