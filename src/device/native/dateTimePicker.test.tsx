import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_VALUE = new Date(2027, 0, 12, 17, 0);
const NEXT_DAY = new Date(2027, 0, 13, 17, 0);
const NEXT_MORNING = new Date(2027, 0, 13, 5, 30);
const OPTIONS = {
  mode: 'datetime',
  value: INITIAL_VALUE,
  locale: 'ja',
  colorScheme: 'light',
};

describe('on iOS', () => {
  function renderPicker(props) {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const { InlinePicker } = createDateTimePicker();
    render(<InlinePicker {...OPTIONS} onChange={jest.fn()} {...props} />);
    return screen.root.props;
  }

  it('reports the selected time without seconds', () => {
    const onChange = jest.fn();

    renderPicker({ onChange }).onValueChange(
      {},
      new Date(2027, 0, 13, 5, 30, 42),
    );

    expect(onChange).toHaveBeenCalledWith(NEXT_MORNING);
  });

  it('uses a 24-hour locale for English', () => {
    expect(renderPicker({ locale: 'en' }).locale).toBe('en_GB');
  });
});

describe('on Android', () => {
  const openMock = jest.mocked(DateTimePickerAndroid.open);

  /** Each of `selections` answers one dialog; null dismisses it. */
  function openDialog(selections, overrides = {}) {
    for (const date of selections) {
      openMock.mockImplementationOnce(dialog =>
        date ? dialog.onValueChange({}, date) : dialog.onDismiss(),
      );
    }
    return createDateTimePicker().openDialog({ ...OPTIONS, ...overrides });
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    openMock.mockReset();
  });

  it('opens the time dialog on the date selected in the date dialog', async () => {
    await openDialog([NEXT_DAY, NEXT_MORNING]);

    expect(openMock.mock.calls.flat()).toMatchObject([
      { mode: 'date', value: INITIAL_VALUE },
      { mode: 'time', value: NEXT_DAY, is24Hour: true },
    ]);
  });

  it('resolves to the result of the time dialog', async () => {
    expect(await openDialog([NEXT_DAY, NEXT_MORNING])).toEqual(NEXT_MORNING);
  });

  it('opens only the time dialog in time mode', async () => {
    await openDialog([INITIAL_VALUE], { mode: 'time' });

    expect(openMock.mock.calls.flat()).toMatchObject([{ mode: 'time' }]);
  });

  it.each([
    ['date', [null]],
    ['time', [NEXT_DAY, null]],
  ])(
    'resolves to null if the %s dialog is dismissed',
    async (_mode, selections) => {
      expect(await openDialog(selections)).toBeNull();
    },
  );

  it('rejects if the dialog cannot open', async () => {
    openMock.mockImplementation(dialog =>
      dialog.onError(new Error('No activity')),
    );

    await expect(openDialog([])).rejects.toThrow('No activity');
  });
});
