import { Linking } from 'react-native';
import { useAction, type Action } from '../../../components/feedback/useAction';

/** Opens the phone's dialler with a number as the user typed it. */
export function usePhoneCall(): Action<[phone: string]> {
  return useAction('Couldn’t start the call.', (phone: string) =>
    Linking.openURL(`tel:${encodeURI(phone.replace(/\s/g, ''))}`),
  );
}
