import { useState, type ReactElement } from 'react';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { LoadPlaceholder } from '../../components/feedback/LoadPlaceholder';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { MenuRow } from '../../components/lists/MenuRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useServices } from '../../services/services';
import { useListPasskeysQuery } from '../../state/api/generated/endpoints';
import { LIMITS } from '../../state/api/generated/limits';
import { getQueryState } from '../../state/api/loadState';
import { useCurrentUser } from '../../state/session/sessionContext';
import type { ScreenProps } from '../../types/navigation';
import { AddPasskeySheet } from './components/AddPasskeySheet';
import { PasskeyList } from './components/PasskeyList';

const MAX_PASSKEY_COUNT = LIMITS.PasskeyList.items.maxItems;

export function SecurityScreen({ navigation }: ScreenProps<'Security'>): ReactElement {
  const { hasPassword } = useCurrentUser();
  const isSupported = useServices().passkeys.isSupported();
  const state = getQueryState(useListPasskeysQuery());
  const [isAdding, setIsAdding] = useState(false);
  const isFull = state.data?.items.length === MAX_PASSKEY_COUNT;

  return (
    <ScreenLayout
      header={<ScreenHeader title="Security" />}
      footer={
        isSupported &&
        !isFull && <Button label="Add a passkey" icon="add" onPress={() => setIsAdding(true)} />
      }
    >
      <ScreenScrollView onRefresh={state.refresh}>
        <ConnectionNotice subject="Changing how you sign in" />
        <SectionTitle title="Password" />
        <RowGroup>
          <MenuRow
            title={hasPassword ? 'Change password' : 'Set a password'}
            detail="For signing in without a passkey"
            icon="lock-closed-outline"
            tone="secondary"
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </RowGroup>
        <SectionTitle title="Passkeys" />
        {state.data ? (
          <PasskeyList passkeys={state.data.items} />
        ) : (
          <LoadPlaceholder state={state} />
        )}
        {!isSupported && (
          <Notice message="This phone can’t create passkeys. They need iOS 16 or Android 9." />
        )}
        {isFull && (
          <Notice
            message={`An account holds ${MAX_PASSKEY_COUNT} passkeys. Remove one to add another.`}
          />
        )}
      </ScreenScrollView>
      {isAdding && <AddPasskeySheet onClose={() => setIsAdding(false)} />}
    </ScreenLayout>
  );
}
