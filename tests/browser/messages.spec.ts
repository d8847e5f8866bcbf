import { expect } from '@playwright/test';
import { test } from './support/devices.ts';

test('messages arrive by themselves, in order, and are counted until read', async ({ signIn }) => {
  const [tech, ops] = [await signIn('tech'), await signIn('ops')];
  const say = async (device, text) => {
    await device.page.getByRole('textbox', { name: 'Message' }).fill(text);
    await device.tap('Send');
  };
  const unread = tech.page.getByRole('tab', { name: /Messages/ }).getByRole('img');
  await expect(unread).toHaveAccessibleName('2 unread');
  await ops.tap(/^Demo Technician Demo Operations/);
  await say(ops, '<b>Call</b> the depot');
  await expect(unread).toHaveAccessibleName('3 unread');
  await tech.tab(/Messages/);
  await tech.picture('conversations');
  await tech.tap(/^Operations/);
  await tech.setOffline(true);
  for (const text of ['On my way', 'Ten minutes']) await say(tech, text);
  await tech.picture('thread');
  await tech.setOffline(false);
  await expect(ops.page.getByTestId('message')).toHaveText([
    /Good morning/,
    /^<b>Call<\/b> the depot/,
    /On my way/,
    /Ten minutes/,
  ]);
  await tech.tap('Back');
  await expect(unread).toHaveAccessibleName('1 unread');
});

test("Enter sends from a keyboard, and a job's conversation leads to the job", async ({ signIn }) => {
  const tech = await signIn('tech');
  await tech.tab(/Messages/);
  await tech.tap(/^Temple Road Kiosk/);
  const box = tech.page.getByRole('textbox', { name: 'Message' });
  for (const key of ['Enter', 'a', 'Shift+Enter', 'b']) await box.press(key);
  await expect(box).toHaveValue('a\nb');
  await box.press('Enter');
  await expect(tech.page.getByTestId('message')).toHaveText([/lower grille/, /^a\sb.*Sent/]);
  await expect(box).toHaveValue('');
  await tech.tap('Open the job');
  await expect(tech.button('Correct and resubmit')).toBeVisible();
});
