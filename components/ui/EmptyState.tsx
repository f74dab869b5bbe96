import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/lib/theme/icons';
import type { Hue } from '@/lib/theme/tokens';
import { Bowl } from './Bowl';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconCircle } from './Icon';
import { Ripples } from './Ripples';
import { SwimmingKoi } from './SwimmingKoi';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Without an icon, the state shows two koi in a bowl. */
  icon?: IconName;
  hue?: Hue;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  hue,
  action,
  children,
}: EmptyStateProps) {
  return (
    <Card className="gap-2 p-5">
      <View className="items-center pb-2">
        {icon ? <IconCircle name={icon} hue={hue} size={72} /> : <KoiBowl />}
      </View>
      <Text
        role="heading"
        variant={icon ? 'heading' : 'title'}
        className="text-center"
      >
        {title}
      </Text>
      <Text color="textSecondary" className="text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-3" />}
      {children}
    </Card>
  );
}

function KoiBowl() {
  return (
    <View className="rounded-full bg-primaryTint p-3">
      <Bowl className="h-48 w-48 rounded-full">
        <Ripples left="50%" top="50%" />
        <SwimmingKoi
          variety="kohaku"
          length={142}
          heading={14}
          left="37%"
          top="50%"
        />
        <SwimmingKoi
          variety="yamabukiOgon"
          length={126}
          heading={194}
          left="69%"
          top="52%"
        />
      </Bowl>
    </View>
  );
}
