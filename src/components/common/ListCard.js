import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Card from './Card';
import Divider from './Divider';

/** A card of rows with dividers between them. */
export default function ListCard({ style, children }) {
  return (
    <Card style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
