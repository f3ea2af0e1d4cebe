import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator, View } from 'react-native';
import { useAction, type Action } from '../../../../components/feedback/useAction';
import { CameraCapture } from '../../../../components/files/CameraCapture';
import { FieldFrame } from '../../../../components/forms/FieldFrame';
import type { FieldProps } from '../../../../components/forms/fieldProps';
import { Row } from '../../../../components/layout/Stacks';
import { Icon } from '../../../../components/ui/Icon';
import { IconButton } from '../../../../components/ui/IconButton';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import type { LocalFile } from '../../../../services/files';
import { useServices } from '../../../../services/services';
import { useFileIntake } from '../../../../state/files/useFileIntake';
import type { AnswerInput } from '../../../../state/slices/draftsSlice';
import { createStyles, radii, spacing, useTheme } from '../../../../theme';
import { isPhotoInput, type FillFormValues } from '../../answerInputs';
import { PhotoButton } from '../PhotoButton';

type PhotoFieldProps = Omit<FieldProps<FillFormValues, `inputs.${number}`>, 'rules'> & {
  rules: { validate(input: AnswerInput): true | string };
  isDisabled?: boolean;
};

export function PhotoField({
  control,
  name,
  rules,
  isDisabled,
  ...labelProps
}: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { filePickers } = useServices();
  const { prepareFile, storeFile } = useFileIntake();
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  /** Without `picture`, it opens the photo picker. */
  const addPhoto: Action<[picture?: LocalFile]> = useAction(
    'Couldn’t add the photo.',
    async (picture?: LocalFile) => {
      const file = picture ?? (await filePickers.pickPhoto());
      setIsCameraOpen(false);
      if (file) {
        field.onChange(await storeFile(await prepareFile(file), 'drafts'));
      }
    },
  );
  // Blocks the submit while a photo is being compressed.
  const validate = (input: AnswerInput) =>
    addPhoto.isRunning && !input ? 'Wait until the photo is added' : rules.validate(input);
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const pickAction = {
    label: 'Choose photo',
    icon: 'images-outline',
    onPress: () => addPhoto.run(),
  } as const;
  const cameraAction = {
    label: 'Take photo',
    icon: 'camera-outline',
    onPress: () => setIsCameraOpen(true),
  } as const;

  function renderControl() {
    if (isPhotoInput(field.value)) {
      return (
        <View>
          <PhotoButton label={labelProps.label} source={field.value} />
          <View style={styles.removeButton}>
            <IconButton
              icon="close"
              label={`Remove photo: ${labelProps.label}`}
              color="onHeader"
              background="backdrop"
              onPress={() => field.onChange(null)}
            />
          </View>
        </View>
      );
    }
    if (addPhoto.isRunning) {
      return (
        <ActivityIndicator
          accessible
          accessibilityLabel="Adding the photo"
          color={colors.primary}
          style={styles.tile}
        />
      );
    }
    return (
      <Row gap="sm" align="stretch">
        {[cameraAction, pickAction].map(({ label, icon, onPress }) => (
          <Touchable
            key={label}
            aria-label={`${label}: ${labelProps.label}`}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.tile, styles.half, fieldState.invalid && styles.invalid]}
          >
            <Icon name={icon} color="primary" size={26} />
            <Text variant="label" weight="semibold" color="primary" align="center">
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    );
  }

  return (
    <FieldFrame {...labelProps} error={fieldState.error?.message}>
      {renderControl()}
      {isCameraOpen && (
        <CameraCapture
          mode="photo"
          alternative={pickAction}
          onDone={([picture]) => addPhoto.run(picture)}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    minHeight: 92,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.input,
    borderColor: colors.border,
  },
  half: { flex: 1 },
  invalid: { borderWidth: 2, borderColor: colors.error },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
