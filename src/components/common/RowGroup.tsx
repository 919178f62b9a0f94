import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionLabel } from './SectionLabel';

/** A card of rows with dividers between them, under an optional section label. */
export function RowGroup({ label, children }: PropsWithChildren<{ label?: string }>) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {label ? <SectionLabel label={label} /> : null}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
});
