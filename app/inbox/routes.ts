import type { Routes } from '@/lib/navigation/routes';
import { InboxScreen } from './InboxScreen';
import { InboxThreadScreen } from './InboxThreadScreen';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    Inbox: undefined;
    InboxThread: { threadId: string };
  }
}

export const INBOX_ROUTES: Routes = {
  Inbox: { component: InboxScreen, path: 'inbox' },
  InboxThread: { component: InboxThreadScreen, path: 'inbox/:threadId' },
};
