import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { Card } from './Card';
import { Divider } from './Divider';

/**
 * A Card of ListRows, SelectableRows or SwitchRows.
 * @param {{ dividers?: boolean, children: React.ReactNode }} props
 */
export function ListCard({ dividers = true, children }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {dividers && index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: spacing.xs } });
