import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

export function renderRoot(elementId: string, content: ReactElement): void {
  const container = document.getElementById(elementId);
  if (container === null) {
    throw new Error(`index.html has no element with id "${elementId}"`);
  }
  createRoot(container).render(content);
}
