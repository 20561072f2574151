import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import type {
  DateTimePickerOptions,
  InlinePickerProps,
} from '../device/DeviceAdapters';
import { useDevice } from '../device/DeviceContext';
import { useTheme } from '../theme/ThemeContext';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface InlinePickerFormProps {
  InlinePicker: ComponentType<InlinePickerProps>;
  options: DateTimePickerOptions;
  onSubmit: (value: Date) => void;
}

function InlinePickerForm({
  InlinePicker,
  options,
  onSubmit,
}: InlinePickerFormProps): ReactElement {
  const { t } = useTranslation();
  const [value, setValue] = useState(options.value);
  return (
    <>
      <InlinePicker {...options} value={value} onChange={setValue} />
      <Button label={t('common.done')} onPress={() => onSubmit(value)} />
    </>
  );
}

interface Props {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  mode?: DateTimePickerOptions['mode'];
  timeMs: number;
  onChange: (timeMs: number) => void;
}

/** Shows the phone's picker: in a sheet on iOS, as system dialogs on Android. */
export function DateTimePicker({
  isOpen,
  onClose,
  title,
  mode = 'datetime',
  timeMs,

  onChange,
}: Props): ReactElement | null {
  const { i18n } = useTranslation();
  const { colorScheme } = useTheme();
  const { dateTimePicker } = useDevice();

  const options: DateTimePickerOptions = {
    mode,
    colorScheme,
    locale: i18n.language,
    value: new Date(timeMs),
  };

  function handleResult(value: Date | null): void {
    onClose();
    if (value) onChange(new Date(value).setSeconds(0, 0));
  }

  const openDialog = useEffectEvent(() => {
    if (dateTimePicker.presentation !== 'dialog') return;
    dateTimePicker.openDialog(options).then(handleResult, onClose);
  });

  useEffect(() => {
    if (isOpen) openDialog();
  }, [isOpen]);

  if (dateTimePicker.presentation === 'dialog') return null;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <InlinePickerForm
        InlinePicker={dateTimePicker.InlinePicker}
        options={options}
        onSubmit={handleResult}
      />
    </Sheet>
  );
}
