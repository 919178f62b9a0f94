import { GradientBackground } from '../common/GradientBackground';

export function OverlayContentView() {
  return <GradientBackground />;
}
