import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { TextField } from '../../../components/forms/TextField';
import { Column } from '../../../components/layout/Stacks';
import { Chip } from '../../../components/ui/Chip';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { LIMITS } from '../../../state/api/generated/limits';
import { createStyles, MIN_TARGET_SIZE, radii, spacing } from '../../../theme';
import type { DocumentForm } from '../hooks/useDocumentForm';
import { addTags, suggestNames } from '../nameSuggestions';
import { SuggestionRow } from './SuggestionRow';

const TAG_LIMITS = LIMITS.CreateDocumentInput.tags;

function validateTags(tags: string[]): true | string {
  if (tags.some(tag => tag.length > TAG_LIMITS.items.maxLength)) {
    return `A tag can have at most ${TAG_LIMITS.items.maxLength} characters`;
  }
  return tags.length <= TAG_LIMITS.maxItems || `Use at most ${TAG_LIMITS.maxItems} tags`;
}

function ChosenTag({ tag, onRemove }: { tag: string; onRemove(): void }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={`Remove tag ${tag}`} onPress={onRemove} style={styles.target}>
      <View style={styles.tag}>
        <Text variant="label" color="primary" numberOfLines={1} style={styles.label}>
          {tag}
        </Text>
        <Icon name="close" size={15} color="primary" />
      </View>
    </Touchable>
  );
}

export function TagsField({
  form,
  knownTags,
}: Pick<DocumentForm, 'form' | 'knownTags'>): ReactElement {
  const styles = useStyles();
  const [tags, text] = useWatch({ control: form.control, name: ['tags', 'tagText'] });

  function setTags(nextTags: string[]) {
    form.setValue('tags', nextTags, { shouldDirty: true });
    form.clearErrors('tagText');
  }

  function commitText(committedText: string) {
    const nextTags = addTags(tags, committedText, knownTags);
    const message = validateTags(nextTags);
    if (message === true) {
      setTags(nextTags);
      form.setValue('tagText', '', { shouldDirty: true });
    } else {
      form.setError('tagText', { message });
    }
  }

  return (
    <Column gap="xs">
      <TextField
        control={form.control}
        name="tagText"
        label="Tags (optional)"
        placeholder="Add a tag"
        rules={{
          validate: (typedText, values) => validateTags(addTags(values.tags, typedText, [])),
        }}
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior={text ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => commitText(text)}
        accessory={
          text.trim() !== '' && (
            <IconButton
              icon="add-circle"
              label="Add tag"
              color="primary"
              onPress={() => commitText(text)}
            />
          )
        }
      />
      <View>
        <View style={styles.tags}>
          {tags.map(tag => (
            <ChosenTag
              key={tag}
              tag={tag}
              onRemove={() => setTags(tags.filter(otherTag => otherTag !== tag))}
            />
          ))}
        </View>
        <SuggestionRow>
          {suggestNames(knownTags, text, tags).map(tag => (
            <Chip
              key={tag}
              label={tag}
              trailingIcon="add"
              accessibilityLabel={`Add tag ${tag}`}
              onPress={() => commitText(tag)}
            />
          ))}
        </SuggestionRow>
      </View>
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: { minHeight: MIN_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  label: { flexShrink: 1 },
}));
