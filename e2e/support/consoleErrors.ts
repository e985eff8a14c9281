import type { BrowserContext } from '@playwright/test';

/** Records console errors and uncaught exceptions, which include CSP violations. */
export class ConsoleErrors {
  private readonly messages: string[] = [];
  private readonly allowedPatterns: RegExp[] = [];

  constructor(context: BrowserContext) {
    context.on('console', (message) => {
      if (message.type() === 'error') {
        this.messages.push(`${message.text()} (${message.location().url})`);
      }
    });
    context.on('weberror', (webError) => this.messages.push(String(webError.error())));
  }

  /** Declares errors that the test provokes. Chromium logs one for each failed request. */
  allow(...patterns: RegExp[]): void {
    this.allowedPatterns.push(...patterns);
  }

  listUnexpected(): string[] {
    return this.messages.filter(
      (message) => !this.allowedPatterns.some((pattern) => pattern.test(message)),
    );
  }
}
