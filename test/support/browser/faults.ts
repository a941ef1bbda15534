import type { BrowserContext } from '@playwright/test';

/** Notes each crash, and each breach of the content security policy, in any tab. */
export async function watchFaults(context: BrowserContext, faults: string[] = []) {
  context.on('weberror', (crash) => faults.push(crash.error().stack ?? crash.error().message));
  await context.exposeFunction('noteBreach', (breach: string) => faults.push(breach));
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', (event) =>
      window.noteBreach(
        `${event.effectiveDirective} ${event.blockedURI} ${event.sourceFile}:${event.lineNumber}`,
      ),
    ),
  );
  return faults;
}
