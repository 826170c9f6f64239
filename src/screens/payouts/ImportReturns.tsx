import { useState, type ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Fact } from '@/components/primitives/Fact';
import { Notice } from '@/components/primitives/Notice';
import { Sheet } from '@/components/primitives/Sheet';
import { readPickedText } from '@/helpers/device/localFiles';
import { pickFile } from '@/helpers/device/pickFile';
import { formatMoney } from '@/helpers/format/money';
import { formatReturnReason } from '@/helpers/format/returnReasons';
import { takenWarning } from '@/helpers/wording/bankFiles';
import { joinFacts } from '@/helpers/wording/job';
import { useImportReturns } from '@/hooks/bank';
import { useGo } from '@/hooks/navigation';
import {
  maxReturnFileLength,
  returnFileTooLarge,
  type ReturnReport,
  type ReturnResult,
} from '@/types/bank';

function explain({ outcome, code, trace }: ReturnResult): string {
  return {
    failed: `${formatReturnReason(code)} The payout failed, and the radiologist is asked for new details.`,
    scheduledAgain: `${formatReturnReason(code)} The radiologist has new details, so the payout is due again.`,
    paidByAnother: `${formatReturnReason(code)} This payout was in two files, and its other deposit stands.`,
    corrected: 'The payout went through. The bank corrected the details for the next one.',
    notCorrected: `The payout went through. The bank's notice ${code} could not be applied: check it with the bank.`,
    alreadyImported: 'Imported before. Nothing changed.',
    unmatched: `No deposit that was sent has trace ${trace} with this account and amount. Check ${code} with the bank.`,
  }[outcome];
}

interface Report extends Partial<ReturnReport> {
  fileName: string;
  problem?: string;
}

export function ImportReturns(): ReactNode {
  const go = useGo();
  const importReturns = useImportReturns();
  const [report, setReport] = useState<Report>();
  const close = (): void => setReport(undefined);

  async function pick(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    const fileName = file.name;
    if ((file.sizeBytes ?? 0) > maxReturnFileLength) {
      return setReport({ fileName, problem: returnFileTooLarge });
    }
    const { data, error } = await importReturns({ body: { content: await readPickedText(file) } });
    const problem = error?.errors[0]?.message ?? error?.message;
    setReport({ fileName, ...data, problem });
  }

  return (
    <>
      <Button
        kind="secondary"
        icon="upload"
        label="Import returns"
        onPress={pick}
        needsConnection
      />
      {report && (
        <Sheet
          title={`${report.problem ? 'Could not import' : 'Imported'} ${report.fileName}`}
          onClose={close}
          footer={<Button label="Done" onPress={close} />}
        >
          <Notice tone="danger" message={report.problem} />
          {report.takenFiles?.map((file) => (
            <Notice key={file.id} tone="warning" message={takenWarning(file)}>
              <Button
                kind="link"
                label="Open that file"
                onPress={() => {
                  close();
                  go.to('BankFile', { id: file.id });
                }}
              />
            </Notice>
          ))}
          {report.results?.map((result, index) => (
            <Fact
              key={index}
              icon={
                /^(failed|notCorrected|unmatched)$/.test(result.outcome) ? 'alert-circle' : 'check'
              }
              text={joinFacts(
                result.radiologistName ?? 'Not matched',
                result.amountCents === null ? 'Notice of change' : formatMoney(result.amountCents),
              )}
              detail={explain(result)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
