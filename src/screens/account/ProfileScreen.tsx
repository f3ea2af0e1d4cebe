import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { presentSuccess } from '../../components/feedback/toasts';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useSubmit } from '../../components/forms/useSubmit';
import { MenuRow } from '../../components/lists/MenuRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { useUpdateProfileMutation } from '../../state/api/generated/endpoints';
import { LIMITS } from '../../state/api/generated/limits';
import { useCurrentUser } from '../../state/session/sessionContext';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { SecurityRow } from '../settings/components/SecurityRow';
import { NameField } from './components/NameField';
import { useUserUpdate } from './hooks/useUserUpdate';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const user = useCurrentUser();
  const updateUser = useUserUpdate();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({
    defaultValues: { displayName: user.displayName, phone: user.phone ?? '' },
  });

  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t save your profile.',
    async save(updateProfileInput) {
      updateUser(await updateProfile({ updateProfileInput }).unwrap());
      presentSuccess('Profile saved');
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title="Profile"
      submitLabel="Save profile"
      submit={submit}
      hasChanges={form.formState.isDirty}
    >
      <ConnectionNotice subject="Saving your profile" />
      <View style={styles.avatar}>
        <Avatar name={form.watch('displayName').trim() || user.displayName} size={84} />
      </View>
      <Card>
        <NameField
          control={form.control}
          name="displayName"
          hint="Your colleagues see this name."
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <TextField
          control={form.control}
          name="phone"
          label="Phone (optional)"
          inputMode="tel"
          autoComplete="tel"
          maxLength={LIMITS.UpdateProfileInput.phone.maxLength}
        />
      </Card>
      <RowGroup>
        <MenuRow
          title="Change e-mail"
          detail={user.email}
          icon="mail-outline"
          tone="info"
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <SecurityRow />
      </RowGroup>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', paddingVertical: spacing.sm },
});
