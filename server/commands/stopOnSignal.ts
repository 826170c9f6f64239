/** Requests and then jobs get 20 seconds each. Past that, only a silent connection holds it up. */
const deadlineMilliseconds = 45_000;

/** Stops the service in good order on Ctrl-C or SIGTERM. npm passes a signal on, so it may come twice. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let isStopping = false;
  const onSignal = (): void => {
    if (isStopping) return;
    isStopping = true;
    setTimeout(() => process.exit(1), deadlineMilliseconds);
    void stop().then(() => process.exit(0));
  };
  process.on('SIGINT', onSignal).on('SIGTERM', onSignal);
}
