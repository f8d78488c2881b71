import type { ReactElement } from 'react';
import { Text } from '../Text';

interface TitleProps {
  children: string;
  /** Drawn after the title in the accent colour. */
  punctuation?: '.' | '?';
  isLarge?: boolean;
  isCentered?: boolean;
}

export function Title({
  children,
  punctuation = '.',
  isLarge = false,
  isCentered,
}: TitleProps): ReactElement {
  const variant = isLarge ? 'largeTitle' : 'title';
  return (
    <Text role="heading" variant={variant} isCentered={isCentered}>
      {children}
      <Text variant={variant} color="accent">
        {punctuation}
      </Text>
    </Text>
  );
}
