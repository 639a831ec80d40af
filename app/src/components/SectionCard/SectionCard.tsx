import type { ReactElement } from 'react';
import { Card, type CardProps } from '../Card/Card';
import { SectionHeader, type SectionHeaderProps } from '../SectionHeader/SectionHeader';

type SectionCardProps = SectionHeaderProps & Omit<CardProps, 'onPress'>;

export function SectionCard({
  title,
  subtitle,
  trailing,
  children,
  ...cardProps
}: SectionCardProps): ReactElement {
  return (
    <Card {...cardProps}>
      <SectionHeader title={title} subtitle={subtitle} trailing={trailing} />
      {children}
    </Card>
  );
}
