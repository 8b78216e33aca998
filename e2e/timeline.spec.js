import {expect, test} from './support/fixtures';

test.beforeEach(async ({app}) => {
  await app.launch({clientCount: 1, billing: 'pro'});
  await app.openClient('沢田', 'luck');
});

test('the annual timeline opens at the current year', async ({page}) => {
  await expect(page.getByRole('button', {name: /^2026/})).toBeInViewport({
    ratio: 1,
  });
});

test('the annual timeline scrolls to age 100', async ({page}) => {
  await page.getByRole('button', {name: /^2026/}).hover();

  await page.mouse.wheel(10000, 0);

  await expect(page.getByRole('button', {name: /^2088/})).toBeInViewport();
});

test('a drag on the annual timeline does not turn the pager', async ({
  app,
  page,
}) => {
  const column = page.getByRole('button', {name: /^2026/});
  await column.hover();
  const {x, y, height} = await column.boundingBox();

  await app.dragHorizontally({
    startX: x + 100,
    endX: x - 100,
    y: y + height / 2,
  });

  await expect(app.getControl('tab', 'workspace.tabs.luck')).toHaveAttribute(
    'aria-selected',
    'true',
  );
});
