import { Children, Fragment } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext';
import { Card } from './Card';

/** A card with a divider between its rows. */
export function RowGroup({ children, style }) {
  const { styles } = useTheme();
  return (
    <Card style={[tw`overflow-hidden`, style]}>
      {Children.toArray(children).map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
