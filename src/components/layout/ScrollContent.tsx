import { createContext, useCallback, useRef, type ReactElement, type RefObject } from 'react';
import { View, type NativeMethods, type ScrollView, type ViewProps } from 'react-native';

/** Leaves room for the label above an input. */
const TOP_MARGIN = 36;

type ScrollToView = (view: Pick<NativeMethods, 'measureLayout'> | null) => void;

/** Scrolls a descendant to the top of the nearest `ScrollContent`'s scroll view. */
export const ScrollToViewContext = createContext<ScrollToView>(() => {});

/** The only child of a scroll view that holds fields. */
export function ScrollContent({
  scrollViewRef,
  ...props
}: ViewProps & { scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null> }): ReactElement {
  const contentRef = useRef<View>(null);
  const scrollToView = useCallback<ScrollToView>(
    view => {
      if (contentRef.current) {
        view?.measureLayout(contentRef.current, (_left, top) =>
          scrollViewRef.current?.scrollTo({ y: Math.max(0, top - TOP_MARGIN) }),
        );
      }
    },
    [scrollViewRef],
  );
  return (
    <ScrollToViewContext value={scrollToView}>
      <View {...props} ref={contentRef} collapsable={false} />
    </ScrollToViewContext>
  );
}
