import { type FieldDef, type JobType, visibleForm } from '@field-service/domain';
import { STARTER_FORMS } from '@field-service/server/testing';
import { expect, type Locator } from '@playwright/test';
import type { Device } from './device.ts';

type Sides = { sides?: ('before' | 'after')[] };

export async function startJob(device: Device, outlet: string): Promise<void> {
  await device.page.getByLabel('Search outlets').fill(outlet);
  await device.tap(new RegExp(outlet));
  await device.tap('Start');
}

async function capture(device: Device, opener: Locator, ...buttons: string[]): Promise<void> {
  await device.press(opener);
  for (const name of buttons) await device.tap(name);
  await expect(device.button(buttons.at(-1) ?? '')).toBeHidden();
}

async function sign(device: Device, opener: Locator): Promise<void> {
  await device.press(opener);
  await device.page.getByLabel("Signer's name").fill('Shop owner');
  const pad = await device.page.getByLabel('Signature pad').boundingBox();
  if (!pad) throw new Error('The signature pad is not on screen.');
  await device.page.mouse.move(pad.x + 40, pad.y + 40);
  await device.page.mouse.down();
  await device.page.mouse.move(pad.x + 200, pad.y + 110, { steps: 12 });
  await device.page.mouse.up();
  await device.tap('Use signature');
  await expect(device.button('Use signature')).toBeHidden();
}

/** Answers a field through the screen, and returns as much of the answer as conditions look at. */
async function answer(
  device: Device,
  field: FieldDef,
  { sides = ['before', 'after'] }: Sides = {},
): Promise<string | null> {
  const row = device.page.getByTestId(`field-${field.key}`);
  const button = (name: string): Locator => row.getByRole('button', { name });
  if (field.kind === 'gps') await capture(device, button('Capture position'), 'Use position');
  else if (field.kind === 'photo') await capture(device, button('Add photo'), 'Take photo', 'Use photo');
  else if (field.kind === 'signature') await sign(device, button('Get signature'));
  else if (field.kind === 'before_after')
    for (const side of sides) await capture(device, button(`Add ${side} photo`), 'Take photo', 'Use photo');
  else if (field.kind === 'number')
    await row.getByRole('textbox').fill(String(field.healthy?.[0]?.min ?? Math.max(field.min ?? 0, 1)));
  else if (field.kind === 'text')
    await row.getByRole('textbox').fill(field.input === 'digits' ? '9876543210' : field.key);
  else
    await row
      .getByRole(field.kind === 'choice' ? 'radio' : 'checkbox')
      .first()
      .click();
  return field.options?.[0] ?? null;
}

/** Fills the required fields of the first `steps` steps, and stays on the last of them. */
export async function fillForm(
  device: Device,
  jobType: JobType,
  { steps = Infinity, ...options }: Sides & { steps?: number } = {},
): Promise<void> {
  const given: Record<string, string | null> = {};
  const shown = () => visibleForm(STARTER_FORMS[jobType], given).steps.slice(0, steps);
  for (let index = 0; index < shown().length; index++) {
    if (index > 0) await device.tap('Next');
    const next = () => shown()[index]?.fields.find((field) => field.required && !(field.key in given));
    for (let field = next(); field; field = next()) given[field.key] = await answer(device, field, options);
  }
}

export async function submitForm(device: Device): Promise<void> {
  await device.tap('Next');
  await expect(device.text('Everything needed is filled in')).toBeVisible();
  await device.tap('Submit');
  await expect(device.page.getByRole('tab', { name: 'Submitted' })).toHaveAttribute('aria-selected', 'true');
}
