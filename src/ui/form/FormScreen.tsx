import { getIn, useFormikContext } from 'formik';
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { type ScrollView, View } from 'react-native';
import { Screen, type ScreenProps } from '../Screen';
import { SPACING } from '../theme';

const AnchorsContext = createContext<Map<string, View> | null>(null);

/** A Screen inside a Formik form. After a failed submit it scrolls to the first field with an error. */
export function FormScreen({ children, ...screenProps }: ScreenProps) {
  const { errors, submitCount, isSubmitting } = useFormikContext();
  const [anchors] = useState(() => new Map<string, View>());
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToFirstError = useEffectEvent(async () => {
    const content = contentRef.current;
    // Errors are nested like the values, or keyed by the whole path.
    const invalidAnchors = [...anchors].filter(
      ([name]) => name in errors || getIn(errors, name) !== undefined,
    );
    if (!content || invalidAnchors.length === 0) return;
    const offsets = await Promise.all(
      invalidAnchors.map(([, anchor]) => measureOffset(anchor, content)),
    );
    scrollRef.current?.scrollTo({ y: Math.min(...offsets) });
  });

  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) void scrollToFirstError();
  }, [submitCount, isSubmitting]);

  return (
    <Screen {...screenProps} scrollRef={scrollRef}>
      <View ref={contentRef} style={{ gap: SPACING.xl }}>
        <AnchorsContext value={anchors}>{children}</AnchorsContext>
      </View>
    </Screen>
  );
}

function measureOffset(view: View, ancestor: View): Promise<number> {
  return new Promise(resolve => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** Marks the position of the field called name for FormScreen. */
export function FieldAnchor({ name, children }: { name: string; children: ReactNode }) {
  const anchors = useContext(AnchorsContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (viewRef.current) anchors?.set(name, viewRef.current);
    return () => void anchors?.delete(name);
  }, [anchors, name]);
  return <View ref={viewRef}>{children}</View>;
}
