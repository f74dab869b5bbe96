import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GRADIENTS } from '@/lib/theme/tokens';

interface BowlProps extends ViewProps {
  gradient?: keyof typeof GRADIENTS;
}

/** The blue of a show bowl, behind artwork. */
export function Bowl({
  gradient = 'bowl',
  className = '',
  children,
  ...props
}: BowlProps) {
  return (
    <View className={`overflow-hidden ${className}`} {...props}>
      <LinearGradient
        {...GRADIENTS[gradient]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
