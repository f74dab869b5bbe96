import { useMutation } from '@tanstack/react-query';
import { updateProfile } from '@/lib/api/services/accounts';
import { applyProfile } from '@/lib/session/profile';

export function useUpdateProfile() {
  return useMutation({ mutationFn: updateProfile, onSuccess: applyProfile });
}
