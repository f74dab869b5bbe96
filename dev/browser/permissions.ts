/** Set the localStorage key `denied:<permission>` to see a screen's denied state. */
export function isPermissionDenied(
  permission: 'camera' | 'location' | 'notifications'
): boolean {
  return localStorage.getItem(`denied:${permission}`) !== null;
}
