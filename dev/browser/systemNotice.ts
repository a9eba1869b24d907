const NOTICE_TIMEOUT_MS = 6_000;

/** Shows what the phone's operating system would show outside the app. */
export function showSystemNotice(text: string, onClick?: () => void): void {
  const notice = document.createElement('button');
  notice.className = 'system-notice';
  notice.textContent = text;
  notice.onclick = () => {
    notice.remove();
    onClick?.();
  };
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_TIMEOUT_MS);
}
