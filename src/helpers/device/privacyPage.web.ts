export function openPrivacyPage(): void {
  window.open('/privacy', '_blank', 'noopener');
}
