import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { Header } from './Header';
import { Intro } from './Intro';
import { Screen } from './Screen';

interface StepScreenProps {
  title: string;
  description: string;
  submitButton: ComponentProps<typeof Button>;
  children: ReactNode;
}

/** A screen that asks for one value, such as a phone number or a code. */
export function StepScreen({
  title,
  description,
  submitButton,
  children,
}: StepScreenProps): ReactElement {
  return (
    <Screen glow header={<Header />} footer={<Button {...submitButton} />}>
      <Intro title={title} description={description} />
      {children}
    </Screen>
  );
}
