import type { PropsWithChildren, ReactNode } from 'react';
import { AppText, Card, Row } from '../../../components/common';
import { layout } from '../../../styles';

interface CaseSectionProps extends PropsWithChildren {
  title: string;
  trailing?: ReactNode;
}

export function CaseSection({ title, trailing, children }: CaseSectionProps) {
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
