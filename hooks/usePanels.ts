import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { queryClient } from '@/lib/api/queryClient';
import {
  deletePanel,
  fetchPanels,
  savePanel,
} from '@/lib/api/services/devices';
import type { Schemas } from '@/lib/api/types';
import { openUpgradeSheet } from '@/lib/store/upgrade';
import { useHasToken, useProfile } from './useSession';

const PANELS_KEY = ['panels'];
const reloadPanels = () =>
  queryClient.invalidateQueries({ queryKey: PANELS_KEY });

export function usePanels() {
  return useQuery({
    queryKey: PANELS_KEY,
    queryFn: fetchPanels,
    enabled: useHasToken(),
  });
}

/** Opens the editor for Premium, and otherwise the Upgrade sheet. */
export function useOpenPanelForm(): (panelId?: string) => void {
  const navigation = useNavigation();
  const isPremium = useProfile()?.plan === 'premium';
  return (panelId) =>
    isPremium
      ? navigation.navigate('PanelForm', { panelId })
      : openUpgradeSheet('panels');
}

export function useSavePanel(panelId: string | undefined) {
  return useMutation({
    mutationFn: (fields: Schemas['PanelFields']) => savePanel(panelId, fields),
    onSuccess: reloadPanels,
  }).mutateAsync;
}

export function useDeletePanel() {
  return useMutation({ mutationFn: deletePanel, onSuccess: reloadPanels })
    .mutateAsync;
}
