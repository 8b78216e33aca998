import {Profiler} from 'react';
import {advanceAppTime, enterText, launchApp, openClient} from '../support/app';
import {buildClient} from '../support/builders';
import {nativeComponents} from '../support/native_components';
import {createProServices} from '../support/services';

const AUTOSAVE_DELAY_MS = 1000;

/** Makes the pager mount every tab. Returns a set that collects the id of each tab that renders. */
function trackRenderedTabs() {
  const renderedTabIds = new Set();
  jest.spyOn(nativeComponents, 'Pager').mockImplementation(({children}) =>
    children.map(page => (
      <Profiler
        key={page.key}
        id={page.key}
        onRender={tabId => renderedTabIds.add(tabId)}>
        {page}
      </Profiler>
    )),
  );
  return renderedTabIds;
}

it('renders only the Notes tab while a note is typed and autosaved', async () => {
  const renderedTabIds = trackRenderedTabs();
  await launchApp({
    records: {client: [buildClient()]},
    services: createProServices(),
  });
  await openClient('沢田', 'Notes');
  await advanceAppTime(AUTOSAVE_DELAY_MS);
  renderedTabIds.clear();

  await enterText("Today's note", '転職');
  await enterText("Today's note", '転職の相談。');
  await advanceAppTime(AUTOSAVE_DELAY_MS);

  expect(Array.from(renderedTabIds)).toEqual(['notes']);
});
