export const ROLE_ICONS = {
  mother: { icon: 'gender-female', hue: 'pink' },
  father: { icon: 'gender-male', hue: 'blue' },
} as const;
