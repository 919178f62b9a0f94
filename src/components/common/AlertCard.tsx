import type { Tone } from '../../theme/colors';
import { Button } from './Button';
import { Card } from './Card';
import { Row, type RowProps } from './Row';

export interface AlertCardProps extends Pick<
  RowProps,
  'icon' | 'leading' | 'title' | 'subtitle' | 'onPress'
> {
  tone: Tone;
  actionLabel: string;
  onAction(): void;
}

/** A striped card with one issue and its one action. */
export function AlertCard({ tone, actionLabel, onAction, ...rowProps }: AlertCardProps) {
  return (
    <Card stripeTone={tone}>
      <Row
        {...rowProps}
        tone={tone}
        action={
          <Button
            label={actionLabel}
            accessibilityLabel={`${actionLabel}: ${rowProps.title}`}
            variant="tonal"
            tone={tone}
            isCompact
            onPress={onAction}
          />
        }
      />
    </Card>
  );
}
