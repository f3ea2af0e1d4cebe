import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { AccountSection } from './components/AccountSection';
import { CompanySection } from './components/CompanySection';
import { MembershipsSection } from './components/MembershipsSection';
import { RemovalSection } from './components/RemovalSection';
import { ThemeSection } from './components/ThemeSection';

export function SettingsScreen(): ReactElement {
  return (
    <ScreenLayout header={<ScreenHeader title="Settings" />}>
      <ScreenScrollView>
        <AccountSection />
        <CompanySection />
        <ThemeSection />
        <MembershipsSection />
        <RemovalSection />
      </ScreenScrollView>
    </ScreenLayout>
  );
}
