import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/primitives/Button';
import { Notice } from '@/components/primitives/Notice';
import { ScrollArea } from '@/components/primitives/ScrollArea';
import { Row, Stack } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { space } from '@/components/theme/tokens';
import { changedFields, mergeForms } from '@/helpers/rules/postingFormChanges';
import { differencesOf, formatFieldNames } from '@/helpers/wording/postingFields';
import { useToday } from '@/hooks/account';
import type { PostingForm } from '@/types/postingDrafts';
import { changeForm, useFormValues, usePostingForm } from './formAccess';

interface Props {
  /** The version that both started from. */
  base: PostingForm;
  theirs: PostingForm;
  who: string;
  onResolve: (form: PostingForm) => void;
}

function Value({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <Stack gap="none" style={styles.value}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text weight={500} selectable>
        {text}
      </Text>
    </Stack>
  );
}

/**
 * Nothing more is saved until the user has seen a colleague's changes. Either choice keeps all
 * that only one of them changed, and settles only the fields that clash.
 */
export function Conflict({ base, theirs, who, onResolve }: Props): ReactNode {
  const form = usePostingForm();
  const today = useToday();
  const mine = useFormValues();
  const mineFirst = mergeForms(base, mine, theirs);
  const theirsFirst = mergeForms(base, theirs, mine);
  const changed = changedFields(base, theirs);
  const clashing = changedFields(mineFirst, theirsFirst);

  function resolve(values: PostingForm): void {
    changeForm(form, () => values);
    form.clearErrors('root');
    onResolve(values);
  }

  const news = changed.length > 0 ? `changed the ${formatFieldNames(changed)}` : 'saved this too';
  const question =
    clashing.length > 0
      ? ` Choose whose ${formatFieldNames(clashing)} to keep. All other changes stay.`
      : '';
  return (
    <>
      <ScrollArea style={styles.bounded} contentStyle={styles.rows}>
        <Notice
          tone="warning"
          icon="users"
          message={`${who} ${news} while you were editing.${question}`}
        />
        {differencesOf(mineFirst, theirsFirst, today).map(({ name, before, after }) => (
          <Row key={name} gap="md" align="flex-start" testID="clash">
            <Value label={`${name}, yours`} text={before} />
            <Value label={`${name}, theirs`} text={after} />
          </Row>
        ))}
        {differencesOf(mine, mineFirst, today).map(({ name, after }) => (
          <Row key={name} testID="their change">
            <Value label={`${name}, now`} text={after} />
          </Row>
        ))}
      </ScrollArea>
      <Button
        label={clashing.length > 0 ? 'Keep my changes' : 'Keep both'}
        onPress={() => resolve(mineFirst)}
      />
      {clashing.length > 0 && (
        <Button kind="secondary" label="Use their version" onPress={() => resolve(theirsFirst)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bounded: { maxHeight: 260, flexGrow: 0 },
  rows: { gap: space.sm },
  value: { flex: 1 },
});
