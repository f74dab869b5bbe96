import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParams } from './routes';

/** Navigates from outside a screen, for example when a notification is tapped. */
export const navigationRef = createNavigationContainerRef<StackParams>();
