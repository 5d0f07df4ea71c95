import { createContext, use, useRef, useState, type ReactElement, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Leaves the heading of the field's card visible above it. */
const SCROLL_MARGIN = 96;

type AnchorViews = Map<string, View | null>;

export const AnchorContext = createContext<AnchorViews | null>(null);

interface FieldScroll {
  /** The value for `AnchorContext`. */
  anchorViews: AnchorViews;
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For the view that wraps the scrolled content. */
  contentRef: RefObject<View | null>;
  scrollToField: (fieldId: string) => void;
}

export function useFieldScroll(): FieldScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [fieldScroll] = useState<FieldScroll>(() => {
    const anchorViews: AnchorViews = new Map();
    function measureAndScroll(fieldId: string): void {
      if (!contentRef.current) return;
      anchorViews.get(fieldId)?.measureLayout(contentRef.current, (_x, y) => {
        scrollRef.current?.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN) });
      });
    }
    return {
      anchorViews,
      scrollRef,
      contentRef,
      // A frame later, once the keypad or the error text has changed the layout.
      scrollToField: (fieldId) => requestAnimationFrame(() => measureAndScroll(fieldId)),
    };
  });
  return fieldScroll;
}

/** Registers the view of `fieldId` for `scrollToField`. */
export function FieldAnchor({ fieldId, ...props }: ViewProps & { fieldId: string }): ReactElement {
  const anchorViews = use(AnchorContext);
  return (
    <View ref={(view) => void anchorViews?.set(fieldId, view)} collapsable={false} {...props} />
  );
}
