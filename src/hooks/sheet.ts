import { useState } from 'react';

export interface SheetControl {
  isOpen: boolean;
  /** Hides the sheet and keeps what was typed. */
  close(): void;
  /** Hides the sheet and forgets what was typed. */
  finish(): void;
}

export interface SubjectSheet<Subject> extends SheetControl {
  /** Render the sheet's form for as long as there is one, keyed by it. */
  subject: Subject | undefined;
  open(subject: Subject): void;
}

/** Keeps a sheet's form mounted while it is closed, so that a stray tap beside it loses nothing. */
export function useSheet<Subject>(): SubjectSheet<Subject> {
  const [subject, setSubject] = useState<Subject>();
  const [isOpen, setIsOpen] = useState(false);
  return {
    subject,
    isOpen,
    open(next) {
      setSubject(next);
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
    finish() {
      setSubject(undefined);
      setIsOpen(false);
    },
  };
}
