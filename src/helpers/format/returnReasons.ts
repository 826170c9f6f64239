const reasons: Record<string, string> = {
  R02: 'The account is closed.',
  R03: 'The bank found no such account.',
  R04: 'The account number is not valid.',
  R12: 'The account has moved to another bank.',
  R13: 'The routing number is not valid.',
  R14: 'The bank reports that the payee has died.',
  R15: 'The bank reports that the account holder has died.',
  R16: 'The account is frozen.',
  R20: 'The account cannot take direct deposits.',
  R23: 'The deposit was refused.',
  R24: 'The bank took it for a duplicate.',
};

export function formatReturnReason(code: string | null): string {
  return reasons[code ?? ''] ?? `The bank sent it back with code ${code}.`;
}
