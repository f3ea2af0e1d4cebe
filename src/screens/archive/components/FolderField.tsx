import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { TextField } from '../../../components/forms/TextField';
import { requireText } from '../../../components/forms/validators';
import { Column } from '../../../components/layout/Stacks';
import { Chip } from '../../../components/ui/Chip';
import { LIMITS } from '../../../state/api/generated/limits';
import type { DocumentForm } from '../hooks/useDocumentForm';
import { useFolders } from '../hooks/useFolders';
import { buildNameKey, suggestNames } from '../nameSuggestions';
import { SuggestionRow } from './SuggestionRow';

const STARTER_FOLDERS = ['Invoices', 'Receipts', 'Contracts', 'Permits'];

export function FolderField({ form }: Pick<DocumentForm, 'form'>): ReactElement {
  const text = useWatch({ control: form.control, name: 'folder' });
  const names = [...useFolders().folders.map(folder => folder.name), ...STARTER_FOLDERS];
  const selectedName = names.find(name => buildNameKey(name) === buildNameKey(text));
  return (
    <Column gap="xs">
      <TextField
        control={form.control}
        name="folder"
        label="Folder"
        placeholder="Choose one, or name a new one"
        rules={{ validate: requireText('Choose or name a folder') }}
        maxLength={LIMITS.CreateDocumentInput.folder.maxLength}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('tagText')}
      />
      <SuggestionRow>
        {suggestNames(names, selectedName ? '' : text).map(name => (
          <Chip
            key={name}
            label={name}
            isSelected={name === selectedName}
            onPress={() =>
              form.setValue('folder', name, { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </SuggestionRow>
    </Column>
  );
}
