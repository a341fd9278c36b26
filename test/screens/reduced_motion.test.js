import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {ScreenStackItem} from 'react-native-screens';
import {pressButton} from '../support/interactions';
import {renderApp} from '../support/render_app';

it.each([
  ['fades', true],
  ['does not fade', false],
])(
  '%s a modal in when reduced motion is %s',
  async (_verb, isMotionReduced) => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(
      isMotionReduced,
    );
    await renderApp();

    await pressButton('Settings');

    const modalScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
    expect(modalScreen.props.stackAnimation === 'fade').toBe(isMotionReduced);
  },
);
