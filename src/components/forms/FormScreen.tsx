import type { ReactElement, ReactNode } from 'react';
import type { Action } from '../feedback/useAction';
import { ScreenHeader, type ScreenHeaderProps } from '../layout/ScreenHeader';
import { ScreenLayout } from '../layout/ScreenLayout';
import { ScreenScrollView } from '../layout/ScreenScrollView';
import { Button } from '../ui/Button';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface FormScreenProps extends Pick<ScreenHeaderProps, 'title' | 'subtitle' | 'actions'> {
  submitLabel: string;
  /** The result of `useSubmit`. Its `save` may leave the screen without the question. */
  submit: Action<[]>;
  hasChanges: boolean;
  children: ReactNode;
}

export function FormScreen({
  submitLabel,
  submit,
  hasChanges,
  children,
  ...headerProps
}: FormScreenProps): ReactElement {
  return (
    <ScreenLayout
      header={<ScreenHeader variant="form" {...headerProps} />}
      footer={<Button label={submitLabel} isLoading={submit.isRunning} onPress={submit.run} />}
    >
      <ScreenScrollView>{children}</ScreenScrollView>
      <UnsavedChangesGuard hasChanges={hasChanges} submit={submit} />
    </ScreenLayout>
  );
}
