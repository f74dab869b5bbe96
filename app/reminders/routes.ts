import type { Routes } from '@/lib/navigation/routes';
import type { ReminderType } from '@/lib/rules/reminders';
import { ReminderFormScreen } from './ReminderFormScreen';
import { ReminderListScreen } from './ReminderListScreen';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    Reminders: { pondId?: string } | undefined;
    ReminderForm: { pondId: string; reminderId?: string; type?: ReminderType };
  }
}

export const REMINDER_ROUTES: Routes = {
  Reminders: { component: ReminderListScreen, path: 'reminders' },
  ReminderForm: {
    component: ReminderFormScreen,
    path: 'ponds/:pondId/reminder',
    isForm: true,
  },
};
