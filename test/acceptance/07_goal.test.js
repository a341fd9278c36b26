import {screen} from '@testing-library/react-native';
import {pressButton} from '../support/interactions';
import {setGoal} from '../support/organizing';
import {renderApp} from '../support/render_app';

it.each([
  [95, 'Goal met'],
  [120, 'Not met'],
])('shows %i of about 100 words as "%s"', async (wordCount, status) => {
  const app = await renderApp({files: {'Essay.md': ''}});
  await app.openSheet('Essay');
  await pressButton('Dashboard');
  await setGoal({mode: 'About', target: '100'});
  await pressButton('Done');

  await app.typeText('word '.repeat(wordCount));
  await pressButton('Dashboard');

  expect(screen.getByText(`${wordCount} of 100 words`)).toBeOnTheScreen();
  expect(screen.getByText(status)).toBeOnTheScreen();
});
