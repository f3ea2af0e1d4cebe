import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/ui/Notice';
import type { FormTemplate } from '../../../state/api/generated/endpoints';

/** For a template that is retired or has a draft. */
export function TemplateStatusNotice({ template }: { template: FormTemplate }): ReactElement {
  const navigation = useNavigation();
  return template.status === 'retired' ? (
    <Notice tone="neutral" icon="archive-outline" message="This form is retired." />
  ) : (
    <Notice
      tone="warning"
      icon="create-outline"
      message={`Version ${template.version} is still a draft.`}
      action={{
        label: 'Open draft',
        onPress: () => navigation.navigate('FormBuilder', { templateId: template.id }),
      }}
    />
  );
}
