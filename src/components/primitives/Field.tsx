import { use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsLargeText } from '../theme/textSize';
import { RevealContext } from './ScrollArea';
import { gapOf, Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** What a form calls to move to a field with an error. */
export interface Focusable {
  focus(): void;
}

export interface FieldProps {
  label: string;
  hint?: string | null;
  error?: string;
  ref?: Ref<Focusable>;
  style?: StyleProp<ViewStyle>;
  /** Puts the label beside the control, as a table's row, unless text is large. */
  isInline?: boolean;
}

/** The props of any control that holds a value. `Bound` supplies them from a form. */
export interface ControlProps<Value> extends FieldProps {
  value: Value;
  onChange: (value: Value) => void;
}

export const inlineControlWidth = 184;
const inlineControl = { width: inlineControlWidth };
const wholeLine = { minWidth: '100%' } as const;

/** A label above a control, and its error or hint beneath. A row of fields must wrap. */
export function Field({
  label,
  hint,
  error,
  ref,
  style,
  isInline,
  onFocus,
  children,
}: FieldProps & { children: ReactNode; onFocus?: () => void }): ReactNode {
  const view = useRef<View>(null);
  const isLargeText = useIsLargeText();
  const reveal = use(RevealContext);
  useAnnouncement(error && `${label}: ${error}`);
  useImperativeHandle(ref, () => ({
    focus() {
      onFocus?.();
      if (view.current) reveal(view.current);
    },
  }));

  return (
    <View ref={view} collapsable={false} style={[gapOf('xs'), style, isLargeText && wholeLine]}>
      {isInline && !isLargeText ? (
        <Row>
          <Text variant="label" grows>
            {label}
          </Text>
          <View style={inlineControl}>{children}</View>
        </Row>
      ) : (
        <>
          <Text variant="label">{label}</Text>
          {children}
        </>
      )}
      {error ? (
        <Text role="alert" variant="small" color="danger" weight={500}>
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
