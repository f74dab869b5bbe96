import { View } from 'react-native';

/** Joins the centres of two equal columns above to the centre below. */
export function Connector({ stemHeight }: { stemHeight: number }) {
  return (
    <View className="items-center">
      <View className="h-5 w-[52%] rounded-b-field border-2 border-t-0 border-inputBorder" />
      <View className="w-0.5 bg-inputBorder" style={{ height: stemHeight }} />
    </View>
  );
}
