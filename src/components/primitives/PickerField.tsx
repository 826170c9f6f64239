import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { useInputBox } from './inputBox';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends FieldProps {
  /** The value in words, or null while there is none. */
  text: string | null;
  placeholder: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a sheet to choose in. */
export function PickerField({
  text,
  placeholder,
  icon,
  isDisabled,
  onPress,
  ...field
}: Props): ReactNode {
  const outline = useInputBox();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text ?? placeholder}`}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[outline.box, styles.picker, field.error !== undefined && outline.invalid]}
      >
        {icon && <Icon name={icon} size={16} color="text" />}
        <Text color={text ? 'text' : 'muted'} grows>
          {text ?? placeholder}
        </Text>
        {!icon && <Icon name="chevron-down" size={16} color="text" />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
