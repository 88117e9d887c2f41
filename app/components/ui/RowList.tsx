import {Children, Fragment, isValidElement, type ReactElement} from 'react';
import type {ViewProps} from 'react-native';
import {Card, Divider} from './Card';

/** A card of rows with a line between each two. */
export function RowList({children, ...card}: ViewProps): ReactElement {
  return (
    <Card list {...card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
