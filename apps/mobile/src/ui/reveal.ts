import { type RefObject, useMemo, useRef } from 'react';
import type { ScrollViewInstance, ViewInstance } from 'react-native';

export type Reveal = {
  scroller: RefObject<ScrollViewInstance | null>;
  /** The one view that holds all of the scroller's content. It must not be `collapsable`. */
  content: RefObject<ViewInstance | null>;
  show(row: ViewInstance): void;
};

/** Scrolls a row to the top, however deep in the content it lies. */
export function useReveal(): Reveal {
  const scroller = useRef<ScrollViewInstance>(null);
  const content = useRef<ViewInstance>(null);
  return useMemo(
    () => ({
      scroller,
      content,
      show(row) {
        if (content.current) row.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y }));
      },
    }),
    [],
  );
}
