import { type ReactElement, type Ref, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { LIMITS } from '../domain/models';
import { countCharacters } from '../domain/text';
import { Button } from './Button';
import { Chip } from './Chip';
import { FreeTextField } from './FreeTextField';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MAX_SUGGESTION_COUNT = 6;

interface WaypointFormProps {
  initialWaypoint?: string;
  suggestions: string[];
  submitLabel: string;
  isSaving?: boolean;
  onSubmit: (waypoint: string) => void;
}

function WaypointForm({
  initialWaypoint = '',
  suggestions,
  submitLabel,
  isSaving = false,
  onSubmit,
  inputRef,
}: WaypointFormProps & { inputRef: Ref<TextInput> }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { waypoint: initialWaypoint } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'waypoint',
    rules: {
      validate: {
        isPresent: text =>
          text.trim() !== '' || t('validation.waypointRequired'),
        isWithinLimit: text =>
          countCharacters(text.trim()) <= LIMITS.waypointMaxLength ||
          t('validation.waypointTooLong'),
      },
    },
  });
  const handleSubmit = form.handleSubmit(values =>
    onSubmit(values.waypoint.trim()),
  );

  return (
    <>
      <FreeTextField
        label={t('waypoints.name')}
        isLabelHidden
        isInSheet
        icon="map-marker-outline"
        placeholder={t('waypoints.placeholder')}
        ref={inputRef}
        returnKeyType="done"
        text={field.value}
        maxCharacterCount={LIMITS.waypointMaxLength}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => handleSubmit()}
      />
      {suggestions.length > 0 && (
        <View>
          <Text variant="secondaryStrong" color="textSecondary">
            {t('waypoints.recent')}
          </Text>
          <Row isWrapping>
            {suggestions.slice(0, MAX_SUGGESTION_COUNT).map(suggestion => (
              <Chip
                key={suggestion}
                icon="plus"
                label={suggestion}
                onPress={() => onSubmit(suggestion)}
              />
            ))}
          </Row>
        </View>
      )}
      <Button label={submitLabel} isLoading={isSaving} onPress={handleSubmit} />
    </>
  );
}

interface Props extends WaypointFormProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

export function WaypointSheet({
  isOpen,
  onClose,
  title,
  ...formProps
}: Props): ReactElement {
  const inputRef = useRef<TextInput>(null);

  function handleOpened(): void {
    if (formProps.suggestions.length === 0) inputRef.current?.focus();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onOpened={handleOpened}
      title={title}
    >
      <WaypointForm {...formProps} inputRef={inputRef} />
    </Sheet>
  );
}
