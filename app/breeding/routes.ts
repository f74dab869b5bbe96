import type { Routes } from '@/lib/navigation/routes';
import { PairingResultScreen } from './PairingResultScreen';
import { PairingScreen } from './PairingScreen';
import { SavedPairingsScreen } from './SavedPairingsScreen';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    Pairing: { koiId?: string } | undefined;
    SavedPairings: undefined;
    PairingResult: { pairingId: string };
  }
}

export const BREEDING_ROUTES: Routes = {
  Pairing: { component: PairingScreen, path: 'pairing' },
  SavedPairings: { component: SavedPairingsScreen, path: 'pairings' },
  PairingResult: {
    component: PairingResultScreen,
    path: 'pairings/:pairingId',
  },
};
