const POLL_INTERVAL_MS = 20;
const MAIL_TIMEOUT_MS = 15_000;
const CODE_PATTERN = /^\d{6}$/m;

/** Returns the codes in the dev server's outbox for `email`, oldest first. */
async function listCodes(apiUrl: string, email: string): Promise<string[]> {
  const response = await fetch(`${apiUrl}/dev/mail?to=${encodeURIComponent(email)}`);
  const mails = (await response.json()) as { text: string }[];
  return mails.flatMap(({ text }) => CODE_PATTERN.exec(text)?.[0] ?? []).reverse();
}

/** Returns a function that waits for the next code to an address that it has not returned yet. */
export function createCodeReader(apiUrl: string): (email: string) => Promise<string> {
  const readCountsByEmail = new Map<string, number>();

  return async (email) => {
    const deadline = Date.now() + MAIL_TIMEOUT_MS;
    while (Date.now() < deadline) {
      const codes = await listCodes(apiUrl, email);
      const code = codes.slice(readCountsByEmail.get(email) ?? 0).at(-1);
      if (code) {
        readCountsByEmail.set(email, codes.length);
        return code;
      }
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    throw new Error(`no code for ${email} arrived within ${MAIL_TIMEOUT_MS} ms`);
  };
}
