/** Maps a check's name to a function that throws when the check fails. */
export type Checks = Record<string, () => void | Promise<void>>;

/** Maps a suite's name to a function that builds what the suite inspects and returns its checks. */
type Suites = Record<string, () => Checks | Promise<Checks>>;

interface CheckCounts {
  passedCount: number;
  failedCount: number;
}

/** Runs every check and prints one line for each. A suite that fails to build counts as one failure. */
export async function runSuites(suites: Suites): Promise<CheckCounts> {
  const counts = { passedCount: 0, failedCount: 0 };

  function reportFailure(name: string, error: unknown): void {
    counts.failedCount += 1;
    console.log(`FAIL  ${name}\n${String(error)}`);
  }

  async function runCheck(name: string, check: Checks[string]): Promise<void> {
    try {
      await check();
      counts.passedCount += 1;
      console.log(`ok    ${name}`);
    } catch (error) {
      reportFailure(name, error);
    }
  }

  for (const [suiteName, createChecks] of Object.entries(suites)) {
    try {
      for (const [checkName, check] of Object.entries(await createChecks())) {
        await runCheck(`${suiteName} ${checkName}`, check);
      }
    } catch (error) {
      reportFailure(`${suiteName} builds`, error);
    }
  }
  return counts;
}
