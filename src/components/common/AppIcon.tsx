import { Image } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { appIconStore } from '../../stores/appStores';
import { SIZE } from '../../theme/metrics';
import { IconTile } from './IconTile';

interface AppIconProps {
  packageName: string;
  size?: number;
}

export function AppIcon({ packageName, size = SIZE.iconTile }: AppIconProps) {
  const uri = useAppStore(appIconStore, packageName).data;
  if (!uri) return <IconTile icon="android" tone="neutral" size={size} isRound />;
  return (
    <Image source={{ uri }} style={{ width: size, height: size }} fadeDuration={0} aria-hidden />
  );
}
