import { createContext, useContext, useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

const SCROLL_MARGIN = 16;

/** The fields of the enclosing form screen that show an error. */
export const InvalidFieldsContext = createContext<Set<RefObject<View | null>> | null>(null);

/** Returns the ref for a field's root view. */
export function useInvalidFieldRef(isInvalid: boolean) {
  const invalidFields = useContext(InvalidFieldsContext);
  const fieldRef = useRef<View>(null);

  useEffect(() => {
    if (!isInvalid) return;
    invalidFields?.add(fieldRef);
    return () => void invalidFields?.delete(fieldRef);
  }, [invalidFields, isInvalid]);

  return fieldRef;
}

function measureTop(view: View | null, ancestor: View): Promise<number> {
  return new Promise((resolve) => view?.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** After each submit, scrolls to the topmost field with an error: not every field takes focus. */
export function useErrorScroll(submitCount: number) {
  const [invalidFields] = useState(() => new Set<RefObject<View | null>>());
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const content = contentRef.current;
    if (submitCount === 0 || !content || invalidFields.size === 0) return;
    void Promise.all([...invalidFields].map((field) => measureTop(field.current, content))).then(
      (tops) => scrollViewRef.current?.scrollTo({ y: Math.min(...tops) - SCROLL_MARGIN }),
    );
  }, [invalidFields, submitCount]);

  return { invalidFields, scrollViewRef, contentRef };
}
