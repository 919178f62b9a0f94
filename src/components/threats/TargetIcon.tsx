import type { Tone } from '../../theme/colors';
import type { Threat } from '../../types/threats';
import { AppIcon } from '../common/AppIcon';
import { IconTile } from '../common/IconTile';

export function TargetIcon({
  item,
  tone,
}: {
  item: Pick<Threat, 'targetKind' | 'target'>;
  tone: Tone;
}) {
  return item.targetKind === 'app' ? (
    <AppIcon packageName={item.target} />
  ) : (
    <IconTile icon="description" tone={tone} />
  );
}
