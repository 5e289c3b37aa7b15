import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';

export function Divider() {
  return <View style={styles.divider} />;
}

/** A few keyed rows with a Divider between each pair. */
export function DividedList({ children }: { children: ReactElement[] }) {
  return (
    <View>
      {children.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.border },
});
