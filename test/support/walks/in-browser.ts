import type { Page } from '@playwright/test';

import { button, expect } from '../browser';
import type { Visitor } from './visitor';

export const visitorOf = (page: Page): Visitor => ({
  tap: (name, role = 'button') => page.getByRole(role, { name, exact: true }).last().click(),
  hold: (name) => button(page, name).click({ delay: 1500 }),
  type: (label, text) => page.getByLabel(label, { exact: true }).last().fill(text),
  look: (_, text) =>
    expect(page.getByText(text, { exact: true }).filter({ visible: true }).first()).toBeVisible(),
});
