import type { ReactElement } from 'react';
import { StatusView } from '../../../components/feedback/StatusView';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../../components/layout/ScreenLayout';
import { ScreenScrollView } from '../../../components/layout/ScreenScrollView';
import { MenuRow } from '../../../components/lists/MenuRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useDeviceDispatch } from '../../../state/hooks';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { linkOpened } from '../../../state/slices/linksSlice';
import { companySelected } from '../../../state/slices/sessionSlice';

/** A share link does not name its company, so a member of several is offered the others. */
export function DocumentNotFound({ documentId }: { documentId: string }): ReactElement {
  const dispatch = useDeviceDispatch();
  const { user, company } = useCurrentMember();
  const otherMemberships = user.memberships.filter(({ companyId }) => companyId !== company.id);

  function openInCompany(companyId: string) {
    dispatch(companySelected(companyId));
    dispatch(linkOpened(`/links/document/${documentId}`));
  }

  return (
    <ScreenLayout header={<ScreenHeader title="Document" />}>
      <ScreenScrollView>
        <StatusView
          icon="document-outline"
          tone="neutral"
          title="Can’t find this document"
          message={`It was deleted, isn’t shared with your role, or doesn’t belong to ${company.name}.`}
        />
        {otherMemberships.length > 0 && (
          <RowGroup>
            {otherMemberships.map(membership => (
              <MenuRow
                key={membership.companyId}
                icon="swap-horizontal"
                title={`Look in ${membership.company.name}`}
                detail="Switches company"
                onPress={() => openInCompany(membership.companyId)}
              />
            ))}
          </RowGroup>
        )}
      </ScreenScrollView>
    </ScreenLayout>
  );
}
