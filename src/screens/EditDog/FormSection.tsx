import type { ReactElement, ReactNode } from 'react';
import { Column, Text } from '../../components/ui';

interface Props {
  title: string;
  description: string;
  children: ReactNode;
}

export function FormSection({
  title,
  description,
  children,
}: Props): ReactElement {
  return (
    <Column gap="md">
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textSecondary">{description}</Text>
      </Column>
      {children}
    </Column>
  );
}
