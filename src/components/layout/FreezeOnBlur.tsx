import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

const Content = memo(
  ({ children }: { children: ReactElement; isFrozen: boolean }) => children,
  (_, nextProps) => nextProps.isFrozen,
);

/** Keeps `children` as they are while their screen is covered, so that a save does not wait for them. */
export function FreezeOnBlur({ children }: { children: ReactElement }): ReactElement {
  return <Content isFrozen={!useIsFocused()}>{children}</Content>;
}
