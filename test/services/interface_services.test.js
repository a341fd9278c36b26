import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';
import {PALETTES} from '../../src/theme/palettes';
import {installNativeFakes} from '../fakes/native/install';

const BUTTONS = [
  {id: 'delete', label: 'Delete', style: 'destructive'},
  {id: 'cancel', label: 'Cancel', style: 'cancel'},
];

let phone, services;

async function waitForAlert(index) {
  await waitFor(() => expect(phone.alerts).toHaveLength(index + 1));
  return phone.alerts[index];
}

function showDialog(title = 'Delete?', buttons = BUTTONS) {
  return services.dialogs.showDialog({title, buttons});
}

beforeEach(() => {
  phone = installNativeFakes();
  services =
    require('../../src/services/native_services').createNativeServices();
});

describe('showDialog', () => {
  it('returns the id of the pressed button', async () => {
    const result = showDialog();
    const {buttons} = await waitForAlert(0);

    buttons.find(button => button.text === 'Delete').onPress();

    expect(await result).toBe('delete');
  });

  it('returns null on dismissal', async () => {
    const result = showDialog();

    (await waitForAlert(0)).options.onDismiss();

    expect(await result).toBeNull();
  });

  it("never makes Cancel Android's positive button", async () => {
    showDialog();
    const {buttons, options} = await waitForAlert(0);
    options.onDismiss();

    expect(buttons.map(button => button.text)).toEqual(
      Platform.OS === 'android' ? ['Cancel', 'Delete'] : ['Delete', 'Cancel'],
    );
  });

  it('shows a second dialog once the first is answered', async () => {
    showDialog('First');
    showDialog('Second');
    (await waitForAlert(0)).options.onDismiss();
    (await waitForAlert(1)).options.onDismiss();

    expect(phone.alerts.map(alert => alert.title)).toEqual(['First', 'Second']);
  });

  it('refuses more buttons than Android shows', async () => {
    await expect(
      showDialog('Delete?', [...BUTTONS, ...BUTTONS]),
    ).rejects.toThrow('buttonCount=4');
  });
});

it('shows a long toast for longer', () => {
  services.toasts.showToast('Saved');
  services.toasts.showToast(
    'This sheet could not be saved. Trying again soon.',
  );

  expect(phone.toasts.map(toast => toast.duration)).toEqual([0, 1]);
});

it('stores a flag', async () => {
  await services.flagStorage.setItem('sortOrder', 'name');

  expect(await services.flagStorage.getItem('sortOrder')).toBe('name');
});

it('passes a URL to the system', async () => {
  await services.systemLinks.openUrl('mailto:writer@example.com');

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:writer@example.com');
});

it("reports the picked date without the library's event", () => {
  const {DatePicker} = services.views;
  const onChange = jest.fn();
  const pickedDate = new Date(2027, 2, 5);
  render(
    <DatePicker
      value={new Date(2027, 0, 31)}
      onChange={onChange}
      accessibilityLabel="Deadline"
      theme={{colors: PALETTES.default.light, isDark: false}}
    />,
  );

  const control = screen.getByLabelText('Deadline');
  if (Platform.OS === 'android') {
    fireEvent.press(control);
    phone.dateDialogs[0].onValueChange({nativeEvent: {}}, pickedDate);
  } else {
    fireEvent(control, 'valueChange', {nativeEvent: {}}, pickedDate);
  }

  expect(onChange.mock.calls).toEqual([[pickedDate]]);
});
