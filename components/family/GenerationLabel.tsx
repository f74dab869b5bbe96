import { Text } from '@/components/ui/Text';

export function GenerationLabel({
  label,
  className = '',
}: {
  label: string;
  className?: string;
}) {
  return (
    <Text
      role="heading"
      variant="overline"
      color="textSecondary"
      maxFontSizeMultiplier={1.3}
      className={`text-center ${className}`}
    >
      {label}
    </Text>
  );
}
