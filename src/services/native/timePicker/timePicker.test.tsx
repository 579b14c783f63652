import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import type { TimePickerProps } from '../../timePicker';
import { TimePickerDialog } from './TimePickerDialog';
import { TimePickerSheet } from './TimePickerSheet';

// Jest resolves the iOS variant of every file, and the dialog needs the Android one.
jest.mock('@react-native-community/datetimepicker/src/DateTimePickerAndroid', () =>
  jest.requireActual('@react-native-community/datetimepicker/src/DateTimePickerAndroid.android'),
);

function buildProps(): TimePickerProps {
  return {
    time: '20:00',
    language: 'ja',
    labels: { title: '通知する時刻', confirm: '完了', cancel: 'キャンセル' },
    appearance: {
      colorScheme: 'dark',
      fontFamily: 'NotoSansJP-Bold',
      surfaceColor: '#161B3D',
      borderColor: '#252C5C',
      textColor: '#F2F4FF',
      accentColor: '#94C23C',
      onAccentColor: '#0D112B',
    },
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

afterEach(() => jest.clearAllMocks());

describe('iOS sheet', () => {
  function getWheels() {
    return screen.UNSAFE_getByProps({ displayIOS: 'spinner' });
  }

  function turnWheels(isoDate: string) {
    fireEvent(getWheels(), 'change', { nativeEvent: { timestamp: Date.parse(isoDate) } });
  }

  it('shows the time in the language and colour scheme of the app', () => {
    render(<TimePickerSheet {...buildProps()} />);

    expect(screen.getByRole('heading', { name: '通知する時刻' })).toBeOnTheScreen();
    expect(getWheels().props).toMatchObject({
      date: Date.parse('2001-01-01T20:00Z'),
      timeZoneName: 'UTC',
      locale: 'ja',
      themeVariant: 'dark',
    });
  });

  it('confirms the initial time when the wheels are untouched', () => {
    const props = buildProps();
    render(<TimePickerSheet {...props} />);

    fireEvent.press(screen.getByRole('button', { name: '完了' }));

    expect(props.onConfirm).toHaveBeenCalledWith('20:00');
  });

  it('confirms the selected time', () => {
    const props = buildProps();
    render(<TimePickerSheet {...props} />);

    turnWheels('2001-01-01T07:05Z');
    fireEvent.press(screen.getByRole('button', { name: '完了' }));

    expect(jest.mocked(props.onConfirm).mock.calls).toEqual([['07:05']]);
  });

  it('discards the selection on cancel', () => {
    const props = buildProps();
    render(<TimePickerSheet {...props} />);

    turnWheels('2001-01-01T07:05Z');
    fireEvent.press(screen.getByRole('button', { name: 'キャンセル' }));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});

describe('Android dialog', () => {
  const openSpy = jest.spyOn(DateTimePickerAndroid, 'open');
  const dismissSpy = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);

  it('confirms the selected time', async () => {
    const props = buildProps();
    mockAndroidDialogDateChange(new Date('2001-01-01T00:30Z'));

    render(<TimePickerDialog {...props} />);

    await waitFor(() => expect(props.onConfirm).toHaveBeenCalledWith('00:30'));
  });

  it('cancels when the dialog is dismissed', async () => {
    const props = buildProps();
    mockAndroidDialogDismissal();

    render(<TimePickerDialog {...props} />);

    await waitFor(() => expect(props.onCancel).toHaveBeenCalledTimes(1));
  });

  it('opens only once across a rerender', () => {
    mockAndroidDialogDismissal();

    render(<TimePickerDialog {...buildProps()} />);
    screen.rerender(<TimePickerDialog {...buildProps()} />);

    expect(openSpy).toHaveBeenCalledTimes(1);
  });

  it('calls the onConfirm of the latest render', async () => {
    const latestProps = buildProps();
    mockAndroidDialogDateChange(new Date('2001-01-01T21:15Z'));

    render(<TimePickerDialog {...buildProps()} />);
    screen.rerender(<TimePickerDialog {...latestProps} />);

    await waitFor(() => expect(latestProps.onConfirm).toHaveBeenCalledWith('21:15'));
  });

  it('closes the dialog on unmount', () => {
    mockAndroidDialogDismissal();
    render(<TimePickerDialog {...buildProps()} />);
    dismissSpy.mockClear();

    screen.unmount();

    expect(dismissSpy).toHaveBeenCalledWith('time');
  });
});
