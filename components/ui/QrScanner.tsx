import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { getServices } from '@/lib/services/registry';
import { EmptyState } from './EmptyState';
import { ImageLabel } from './ImageLabel';

/** A code counts as scanned again once it has been out of view for this long. */
const REPEAT_INTERVAL_MS = 2000;
const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
];

interface QrScannerProps {
  /** What to point the camera at. */
  hint: string;
  /** Called once per code, although the camera reports it in every frame. */
  onScan(text: string): void;
}

/** A square viewfinder, or the way to the settings when the camera is denied. */
export function QrScanner({ hint, onScan }: QrScannerProps) {
  const { t } = useTranslation(['scanner', 'common']);
  const { qrCamera, openSettings } = getServices();
  const isGranted = useCameraPermission();
  const isFocused = useIsFocused();
  const lastScan = useRef({ text: '', time: 0 });

  function handleScan(text: string) {
    const previous = lastScan.current;
    const time = Date.now();
    lastScan.current = { text, time };
    if (text !== previous.text || time - previous.time > REPEAT_INTERVAL_MS)
      onScan(text);
  }

  if (isGranted === false) {
    return (
      <EmptyState
        icon="camera-off-outline"
        hue="slate"
        title={t('common:permissions.camera.title')}
        message={t('deniedMessage')}
        action={{
          label: t('common:actions.openSettings'),
          variant: 'tinted',
          onPress: openSettings,
        }}
      />
    );
  }
  return (
    <View className="aspect-square overflow-hidden rounded-sheet bg-header">
      {isGranted && isFocused && <qrCamera.Preview onScan={handleScan} />}
      <View className="pointer-events-none absolute inset-[20%]">
        {CORNER_CLASSES.map((classes) => (
          <View
            key={classes}
            className={`absolute h-10 w-10 border-onHeader ${classes}`}
          />
        ))}
      </View>
      <View className="pointer-events-none absolute inset-x-3 bottom-3 items-center">
        <ImageLabel icon="qrcode-scan" label={hint} />
      </View>
    </View>
  );
}
