/** How long a test waits for something that is sure to happen, on however slow a machine. */
export const PATIENCE = { timeout: 60_000 };
