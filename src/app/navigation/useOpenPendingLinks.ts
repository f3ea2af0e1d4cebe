import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDeviceDispatch, useDeviceSelector } from '../../state/hooks';
import { linkHandled } from '../../state/slices/linksSlice';

/** Opens the screens of the links that opened the app, once the user is inside a company. */
export function useOpenPendingLinks(): void {
  const navigation = useNavigation();
  const dispatch = useDeviceDispatch();
  const { document: documentId, invite: inviteCode } = useDeviceSelector(state => state.links);

  useEffect(() => {
    if (documentId) {
      navigation.navigate('Document', { documentId });
      dispatch(linkHandled('document'));
    }
  }, [documentId, navigation, dispatch]);

  useEffect(() => {
    if (inviteCode) {
      // That screen takes the code from the store.
      navigation.navigate('JoinCompany');
    }
  }, [inviteCode, navigation]);
}
