import {Children, useRef, useState} from 'react';
import {isDragHandledWithin} from './drag_gestures';

const MIN_SWIPE_DISTANCE = 60;
const PAGER_STYLE = {
  flex: 1,
  position: 'relative',
  overflow: 'clip',
  userSelect: 'none',
};
const PAGE_STYLE = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  transition: 'transform 200ms, visibility 200ms',
};

function getPageStyle(pageOffset) {
  return {
    ...PAGE_STYLE,
    transform: `translateX(${Math.sign(pageOffset) * 100}%)`,
    visibility: pageOffset === 0 ? 'inherit' : 'hidden',
  };
}

/** Like the native pager, it mounts a page when that or a neighbour is shown, and keeps it. */
export default function Pager({pageIndex, onPageChange, children}) {
  const pages = Children.toArray(children);
  const [visitedIndexes, setVisitedIndexes] = useState([pageIndex]);
  const startXRef = useRef(null);
  if (!visitedIndexes.includes(pageIndex)) {
    setVisitedIndexes([...visitedIndexes, pageIndex]);
  }

  function startSwipe(event) {
    startXRef.current = isDragHandledWithin(event.currentTarget, event.target)
      ? null
      : event.clientX;
  }

  function finishSwipe(event) {
    const distance = (startXRef.current ?? event.clientX) - event.clientX;
    const nextIndex = pageIndex + Math.sign(distance);
    startXRef.current = null;
    if (Math.abs(distance) >= MIN_SWIPE_DISTANCE && pages[nextIndex]) {
      onPageChange(nextIndex);
    }
  }

  return (
    <div
      className="pager"
      style={PAGER_STYLE}
      onPointerDownCapture={startSwipe}
      onPointerUpCapture={finishSwipe}>
      {pages.map((page, index) => (
        <div key={page.key} style={getPageStyle(index - pageIndex)}>
          {visitedIndexes.some(
            visitedIndex => Math.abs(visitedIndex - index) <= 1,
          ) && page}
        </div>
      ))}
    </div>
  );
}
