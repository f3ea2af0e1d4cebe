import type { ReactElement } from 'react';
import { Controller, useFieldArray, type Control } from 'react-hook-form';
import { FieldError, FieldFrame } from '../../../../components/forms/FieldFrame';
import { TextBox } from '../../../../components/forms/TextBox';
import { Button } from '../../../../components/ui/Button';
import { IconButton } from '../../../../components/ui/IconButton';
import { LIMITS } from '../../../../state/api/generated/limits';

const OPTION_LIMITS = LIMITS.FormField.options;

export interface FieldFormValues {
  label: string;
  required: boolean;
  /** Blank options are left out when the field is saved. */
  options: { text: string }[];
  index: number;
}

function validateOption(index: number, { options }: FieldFormValues): true | string {
  const texts = options.map(({ text }) => text.trim());
  const text = texts[index];
  if (!text) {
    return index > 0 || texts.some(Boolean) || 'Enter at least one option';
  }
  return texts.indexOf(text) === index || 'This option is already in the list';
}

export function OptionsEditor({ control }: { control: Control<FieldFormValues> }): ReactElement {
  const { fields: options, append, remove } = useFieldArray({ control, name: 'options' });
  const canAdd = options.length < OPTION_LIMITS.maxItems;
  return (
    <FieldFrame
      label="Options"
      hint={canAdd ? undefined : `A choice can have at most ${OPTION_LIMITS.maxItems} options.`}
    >
      {options.map(({ id }, index) => (
        <Controller
          key={id}
          control={control}
          name={`options.${index}.text`}
          rules={{ validate: (_text, values) => validateOption(index, values) }}
          render={({ field, fieldState: { error } }) => (
            <>
              <TextBox
                ref={field.ref}
                aria-label={`Option ${index + 1}`}
                placeholder={`Option ${index + 1}`}
                value={field.value}
                onChangeText={field.onChange}
                isInvalid={!!error}
                maxLength={OPTION_LIMITS.items.maxLength}
                accessory={
                  options.length > 1 && (
                    <IconButton
                      icon="close"
                      label={`Remove option ${index + 1}`}
                      color="textTertiary"
                      onPress={() => remove(index)}
                    />
                  )
                }
              />
              {error?.message !== undefined && <FieldError message={error.message} />}
            </>
          )}
        />
      ))}
      {canAdd && (
        <Button
          label="Add option"
          icon="add"
          variant="tinted"
          onPress={() => append({ text: '' })}
        />
      )}
    </FieldFrame>
  );
}
