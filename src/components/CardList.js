import { Children, Fragment } from 'react';

import Card from './Card';
import Divider from './Divider';

/** A Card with a Divider between its children. */
export default function CardList({ children, ...cardProps }) {
  return (
    <Card isPadded={false} {...cardProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
