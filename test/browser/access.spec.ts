import { AxeBuilder } from '@axe-core/playwright';
import { expect, LUNCH, test } from './support';
import { tour, TOUR_START } from './support/tour';

/** The texts that run off the screen, out of a box around them, or are cut short. */
function clippedTexts() {
  const clipped = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { parentElement: element, data } = texts.currentNode;
    if (
      !element.checkVisibility() ||
      element.closest('[aria-hidden=true], [role=status], textarea')
    )
      continue;
    const range = document.createRange();
    range.selectNode(texts.currentNode);
    const text = range.getBoundingClientRect();
    // A space at the end of a line may hang over the edge.
    const slack = parseFloat(getComputedStyle(element).fontSize) / 3;
    let scrolls = false;
    for (let box = element; box; box = box.parentElement) {
      const { left, right, bottom, width } = box.getBoundingClientRect();
      const { overflowY, position } = getComputedStyle(box);
      scrolls ||= overflowY === 'auto';
      const out =
        text.left < left - slack ||
        text.right > right + slack ||
        (!scrolls && text.bottom > bottom + slack);
      if (width > 0 && out) clipped.push(data);
      if (position === 'fixed') break;
    }
  }
  return [...new Set(clipped)];
}

for (const [width, colorScheme, textSize] of [
  [320, 'light', 100],
  [320, 'dark', 200],
  [390, 'light', 200],
  [390, 'dark', 100],
  [820, 'light', 100],
  [820, 'dark', 200],
  [1280, 'light', 200],
  [1280, 'dark', 100],
]) {
  test.describe(`${width} wide, ${colorScheme}, text at ${textSize}%`, () => {
    test.use({
      viewport: { width, height: width === 320 ? 640 : 844 },
      colorScheme,
    });

    test('no screen clips its text or has a WCAG 2.1 AA finding', async ({
      open,
    }) => {
      test.slow();
      const app = await open(TOUR_START);
      const { page } = app;
      await page.addStyleTag({ content: `html { font-size: ${textSize}% }` });
      await tour(app, async (screen) => {
        await page.clock.resume();
        await page.mouse.move(0, 0);
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
          .analyze();
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            screen,
          )
          .toEqual([]);
        expect.soft(await page.evaluate(clippedTexts), screen).toEqual([]);
      });
    });
  });
}

test('a shift can be planned by keyboard alone', async ({ open }) => {
  const app = await open('2027-01-12 08:00');
  const { keyboard } = app.page;
  async function reach(name, key) {
    await app.id(name).waitFor();
    for (let presses = 0; presses < 40; presses++) {
      if (
        await app
          .id(name)
          .evaluate((element) => element === document.activeElement)
      )
        break;
      await keyboard.press('Tab');
    }
    await expect(app.id(name)).toBeFocused();
    await keyboard.press(key);
  }
  await reach('new-shift', 'Enter');
  await reach('shift-start', 'ArrowUp');
  await reach('add-break', 'Space');
  await reach('close-sheet', 'Escape');
  await expect(app.id('add-break')).toBeFocused();
  await keyboard.press('Enter');
  await reach('break-type-meal', 'ArrowLeft');
  await reach('break-paid', 'Space');
  await reach('save-break', 'Enter');
  await reach('shift-finish', 'Enter');
  await reach('view-timeline', 'ArrowRight');
  await app.shows({
    'worked-time': '6h 30m',
    'break-row': /Comfort break.*Unpaid/,
  });
  await reach('tab-settings', 'Enter');
  await expect(app.id('tier')).toBeVisible();
});

test('a tick changes the countdown’s digits and nothing else, and nothing is animated', async ({
  open,
}) => {
  const app = await open('2027-01-12 10:00:01');
  await app.plan({ breaks: [LUNCH] });
  await app.shows({ 'alert-state': /Alerts are set/ });
  await app.page.evaluate(() => {
    window.changed = new Set();
    new MutationObserver((changes) =>
      changes.forEach(({ target }) =>
        window.changed.add(
          (target.dataset ?? target.parentElement.dataset).testid,
        ),
      ),
    ).observe(document.body, {
      subtree: true,
      attributes: true,
      childList: true,
      characterData: true,
    });
  });
  await app.runTo('2027-01-12 10:00:10');
  await app.shows({ countdown: '1:59:50', announcement: '' });
  expect(
    await app.page.evaluate(() => [
      [...window.changed],
      document.getAnimations(),
    ]),
  ).toEqual([['countdown'], []]);
});
