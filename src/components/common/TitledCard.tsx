import type { PropsWithChildren, ReactNode } from 'react';
import { layout } from '../../styles';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Row';

interface TitledCardProps extends PropsWithChildren {
  title: string;
  /** A badge or a text button beside the title. */
  trailing?: ReactNode;
}

export function TitledCard({ title, trailing, children }: TitledCardProps) {
  return (
    <Card>
      <Row>
        <AppText role="heading" variant="heading" style={layout.fill}>
          {title}
        </AppText>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}
