import '@/global.css';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { setServices } from '@/lib/services/registry';
import type { Services } from '@/lib/services/types';
import { App } from './App';

export function registerApp(services: Services): void {
  setServices(services);
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
