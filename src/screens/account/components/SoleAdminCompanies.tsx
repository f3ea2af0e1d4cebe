import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { MenuRow } from '../../../components/lists/MenuRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { useDeviceDispatch } from '../../../state/hooks';
import { useCurrentUser, useSession } from '../../../state/session/sessionContext';
import { companySelected } from '../../../state/slices/sessionSlice';
import { FormIntro } from './FormIntro';

/** Leads the user out of each company that would be left without an admin. */
export function SoleAdminCompanies({ companyIds }: { companyIds: string[] }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useDeviceDispatch();
  const currentCompanyId = useSession().membership?.companyId;
  const memberships = useCurrentUser().memberships.filter(({ companyId }) =>
    companyIds.includes(companyId),
  );

  return (
    <>
      <FormIntro
        icon="people-outline"
        tone="warning"
        title="You’re the only admin"
        message="Your account wasn’t deleted. First make someone else an admin, or delete the company."
      />
      {memberships.map(({ company }) => (
        <Fragment key={company.id}>
          <SectionTitle title={company.name} />
          {company.id === currentCompanyId ? (
            <RowGroup>
              <MenuRow
                title="Transfer admin"
                detail="Choose a member to take over"
                icon="swap-horizontal"
                onPress={() => navigation.navigate('Members')}
              />
              <MenuRow
                title="Delete company"
                detail="With all its records and files"
                icon="trash-outline"
                tone="error"
                onPress={() => navigation.navigate('DeleteCompany')}
              />
            </RowGroup>
          ) : (
            <RowGroup>
              <MenuRow
                title="Switch to this company"
                detail="Then transfer admin or delete it"
                icon="business-outline"
                tone="info"
                onPress={() => dispatch(companySelected(company.id))}
              />
            </RowGroup>
          )}
        </Fragment>
      ))}
    </>
  );
}
