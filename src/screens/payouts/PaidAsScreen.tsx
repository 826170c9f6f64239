import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Bound, SubmitButton } from '@/components/primitives/Bound';
import { Card } from '@/components/primitives/Card';
import { FactLine } from '@/components/primitives/Fact';
import { useFeedback } from '@/components/primitives/Feedback';
import { ListRow } from '@/components/primitives/ListRow';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { Section } from '@/components/primitives/Section';
import { Text } from '@/components/primitives/Text';
import { TextField } from '@/components/primitives/TextField';
import { formatMoney } from '@/helpers/format/money';
import { showFailure } from '@/hooks/forms';
import { useGo } from '@/hooks/navigation';
import { saveStatement, useSetPaidAs, useSetW9, useTaxDetails } from '@/hooks/taxDetails';
import { pdfOrImageKinds, type FileInfo } from '@/types/files';
import { paidAs, type Payee, type TaxDetails } from '@/types/taxDetails';
import { FileField } from '../files/FileField';
import { FileRow } from '../files/FileRow';
import { useLeaveGuard } from '../navigation/useLeaveGuard';

const title = 'Paid as';

function CompanyForm({ companyName }: { companyName: string }): ReactNode {
  const { toast } = useFeedback();
  const setPaidAs = useSetPaidAs();
  const form = useForm({
    resolver: zodResolver(paidAs),
    values: { companyName },
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty } = form.formState;
  useLeaveGuard(isDirty);

  const submit = form.handleSubmit(async (body) => {
    const { error } = await setPaidAs({ body });
    if (error) return showFailure(form, error);
    form.reset(body, { keepDirtyValues: false });
    toast(body.companyName ? 'Company saved' : 'You are paid in your own name');
  });

  return (
    <>
      <Bound control={form.control} name="companyName">
        {(field) => (
          <TextField
            {...field}
            label="Company's legal name (optional)"
            hint="If you are paid through your own company. It stands in new agreements, except for permanent jobs."
            autoCapitalize="words"
          />
        )}
      </Bound>
      {isDirty && <SubmitButton control={form.control} label="Save" onPress={submit} />}
    </>
  );
}

function W9({ payee: { companyName, w9 } }: { payee: Payee }): ReactNode {
  const { report } = useFeedback();
  const setW9 = useSetW9();
  const label = companyName ? `W-9 of ${companyName}` : 'W-9 in your own name';

  async function file({ fileRef }: FileInfo): Promise<void> {
    report(await setW9({ body: { fileRef, companyName } }), 'W-9 saved');
  }

  return (
    <Card>
      {w9 && <FileRow file={w9} title={label} />}
      <FileField
        label={w9 ? 'Replace it' : label}
        kinds={pdfOrImageKinds}
        value={null}
        onChange={(upload) => upload && void file(upload)}
      />
    </Card>
  );
}

function Statements({ years }: Pick<TaxDetails, 'years'>): ReactNode {
  const { report } = useFeedback();
  if (years.length === 0) return <Text color="muted">Your first payout starts one.</Text>;
  return (
    <Card>
      {years.map(({ year, totalCents }) => (
        <ListRow
          key={year}
          icon="download"
          title={`Statement for ${year}`}
          detail={`${formatMoney(totalCents)} paid`}
          onPress={() =>
            void saveStatement(year).then((outcome) => report(outcome, 'Your file is ready'))
          }
        />
      ))}
    </Card>
  );
}

export default function PaidAsScreen(): ReactNode {
  const go = useGo();
  const remote = useTaxDetails({});
  if (!remote.data) return <PendingScreen title={title} onBack={go.back} remote={remote} />;
  const { companyName, payees, years } = remote.data;
  return (
    <Screen title={title} onBack={go.back} onRefresh={remote.refresh} isNarrow>
      <CompanyForm companyName={companyName} />
      <Section title="Form W-9">
        {payees.map((payee) => (
          <W9 key={payee.companyName} payee={payee} />
        ))}
        <FactLine
          icon="lock"
          text="Only you and our operators can read it. It is kept with the billing records."
        />
      </Section>
      <Section title="Yearly statements">
        <Statements years={years} />
      </Section>
    </Screen>
  );
}
