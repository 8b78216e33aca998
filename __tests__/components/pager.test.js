import {fireEvent, render, screen} from '@testing-library/react-native';
import Pager from '../../src/components/native/pager';

jest.mock('react-native-pager-view', () => 'PagerView');

function renderPager(pageIndex) {
  const onPageChange = jest.fn();
  const setPageWithoutAnimation = jest.fn();
  const buildPager = index => (
    <Pager pageIndex={index} onPageChange={onPageChange} />
  );
  render(buildPager(pageIndex), {
    createNodeMock: () => ({setPageWithoutAnimation}),
  });
  const setPageIndex = index => screen.rerender(buildPager(index));
  return {onPageChange, setPageIndex, setPageWithoutAnimation};
}

function swipeToPage(position) {
  fireEvent(screen.root, 'pageSelected', {nativeEvent: {position}});
}

it('starts at pageIndex with lazy pages', () => {
  renderPager(3);

  expect(screen.root.props).toMatchObject({initialPage: 3, lazy: true});
});

it('moves to a new pageIndex without animation', () => {
  const {setPageIndex, setPageWithoutAnimation} = renderPager(0);

  setPageIndex(7);

  expect(setPageWithoutAnimation.mock.calls).toEqual([[7]]);
});

it('reports the index of a swiped page', () => {
  const {onPageChange} = renderPager(0);

  swipeToPage(1);

  expect(onPageChange).toHaveBeenCalledWith(1);
});

it('does not interrupt a swipe when pageIndex follows it', () => {
  const {setPageIndex, setPageWithoutAnimation} = renderPager(0);

  swipeToPage(1);
  setPageIndex(1);

  expect(setPageWithoutAnimation).not.toHaveBeenCalled();
});
