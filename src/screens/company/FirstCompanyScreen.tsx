import { useEffect, type ReactElement } from 'react';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { RowGroup } from '../../components/lists/RowGroup';
import { Button } from '../../components/ui/Button';
import { useDeviceSelector } from '../../state/hooks';
import { useCurrentUser } from '../../state/session/sessionContext';
import type { ScreenProps } from '../../types/navigation';
import { AccountSection } from '../settings/components/AccountSection';
import { DeleteAccountRow } from '../settings/components/DeleteAccountRow';
import { CompanyFields } from './components/CompanyFields';
import { JoinCompanyRow } from './components/JoinCompanyRow';
import { useCreateCompanyForm } from './hooks/useCreateCompanyForm';

/** Create Company for a user who has none. It also holds what Settings would offer them. */
export function FirstCompanyScreen({ navigation }: ScreenProps<'CreateCompany'>): ReactElement {
  const { email, hasPendingInvite } = useCurrentUser();
  const linkedCode = useDeviceSelector(state => state.links.invite);
  const { form, submit } = useCreateCompanyForm();

  useEffect(() => {
    if (hasPendingInvite || linkedCode) {
      navigation.navigate('JoinCompany');
    }
  }, [hasPendingInvite, linkedCode, navigation]);

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          variant="tab"
          title="Create your company"
          subtitle={`Signed in as ${email}`}
        />
      }
      footer={<Button label="Create company" isLoading={submit.isRunning} onPress={submit.run} />}
    >
      <ScreenScrollView>
        <ConnectionNotice subject="Creating a company" />
        <RowGroup>
          <JoinCompanyRow />
        </RowGroup>
        <CompanyFields control={form.control} />
        <AccountSection />
        <RowGroup>
          <DeleteAccountRow />
        </RowGroup>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
