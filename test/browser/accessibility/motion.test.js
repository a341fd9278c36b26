import {setUpSceneSuite} from './scene_suite';

// Scenes run with reduced motion.
const {showScene} = setUpSceneSuite();

// Runs `performAction`, and resolves to the distinct positions at which `selector` was
// drawn inside the window.
async function recordPositions(page, selector, performAction) {
  const positions = await page.evaluateHandle(elementSelector => {
    const seenPositions = new Set();
    (function recordFrame() {
      const element = document.querySelector(elementSelector);
      const {x, y} = element?.getBoundingClientRect() ?? {};
      const isOpaque = element?.checkVisibility({opacityProperty: true});
      if (isOpaque && x < window.innerWidth && y < window.innerHeight) {
        seenPositions.add(`${Math.round(x)},${Math.round(y)}`);
      }
      requestAnimationFrame(recordFrame);
    })();
    return seenPositions;
  }, selector);
  await performAction();
  return positions.evaluate(seenPositions => [...seenPositions]);
}

it('hides the editor without sliding it out', async () => {
  const app = await showScene('editor_formatted');

  const positions = await recordPositions(
    app.page,
    '[aria-label="Back"]',
    async () => {
      await app.showLibrary();
      await app.page.waitForFunction(
        () =>
          document.querySelector('[aria-label="Back"]').getBoundingClientRect()
            .x >= window.innerWidth,
      );
    },
  );

  expect(positions).toHaveLength(1);
});

it('shows the groups and tags without sliding them up', async () => {
  const app = await showScene('library');

  const positions = await recordPositions(
    app.page,
    '[aria-label^="All Sheets, "]',
    () => app.openCollections(),
  );

  expect(positions).toHaveLength(1);
});

it('closes a swiped card without a spring', async () => {
  const app = await showScene('library_swipe');
  const selector = '[aria-label="The Lighthouse Road"]';

  const positions = await recordPositions(app.page, selector, async () => {
    await app.tapButton('Delete');
    await app.page
      .locator('#root [aria-label="Delete"]')
      .waitFor({state: 'hidden'});
  });

  // The open position and the closed one.
  expect(positions.length).toBeLessThanOrEqual(2);
});
