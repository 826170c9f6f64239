// Crashlytics has no web client. React writes what a boundary caught to the browser's console.

export function tieCrashReportsTo(_userId: string | null): void {}

export function reportCrash(_error: unknown): void {}
