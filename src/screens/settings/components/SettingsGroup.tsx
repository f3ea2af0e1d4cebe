import type { ReactElement, ReactNode } from 'react';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SectionTitle } from '../../../components/ui/SectionTitle';

export function SettingsGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>{children}</RowGroup>
    </>
  );
}
