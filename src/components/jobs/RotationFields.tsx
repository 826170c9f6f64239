import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Rotation } from '@/helpers/calendar/rotation';
import { readTypedNumber } from '@/helpers/rules/typedNumber';
import { Row } from '../primitives/Stack';
import { TextField } from '../primitives/TextField';

const maxRun = 90;

function readRun(typed: string): number | null {
  const days = readTypedNumber(typed) ?? 0;
  return Number.isInteger(days) && days >= 1 && days <= maxRun ? days : null;
}

interface Props {
  value: Rotation;
  onChange: (value: Rotation) => void;
}

export function RotationFields({ value, onChange }: Props): ReactNode {
  const [typed, setTyped] = useState({ on: String(value.on), off: String(value.off) });
  return (
    <Row wraps align="flex-start">
      {(['on', 'off'] as const).map((part) => (
        <TextField
          key={part}
          label={`Days ${part}`}
          inputMode="numeric"
          selectTextOnFocus
          value={typed[part]}
          error={readRun(typed[part]) ? undefined : `Enter 1 to ${maxRun} days.`}
          onChange={(text) => {
            setTyped({ ...typed, [part]: text });
            onChange({ ...value, [part]: readRun(text) ?? value[part] });
          }}
          style={styles.half}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 120 } });
